import { hasErrorCode, isProviderError } from '@saturday-five/shared';
import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import { Keyboard, StyleSheet, View } from 'react-native';

import { Banner, Button, TextField } from '@/components';
import { describeError } from '@/data';
import { requestImportAfterSignIn } from '@/features/import/import-after-sign-in';
import { openScanner } from '@/features/scan/scan-request';
import { useAthleteNumberInput } from '@/features/scan/use-athlete-number-input';
import { signInWithNumber } from '@/features/session/session-actions';
import { useRuntime, useSession } from '@/runtime';
import { spacing } from '@/theme';

interface LinkAttempt {
  athleteId: string;
  allowUnverified?: boolean;
  opensImport?: boolean;
}

function openBarcode(athleteId: string) {
  router.push({ pathname: '/guest-barcode', params: { athleteId } });
}

export function LinkForm() {
  const runtime = useRuntime();
  const expiredSession = useSession();
  const input = useAthleteNumberInput(expiredSession?.athleteId);
  const link = useMutation({
    mutationFn: ({ athleteId, allowUnverified }: LinkAttempt) =>
      signInWithNumber(runtime, { athleteId, allowUnverified }),
    onMutate: ({ opensImport = false }) => requestImportAfterSignIn(opensImport),
    onError(error) {
      if (hasErrorCode(error, 'athlete_not_found')) input.showError(describeError(error));
      else Keyboard.dismiss();
    },
  });

  function submitNumber() {
    const athleteId = input.validateNumber();
    if (athleteId && !link.isPending) link.mutate({ athleteId });
  }

  function scanNumber() {
    openScanner((athleteId) => {
      input.changeText(athleteId);
      link.mutate({ athleteId });
    });
  }

  const failedAthleteId =
    link.isError && !hasErrorCode(link.error, 'athlete_not_found') && link.variables.athleteId;
  const isProviderDown = isProviderError(link.error);
  const barcodeAthleteId = failedAthleteId || (expiredSession?.token === null && expiredSession.athleteId);

  return (
    <View style={styles.form}>
      {expiredSession?.token === null && !failedAthleteId && (
        <Banner
          tone="warning"
          icon="key"
          title="Welcome back"
          message="Your session has ended. Tap Continue to sign in again."
        />
      )}
      <TextField
        {...input.fieldProps}
        onChangeText={(text) => {
          input.changeText(text);
          if (link.isError) link.reset();
        }}
        onSubmitEditing={submitNumber}
      />
      {failedAthleteId && (
        <Banner
          tone="warning"
          icon="warning"
          title="We couldn’t look up that number"
          message={describeError(link.error)}
        />
      )}
      {failedAthleteId && isProviderDown ? (
        <>
          <Button
            icon="download"
            label="Import my results"
            onPress={() =>
              link.mutate({ athleteId: failedAthleteId, allowUnverified: true, opensImport: true })
            }
          />
          <Button
            variant="secondary"
            icon="barcode"
            label="Continue with barcode only"
            onPress={() => link.mutate({ athleteId: failedAthleteId, allowUnverified: true })}
          />
          <Button variant="secondary" icon="refresh" label="Try again" onPress={submitNumber} />
        </>
      ) : (
        <>
          <Button label="Continue" isLoading={link.isPending} onPress={submitNumber} />
          {barcodeAthleteId && (
            <Button
              variant="secondary"
              icon="barcode"
              label="Show my barcode"
              onPress={() => openBarcode(barcodeAthleteId)}
            />
          )}
          <Button
            variant="secondary"
            icon="scan"
            label="Scan barcode"
            isDisabled={link.isPending}
            onPress={scanNumber}
          />
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  form: { gap: spacing.md },
});
