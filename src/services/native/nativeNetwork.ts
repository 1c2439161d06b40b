import NetInfo, {type NetInfoState} from '@react-native-community/netinfo';
import {AppState} from 'react-native';

import type {Connectivity, NetworkService} from '../types';

// Both values are null until NetInfo has determined them.
function convertState({
  isConnected,
  isInternetReachable,
}: NetInfoState): Connectivity {
  if (isConnected === false || isInternetReachable === false) {
    return 'offline';
  }
  return isConnected ? 'online' : 'unknown';
}

export function createNativeNetwork(apiUrl: string): NetworkService {
  // iOS has no native reachability, and NetInfo's default probe goes to Google.
  NetInfo.configure({
    reachabilityUrl: `${apiUrl}/reachability`,
    reachabilityMethod: 'HEAD',
  });

  let connectivity: Connectivity = 'unknown';
  const listeners = new Set<(connectivity: Connectivity) => void>();
  NetInfo.addEventListener(state => {
    // NetInfo also reports changes of signal strength and connection type.
    if (convertState(state) !== connectivity) {
      connectivity = convertState(state);
      listeners.forEach(listener => listener(connectivity));
    }
  });
  // iOS delivers no network events to an app in the background.
  AppState.addEventListener('change', appState => {
    if (appState === 'active') {
      NetInfo.refresh();
    }
  });

  return {
    getConnectivity: () => connectivity,
    addListener(listener) {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },
  };
}
