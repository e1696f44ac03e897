import { useState } from 'react';

import { Banner, Button, FormScreen, Text } from '@/components';
import { useAuthMethods } from '@/data';
import { signInWithCode } from '@/features/session/session-actions';
import { useRuntime } from '@/runtime';

import { CODE_INPUT, EMAIL_INPUT } from './fields';
import { SingleFieldForm } from './SingleFieldForm';

export function SignInCodeScreen() {
  const runtime = useRuntime();
  const isEmailOffered = useAuthMethods().data?.isEmailRecoveryAvailable;
  const [isAskingForEmail, setIsAskingForEmail] = useState(false);
  const [requestedEmail, setRequestedEmail] = useState<string>();

  async function requestCode(email: string) {
    await runtime.api.requestRecoveryCode({ email });
    setRequestedEmail(email);
    setIsAskingForEmail(false);
  }

  if (isAskingForEmail) {
    return (
      <FormScreen title="Email me a code">
        <Text color="textSecondary">
          Enter the recovery email that you added in Settings on your old phone.
        </Text>
        <SingleFieldForm key="email" {...EMAIL_INPUT} submitLabel="Send code" onSubmit={requestCode} />
        <Button variant="plain" label="I already have a code" onPress={() => setIsAskingForEmail(false)} />
      </FormScreen>
    );
  }
  return (
    <FormScreen title="Sign in with a code">
      {requestedEmail ? (
        <Banner
          tone="success"
          icon="mail"
          title="Check your inbox"
          message={`If ${requestedEmail} is your recovery email, a code is on its way.`}
        />
      ) : (
        <Text color="textSecondary">
          On your other phone, open Settings and tap “Use on another phone”. Your friends and home event come
          with you.
        </Text>
      )}
      <SingleFieldForm
        key="code"
        {...CODE_INPUT}
        submitLabel="Sign in"
        onSubmit={(code) => signInWithCode(runtime, code)}
      />
      {isEmailOffered && (
        <Button
          variant="secondary"
          icon="mail"
          label="Email me a code"
          onPress={() => setIsAskingForEmail(true)}
        />
      )}
    </FormScreen>
  );
}
