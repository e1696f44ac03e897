import Svg, { Path } from 'react-native-svg';

import { useTheme } from '@/theme';

/** A stopwatch with a 5 on its face. assets/mark.svg, the source of the icons, is the same drawing. */
export function AppMark({ size }: { size: number }) {
  const { colors } = useTheme();
  return (
    <Svg width={size * 0.84} height={size} viewBox="8 0 84 100" aria-hidden>
      <Path
        d="M50 19a37 37 0 1 0 0 74a37 37 0 1 0 0-74V7M40 6H60M77 29l6-6M61 39H43L41 53H51a10 10 0 0 1 0 20H39"
        fill="none"
        stroke={colors.onAccent}
        strokeWidth={9}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}
