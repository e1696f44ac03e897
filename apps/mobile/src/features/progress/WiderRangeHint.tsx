import type { TrendRange } from '@saturday-five/shared';

import { Button, Card, EmptyState } from '@/components';

import { RANGE_TEXT } from './trend-text';

interface WiderRangeHintProps {
  message: string;
  widerRange: TrendRange;
  onRangeChange: (range: TrendRange) => void;
}

export function WiderRangeHint({ message, widerRange, onRangeChange }: WiderRangeHintProps) {
  return (
    <Card>
      <EmptyState icon="calendar" title="Too few recent runs" message={message}>
        <Button label={`Show ${RANGE_TEXT[widerRange].phrase}`} onPress={() => onRangeChange(widerRange)} />
      </EmptyState>
    </Card>
  );
}
