import { useNavigation } from 'expo-router';
import { usePreventRemove, type NavigationAction } from 'expo-router/react-navigation';
import { useEffect, useState } from 'react';

import { ConfirmSheet } from './ConfirmSheet';
import { navigateBack } from './navigate-back';

interface FormExitProps {
  hasUnsavedChanges: boolean;
  /** Goes back when it becomes true. */
  isSaved: boolean;
}

/** Leaves a form once it is saved, and asks before any way back would lose typed text. */
export function FormExit({ hasUnsavedChanges, isSaved }: FormExitProps) {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  usePreventRemove(hasUnsavedChanges && !isSaved, ({ data }) => setBlockedAction(data.action));

  useEffect(() => {
    if (isSaved) navigateBack();
  }, [isSaved]);

  if (!blockedAction) return null;
  return (
    <ConfirmSheet
      title="Discard changes?"
      message="What you typed hasn’t been saved."
      confirmLabel="Discard"
      cancelLabel="Keep editing"
      onConfirm={() => {
        setBlockedAction(null);
        navigation.dispatch(blockedAction);
      }}
      onClose={() => setBlockedAction(null)}
    />
  );
}
