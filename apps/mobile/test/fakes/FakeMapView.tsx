import { Pressable, View } from 'react-native';

import type { MapViewProps } from '@/services';

/** A test reads the `camera` prop of "map", and pans with `fireEvent(map, 'cameraChange', camera)`. */
export function FakeMapView({ markers, onMarkerPress, ...props }: MapViewProps) {
  return (
    <View testID="map" {...props}>
      {markers.map(({ key, label, content }) => (
        <Pressable
          key={key}
          testID="marker"
          role="button"
          aria-label={label}
          onPress={() => onMarkerPress(key)}
        >
          {content}
        </Pressable>
      ))}
    </View>
  );
}
