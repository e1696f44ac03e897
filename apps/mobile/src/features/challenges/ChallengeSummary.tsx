import { formatDate, type Result } from '@saturday-five/shared';

import { Card, IconDisc } from '@/components';
import { RingSummary } from '@/features/achievements/RingSummary';

interface ChallengeSummaryProps {
  name: string;
  filledCount: number;
  totalCount: number;
  /** The count in the challenge's own words, such as "17 of 25 letters". */
  countText: string;
  /** Shown until the challenge is complete. */
  hint: string;
  /** The result that filled the newest cell. */
  newestResult: Result | undefined;
}

export function ChallengeSummary({
  name,
  filledCount,
  totalCount,
  countText,
  hint,
  newestResult,
}: ChallengeSummaryProps) {
  const percentage = `${Math.round((100 * filledCount) / totalCount)}%`;
  const finalResult = filledCount === totalCount ? newestResult : undefined;
  const spokenName = finalResult ? `${name} complete` : name;
  const subtitle = finalResult
    ? `Finished on ${formatDate(finalResult.runDate, 'medium')} at ${finalResult.eventShortName}`
    : hint;
  return (
    <Card tone="accent" label={`${spokenName}: ${countText}, ${percentage}. ${subtitle}`}>
      <RingSummary
        fraction={filledCount / totalCount}
        value={finalResult ? <IconDisc icon="trophy" tone="accent" size={52} /> : percentage}
        overline={finalResult && `${percentage} complete`}
        title={countText}
        subtitle={subtitle}
      />
    </Card>
  );
}
