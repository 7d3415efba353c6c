import { screen } from '@testing-library/react-native';

import { launchPastGates } from '../support/launch-app';
import { createTestPhone } from '../support/test-phone';
import { pressButton, pressControl } from '../support/user-actions';

// Live View stays on screen behind the Filter sheet, but is hidden from screen readers.
const BEHIND_SHEET = { includeHiddenElements: true };

describe('acceptance check 5', () => {
  test('turning off castles removes their labels at once, and keeps the others', async () => {
    await launchPastGates(await createTestPhone());
    await screen.findByLabelText(/^Khan al-Tujjar, Castle,/);
    await screen.findByText('Ilaniya');

    await pressButton('Filter');
    await pressControl('checkbox', 'Castles');

    expect(screen.queryAllByLabelText(/, Castle,/, BEHIND_SHEET)).toHaveLength(0);
    expect(screen.getByText('Ilaniya', BEHIND_SHEET)).toBeOnTheScreen();
  });
});
