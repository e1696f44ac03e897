import BottomSheet, {
  BottomSheetBackdrop,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
} from '@gorhom/bottom-sheet';
import { useRef, type ComponentProps, type ReactNode } from 'react';
import { Modal, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles, radius, spacing } from '@/theme';

import { IconButton } from './IconButton';
import { Text } from './Text';
import { useCloseOnBlur } from './use-close-on-blur';

interface SheetProps {
  title: string;
  overline?: string;
  /** Called once the sheet has slid away. The parent then stops rendering it. */
  onClose: () => void;
  /** Keeps the sheet open, so that the outcome of an action in progress is seen. */
  isLocked?: boolean;
  children: ReactNode;
}

function Backdrop(props: ComponentProps<typeof BottomSheetBackdrop>) {
  return <BottomSheetBackdrop {...props} appearsOnIndex={0} disappearsOnIndex={-1} accessible={false} />;
}

function LockedBackdrop(props: BottomSheetBackdropProps) {
  return <Backdrop {...props} pressBehavior="none" />;
}

/**
 * A modal bottom sheet as tall as its content, open for as long as it is rendered. The Modal supplies
 * Android back and confines screen readers. Text input belongs in a FormScreen instead.
 */
export function Sheet({ title, overline, onClose, isLocked, children }: SheetProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const frame = useSafeAreaFrame();
  const sheetRef = useRef<BottomSheet>(null);
  useCloseOnBlur(onClose);

  function closeSheet() {
    if (!isLocked) sheetRef.current?.close();
  }

  return (
    <Modal transparent statusBarTranslucent navigationBarTranslucent onRequestClose={closeSheet}>
      <GestureHandlerRootView>
        <BottomSheet
          ref={sheetRef}
          accessible={false}
          enablePanDownToClose={!isLocked}
          maxDynamicContentSize={frame.height - insets.top - spacing.xxl}
          backdropComponent={isLocked ? LockedBackdrop : Backdrop}
          backgroundStyle={styles.background}
          handleIndicatorStyle={styles.handle}
          onClose={onClose}
        >
          <BottomSheetScrollView>
            <View
              onAccessibilityEscape={closeSheet}
              style={[styles.content, { paddingBottom: insets.bottom + spacing.gutter }]}
            >
              <View style={styles.header}>
                <View style={styles.titles}>
                  {overline ? <Text variant="label">{overline}</Text> : null}
                  <Text role="heading" variant="statistic">
                    {title}
                  </Text>
                </View>
                <IconButton icon="close" label="Close" onPress={closeSheet} />
              </View>
              {children}
            </View>
          </BottomSheetScrollView>
        </BottomSheet>
      </GestureHandlerRootView>
    </Modal>
  );
}

const useStyles = createThemedStyles((colors) => ({
  background: { backgroundColor: colors.card, borderRadius: radius.sheet },
  handle: { width: 40, backgroundColor: colors.borderStrong },
  content: { gap: spacing.md, paddingHorizontal: spacing.gutter },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  titles: { flex: 1 },
}));
