import NetInfo, {type NetInfoState} from '@react-native-community/netinfo';
import {AppState} from 'react-native';

import {createNativeNetwork} from './nativeNetwork';

jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);

const API_URL = 'https://api.test';

function emitState(
  isConnected: boolean | null,
  isInternetReachable: boolean | null,
) {
  const listener = jest.mocked(NetInfo.addEventListener).mock.lastCall?.[0];
  listener?.({isConnected, isInternetReachable} as NetInfoState);
}

it('probes the API for reachability', () => {
  createNativeNetwork(API_URL);

  expect(NetInfo.configure).toHaveBeenLastCalledWith({
    reachabilityUrl: 'https://api.test/reachability',
    reachabilityMethod: 'HEAD',
  });
});

it.each([
  [true, true, 'online'],
  [true, null, 'online'],
  [true, false, 'offline'],
  [false, null, 'offline'],
  [null, null, 'unknown'],
])(
  'maps isConnected %p and isInternetReachable %p to %s',
  (isConnected, isInternetReachable, expected) => {
    const network = createNativeNetwork(API_URL);
    emitState(isConnected, isInternetReachable);

    expect(network.getConnectivity()).toBe(expected);
  },
);

it('notifies a listener only when the connectivity changes', () => {
  const listener = jest.fn();
  createNativeNetwork(API_URL).addListener(listener);
  emitState(true, true);
  emitState(true, true);
  emitState(false, false);

  expect(listener.mock.calls).toEqual([['online'], ['offline']]);
});

it('does not notify a removed listener', () => {
  const listener = jest.fn();
  const removeListener = createNativeNetwork(API_URL).addListener(listener);
  removeListener();
  emitState(true, true);

  expect(listener).not.toHaveBeenCalled();
});

it('refreshes when the app returns to the foreground', () => {
  createNativeNetwork(API_URL);
  const listener = (AppState.addEventListener as jest.Mock).mock.lastCall[1];
  listener('background');
  listener('active');

  expect(NetInfo.refresh).toHaveBeenCalledTimes(1);
});
