import { isProviderError } from '@saturday-five/shared';
import { router } from 'expo-router';

import { Button, FormScreen, Text, TextField } from '@/components';
import { describeError, useUpdateProfile } from '@/data';
import { openScanner } from '@/features/scan/scan-request';
import { useAthleteNumberInput } from '@/features/scan/use-athlete-number-input';
import { useLinkedAthleteId, useShowToast } from '@/runtime';

export function ChangeAthleteScreen() {
  const currentAthleteId = useLinkedAthleteId();
  const showToast = useShowToast();
  const input = useAthleteNumberInput();
  const updateProfile = useUpdateProfile();

  function submitNumber(allowUnverified = false) {
    const linkedAthleteId = input.validateNumber();
    if (!linkedAthleteId) return;
    if (linkedAthleteId === currentAthleteId) return input.showError('That number is already linked.');
    updateProfile.mutate(
      { linkedAthleteId, allowUnverified },
      {
        onError: (error) => input.showError(describeError(error)),
        onSuccess() {
          showToast(`${linkedAthleteId} is now linked.`);
          router.dismissTo('/');
        },
      },
    );
  }

  return (
    <FormScreen title="Change athlete">
      <Text color="textSecondary">
        You’re linked to {currentAthleteId}. The people you follow stay in your list. To carry a child’s
        barcode as well as your own, follow them and mark them as family instead.
      </Text>
      <TextField {...input.fieldProps} onSubmitEditing={() => submitNumber()} />
      <Button label="Link this number" isLoading={updateProfile.isPending} onPress={submitNumber} />
      {input.fieldProps.error && isProviderError(updateProfile.error) && (
        <Button
          variant="secondary"
          icon="barcode"
          label="Link without results"
          onPress={() => submitNumber(true)}
        />
      )}
      <Button
        variant="secondary"
        icon="scan"
        label="Scan barcode"
        onPress={() => openScanner(input.changeText)}
      />
    </FormScreen>
  );
}
