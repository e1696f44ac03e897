import type { LocationService } from '@/services';

import { createPreviewPermission } from './permission';

export const location: LocationService = createPreviewPermission('location');
