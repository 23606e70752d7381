import NetInfo from '@react-native-community/netinfo';

import { createNetwork } from '../network';

it('turns the third-party reachability probe off', () => {
  createNetwork();

  expect(NetInfo.configure.mock.lastCall[0].reachabilityShouldRun()).toBe(false);
});

it.each([
  [true, true],
  [null, true],
  [false, false],
])('reports isConnected %s as online: %s', (isConnected, expected) => {
  const listener = jest.fn();
  createNetwork().subscribe(listener);

  NetInfo.addEventListener.mock.lastCall[0]({ isConnected, isInternetReachable: false });

  expect(listener).toHaveBeenLastCalledWith(expected);
});
