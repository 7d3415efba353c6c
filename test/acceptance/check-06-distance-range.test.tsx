import { screen, waitFor, within } from '@testing-library/react-native';

import { launchPastGates, queryLabels } from '../support/launch-app';
import { createTestPhone } from '../support/test-phone';
import { navigateBack, pressButton } from '../support/user-actions';

const MAX_STEP_COUNT = 25;

async function stepToDistance(buttonName: string, distanceText: string) {
  for (let count = 0; count < MAX_STEP_COUNT && !screen.queryByText(distanceText); count++) {
    await pressButton(buttonName);
  }
}

function getLabelledNames() {
  return queryLabels()
    .map((label) => within(label).getByRole('button').props.accessibilityLabel.split(',')[0])
    .sort();
}

describe('acceptance check 6', () => {
  test('with nearest 5 km and farthest 20 km, only the places in between are labelled', async () => {
    await launchPastGates(await createTestPhone());
    // 4.3 km and 23 km away.
    await screen.findByText('Khan al-Tujjar');
    await screen.findByText('Maghar');

    await pressButton('Settings');
    await stepToDistance('Nearest: increase', '5.0 km');
    await stepToDistance('Farthest: decrease', '20 km');
    await navigateBack();

    // 10, 14, 7.6 and 14 km away.
    const expectedNames = ['Golani Memorial', 'Horns of Hattin', 'Ilaniya', "Nabi Shu'ayb"];
    await waitFor(() => expect(getLabelledNames()).toEqual(expectedNames));
  });
});
