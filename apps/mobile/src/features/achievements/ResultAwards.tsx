import { getAwardKey, listAwards, type Result } from '@saturday-five/shared';
import { useMemo } from 'react';

import { ListGroup, SectionLabel } from '@/components';
import { useMilestoneInput } from '@/features/milestones/use-milestone-input';

import { AwardRow } from './AwardRow';

/** What one result earned. Renders nothing for a result that earned nothing. */
export function ResultAwards({ result }: { result: Result }) {
  const { input } = useMilestoneInput(result.athleteId);
  const awards = useMemo(
    () => (input ? listAwards(input).filter((award) => award.result?.id === result.id) : []),
    [input, result.id],
  );
  if (awards.length === 0) return null;
  return (
    <>
      <SectionLabel>{`What this ${result.activityType} earned`}</SectionLabel>
      <ListGroup>
        {awards.map((award) => (
          <AwardRow key={getAwardKey(award)} award={award} />
        ))}
      </ListGroup>
    </>
  );
}
