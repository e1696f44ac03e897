import type { Result } from '@saturday-five/shared';
import { useMemo, useState } from 'react';

import { FilterChip, SearchPicker } from '@/components';

import { listEventOptions } from './result-list-items';

interface EventFilterChipProps {
  results: readonly Result[];
  eventId: string | null;
  onChange: (eventId: string | null) => void;
}

export function EventFilterChip({ results, eventId, onChange }: EventFilterChipProps) {
  const [isOpen, setIsOpen] = useState(false);
  const options = useMemo(() => listEventOptions(results), [results]);
  const label = options.find((option) => option.value === eventId)?.label ?? 'All events';
  return (
    <>
      <FilterChip hasOptions label={label} isSelected={eventId !== null} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <SearchPicker
          title="Filter by event"
          options={options}
          value={eventId}
          onChange={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
