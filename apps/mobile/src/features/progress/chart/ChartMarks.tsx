import { Path } from 'react-native-svg';

import { useTheme } from '@/theme';

import type { ChartPoint } from './chart-layout';
import type { LineStyle, MarkerStyle } from './chart-styles';
import { buildLinePath, buildMarkerPath } from './marker-paths';

interface MarksProps<Style> {
  points: readonly ChartPoint[];
  markStyle: Style;
}

export function Markers({ points, markStyle }: MarksProps<MarkerStyle>) {
  const { colors } = useTheme();
  return (
    <Path
      d={buildMarkerPath(points, markStyle.shape)}
      fill={colors[markStyle.fill]}
      stroke={colors[markStyle.stroke]}
      strokeWidth={markStyle.strokeWidth}
      strokeLinecap="round"
      strokeLinejoin="round"
    />
  );
}

export function StraightLine({ points, markStyle }: MarksProps<LineStyle>) {
  const { colors } = useTheme();
  return (
    <Path
      d={buildLinePath(points)}
      fill="none"
      stroke={colors[markStyle.color]}
      strokeWidth={markStyle.width}
      strokeDasharray={markStyle.dashes}
      strokeLinecap="round"
      strokeLinejoin="round"
    />
  );
}
