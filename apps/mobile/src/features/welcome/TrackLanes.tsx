import { StyleSheet } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { lightColors } from '@/theme';

const SIZE = 320;
const LANE_RADII = [110, 150, 190, 230, 270];

/** Decoration: the bend of a five-lane track in the parent's top right corner. */
export function TrackLanes() {
  return (
    <Svg width={SIZE} height={SIZE} style={styles.lanes} aria-hidden>
      {LANE_RADII.map((laneRadius) => (
        <Circle
          key={laneRadius}
          cx={SIZE}
          cy={0}
          r={laneRadius}
          fill="none"
          stroke={lightColors.card}
          strokeOpacity={0.3}
          strokeWidth={26}
        />
      ))}
    </Svg>
  );
}

const styles = StyleSheet.create({
  lanes: { position: 'absolute', top: 0, right: 0 },
});
