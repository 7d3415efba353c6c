import NetInfo from '@react-native-community/netinfo';

import { createNetInfoNetworkMonitor } from './netinfo-network-monitor';

jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  addEventListener: jest.fn(),
}));
const { configure, addEventListener } = jest.mocked(NetInfo);

beforeEach(() => jest.resetAllMocks());

test('creating the monitor starts nothing', () => {
  createNetInfoNetworkMonitor();

  expect(configure).not.toHaveBeenCalled();
  expect(addEventListener).not.toHaveBeenCalled();
});

test('reachability polling is turned off before the first subscription', () => {
  createNetInfoNetworkMonitor().watchStatus(jest.fn());

  expect(configure.mock.calls[0][0].reachabilityShouldRun?.()).toBe(false);
  expect(configure.mock.invocationCallOrder[0]).toBeLessThan(
    addEventListener.mock.invocationCallOrder[0],
  );
});

test('a second subscription does not configure again, which would end the first', () => {
  const monitor = createNetInfoNetworkMonitor();

  monitor.watchStatus(jest.fn());
  monitor.watchStatus(jest.fn());

  expect(configure).toHaveBeenCalledTimes(1);
});

test.each([
  ['Wi-Fi', true, { isConnectionExpensive: false }, { isOnline: true, isMetered: false }],
  ['cellular', true, { isConnectionExpensive: true }, { isOnline: true, isMetered: true }],
  ['airplane mode', false, null, { isOnline: false, isMetered: false }],
  ['an unknown state', null, null, { isOnline: true, isMetered: false }],
])(
  '%s is mapped without isInternetReachable, which iOS leaves false',
  (_name, isConnected, details, expectedStatus) => {
    const listener = jest.fn();
    createNetInfoNetworkMonitor().watchStatus(listener);

    addEventListener.mock.calls[0][0]({
      isConnected,
      isInternetReachable: false,
      details,
    } as never);

    expect(listener).toHaveBeenCalledWith(expectedStatus);
  },
);
