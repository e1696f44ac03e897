import type { Coordinates } from '@saturday-five/shared';

import type { LocationService } from '@/services';

import { createPreviewPermission } from './permission';

const POSITION_KEY = 'preview.position';
const TEDDINGTON = '51.4192,-0.3268';

/** localStorage's `preview.position` holds "lat,lng", "off" (services off) or "none" (no fix yet). */
function readPosition(): Coordinates | null {
  const [lat, lng] = (localStorage.getItem(POSITION_KEY) ?? TEDDINGTON).split(',').map(Number);
  return lat === undefined || lng === undefined ? null : { lat, lng };
}

export const location: LocationService = {
  ...createPreviewPermission('location'),
  getServicesEnabled: async () => localStorage.getItem(POSITION_KEY) !== 'off',
  requestServices: async () => localStorage.removeItem(POSITION_KEY),
  getLastPosition: async () => readPosition(),
  watchPosition(listener) {
    const timer = setTimeout(() => {
      const position = readPosition();
      if (position) listener(position);
    });
    return () => clearTimeout(timer);
  },
};
