import { useMutation } from '@tanstack/react-query';
import { useNavigation } from 'expo-router';
import { useState } from 'react';

import {
  Banner,
  Button,
  ConfirmSheet,
  FormScreen,
  ListGroup,
  ListRow,
  navigateBack,
  Text,
} from '@/components';
import { describeError, useProfile } from '@/data';
import { useRuntime, useShowToast } from '@/runtime';

import { CODE_INPUT, EMAIL_INPUT } from './fields';
import { SingleFieldForm } from './SingleFieldForm';

function VerifiedEmail({ email }: { email: string }) {
  const { api, queries, queryClient } = useRuntime();
  const [isConfirming, setIsConfirming] = useState(false);
  const removeEmail = useMutation({
    mutationFn: api.deleteRecoveryEmail,
    onSuccess: () =>
      queryClient.setQueryData(
        queries.profile().queryKey,
        (profile) => profile && { ...profile, recoveryEmail: null },
      ),
  });
  return (
    <>
      <ListGroup>
        <ListRow icon="check" tone="success" title={email} subtitle="Verified" />
        <ListRow icon="delete" tone="error" title="Remove email" onPress={() => setIsConfirming(true)} />
      </ListGroup>
      {isConfirming && (
        <ConfirmSheet
          title="Remove your email?"
          message="You won’t be able to get back into this account if you lose your phone."
          confirmLabel="Remove"
          isPending={removeEmail.isPending}
          error={removeEmail.error && describeError(removeEmail.error)}
          onConfirm={removeEmail.mutate}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}

export function RecoveryEmailScreen() {
  const { api, queries, queryClient } = useRuntime();
  const navigation = useNavigation();
  const showToast = useShowToast();
  const verifiedEmail = useProfile().data?.recoveryEmail;
  const [pendingEmail, setPendingEmail] = useState<string>();

  async function sendCode(email: string) {
    await api.setRecoveryEmail({ email });
    setPendingEmail(email);
  }

  async function verifyCode(code: string) {
    queryClient.setQueryData(queries.profile().queryKey, await api.verifyRecoveryEmail({ code }));
    showToast('Recovery email saved.');
    // The user can have gone back during the request.
    if (navigation.isFocused()) navigateBack();
  }

  return (
    <FormScreen title="Recovery email">
      {pendingEmail ? (
        <>
          <Banner
            tone="success"
            icon="mail"
            title="Check your inbox"
            message={`We sent a code to ${pendingEmail}.`}
          />
          <SingleFieldForm key="code" {...CODE_INPUT} submitLabel="Verify" onSubmit={verifyCode} />
          <Button variant="plain" label="Start again" onPress={() => setPendingEmail(undefined)} />
        </>
      ) : (
        <>
          <Text color="textSecondary">
            If you lose this phone, we can email you a sign-in code. We use the address for nothing else.
          </Text>
          {verifiedEmail && <VerifiedEmail email={verifiedEmail} />}
          <SingleFieldForm
            key="email"
            {...EMAIL_INPUT}
            submitLabel={verifiedEmail ? 'Change email' : 'Send code'}
            onSubmit={sendCode}
          />
        </>
      )}
    </FormScreen>
  );
}
