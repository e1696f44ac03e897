import NetInfo from '@react-native-community/netinfo';

import type { ObservedFlag } from '../system';

// The reachability probe would contact a third-party host, and isConnected does not need it.
NetInfo.configure({ reachabilityShouldRun: () => false });

export const connectivity: ObservedFlag = {
  subscribe: (listener) => NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false)),
};
