import throttle from 'lodash/throttle';
import { useMemo } from 'react';
import { Gesture } from 'react-native-gesture-handler';

import { useServices } from '@/runtime';

/** A drag that goes this far sideways first selects; one that goes further vertically first scrolls. */
const ACTIVATION_DISTANCE = 6;
const SCROLL_DISTANCE = 10;
/** A long history passes a result on every frame, and ticks that close together feel like a buzz. */
const MIN_TICK_INTERVAL_MS = 45;

interface SelectionGestureOptions {
  selectedIndex: number;
  findIndexAtX: (x: number) => number;
  onSelect: (index: number) => void;
}

/** Selects by tap or horizontal drag, with a haptic tick on each change. */
export function useSelectionGesture({ selectedIndex, findIndexAtX, onSelect }: SelectionGestureOptions) {
  const { haptics } = useServices();
  const signalTick = useMemo(
    () => throttle(() => haptics.signalSelection(), MIN_TICK_INTERVAL_MS, { trailing: false }),
    [haptics],
  );

  function selectAtX({ x }: { x: number }) {
    const index = findIndexAtX(x);
    if (index !== selectedIndex) signalTick();
    onSelect(index);
  }

  const drag = Gesture.Pan()
    .withTestId('chart-drag')
    .runOnJS(true)
    .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .failOffsetY([-SCROLL_DISTANCE, SCROLL_DISTANCE])
    .onStart(selectAtX)
    .onUpdate(selectAtX);
  const tap = Gesture.Tap()
    .withTestId('chart-tap')
    .runOnJS(true)
    .maxDistance(SCROLL_DISTANCE)
    .onStart(selectAtX);
  return Gesture.Race(drag, tap);
}
