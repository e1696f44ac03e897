import { computeWorldSize, computeZoom, type Camera } from '@saturday-five/shared';
import { memo, useEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import MapView, { Marker, type Region } from 'react-native-maps';
import { useReducedMotion } from 'react-native-reanimated';

import { motion, useTheme } from '@/theme';

import type { MapMarker, MapViewProps } from '../map-view';

const CENTER_ANCHOR = { x: 0.5, y: 0.5 };

/** The region is a thin strip, so that the width alone sets the zoom, whatever the padding. */
function toRegion({ lat, lng, zoom }: Camera, width: number): Region {
  const longitudeDelta = (360 * width) / computeWorldSize(zoom);
  return { latitude: lat, longitude: lng, latitudeDelta: longitudeDelta / 100, longitudeDelta };
}

function toCamera({ latitude, longitude, longitudeDelta }: Region, width: number): Camera {
  // Android subtracts the west edge from the east edge, which is negative across longitude 180.
  const spanDegrees = longitudeDelta > 0 ? longitudeDelta : longitudeDelta + 360;
  return { lat: latitude, lng: longitude, zoom: computeZoom((360 * width) / spanDegrees) };
}

/**
 * tracksViewChanges stays on: the library redraws a marker only for its pending layout changes and then
 * stops by itself, whereas turning it off early leaves a blank bitmap on Android.
 */
const DeviceMarker = memo(
  function DeviceMarker({ marker }: { marker: MapMarker }) {
    return (
      <Marker
        identifier={marker.key}
        coordinate={{ latitude: marker.lat, longitude: marker.lng }}
        anchor={CENTER_ANCHOR}
        zIndex={marker.zIndex}
        tracksViewChanges
      >
        {/* Android takes the bitmap's size from this view, and iOS ignores a label on the Marker itself. */}
        <View collapsable={false} accessible={!!marker.label} role="button" aria-label={marker.label}>
          {marker.content}
        </View>
      </Marker>
    );
  },
  ({ marker: previous }, { marker: next }) =>
    previous.lat === next.lat && previous.lng === next.lng && previous.label === next.label,
);

function NativeMap({ camera, size, padding, markers, onCameraChange, onMarkerPress }: MapViewProps) {
  const { scheme } = useTheme();
  const isMotionReduced = useReducedMotion();
  const mapRef = useRef<MapView>(null);
  const shownCameraRef = useRef<Camera>(null);
  const [initialRegion] = useState(() => toRegion(camera, size.width));
  const [hasLoaded, setHasLoaded] = useState(false);
  const [hasLayout, setHasLayout] = useState(false);
  // Android throws on padding before the map has loaded, and on a move before it has a size.
  const isReady = hasLoaded && hasLayout;

  useEffect(() => {
    if (!isReady || camera === shownCameraRef.current) return;
    // The first move only centres the initial region within the padding.
    const isAnimated = shownCameraRef.current !== null && !isMotionReduced;
    shownCameraRef.current = camera;
    mapRef.current?.animateToRegion(toRegion(camera, size.width), isAnimated ? motion.slow : 0);
  }, [camera, isMotionReduced, isReady, size.width]);

  function reportRegion(region: Region) {
    if (!shownCameraRef.current) return;
    shownCameraRef.current = toCamera(region, size.width);
    onCameraChange(shownCameraRef.current);
  }

  return (
    <MapView
      ref={mapRef}
      style={StyleSheet.absoluteFill}
      initialRegion={initialRegion}
      mapPadding={isReady ? { ...padding, left: 0, right: 0 } : undefined}
      userInterfaceStyle={scheme}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      poiClickEnabled={false}
      showsIndoors={false}
      showsMyLocationButton={false}
      onMapReady={() => setHasLoaded(true)}
      onLayout={() => setHasLayout(true)}
      onRegionChangeComplete={reportRegion}
      onMarkerPress={({ nativeEvent }) => onMarkerPress(nativeEvent.id)}
    >
      {markers.map((marker) => (
        <DeviceMarker key={marker.key} marker={marker} />
      ))}
    </MapView>
  );
}

/**
 * Apple Maps on iOS and Google Maps on Android, which reads its colour scheme only when it is created.
 * react-native-maps is newer than Expo's version, whose Android view loses track of a marker that is
 * inserted before another one or changed on a hidden tab.
 */
export function DeviceMapView(props: MapViewProps) {
  return <NativeMap key={useTheme().scheme} {...props} />;
}
