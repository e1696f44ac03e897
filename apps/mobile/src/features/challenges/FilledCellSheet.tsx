import { formatCount, formatInteger, type Result } from '@saturday-five/shared';
import { useState } from 'react';

import { Button, ListGroup, SectionLabel, Sheet, Text } from '@/components';
import { openResult } from '@/features/results/result-routes';
import { ResultRow } from '@/features/results/ResultRow';

const INITIAL_ROW_COUNT = 3;
const ROWS_PER_PAGE = 25;

interface FilledCellSheetProps {
  overline: string;
  title: string;
  /** Oldest first. */
  results: readonly [Result, ...Result[]];
  onClose: () => void;
}

export function FilledCellSheet({ overline, title, results, onClose }: FilledCellSheetProps) {
  const [rowCount, setRowCount] = useState(INITIAL_ROW_COUNT);
  const [sourceResult, ...laterResults] = results;
  const hiddenCount = laterResults.length - rowCount;

  function renderRow(result: Result) {
    const showResult = () => {
      onClose();
      openResult(result);
    };
    return <ResultRow key={result.id} result={result} showsYear onPress={showResult} />;
  }

  return (
    <Sheet overline={overline} title={title} onClose={onClose}>
      <SectionLabel>Filled by</SectionLabel>
      <ListGroup>{renderRow(sourceResult)}</ListGroup>
      {laterResults.length > 0 ? (
        <>
          <SectionLabel>{`Matched ${formatCount(laterResults.length, 'more time')}`}</SectionLabel>
          <ListGroup>{laterResults.slice(-rowCount).reverse().map(renderRow)}</ListGroup>
        </>
      ) : (
        <Text variant="secondary">No other result matches yet.</Text>
      )}
      {hiddenCount > 0 && (
        <Button
          variant="secondary"
          label={`Show ${formatInteger(Math.min(hiddenCount, ROWS_PER_PAGE))} more`}
          onPress={() => setRowCount(rowCount + ROWS_PER_PAGE)}
        />
      )}
    </Sheet>
  );
}
