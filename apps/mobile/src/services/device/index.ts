import AsyncStorage from '@react-native-async-storage/async-storage';

import type { Services } from '../services';
import { appState } from './app-state';
import { connectivity } from './connectivity';
import { DeviceMapView } from './DeviceMapView';
import { display } from './display';
import { haptics } from './haptics';
import { links } from './links';
import { location } from './location';
import { scanner } from './scanner';
import { secureStorage } from './secure-storage';
import { systemUi } from './system-ui';

export const deviceServices: Services = {
  // app.config.ts refuses a release build whose address is missing or not HTTPS.
  api: { baseUrl: process.env.EXPO_PUBLIC_API_URL ?? '' },
  storage: AsyncStorage,
  secureStorage,
  connectivity,
  appState,
  display,
  haptics,
  links,
  systemUi,
  scanner,
  location,
  MapView: DeviceMapView,
};
