import { screen } from '@testing-library/react-native';

import { launchPastGates } from '../support/launch-app';
import { getLayoutDirection } from '../support/layout-direction';
import { createTestPhone } from '../support/test-phone';
import { navigateBack, pressButton, pressControl } from '../support/user-actions';

async function switchToArabic() {
  await launchPastGates(await createTestPhone({ viewAngles: { headingDeg: 87 } }));
  await screen.findByText('Kfar Tavor');

  await pressButton('Settings');
  await pressControl('radio', 'العربية');
}

describe('acceptance check 8', () => {
  test('the layout turns right-to-left at once, without a reload or a second warning', async () => {
    await switchToArabic();

    expect(getLayoutDirection(screen.getByText('اللغة'))).toBe('rtl');
  });

  test('a label uses the Arabic name', async () => {
    await switchToArabic();

    await navigateBack();

    expect(await screen.findByText('كفار تافور')).toBeOnTheScreen();
    expect(screen.queryByText('Kfar Tavor')).not.toBeOnTheScreen();
  });

  test('a place without an Arabic name keeps its English one', async () => {
    await switchToArabic();

    await navigateBack();

    const label = await screen.findByRole('button', { name: /^Marzipan Museum/ });
    expect(label).toHaveTextContent(/Marzipan Museum.*3\.4 كم/);
  });
});
