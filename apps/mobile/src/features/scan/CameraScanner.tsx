import { parseScannedAthleteNumber } from '@saturday-five/shared';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Banner, Button, FocusedStatusBar, IconButton, navigateBack, Text } from '@/components';
import { useServices } from '@/runtime';
import { ColorSchemeContext, darkColors, radius, spacing } from '@/theme';

import { ATHLETE_NUMBER_MESSAGES } from './athlete-number-messages';

const FRAME_HEIGHT = 190;

interface CameraScannerProps {
  onAthleteId: (athleteId: string) => void;
  onTypeInstead: () => void;
  onCameraError: () => void;
}

export function CameraScanner({ onAthleteId, onTypeInstead, onCameraError }: CameraScannerProps) {
  const { CameraPreview } = useServices().scanner;
  const insets = useSafeAreaInsets();
  const [isTorchOn, setIsTorchOn] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  function handleScan(content: string) {
    const { athleteId, error } = parseScannedAthleteNumber(content);
    if (athleteId) onAthleteId(athleteId);
    else
      setErrorMessage(
        error === 'finish_token' ? ATHLETE_NUMBER_MESSAGES[error] : 'That isn’t an athlete barcode.',
      );
  }

  return (
    <ColorSchemeContext value="dark">
      <FocusedStatusBar style="light" />
      <View style={styles.screen}>
        <CameraPreview isTorchOn={isTorchOn} onScan={handleScan} onError={onCameraError} />
        <View style={[styles.panel, { paddingTop: insets.top + spacing.sm }]}>
          <View style={styles.toolbar}>
            <IconButton icon="close" label="Close" onPress={navigateBack} />
            <IconButton
              icon={isTorchOn ? 'torchOff' : 'torch'}
              label={isTorchOn ? 'Turn torch off' : 'Turn torch on'}
              onPress={() => setIsTorchOn(!isTorchOn)}
            />
          </View>
          <View style={styles.instructions}>
            <Text role="heading" variant="title" isCentered>
              Scan barcode
            </Text>
            <Text isCentered>Hold a barcode or QR code inside the frame.</Text>
          </View>
        </View>
        <View style={styles.window}>
          <View style={styles.frame} />
        </View>
        <View style={[styles.panel, { paddingBottom: insets.bottom + spacing.xl }]}>
          <View style={styles.instructions}>
            {errorMessage && <Banner tone="warning" icon="warning" title={errorMessage} />}
          </View>
          <Button variant="secondary" icon="keyboard" label="Type it instead" onPress={onTypeInstead} />
        </View>
      </View>
    </ColorSchemeContext>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: darkColors.background },
  panel: {
    flex: 1,
    justifyContent: 'space-between',
    paddingHorizontal: spacing.gutter,
    backgroundColor: darkColors.scrim,
  },
  toolbar: { flexDirection: 'row', justifyContent: 'space-between' },
  instructions: { gap: spacing.xs, paddingVertical: spacing.gutter },
  window: {
    height: FRAME_HEIGHT,
    borderLeftWidth: spacing.gutter,
    borderRightWidth: spacing.gutter,
    borderColor: darkColors.scrim,
    pointerEvents: 'none',
    zIndex: 1,
  },
  frame: {
    flex: 1,
    margin: -4,
    borderWidth: 4,
    borderRadius: radius.control,
    borderColor: darkColors.accent,
  },
});
