import type { PinKind } from '@saturday-five/shared';
import { View } from 'react-native';

import { Icon, Text, type IconName } from '@/components';
import { createThemedStyles, MIN_TOUCH_SIZE, radius, shadows, useTheme, type ColorName } from '@/theme';

const PIN_STYLES: Record<PinKind, { fill: ColorName; glyph: ColorName; border: ColorName; icon: IconName }> =
  {
    cancelled: { fill: 'danger', glyph: 'onDanger', border: 'onDanger', icon: 'close' },
    home: { fill: 'onAccent', glyph: 'accent', border: 'accent', icon: 'home' },
    visited: { fill: 'accent', glyph: 'onAccent', border: 'onDanger', icon: 'check' },
    newLetter: { fill: 'onHero', glyph: 'onAccent', border: 'accentLine', icon: 'letter' },
    plain: { fill: 'onHero', glyph: 'onAccent', border: 'onHeroSecondary', icon: 'flag' },
  };

export interface EventPinProps {
  kind: PinKind;
  isJunior: boolean;
  isSelected: boolean;
  newLetter: string | null;
}

/** Every state has its own glyph as well as its colour. Junior events are square. */
export function EventPin({ kind, isJunior, isSelected, newLetter }: EventPinProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const { fill, glyph, border, icon } = PIN_STYLES[kind];
  return (
    <View style={[styles.frame, isSelected && styles.selectedFrame, isJunior && styles.juniorFrame]}>
      <View
        testID="pin"
        style={[
          styles.pin,
          isSelected && styles.selectedPin,
          isJunior && styles.juniorPin,
          { backgroundColor: colors[fill], borderColor: colors[border] },
        ]}
      >
        {kind === 'newLetter' ? (
          <Text variant="heading" color={glyph} allowFontScaling={false}>
            {newLetter}
          </Text>
        ) : (
          <Icon
            name={isJunior && kind === 'plain' ? 'junior' : icon}
            size={16}
            color={glyph}
            strokeWidth={2.5}
          />
        )}
      </View>
    </View>
  );
}

export function ClusterPin({
  eventCount,
  hasCancellation,
}: {
  eventCount: number;
  hasCancellation: boolean;
}) {
  const styles = useStyles();
  return (
    <View style={styles.frame}>
      <View style={[styles.pin, styles.cluster, eventCount >= 100 && styles.largeCluster]}>
        <Text
          variant={eventCount >= 100 ? 'caption' : 'secondaryStrong'}
          color="onHero"
          allowFontScaling={false}
        >
          {eventCount}
        </Text>
      </View>
      {hasCancellation && (
        <View style={styles.badge}>
          <Icon name="close" size={9} color="onDanger" strokeWidth={4} />
        </View>
      )}
    </View>
  );
}

export function LocationDot() {
  return <View testID="location-dot" style={useStyles().dot} />;
}

export function LocationHalo() {
  const styles = useStyles();
  return (
    <View style={styles.frame}>
      <View style={styles.halo} />
    </View>
  );
}

const centered = { alignItems: 'center', justifyContent: 'center', borderRadius: radius.pill } as const;

const useStyles = createThemedStyles((colors) => ({
  // Android crops a marker to its frame, so the shadow and the badge stay inside it.
  frame: { ...centered, width: MIN_TOUCH_SIZE, height: MIN_TOUCH_SIZE },
  selectedFrame: { width: 52, height: 52, borderWidth: 3, borderColor: colors.inverse },
  juniorFrame: { borderRadius: radius.card },
  pin: { ...centered, width: 32, height: 32, borderWidth: 2, boxShadow: shadows.control },
  selectedPin: { width: 40, height: 40 },
  juniorPin: { borderRadius: 10 },
  cluster: { backgroundColor: colors.hero, borderColor: colors.onHero },
  largeCluster: { width: 39, height: 39 },
  badge: {
    ...centered,
    position: 'absolute',
    top: 1,
    right: 1,
    width: 16,
    height: 16,
    borderWidth: 1.5,
    borderColor: colors.onDanger,
    backgroundColor: colors.danger,
  },
  halo: {
    ...centered,
    position: 'absolute',
    width: 40,
    height: 40,
    opacity: 0.2,
    backgroundColor: colors.locationDot,
  },
  dot: {
    ...centered,
    width: 17,
    height: 17,
    borderWidth: 3,
    borderColor: colors.onDanger,
    backgroundColor: colors.locationDot,
  },
}));
