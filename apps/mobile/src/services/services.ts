import type { AxiosAdapter } from 'axios';

import type { CrashReporter } from './crash-reporter';
import type { LiveSocket } from './live-socket';
import type { LocationService } from './location';
import type { MapViewComponent } from './map-view';
import type { PageBrowserComponent, PageFiles } from './pages';
import type { PushGateway } from './push-gateway';
import type { Scanner } from './scanner';
import type { KeyValueStorage, SecureStorage } from './storage';
import type { Display, Haptics, Links, ObservedFlag, SystemUi } from './system';

/** Everything outside JavaScript that the app uses. An entry point hands one implementation to Root. */
export interface Services {
  api: { baseUrl: string; adapter?: AxiosAdapter };
  liveSocket: LiveSocket;
  storage: KeyValueStorage;
  secureStorage: SecureStorage;
  /** True while the device has a network connection. */
  connectivity: ObservedFlag;
  /** True while the app is in the foreground. */
  appState: ObservedFlag;
  display: Display;
  haptics: Haptics;
  links: Links;
  systemUi: SystemUi;
  scanner: Scanner;
  location: LocationService;
  MapView: MapViewComponent;
  pushGateway: PushGateway;
  PageBrowser: PageBrowserComponent;
  pageFiles: PageFiles;
  crashReporter: CrashReporter;
}
