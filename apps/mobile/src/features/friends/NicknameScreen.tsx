import { formatAthleteName, type Follow } from '@saturday-five/shared';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';

import { Banner, Button, EmptyState, FormExit, FormScreen, QueryFallback } from '@/components';
import { describeError, useFollows } from '@/data';
import { useRuntime } from '@/runtime';

import { updateFollow } from './follow-actions';
import { NicknameField, parseNickname } from './FollowFields';
import { useFollow } from './use-follow';

function NicknameForm({ follow }: { follow: Follow }) {
  const runtime = useRuntime();
  const [text, setText] = useState(follow.nickname ?? '');
  const nickname = parseNickname(text);
  const save = useMutation({
    mutationFn: () => updateFollow(runtime, follow.athleteId, { nickname, isFamily: follow.isFamily }),
  });

  return (
    <>
      <NicknameField
        autoFocus
        value={text}
        onChangeText={setText}
        onSubmitEditing={() => save.mutate()}
        hint={`Only you see it. Leave it empty to show ${formatAthleteName(follow.athlete)}.`}
      />
      {save.isError && (
        <Banner tone="warning" icon="warning" title="Couldn’t save" message={describeError(save.error)} />
      )}
      <Button label="Save" isLoading={save.isPending} onPress={save.mutate} />
      <FormExit hasUnsavedChanges={nickname !== follow.nickname} isSaved={save.isSuccess} />
    </>
  );
}

export function NicknameScreen({ athleteId }: { athleteId: string }) {
  const query = useFollows();
  const follow = useFollow(athleteId);

  function renderContent() {
    if (follow) return <NicknameForm follow={follow} />;
    if (!query.data) {
      return (
        <QueryFallback queries={[query]} errorTitle="Couldn’t load friends" skeletonHeights={[76, 52]} />
      );
    }
    return <EmptyState icon="friends" title="Not following" message="Follow them to give them a nickname." />;
  }

  return (
    <FormScreen title="Edit nickname" overline={athleteId}>
      {renderContent()}
    </FormScreen>
  );
}
