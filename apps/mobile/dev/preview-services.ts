import AsyncStorage from '@react-native-async-storage/async-storage';

import type { ObservedFlag, Services } from '@/services';
import { appState } from '@/services/device/app-state';
import { createLiveSocket } from '@/services/device/live-socket';

import { createFakeServer } from './fake-server';
import { location } from './stand-ins/location';
import { createMemoryDisplay } from './stand-ins/memory-display';
import { pageFiles } from './stand-ins/page-files';
import { PreviewMapView } from './stand-ins/PreviewMapView';
import { PreviewPageBrowser } from './stand-ins/PreviewPageBrowser';
import { pushGateway } from './stand-ins/push-gateway';
import { scanner } from './stand-ins/scanner';

const apiUrl = process.env.EXPO_PUBLIC_API_URL;

const connectivity: ObservedFlag = {
  subscribe(listener) {
    const reportState = () => listener(navigator.onLine);
    const subscription = new AbortController();
    window.addEventListener('online', reportState, { signal: subscription.signal });
    window.addEventListener('offline', reportState, { signal: subscription.signal });
    reportState();
    return () => subscription.abort();
  },
};

const doNothing = () => {};

/** The browser preview's services. Without EXPO_PUBLIC_API_URL it talks to the in-memory server. */
export const previewServices: Services = {
  api: apiUrl ? { baseUrl: apiUrl } : { baseUrl: '', adapter: createFakeServer().adapter },
  liveSocket: apiUrl ? createLiveSocket(apiUrl) : { connect: () => doNothing },
  storage: AsyncStorage,
  secureStorage: {
    getItem: (key) => AsyncStorage.getItem(`secure/${key}`),
    setItem: (key, value) => AsyncStorage.setItem(`secure/${key}`, value),
    removeItem: (key) => AsyncStorage.removeItem(`secure/${key}`),
  },
  connectivity,
  appState,
  display: createMemoryDisplay(),
  haptics: { signalSelection: doNothing, signalSuccess: doNothing, signalError: doNothing },
  links: {
    openSettings: async () => console.info('The phone would open its settings.'),
    openUrl: async (url) => console.info(`The phone would open ${url}.`),
  },
  systemUi: { hideSplashScreen: doNothing, setAppearance: doNothing },
  scanner,
  location,
  MapView: PreviewMapView,
  pushGateway,
  PageBrowser: PreviewPageBrowser,
  pageFiles,
  crashReporter: { reportError: console.error, recordFailedRequest: doNothing },
};
