import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';

import { configureNetInfo, createConnectivity } from './connectivity';

jest.mock('@react-native-community/netinfo', () => ({ configure: jest.fn(), refresh: jest.fn() }));

test('configureNetInfo turns off the reachability request', () => {
  configureNetInfo();
  const [configuration] = jest.mocked(NetInfo.configure).mock.lastCall!;
  expect(configuration.reachabilityShouldRun!()).toBe(false);
});

test.each([
  [false, true],
  [true, false],
  [null, false],
])('isOffline maps isConnected %s to %s', async (isConnected, expected) => {
  const state = { isConnected, isInternetReachable: false } as NetInfoState;
  jest.mocked(NetInfo.refresh).mockResolvedValue(state);
  expect(await createConnectivity().isOffline()).toBe(expected);
});
