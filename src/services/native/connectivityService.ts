import NetInfo from '@react-native-community/netinfo';
import type { ConnectivityService } from '../types';

export function createConnectivityService(): ConnectivityService {
  // NetInfo's reachability check polls a Google server, which would receive the phone's IP address.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  return {
    // `isConnected` is null while the state is unknown, which must not block ordering.
    onChange: handler =>
      NetInfo.addEventListener(state => handler(state.isConnected !== false)),
  };
}
