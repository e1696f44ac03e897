import { useState } from 'react';

import { ListGroup, ListRow, OptionSheet, type IconName, type Option } from '@/components';
import { useRuntime, useSettings, useShowToast, type Settings } from '@/runtime';

const DISTANCE_OPTIONS: Option<Settings['distanceUnit']>[] = [
  { value: 'km', label: 'Kilometres' },
  { value: 'mi', label: 'Miles' },
];

const APPEARANCE_OPTIONS: Option<Settings['appearance']>[] = [
  { value: 'system', label: 'Match phone' },
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
];

interface PreferenceRowProps<Name extends keyof Settings> {
  name: Name;
  icon: IconName;
  title: string;
  options: Option<Settings[Name]>[];
}

function PreferenceRow<Name extends keyof Settings>({
  name,
  icon,
  title,
  options,
}: PreferenceRowProps<Name>) {
  const { updateSettings } = useRuntime().settings;
  const showToast = useShowToast();
  const value = useSettings()[name];
  const [isOpen, setIsOpen] = useState(false);

  function saveValue(newValue: Settings[Name]) {
    updateSettings({ [name]: newValue }).catch(() =>
      showToast('Couldn’t save that. Your phone may be out of space.'),
    );
  }

  return (
    <>
      <ListRow
        icon={icon}
        title={title}
        value={options.find((option) => option.value === value)?.label}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionSheet
          title={title}
          options={options}
          value={value}
          onChange={saveValue}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

export function PreferenceRows() {
  return (
    <ListGroup>
      <PreferenceRow name="distanceUnit" icon="ruler" title="Distances" options={DISTANCE_OPTIONS} />
      <PreferenceRow name="appearance" icon="appearance" title="Appearance" options={APPEARANCE_OPTIONS} />
    </ListGroup>
  );
}
