import { readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { fireEvent, screen } from '@testing-library/react-native';

import { launchPastGates, startApp } from '../../../test/support/launch-app';
import { createTestPhone } from '../../../test/support/test-phone';

beforeEach(() => jest.spyOn(console, 'error').mockImplementation(() => undefined));

test('a database that fails to open shows the error in the device language', async () => {
  const phone = await createTestPhone({ deviceLanguage: 'he' });
  jest.spyOn(phone, 'openAppConnection').mockRejectedValue(new Error('SQLITE_CANTOPEN'));

  startApp(phone);

  expect(await screen.findByText('משהו השתבש')).toBeOnTheScreen();
});

test('a retry after a database failure reaches the warning', async () => {
  const phone = await createTestPhone();
  jest.spyOn(phone, 'openAppConnection').mockRejectedValueOnce(new Error('SQLITE_CANTOPEN'));
  startApp(phone);

  fireEvent.press(await screen.findByRole('button', { name: 'Try again' }));

  expect(await screen.findByText('I understand')).toBeOnTheScreen();
});

test('an unreadable database file is left unchanged', async () => {
  const phone = await createTestPhone();
  const databasePath = path.join(phone.storageDirectory, 'app.sqlite');
  writeFileSync(databasePath, 'not a database');

  startApp(phone);
  await screen.findByText('Something went wrong');

  expect(readFileSync(databasePath, 'utf8')).toBe('not a database');
});

describe('a retry after a render error', () => {
  async function retryAfterRenderError() {
    const phone = await createTestPhone();
    const openAppConnection = jest.spyOn(phone, 'openAppConnection');
    const CameraPreview = jest.fn(() => {
      throw new Error('Render failure');
    });
    await launchPastGates({ ...phone, CameraPreview });
    const retryButton = await screen.findByRole('button', { name: 'Try again' });
    CameraPreview.mockReturnValue(null);
    openAppConnection.mockClear();
    fireEvent.press(retryButton);
    return { openAppConnection };
  }

  test('returns to Live View', async () => {
    await retryAfterRenderError();

    expect(await screen.findByTestId('live-view-screen')).toBeOnTheScreen();
  });

  test('opens no second database connection', async () => {
    const { openAppConnection } = await retryAfterRenderError();
    await screen.findByTestId('live-view-screen');

    expect(openAppConnection).not.toHaveBeenCalled();
  });
});
