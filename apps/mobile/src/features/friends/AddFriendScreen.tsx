import {
  formatFollowName,
  hasErrorCode,
  isProviderError,
  type CreateFollowRequest,
} from '@saturday-five/shared';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { Keyboard } from 'react-native';

import { Banner, Button, FormExit, FormScreen, ListGroup, TextField } from '@/components';
import { describeError } from '@/data';
import { openScanner } from '@/features/scan/scan-request';
import { useAthleteNumberInput } from '@/features/scan/use-athlete-number-input';
import { useRuntime, useShowToast } from '@/runtime';

import { addFollow } from './follow-actions';
import { FamilySwitchRow, NicknameField, parseNickname } from './FollowFields';

function isNumberError(error: unknown): boolean {
  return hasErrorCode(error, 'athlete_not_found', 'self_follow', 'already_following');
}

export function AddFriendScreen() {
  const runtime = useRuntime();
  const showToast = useShowToast();
  const numberInput = useAthleteNumberInput();
  const [nickname, setNickname] = useState('');
  const [isFamily, setIsFamily] = useState(false);

  const add = useMutation({
    mutationFn: (request: CreateFollowRequest) => addFollow(runtime, request),
    onSuccess(follow, { athleteId }) {
      runtime.services.haptics.signalSuccess();
      showToast(
        follow ? `Following ${formatFollowName(follow)}` : `We’ll add ${athleteId} once we can connect`,
      );
    },
    onError(error) {
      if (isNumberError(error)) numberInput.showError(describeError(error));
      else Keyboard.dismiss();
    },
  });

  function submitFollow(allowUnverified = false) {
    const athleteId = numberInput.validateNumber();
    if (!athleteId || add.isPending) return;
    add.mutate({ athleteId, nickname: parseNickname(nickname), isFamily, allowUnverified });
  }

  function changeNumber(text: string) {
    numberInput.changeText(text);
    if (add.isError) add.reset();
  }

  const isProviderDown = isProviderError(add.error);
  return (
    <FormScreen title="Add friend">
      <TextField
        {...numberInput.fieldProps}
        onChangeText={changeNumber}
        onSubmitEditing={() => submitFollow()}
      />
      <Button
        variant="secondary"
        icon="scan"
        label="Scan barcode"
        onPress={() => openScanner(changeNumber)}
      />
      <NicknameField value={nickname} onChangeText={setNickname} onSubmitEditing={() => submitFollow()} />
      <ListGroup>
        <FamilySwitchRow value={isFamily} onChange={setIsFamily} />
      </ListGroup>
      {add.isError && !isNumberError(add.error) && (
        <Banner
          tone="warning"
          icon="warning"
          title={isProviderDown ? 'We couldn’t check that number' : 'Couldn’t add them'}
          message={
            describeError(add.error) +
            (isProviderDown ? ' You can still follow it and keep its barcode.' : '')
          }
        />
      )}
      {isProviderDown ? (
        <>
          <Button label="Follow anyway" onPress={() => submitFollow(true)} />
          <Button variant="secondary" icon="refresh" label="Try again" onPress={submitFollow} />
        </>
      ) : (
        <Button label="Follow" isLoading={add.isPending} onPress={submitFollow} />
      )}
      <FormExit hasUnsavedChanges={numberInput.text !== '' || nickname !== ''} isSaved={add.isSuccess} />
    </FormScreen>
  );
}
