import BottomSheet, { BottomSheetScrollView, type BottomSheetScrollViewMethods } from '@gorhom/bottom-sheet';
import { useIsFocused } from 'expo-router';
import { useEffect, useMemo, useRef, useState, type ReactNode } from 'react';
import { BackHandler, Platform, Pressable, View } from 'react-native';
import type { SharedValue } from 'react-native-reanimated';

import { Text } from '@/components';
import { useCheckSummary } from '@/features/cancellations/use-check-summary';
import { createThemedStyles, radius, shadows, spacing } from '@/theme';

const POSITIONS = ['collapsed', 'resting', 'expanded'] as const;
const COLLAPSED_HEIGHT = 60;

type SheetPosition = (typeof POSITIONS)[number];

interface MapSheetProps {
  title: string;
  restingHeight: number;
  expandedHeight: number;
  /** Receives the sheet's top edge while it moves. */
  sheetTop: SharedValue<number>;
  /** The content scrolls to its top when this changes. */
  scrollKey: string;
  /** The sheet returns to its resting height when an event is selected. */
  selectedEventId: string | undefined;
  /** What Android's back button does while the sheet is not expanded. Undefined leaves the screen. */
  onBack: (() => void) | undefined;
  children: ReactNode;
}

function useAndroidBack(onBack: (() => void) | undefined) {
  const isFocused = useIsFocused();
  useEffect(() => {
    if (Platform.OS !== 'android' || !isFocused || !onBack) return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onBack();
      return true;
    });
    return () => subscription.remove();
  }, [isFocused, onBack]);
}

/** The map's permanent sheet. Its header is also a button, for people who cannot drag. */
export function MapSheet(props: MapSheetProps) {
  const { title, restingHeight, expandedHeight, sheetTop, scrollKey, selectedEventId, onBack } = props;
  const styles = useStyles();
  const check = useCheckSummary();
  const scrollRef = useRef<BottomSheetScrollViewMethods>(null);
  const sheetRef = useRef<BottomSheet>(null);
  const snapPoints = useMemo(
    () => [COLLAPSED_HEIGHT, restingHeight, expandedHeight],
    [restingHeight, expandedHeight],
  );
  // This only mirrors the sheet. As its `index`, a late onChange could undo a newer move.
  const [position, setPosition] = useState<SheetPosition>('resting');
  const isExpanded = position === 'expanded';

  function moveSheet(newPosition: SheetPosition) {
    setPosition(newPosition);
    sheetRef.current?.snapToIndex(POSITIONS.indexOf(newPosition));
  }

  useAndroidBack(isExpanded ? () => moveSheet('resting') : onBack);
  useEffect(() => {
    scrollRef.current?.scrollTo({ y: 0, animated: false });
  }, [scrollKey]);
  useEffect(() => {
    if (selectedEventId) sheetRef.current?.snapToIndex(POSITIONS.indexOf('resting'));
  }, [selectedEventId]);

  return (
    <BottomSheet
      ref={sheetRef}
      accessible={false}
      index={POSITIONS.indexOf('resting')}
      snapPoints={snapPoints}
      enableDynamicSizing={false}
      animateOnMount={false}
      animatedPosition={sheetTop}
      handleComponent={null}
      backgroundComponent={null}
      style={styles.sheet}
      onChange={(index) => setPosition(POSITIONS[index] ?? 'resting')}
    >
      <Pressable
        role="button"
        aria-label={`${title}. ${check.text}`}
        aria-expanded={isExpanded}
        onPress={() => moveSheet(position === 'resting' ? 'expanded' : 'resting')}
        style={({ pressed }) => [styles.header, pressed && styles.pressed]}
      >
        <View style={styles.grabber} />
        <View style={styles.titles}>
          <Text variant="statistic">{title}</Text>
          <Text
            variant="secondary"
            color={check.isWarning ? 'warningText' : undefined}
            maxFontSizeMultiplier={1.15}
            numberOfLines={2}
            style={styles.check}
          >
            {check.text}
          </Text>
        </View>
      </Pressable>
      <BottomSheetScrollView ref={scrollRef} contentContainerStyle={styles.content}>
        {props.children}
      </BottomSheetScrollView>
    </BottomSheet>
  );
}

const useStyles = createThemedStyles((colors) => ({
  sheet: {
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.card,
    boxShadow: shadows.raised,
  },
  header: {
    minHeight: COLLAPSED_HEIGHT,
    paddingTop: spacing.sm,
    paddingBottom: spacing.xs,
    paddingHorizontal: spacing.gutter,
  },
  grabber: {
    alignSelf: 'center',
    width: 40,
    height: 4,
    borderRadius: radius.pill,
    backgroundColor: colors.borderStrong,
  },
  titles: { flexGrow: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  check: { flex: 1, textAlign: 'right' },
  pressed: { opacity: 0.55 },
  content: { gap: spacing.sm, paddingHorizontal: spacing.gutter, paddingBottom: spacing.xl },
}));
