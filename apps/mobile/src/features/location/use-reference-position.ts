import type { Coordinates } from '@saturday-five/shared';
import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

import { useAthlete, useEvents } from '@/data';
import { useLinkedAthleteId, useServices } from '@/runtime';

import { createPositionQuery } from './position-query';

export interface ReferencePosition {
  position: Coordinates;
  source: 'device' | 'home';
}

/** Where distances are measured from: the device if it is already permitted, else the home event. */
export function useReferencePosition(): ReferencePosition | null {
  const { data: devicePosition } = useQuery(createPositionQuery(useServices().location));
  const homeEventId = useAthlete(useLinkedAthleteId()).data?.homeEventId;
  const events = useEvents().data?.events;

  return useMemo(() => {
    if (devicePosition) return { position: devicePosition, source: 'device' };
    const homeEvent = events?.find(({ id }) => id === homeEventId);
    return homeEvent ? { position: { lat: homeEvent.lat, lng: homeEvent.lng }, source: 'home' } : null;
  }, [devicePosition, events, homeEventId]);
}
