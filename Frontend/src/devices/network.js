import { addNetworkStateListener, getNetworkStateAsync } from 'expo-network';
import { watch } from './watch.js';

// When the system cannot tell, the app tries the server. `isInternetReachable` is not used: on
// Android it is false on any network that cannot reach Google's probe.
const isOnline = (state) => state.isConnected !== false;

export const network = {
  subscribe: watch(
    () => getNetworkStateAsync().then(isOnline, () => true),
    (report) => addNetworkStateListener((state) => report(isOnline(state))),
  ),
};
