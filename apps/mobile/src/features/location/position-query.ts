import { queryOptions } from '@tanstack/react-query';

import type { LocationService } from '@/services';

/** The device's last position, or null without permission. It is kept in memory only and never prompts. */
export function createPositionQuery(location: LocationService) {
  return queryOptions({
    queryKey: ['device-position'],
    queryFn: async () => ((await location.getPermission()) === 'granted' ? location.getLastPosition() : null),
  });
}
