import { useTheme, type ColorName } from '@/theme';

import { icons, type IconName } from './icons';

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
  strokeWidth?: number;
}

export function Icon({ name, size = 20, color = 'text', strokeWidth = 2 }: IconProps) {
  const { colors } = useTheme();
  const Glyph = icons[name];
  return <Glyph size={size} color={colors[color]} strokeWidth={strokeWidth} aria-hidden />;
}
