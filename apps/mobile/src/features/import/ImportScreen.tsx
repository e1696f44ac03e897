import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button, FilterChip } from '@/components';
import { useBarcodeOwners } from '@/features/barcode/use-barcode-owners';
import { useLinkedAthleteId } from '@/runtime';
import { spacing } from '@/theme';

import { ImportBrowser } from './ImportBrowser';
import { ImportFooter } from './ImportFooter';
import { ImportInstructions } from './ImportInstructions';
import { ImportLayout } from './ImportLayout';
import { ImportSuccess } from './ImportSuccess';
import { useImport } from './use-import';

export function ImportScreen({ initialAthleteId }: { initialAthleteId?: string }) {
  const linkedAthleteId = useLinkedAthleteId();
  const owners = useBarcodeOwners(linkedAthleteId);
  const [selectedId, setSelectedId] = useState(initialAthleteId);
  const [isBrowserOpen, setIsBrowserOpen] = useState(false);
  const { athleteId, shortName } = owners.find((owner) => owner.athleteId === selectedId) ?? owners[0];
  const { data: summary, error, isPending, submittedAt, mutate: importPage, reset } = useImport(athleteId);

  function toggleBrowser() {
    // An upload in progress continues, and its outcome is still shown.
    if (!isPending) reset();
    setIsBrowserOpen(!isBrowserOpen);
  }

  function selectOwner(ownerId: string) {
    if (isPending) return;
    reset();
    setSelectedId(ownerId);
  }

  if (summary) {
    return (
      <ImportSuccess athleteId={athleteId} resultCount={summary.resultCount} submittedAt={submittedAt} />
    );
  }

  if (isBrowserOpen) {
    return (
      <ImportBrowser
        athleteId={athleteId}
        isImporting={isPending}
        error={error}
        onImport={importPage}
        onClose={toggleBrowser}
      />
    );
  }

  const footer = (
    <ImportFooter error={error}>
      <Button label="Open results page" icon="globe" isDisabled={isPending} onPress={toggleBrowser} />
      <Button
        variant="secondary"
        label={isPending ? 'Importing…' : 'Choose a saved page'}
        icon="file"
        isLoading={isPending}
        onPress={() => importPage('file')}
      />
    </ImportFooter>
  );

  return (
    <ImportLayout footer={footer}>
      {owners.length > 1 && (
        <View style={styles.owners}>
          {owners.map((owner) => (
            <FilterChip
              key={owner.athleteId}
              label={owner.shortName}
              isSelected={owner.athleteId === athleteId}
              onPress={() => selectOwner(owner.athleteId)}
            />
          ))}
        </View>
      )}
      <ImportInstructions
        athleteId={athleteId}
        possessive={athleteId === linkedAthleteId ? 'your' : `${shortName}’s`}
      />
    </ImportLayout>
  );
}

const styles = StyleSheet.create({
  owners: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
});
