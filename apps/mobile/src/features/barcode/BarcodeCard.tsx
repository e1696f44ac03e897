import type { ReactNode } from 'react';
import { PixelRatio, StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { Text } from '@/components';
import { ColorSchemeContext, lightColors, radius, shadows, spacing } from '@/theme';

import { encodeCode128 } from './code128';

const MAX_MODULE_WIDTH = 3.5;

interface BarcodeCardProps {
  athleteId: string;
  name: string;
  detail?: string;
  /** Shown at the foot of the card. */
  children?: ReactNode;
}

/** Black on white in both colour schemes, as scanners require. */
export function BarcodeCard({ athleteId, name, detail, children }: BarcodeCardProps) {
  const window = useWindowDimensions();
  const { path, moduleCount } = encodeCode128(athleteId);
  // A whole number of device pixels per module keeps every bar edge sharp.
  const fittingWidth = Math.min((window.width - 2 * spacing.gutter) / moduleCount, MAX_MODULE_WIDTH);
  const moduleWidth = Math.floor(fittingWidth * PixelRatio.get()) / PixelRatio.get();

  return (
    <ColorSchemeContext value="light">
      <View style={styles.card}>
        <View style={styles.owner}>
          {name !== athleteId && (
            <Text variant="statistic" isCentered>
              {name}
            </Text>
          )}
          {detail ? (
            <Text color="textSecondary" isCentered>
              {detail}
            </Text>
          ) : null}
        </View>
        <View accessible role="img" aria-label={`Barcode for ${athleteId}`} style={styles.bars}>
          <Svg
            width={moduleWidth * moduleCount}
            height={window.height < 700 ? 112 : 150}
            viewBox={`0 0 ${moduleCount} 1`}
            preserveAspectRatio="none"
          >
            <Path d={path} fill="#000000" />
          </Svg>
        </View>
        <Text variant="readout" isCentered maxFontSizeMultiplier={1.1} style={styles.number}>
          {athleteId}
        </Text>
        {children}
      </View>
    </ColorSchemeContext>
  );
}

const styles = StyleSheet.create({
  card: {
    paddingTop: spacing.xl,
    borderRadius: radius.sheet,
    backgroundColor: lightColors.card,
    boxShadow: shadows.raised,
  },
  owner: { gap: spacing.xxs, paddingHorizontal: spacing.gutter },
  bars: { alignItems: 'center', marginTop: spacing.gutter },
  number: { marginTop: spacing.md, marginBottom: spacing.gutter, letterSpacing: 1.5 },
});
