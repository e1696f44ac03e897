import type { Result } from '@saturday-five/shared';
import { useState } from 'react';

import { Button, ListGroup, SectionLabel } from '@/components';
import { ResultRow } from '@/features/results/ResultRow';

const INITIAL_ROW_COUNT = 5;
const PAGE_ROW_COUNT = 20;

/** The user's runs at one event, a page at a time, because a regular can have hundreds. */
export function EventResults({ results }: { results: readonly Result[] }) {
  const [rowCount, setRowCount] = useState(INITIAL_ROW_COUNT);
  if (results.length === 0) return null;
  return (
    <>
      <SectionLabel>Your runs here</SectionLabel>
      <ListGroup>
        {results.slice(0, rowCount).map((result) => (
          <ResultRow key={result.id} result={result} showsYear />
        ))}
      </ListGroup>
      {results.length > rowCount && (
        <Button
          variant="secondary"
          label="Show earlier runs"
          onPress={() => setRowCount(rowCount + PAGE_ROW_COUNT)}
        />
      )}
    </>
  );
}
