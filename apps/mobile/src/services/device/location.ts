import * as Location from 'expo-location';

import type { LocationService } from '../location';
import { toPermissionStatus } from './permission';

export const location: LocationService = {
  getPermission: async () => toPermissionStatus(await Location.getForegroundPermissionsAsync()),
};
