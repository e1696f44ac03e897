import type { Coordinates } from '@saturday-five/shared';

import { createFakePermission } from './permission';

/** `device` is the state of the phone's location services; `moveTo` delivers a new fix. */
export function createFakeLocation() {
  const device = { isEnabled: true, position: null as Coordinates | null };
  const watchers = new Set<(position: Coordinates) => void>();
  return {
    ...createFakePermission(),
    device,
    watchers,
    moveTo(position: Coordinates) {
      device.position = position;
      watchers.forEach((listener) => listener(position));
    },
    getServicesEnabled: async () => device.isEnabled,
    requestServices: jest.fn(async () => {}),
    getLastPosition: async () => device.position,
    watchPosition(listener: (position: Coordinates) => void) {
      watchers.add(listener);
      return () => void watchers.delete(listener);
    },
  };
}
