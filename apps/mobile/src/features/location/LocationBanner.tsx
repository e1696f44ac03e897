import type { ComponentProps } from 'react';

import { Banner } from '@/components';

import type { DeviceLocation, LocationStatus } from './use-device-location';

const BANNERS: Partial<Record<LocationStatus, ComponentProps<typeof Banner>>> = {
  undetermined: {
    tone: 'accent',
    icon: 'locate',
    title: 'Use my location',
    message: 'It finds your nearest events and never leaves your phone.',
  },
  denied: {
    tone: 'neutral',
    icon: 'locationOff',
    title: 'Location isn’t allowed',
    message: 'Allow it in Settings to see distances.',
  },
  servicesOff: {
    tone: 'neutral',
    icon: 'locationOff',
    title: 'Location Services are off',
    message: 'Turn them on to see distances.',
  },
  locating: {
    tone: 'neutral',
    icon: 'locate',
    title: 'Finding where you are…',
    message: 'This can take longer indoors.',
  },
};

/** Says why there are no distances and leads to the next step. Renders nothing once there is a position. */
export function LocationBanner({ location: { status, requestLocation } }: { location: DeviceLocation }) {
  const banner = BANNERS[status];
  return banner ? <Banner {...banner} onPress={status === 'locating' ? undefined : requestLocation} /> : null;
}
