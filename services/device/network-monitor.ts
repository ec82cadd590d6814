import { addEventListener } from '@react-native-community/netinfo';

import type { NetworkMonitor } from '../bindings';

/** An unknown state counts as connected: the Firestore listeners report a server that cannot be reached. */
export const networkMonitor: NetworkMonitor = {
  subscribe: (listener) => addEventListener((state) => listener(state.isConnected !== false)),
};
