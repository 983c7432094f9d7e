import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';
import type { ConnectivityService } from '../types';

export function createConnectivityService(): ConnectivityService {
  // NetInfo's reachability check polls a Google server, which would receive the phone's IP address.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  return {
    // An unknown state must not block ordering, so it is reported as connected.
    onChange: handler => {
      const unsubscribeFromNetInfo = NetInfo.addEventListener(state =>
        handler(state.isConnected !== false),
      );
      // On iOS, NetInfo misses changes in the background, so its state is unknown afterwards.
      const appStateSubscription = AppState.addEventListener(
        'change',
        appState => {
          if (appState === 'active') {
            handler(true);
          }
        },
      );
      return () => {
        unsubscribeFromNetInfo();
        appStateSubscription.remove();
      };
    },
  };
}
