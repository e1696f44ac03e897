import Svg, { Circle, Path, Text as SvgText } from 'react-native-svg';

import { fonts, useTheme } from '@/theme';

const WIDTH = 48;
const HEIGHT = 60;
const CENTER = 24;
const SCALLOP_COUNT = 16;
const SCALLOP_BASE_RADIUS = 21;

const RIBBONS_PATH = 'M14 40 8 56l7.5-1.5L20 59l3.5-13.5M34 40l6 16-7.5-1.5L28 59l-3.5-13.5';
const ROSETTE_PATH = Array.from({ length: SCALLOP_COUNT + 1 }, (_, index) => {
  const angle = (2 * Math.PI * index) / SCALLOP_COUNT;
  const x = (CENTER + SCALLOP_BASE_RADIUS * Math.sin(angle)).toFixed(2);
  const y = (CENTER - SCALLOP_BASE_RADIUS * Math.cos(angle)).toFixed(2);
  return index === 0 ? `M${x} ${y}` : `A5.5 5.5 0 0 1 ${x} ${y}`;
}).join('');

interface MedalIconProps {
  threshold: number;
  state: 'reached' | 'next' | 'future';
  width?: number;
}

export function MedalIcon({ threshold, state, width = 44 }: MedalIconProps) {
  const { colors } = useTheme();
  const isReached = state === 'reached';
  const outline = state === 'next' ? colors.text : colors.borderStrong;
  const stroke = { stroke: isReached ? 'none' : outline, strokeWidth: 1.3, strokeLinejoin: 'round' } as const;
  const fontSize = threshold < 100 ? 17 : threshold < 1000 ? 14.5 : 12.5;
  const textColor = { reached: colors.onAccent, next: colors.text, future: colors.textSecondary }[state];

  return (
    <Svg width={width} height={(width * HEIGHT) / WIDTH} viewBox={`0 0 ${WIDTH} ${HEIGHT}`} aria-hidden>
      <Path d={RIBBONS_PATH} fill={isReached ? colors.inverse : 'none'} {...stroke} />
      <Path d={ROSETTE_PATH} fill={isReached ? colors.accent : colors.card} {...stroke} />
      {isReached && (
        <Circle cx={CENTER} cy={CENTER} r={18} fill="none" stroke={colors.onAccent} strokeOpacity={0.25} />
      )}
      <SvgText
        x={CENTER}
        y={CENTER + fontSize * 0.36}
        textAnchor="middle"
        fontFamily={fonts.display}
        fontSize={fontSize}
        fill={textColor}
      >
        {threshold}
      </SvgText>
    </Svg>
  );
}
