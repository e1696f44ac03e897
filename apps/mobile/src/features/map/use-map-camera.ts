import {
  DEFAULT_CAMERA,
  fitSurroundings,
  isInView,
  type Camera,
  type Coordinates,
  type Event,
  type Size,
} from '@saturday-five/shared';
import { useState } from 'react';

interface MapCameraOptions {
  events: readonly Event[];
  position: Coordinates | null;
  homeEvent: Event | undefined;
  /** The part of the map that no control covers. */
  visibleSize: Size;
}

/** Centres on the device, else the home event, and keeps the device in view, until the user moves the map. */
export function useMapCamera({ events, position, homeEvent, visibleSize }: MapCameraOptions) {
  const anchor = position ?? homeEvent;
  const anchorKey = `${position ? 'device' : homeEvent?.id}/${events.length > 0}`;
  const fitAnchor = () => (anchor ? fitSurroundings(anchor, events, visibleSize) : DEFAULT_CAMERA);

  const [camera, setCamera] = useState<Camera>(fitAnchor);
  const [centeredAnchorKey, setCenteredAnchorKey] = useState(anchorKey);
  const [previousPosition, setPreviousPosition] = useState(position);
  const [isUserControlled, setIsUserControlled] = useState(false);
  if (anchorKey !== centeredAnchorKey) {
    setCenteredAnchorKey(anchorKey);
    if (anchor && !isUserControlled) setCamera(fitAnchor());
  }
  if (position !== previousPosition) {
    setPreviousPosition(position);
    if (position && previousPosition && !isUserControlled) {
      const hasLeftView =
        isInView(previousPosition, camera, visibleSize) && !isInView(position, camera, visibleSize);
      if (hasLeftView) setCamera(fitAnchor());
    }
  }

  function recenter() {
    setIsUserControlled(false);
    setCamera(fitAnchor());
  }

  return {
    camera,
    /** Records where the map came to rest. */
    setCamera,
    /** Stops a late position from moving the map away from what the user is looking at. */
    takeControl: () => setIsUserControlled(true),
    releaseControl: () => setIsUserControlled(false),
    recenter: anchor && recenter,
  };
}
