import type { Camera, Coordinates, Size } from '@saturday-five/shared';
import type { ComponentType, ReactElement } from 'react';

export interface MapMarker extends Coordinates {
  /** Changes whenever `content` or `zIndex` does, because Android draws a marker once, as a bitmap. */
  key: string;
  /** Spoken by screen readers, which skip a marker without one. */
  label?: string;
  zIndex: number;
  /** Has a fixed size, and is centred on the position. */
  content: ReactElement;
}

export interface MapViewProps {
  /** The map moves to each new object, except one that it reported itself through onCameraChange. */
  camera: Camera;
  /** The size of the parent, which the map fills. */
  size: Size;
  /** The heights that controls cover. The camera's centre and the map's logo stay between them. */
  padding: { top: number; bottom: number };
  markers: readonly MapMarker[];
  /** Called when the map comes to rest. */
  onCameraChange: (camera: Camera) => void;
  onMarkerPress: (key: string) => void;
}

export type MapViewComponent = ComponentType<MapViewProps>;
