import type { Event } from '@saturday-five/shared';
import { View } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';

import { useEvents } from '@/data';
import { useDeviceLocation } from '@/features/location/use-device-location';
import { useServices } from '@/runtime';
import { createThemedStyles } from '@/theme';

import { MapButtons } from './MapButtons';
import { MapFilters } from './MapFilters';
import { MapSheet } from './MapSheet';
import { MapSheetContent } from './MapSheetContent';
import { useEventMap } from './use-event-map';
import { useMapLayout } from './use-map-layout';

const NO_EVENTS: readonly Event[] = [];

export function MapScreen() {
  const styles = useStyles();
  const { MapView } = useServices();
  const eventsQuery = useEvents();
  const location = useDeviceLocation();
  const { position } = location;
  const { size, padding, visibleSize, markerArea, handleLayout } = useMapLayout();
  const map = useEventMap({
    catalogue: eventsQuery.data?.events ?? NO_EVENTS,
    position,
    visibleSize,
    markerArea,
  });
  const restingSheetTop = size.height - padding.bottom;
  const sheetTop = useSharedValue(restingSheetTop);
  const titleWithoutPosition = map.homeEvent ? 'Near home' : 'Events';

  return (
    <View style={styles.screen} onLayout={handleLayout}>
      <View style={styles.map} onTouchMove={map.takeControl}>
        <MapView
          camera={map.camera}
          size={size}
          padding={padding}
          markers={map.markers}
          onCameraChange={map.setCamera}
          onMarkerPress={map.pressMarker}
        />
      </View>
      <MapFilters
        filters={map.filters}
        hasHistory={map.context.history !== null}
        onChange={map.changeFilters}
      />
      <MapButtons
        sheetTop={sheetTop}
        minSheetTop={restingSheetTop}
        cancelledCount={map.context.cancellationsByEventId.size}
        hasPosition={position !== null}
        onRecenter={map.recenter}
      />
      <MapSheet
        title={position ? 'Nearest' : titleWithoutPosition}
        restingHeight={padding.bottom}
        expandedHeight={size.height - padding.top}
        sheetTop={sheetTop}
        scrollKey={[...map.filters, map.selectedEvent?.id].join()}
        selectedEventId={map.selectedEvent?.id}
        onBack={map.selectedEvent && map.clearSelection}
      >
        <MapSheetContent map={map} location={location} />
      </MapSheet>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.fill },
  map: { flex: 1 },
}));
