import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps } from 'react-native';

import { textVariants, useTheme, type ColorName, type TextVariant } from '@/theme';

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  /** Defaults to textSecondary for the secondary and label variants, else text. */
  color?: ColorName;
  isCentered?: boolean;
}

export function Text({ variant = 'body', color, isCentered, style, ...props }: TextProps) {
  const { colors } = useTheme();
  const defaultColor = variant === 'secondary' || variant === 'label' ? 'textSecondary' : 'text';
  const isLarge = textVariants[variant].fontSize >= 22;
  return (
    <NativeText
      maxFontSizeMultiplier={isLarge ? 1.3 : 1.6}
      style={[
        styles[variant],
        { color: colors[color ?? defaultColor] },
        isCentered && styles.centered,
        style,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({ ...textVariants, centered: { textAlign: 'center' } });
