import Svg, { Polyline } from 'react-native-svg';

import { useTheme } from '@/theme';

const WIDTH = 96;
const HEIGHT = 40;
const STROKE_WIDTH = 2;

interface SparklineProps {
  /** Evenly spaced, oldest first. Fewer than two draw nothing. */
  values: readonly number[];
}

/** Decorative: the card around it speaks the figures. */
export function Sparkline({ values }: SparklineProps) {
  const { colors } = useTheme();
  if (values.length < 2) return null;

  const min = Math.min(...values);
  const span = Math.max(...values) - min;
  const points = values.map((value, index) => {
    const x = STROKE_WIDTH + (index / (values.length - 1)) * (WIDTH - 2 * STROKE_WIDTH);
    const heightFraction = span === 0 ? 0.5 : (value - min) / span;
    return `${x},${STROKE_WIDTH + (1 - heightFraction) * (HEIGHT - 2 * STROKE_WIDTH)}`;
  });
  return (
    <Svg width={WIDTH} height={HEIGHT} aria-hidden>
      <Polyline
        points={points.join(' ')}
        fill="none"
        stroke={colors.text}
        strokeWidth={STROKE_WIDTH}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}
