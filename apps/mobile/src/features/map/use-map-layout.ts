import { useBottomTabBarHeight } from 'expo-router/js-tabs';
import { useMemo, useState } from 'react';
import { useWindowDimensions, type LayoutChangeEvent } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { FILTERS_HEIGHT } from './MapFilters';

const RESTING_SHEET_FRACTION = 0.43;

/** How the screen divides between the filters, the visible map and the resting sheet. */
export function useMapLayout() {
  const window = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const tabBarHeight = useBottomTabBarHeight();
  // An estimate, so that the first frame already has its camera and markers.
  const [size, setSize] = useState({ width: window.width, height: window.height - tabBarHeight });

  const layout = useMemo(() => {
    // The padding ignores the sheet's movement, because a change of padding makes the map jump.
    const padding = {
      top: insets.top + FILTERS_HEIGHT,
      bottom: Math.round(size.height * RESTING_SHEET_FRACTION),
    };
    const visibleSize = { width: size.width, height: size.height - padding.top - padding.bottom };
    // The camera's centre lies above the middle of the screen, and a collapsed sheet uncovers the bottom.
    const markerArea = { width: size.width, height: size.height + padding.bottom - padding.top };
    return { size, padding, visibleSize, markerArea };
  }, [insets.top, size]);

  function handleLayout({ nativeEvent }: LayoutChangeEvent) {
    const { width, height } = nativeEvent.layout;
    // A hidden tab can measure as empty.
    if (width > 0 && height > 0) setSize({ width, height });
  }

  return { ...layout, handleLayout };
}
