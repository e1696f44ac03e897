import {
  formatAgeGrade,
  formatDate,
  formatSpokenDuration,
  type ActivityType,
  type Result,
} from '@saturday-five/shared';

export const ACTIVITY_LABELS: Record<ActivityType, string> = { run: 'Run', walk: 'Walk', jog: 'Jog' };

/** The sentence that screen readers speak for a result. */
export function describeResult(result: Result): string {
  return [
    result.eventShortName,
    formatDate(result.runDate, 'long'),
    formatSpokenDuration(result.timeSeconds),
    result.isPB && 'personal best',
    result.activityType !== 'run' && result.activityType,
    `position ${result.position}`,
    result.ageGrade !== null && `age grade ${formatAgeGrade(result.ageGrade)}`,
  ]
    .filter(Boolean)
    .join(', ');
}
