import type { PermissionStatus } from './system';

export interface LocationService {
  getPermission(): Promise<PermissionStatus>;
}
