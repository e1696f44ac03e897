import { AppState } from 'react-native';

import type { ObservedFlag } from '../system';

export const appState: ObservedFlag = {
  subscribe(listener) {
    // iOS ignores a brightness change from the background, so "inactive" already counts as left.
    const reportState = () =>
      listener(AppState.currentState !== 'background' && AppState.currentState !== 'inactive');
    reportState();
    const subscription = AppState.addEventListener('change', reportState);
    return () => subscription.remove();
  },
};
