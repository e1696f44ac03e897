import { createFakePermission } from './permission';

export function createFakeLocation() {
  return createFakePermission();
}
