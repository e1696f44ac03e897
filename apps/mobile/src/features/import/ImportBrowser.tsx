import { usePreventRemove } from 'expo-router/react-navigation';
import { useRef, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Button, EmptyState, IconButton, Screen, Skeleton, Text } from '@/components';
import { useServices } from '@/runtime';
import type { PageBrowserHandle } from '@/services';
import { createThemedStyles, spacing } from '@/theme';

import { ImportFooter } from './ImportFooter';

/** Adverts can keep a page short of 1 long after its results are there. */
const MIN_READABLE_PROGRESS = 0.5;

interface ImportBrowserProps {
  athleteId: string;
  isImporting: boolean;
  error: Error | null;
  onImport: (browser: PageBrowserHandle) => void;
  onClose: () => void;
}

export function ImportBrowser({ athleteId, isImporting, error, onImport, onClose }: ImportBrowserProps) {
  const styles = useStyles();
  const { PageBrowser } = useServices();
  const browser = useRef<PageBrowserHandle>(null);
  const initialUrl = `https://www.parkrun.org.uk/parkrunner/${athleteId.slice(1)}/all/`;
  const [page, setPage] = useState({ url: initialUrl, canGoBack: false });
  const [progress, setProgress] = useState(0);
  const [hasFailed, setHasFailed] = useState(false);
  const isReadable = progress >= MIN_READABLE_PROGRESS;

  usePreventRemove(true, () => (page.canGoBack && !hasFailed ? browser.current?.goBack() : onClose()));

  function reopenPage() {
    setPage({ url: initialUrl, canGoBack: false });
    setProgress(0);
    setHasFailed(false);
  }

  return (
    <Screen
      overline={page.url.split('/')[2]}
      title="Results page"
      action={<IconButton icon="close" label="Close page" onPress={onClose} />}
    >
      {hasFailed ? (
        <ScrollView contentContainerStyle={styles.failure}>
          <EmptyState
            icon="offline"
            tone="warning"
            title="Couldn’t open the page"
            message="Check your connection. You can also save the page in your browser and choose the file."
          >
            <Button label="Retry" icon="refresh" onPress={reopenPage} />
          </EmptyState>
        </ScrollView>
      ) : (
        <>
          <View style={styles.page}>
            <PageBrowser
              ref={browser}
              initialUrl={initialUrl}
              onProgress={setProgress}
              onNavigate={setPage}
              onFailure={() => setHasFailed(true)}
            />
            {!isReadable && (
              <View aria-hidden style={styles.placeholder}>
                <Skeleton heights={[56, 120, 280]} />
              </View>
            )}
            {progress < 1 && (
              <View accessible role="progressbar" aria-label="Loading the page" style={styles.track}>
                <View style={[styles.progress, { width: `${Math.max(progress, 0.1) * 100}%` }]} />
              </View>
            )}
          </View>
          <ImportFooter error={error}>
            {!error && (
              <Text variant="secondary" isCentered>
                {isReadable ? 'Tap Import when you see the results.' : 'Opening the page…'}
              </Text>
            )}
            <Button
              label={isImporting ? 'Importing…' : 'Import'}
              icon="download"
              isLoading={isImporting}
              isDisabled={!isReadable}
              onPress={() => browser.current && onImport(browser.current)}
            />
          </ImportFooter>
        </>
      )}
    </Screen>
  );
}

const useStyles = createThemedStyles((colors) => ({
  failure: { flexGrow: 1, paddingHorizontal: spacing.gutter },
  page: { flex: 1, borderTopWidth: 1, borderColor: colors.border },
  placeholder: {
    ...StyleSheet.absoluteFill,
    overflow: 'hidden',
    padding: spacing.gutter,
    backgroundColor: colors.background,
  },
  track: { ...StyleSheet.absoluteFill, height: spacing.xs, backgroundColor: colors.skeleton },
  progress: { flex: 1, backgroundColor: colors.accentLine },
}));
