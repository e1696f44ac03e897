import { hasErrorCode } from '@saturday-five/shared';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';

import { ConfirmSheet, ListGroup, ListRow } from '@/components';
import { describeError } from '@/data';
import { deleteAllData, signOut } from '@/features/session/session-actions';
import { useRuntime, useShowToast } from '@/runtime';

function SignOutSheet({ onClose }: { onClose: () => void }) {
  const runtime = useRuntime();
  const { mutate, isPending, error } = useMutation({ mutationFn: () => signOut(runtime) });
  return (
    <ConfirmSheet
      title="Sign out?"
      message="Your barcode, saved results and emergency contact leave this phone. Link the same number here again and your friends come back."
      confirmLabel="Yes, sign out"
      isPending={isPending}
      error={error && describeError(error)}
      onConfirm={mutate}
      onClose={onClose}
    />
  );
}

function DeleteDataSheet({ onClose }: { onClose: () => void }) {
  const runtime = useRuntime();
  const showToast = useShowToast();
  const { mutate, isPending, error } = useMutation({
    mutationFn: () => deleteAllData(runtime),
    onSuccess: () => showToast('Your data has been deleted.'),
    onError(cause) {
      // Welcome has replaced this sheet, which would look like a success.
      if (hasErrorCode(cause, 'unauthorized')) {
        showToast('Your session ended before we could delete your data. Sign in and try again.');
      }
    },
  });
  return (
    <ConfirmSheet
      title="Delete your data?"
      message="Your account, follows, imports and settings are removed from our server and this phone. This can’t be undone. Your official results aren’t affected."
      confirmLabel="Delete everything"
      isPending={isPending}
      error={error && `Your data hasn’t been deleted. ${describeError(error)}`}
      onConfirm={mutate}
      onClose={onClose}
    />
  );
}

export function ExitRows() {
  const [openSheet, setOpenSheet] = useState<'sign-out' | 'delete' | null>(null);
  const closeSheet = () => setOpenSheet(null);
  return (
    <>
      <ListGroup>
        <ListRow icon="signOut" title="Sign out" onPress={() => setOpenSheet('sign-out')} />
        <ListRow icon="delete" tone="error" title="Delete my data" onPress={() => setOpenSheet('delete')} />
      </ListGroup>
      {openSheet === 'sign-out' && <SignOutSheet onClose={closeSheet} />}
      {openSheet === 'delete' && <DeleteDataSheet onClose={closeSheet} />}
    </>
  );
}
