import * as Location from 'expo-location';
import { Linking, Platform } from 'react-native';

import type { LocationService } from '../location';
import { toPermissionStatus, toRequestedPermissionStatus } from './permission';

const MAX_POSITION_AGE_MS = 30 * 60_000;

const WATCH_OPTIONS: Location.LocationOptions = {
  // Android's balanced accuracy never uses GPS, so it gives no fix without a network.
  accuracy: Location.Accuracy.High,
  distanceInterval: 25,
  timeInterval: 5000,
  // The dialog takes the app out of the foreground, which would restart the watch and show it again.
  mayShowUserSettingsDialog: false,
};

function toCoordinates({ coords }: Location.LocationObject) {
  return { lat: coords.latitude, lng: coords.longitude };
}

export const location: LocationService = {
  getPermission: async () => toPermissionStatus(await Location.getForegroundPermissionsAsync()),
  requestPermission: async () =>
    toRequestedPermissionStatus(await Location.requestForegroundPermissionsAsync()),
  getServicesEnabled: Location.hasServicesEnabledAsync,

  async requestServices() {
    if (Platform.OS === 'ios') return Linking.openSettings();
    // Rejects when the user declines the system dialog.
    await Location.enableNetworkProviderAsync().catch(() => {});
  },

  async getLastPosition() {
    const position = await Location.getLastKnownPositionAsync({ maxAge: MAX_POSITION_AGE_MS });
    return position && toCoordinates(position);
  },

  watchPosition(listener) {
    const subscription = Location.watchPositionAsync(WATCH_OPTIONS, (position) =>
      listener(toCoordinates(position)),
    )
      // Rejects when the permission or the services were just withdrawn; the caller reads both itself.
      .catch(() => null);
    return () => void subscription.then((started) => started?.remove());
  },
};
