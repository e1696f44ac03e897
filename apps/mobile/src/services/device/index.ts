import AsyncStorage from '@react-native-async-storage/async-storage';

import type { Services } from '../services';
import { appState } from './app-state';
import { connectivity } from './connectivity';
import { startCrashReporter } from './crash-reporter';
import { DeviceMapView } from './DeviceMapView';
import { DevicePageBrowser } from './DevicePageBrowser';
import { display } from './display';
import { haptics } from './haptics';
import { links } from './links';
import { createLiveSocket } from './live-socket';
import { location } from './location';
import { pageFiles } from './page-files';
import { pushGateway } from './push-gateway';
import { scanner } from './scanner';
import { secureStorage } from './secure-storage';
import { systemUi } from './system-ui';

// app.config.ts refuses a release build whose address is missing or not HTTPS.
const apiUrl = process.env.EXPO_PUBLIC_API_URL ?? '';

export const deviceServices: Services = {
  api: { baseUrl: apiUrl },
  liveSocket: createLiveSocket(apiUrl),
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
  pushGateway,
  PageBrowser: DevicePageBrowser,
  pageFiles,
  crashReporter: startCrashReporter(process.env.EXPO_PUBLIC_SENTRY_DSN),
};
