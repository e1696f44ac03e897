import { Banner, Button, FormScreen, TextField } from '@/components';
import { useServices } from '@/runtime';

import { useAthleteNumberInput } from './use-athlete-number-input';

interface ManualEntryProps {
  reason: 'chosen' | 'denied' | 'camera_error';
  onSubmit: (athleteId: string) => void;
}

export function ManualEntry({ reason, onSubmit }: ManualEntryProps) {
  const { links } = useServices();
  const input = useAthleteNumberInput();

  function submitNumber() {
    const athleteId = input.validateNumber();
    if (athleteId) onSubmit(athleteId);
  }

  return (
    <FormScreen title="Type the number">
      {reason === 'denied' && (
        <Banner
          tone="warning"
          icon="cameraOff"
          title="Camera access is off"
          message="Type the number, or allow the camera in Settings."
        />
      )}
      {reason === 'camera_error' && (
        <Banner
          tone="warning"
          icon="cameraOff"
          title="The camera didn’t start"
          message="Type the number instead."
        />
      )}
      <TextField
        {...input.fieldProps}
        hint="It’s printed under the barcode."
        autoFocus={reason === 'chosen'}
        onSubmitEditing={submitNumber}
      />
      <Button label="Use this number" onPress={submitNumber} />
      {reason === 'denied' && (
        <Button variant="secondary" icon="settings" label="Open Settings" onPress={links.openSettings} />
      )}
    </FormScreen>
  );
}
