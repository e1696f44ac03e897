import type { AxiosAdapter } from 'axios';

import type { LocationService } from './location';
import type { MapViewComponent } from './map-view';
import type { Scanner } from './scanner';
import type { KeyValueStorage, SecureStorage } from './storage';
import type { Display, Haptics, Links, ObservedFlag, SystemUi } from './system';

/** Everything outside JavaScript that the app uses. An entry point hands one implementation to Root. */
export interface Services {
  api: { baseUrl: string; adapter?: AxiosAdapter };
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
}
