import Svg, { Circle, Path } from 'react-native-svg';

import { useTheme } from '@/theme';

/** A course in the shape of a 5, with a runner at its end. assets/mark.svg is the same drawing. */
export function AppMark({ size }: { size: number }) {
  const { colors } = useTheme();
  return (
    <Svg width={size * 0.74} height={size} viewBox="13 0 74 100" aria-hidden>
      <Path
        d="M76 10H36L31 42H52a24 24 0 0 1 0 48H44"
        fill="none"
        stroke={colors.onAccent}
        strokeWidth={16}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
      <Circle cx={22} cy={90} r={9} fill={colors.onAccent} />
    </Svg>
  );
}
