import type { ComponentProps } from 'react';

import { ListGroup, ListRow } from '@/components';

import type { DeviceLocation, LocationStatus } from './use-device-location';

const PROMPTS: Partial<Record<LocationStatus, ComponentProps<typeof ListRow>>> = {
  undetermined: {
    tone: 'accent',
    icon: 'locate',
    title: 'Use my location',
    subtitle: 'It finds your nearest events and never leaves your phone.',
  },
  denied: {
    icon: 'locationOff',
    title: 'Location isn’t allowed',
    subtitle: 'Allow it in Settings to see distances.',
  },
  servicesOff: {
    icon: 'locationOff',
    title: 'Location Services are off',
    subtitle: 'Turn them on to see distances.',
  },
  locating: { icon: 'locate', title: 'Finding where you are…', subtitle: 'This can take longer indoors.' },
};

/** Says why there are no distances and leads to the next step. Renders nothing once there is a position. */
export function LocationPrompt({ location: { status, requestLocation } }: { location: DeviceLocation }) {
  const prompt = PROMPTS[status];
  if (!prompt) return null;
  return (
    <ListGroup>
      <ListRow {...prompt} onPress={status === 'locating' ? undefined : requestLocation} />
    </ListGroup>
  );
}
