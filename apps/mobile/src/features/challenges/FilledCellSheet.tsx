import { formatCount, type Result } from '@saturday-five/shared';

import { ListGroup, PagedList, SectionLabel, Sheet, Text } from '@/components';
import { openResult } from '@/features/results/result-routes';
import { ResultRow } from '@/features/results/ResultRow';

interface FilledCellSheetProps {
  overline: string;
  title: string;
  /** Oldest first. */
  results: readonly [Result, ...Result[]];
  onClose: () => void;
}

export function FilledCellSheet({ overline, title, results, onClose }: FilledCellSheetProps) {
  const [sourceResult, ...laterResults] = results;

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
      <PagedList
        title={`Matched ${formatCount(laterResults.length, 'more time')}`}
        items={laterResults.reverse()}
        renderRow={renderRow}
      />
      {laterResults.length === 0 && <Text variant="secondary">No other result matches yet.</Text>}
    </Sheet>
  );
}
