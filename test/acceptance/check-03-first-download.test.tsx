import { screen, waitFor } from '@testing-library/react-native';

import { findLabels, launchApp, passGate, queryLabels } from '../support/launch-app';
import { createTestPhone } from '../support/test-phone';

const PROGRESS_TEXT = /^Downloading region [1-9]\d?%$/;

/** Starts a first run on a host that holds each matching request until `releaseRequests`. */
async function startFirstRun(isHeld: (requestPath: string, requestPaths: string[]) => boolean) {
  const phone = await createTestPhone();
  const heldResponders: (() => void)[] = [];
  phone.host.interceptRequest = (request, _response, serveFile) =>
    isHeld(request.url, phone.host.requestPaths) && heldResponders.push(serveFile) > 0;

  await launchApp(phone);
  await passGate('warning');
  await passGate('language');
  await passGate('permissions');

  function releaseRequests(): void {
    phone.host.interceptRequest = () => false;
    heldResponders.forEach((serveFile) => serveFile());
  }
  return { releaseRequests };
}

describe('acceptance check 3', () => {
  test('a first run shows the progress of the download, and then labels', async () => {
    const { releaseRequests } = await startFirstRun((requestPath) =>
      requestPath.endsWith('.sqlite'),
    );
    expect(await screen.findByText(PROGRESS_TEXT)).toBeOnTheScreen();
    expect(queryLabels()).toHaveLength(0);

    releaseRequests();

    expect(await findLabels()).not.toHaveLength(0);
    await waitFor(() => expect(screen.queryAllByText(PROGRESS_TEXT).length).toBe(0));
  });

  test('the first labels need one pack and four tiles', async () => {
    await startFirstRun(
      (requestPath, requestPaths) =>
        requestPaths.filter((path) => path.endsWith('.png')).indexOf(requestPath) >= 4,
    );

    expect(await findLabels()).not.toHaveLength(0);
    expect(screen.getByText(PROGRESS_TEXT)).toBeOnTheScreen();
  });
});
