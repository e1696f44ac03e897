import {
  computeScreenOffset,
  computeWorldSize,
  projectPosition,
  unprojectPoint,
  type Camera,
} from '@saturday-five/shared';
import clamp from 'lodash/clamp';
import { useRef, useState } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { Text } from '@/components';
import type { MapViewProps } from '@/services';
import { spacing } from '@/theme';

import { PreviewMapGround } from './PreviewMapGround';

const MIN_ZOOM = 1.5;
const MAX_ZOOM = 18;
const MAX_TAP_DISTANCE = 8;
const WHEEL_PIXELS_PER_ZOOM = 300;

/** The browser preview's map: drag to pan, and pinch or scroll to zoom. It has coasts but no streets. */
export function PreviewMapView({
  size,
  padding,
  markers,
  onCameraChange,
  onMarkerPress,
  ...props
}: MapViewProps) {
  const [gestureCamera, setGestureCamera] = useState<Camera | null>(null);
  const pressOriginRef = useRef({ x: 0, y: 0 });
  const camera = gestureCamera ?? props.camera;
  const center = projectPosition(camera);
  const worldSize = computeWorldSize(camera.zoom);
  const screenCenter = { x: size.width / 2, y: (padding.top + size.height - padding.bottom) / 2 };

  /** The resting camera after a drag by `x` and `y` points and a change of zoom. */
  function moveCamera(x: number, y: number, zoomChange: number): Camera {
    const start = projectPosition(props.camera);
    const startSize = computeWorldSize(props.camera.zoom);
    return {
      ...unprojectPoint({ x: start.x - x / startSize, y: clamp(start.y - y / startSize, 0.1, 0.9) }),
      zoom: clamp(props.camera.zoom + zoomChange, MIN_ZOOM, MAX_ZOOM),
    };
  }

  function endGesture(finalCamera: Camera) {
    setGestureCamera(null);
    onCameraChange(finalCamera);
  }

  const pan = Gesture.Pan()
    .runOnJS(true)
    .maxPointers(1)
    .onUpdate(({ translationX, translationY }) => setGestureCamera(moveCamera(translationX, translationY, 0)))
    .onEnd(({ translationX, translationY }) => endGesture(moveCamera(translationX, translationY, 0)));
  const pinch = Gesture.Pinch()
    .runOnJS(true)
    .onUpdate(({ scale }) => setGestureCamera(moveCamera(0, 0, Math.log2(scale))))
    .onEnd(({ scale }) => endGesture(moveCamera(0, 0, Math.log2(scale))));

  return (
    <div
      style={{ position: 'absolute', inset: 0 }}
      onPointerDownCapture={({ clientX, clientY }) => (pressOriginRef.current = { x: clientX, y: clientY })}
      // A marker travels with the pointer, so the browser would end a drag that began on it with a click.
      onClickCapture={(event) => {
        const { x, y } = pressOriginRef.current;
        const isDrag =
          event.detail > 0 && Math.hypot(event.clientX - x, event.clientY - y) > MAX_TAP_DISTANCE;
        if (isDrag) event.stopPropagation();
      }}
      onWheel={({ deltaY }) => onCameraChange(moveCamera(0, 0, -deltaY / WHEEL_PIXELS_PER_ZOOM))}
    >
      <GestureDetector gesture={Gesture.Simultaneous(pan, pinch)}>
        <View testID="map" style={styles.map}>
          <PreviewMapGround
            origin={{ x: screenCenter.x - center.x * worldSize, y: screenCenter.y - center.y * worldSize }}
            zoom={camera.zoom}
            size={size}
          />
          <Text variant="caption" color="textSecondary" style={[styles.caption, { bottom: padding.bottom }]}>
            Preview map · no streets
          </Text>
          {markers.map(({ key, label, zIndex, content, ...position }) => {
            const offset = computeScreenOffset(position, camera);
            const left = screenCenter.x + offset.x;
            const top = screenCenter.y + offset.y;
            return (
              <Pressable
                key={key}
                testID="marker"
                role={label ? 'button' : undefined}
                aria-label={label}
                onPress={() => onMarkerPress(key)}
                style={[styles.marker, { left, top, zIndex }]}
              >
                {content}
              </Pressable>
            );
          })}
        </View>
      </GestureDetector>
    </div>
  );
}

const styles = StyleSheet.create({
  // Unlike "hidden", "clip" keeps the browser from scrolling to a focused marker outside the view.
  map: { width: '100%', height: '100%', overflow: 'clip' as never },
  caption: { position: 'absolute', left: spacing.gutter, marginBottom: spacing.sm },
  marker: { position: 'absolute', transform: [{ translateX: '-50%' }, { translateY: '-50%' }] },
});
