import type { Result } from '@saturday-five/shared';
import { useState } from 'react';

import { FilterChip, OptionSheet } from '@/components';

import { listYearOptions } from './result-list-items';

interface YearFilterChipProps {
  results: readonly Result[];
  year: number | null;
  onChange: (year: number | null) => void;
}

export function YearFilterChip({ results, year, onChange }: YearFilterChipProps) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <FilterChip
        hasOptions
        label={String(year ?? 'All years')}
        isSelected={year !== null}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionSheet
          title="Filter by year"
          options={listYearOptions(results)}
          value={year}
          onChange={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
