import type { Coordinates } from '@saturday-five/shared';
import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';

import { useIsForeground, usePermission, useServices } from '@/runtime';

import { createPositionQuery } from './position-query';

/** Android's quick settings can switch location without the app leaving the foreground. */
const SERVICES_POLL_INTERVAL_MS = 5000;

export type LocationStatus = 'unread' | 'undetermined' | 'denied' | 'servicesOff' | 'locating' | 'located';

export interface DeviceLocation {
  status: LocationStatus;
  /** Set only while the status is "located". */
  position: Coordinates | null;
  /** Takes the next step towards a position: the system prompt, the app's settings or the location switch. */
  requestLocation: () => Promise<void>;
}

/** Follows the device's position while the calling screen is in front. It prompts only on request. */
export function useDeviceLocation(): DeviceLocation {
  const { location, links } = useServices();
  const queryClient = useQueryClient();
  const permission = usePermission(location);
  const isFocused = useIsFocused();
  const isInFront = useIsForeground() && isFocused;

  const { data: areServicesEnabled, refetch: refetchServices } = useQuery({
    queryKey: ['location-services'],
    queryFn: () => location.getServicesEnabled(),
    enabled: isInFront,
    refetchInterval: SERVICES_POLL_INTERVAL_MS,
  });
  const isAvailable = permission.status === 'granted' && areServicesEnabled === true;
  const isWatching = isAvailable && isInFront;
  const { data: position } = useQuery({ ...createPositionQuery(location), enabled: isWatching });

  useEffect(() => {
    if (!isWatching) return;
    const { queryKey } = createPositionQuery(location);
    return location.watchPosition((newPosition) => {
      // A slower read of the last position must not replace this fix.
      void queryClient.cancelQueries({ queryKey }, { revert: true });
      queryClient.setQueryData(queryKey, newPosition);
    });
  }, [isWatching, location, queryClient]);

  function getStatus(): LocationStatus {
    if (permission.status === undefined || areServicesEnabled === undefined) return 'unread';
    // With the services off, iOS also reports the permission as denied.
    if (!areServicesEnabled) return 'servicesOff';
    if (permission.status !== 'granted') return permission.status;
    return position ? 'located' : 'locating';
  }
  const status = getStatus();

  async function requestLocation() {
    if (status === 'undetermined') await permission.requestPermission();
    if (status === 'denied') await links.openSettings();
    if (status === 'servicesOff') {
      await location.requestServices();
      await refetchServices();
    }
  }

  return { status, position: (isAvailable && position) || null, requestLocation };
}
