import type { Coordinates } from '@saturday-five/shared';

import type { PermissionStatus } from './system';

/** A position is used on the phone only: it is never sent, stored or logged. */
export interface LocationService {
  getPermission(): Promise<PermissionStatus>;
  requestPermission(): Promise<PermissionStatus>;
  /** False while location is switched off for the whole device. */
  getServicesEnabled(): Promise<boolean>;
  /** Leads the user to the device's location switch. */
  requestServices(): Promise<void>;
  /** A recent position that the device already has, or null. Requires the permission. */
  getLastPosition(): Promise<Coordinates | null>;
  /** Calls `listener` with each new position. Returns the function that stops watching. */
  watchPosition(listener: (position: Coordinates) => void): () => void;
}
