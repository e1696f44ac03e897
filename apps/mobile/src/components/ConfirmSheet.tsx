import { Banner } from './Banner';
import { Button } from './Button';
import { Sheet } from './Sheet';
import { Text } from './Text';

interface ConfirmSheetProps {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isPending?: boolean;
  error?: string | null;
  onConfirm: () => void;
  onClose: () => void;
}

/** Asks before a destructive action. */
export function ConfirmSheet(props: ConfirmSheetProps) {
  const {
    title,
    message,
    confirmLabel,
    cancelLabel = 'Cancel',
    isPending,
    error,
    onConfirm,
    onClose,
  } = props;
  return (
    <Sheet title={title} isLocked={isPending} onClose={onClose}>
      <Text color="textSecondary">{message}</Text>
      {error ? <Banner tone="warning" icon="warning" title={error} /> : null}
      <Button variant="destructive" label={confirmLabel} isLoading={isPending} onPress={onConfirm} />
      <Button variant="secondary" label={cancelLabel} isDisabled={isPending} onPress={onClose} />
    </Sheet>
  );
}
