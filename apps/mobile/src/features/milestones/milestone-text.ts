import {
  addDays,
  formatCount,
  formatDate,
  type CalendarDate,
  type MilestoneCategory,
  type MilestoneProgress,
} from '@saturday-five/shared';

import type { IconName } from '@/components';

interface CategoryText {
  title: string;
  /** Singular. */
  unit: string;
  icon: IconName;
  /** What counts. Shown in place of an estimate. */
  rule: string;
}

export const CATEGORY_TEXT: Record<MilestoneCategory, CategoryText> = {
  run: { title: 'Runs', unit: 'run', icon: 'flag', rule: 'Every 5k finish counts' },
  walk: { title: 'Walks', unit: 'walk', icon: 'footprints', rule: 'Open a result to mark it as a walk' },
  jog: { title: 'Jogs', unit: 'jog', icon: 'gauge', rule: 'Open a result to mark it as a jog' },
  volunteer: {
    title: 'Volunteering',
    unit: 'volunteer day',
    icon: 'volunteer',
    rule: 'Every day of helping counts',
  },
  junior: { title: 'Junior 2k', unit: 'junior run', icon: 'junior', rule: 'Every junior 2k finish counts' },
};

/** A walk or jog mark belongs to the account that made it, so a follower cannot see it. */
export function describePrivateCategory(category: MilestoneCategory): string | undefined {
  return category === 'walk' || category === 'jog' ? `Only they can see which were ${category}s` : undefined;
}

export const ALL_MILESTONES_REACHED = 'Every milestone reached';

/** "25 runs", "1 volunteer day". */
export function formatCategoryCount(category: MilestoneCategory, count: number): string {
  return formatCount(count, CATEGORY_TEXT[category].unit);
}

/** Less precise with distance: "Saturday", "Sat 23 Jan", "late April", "Apr 2029". */
export function formatEstimate(date: CalendarDate, today: CalendarDate): string {
  if (date === today) return 'today';
  if (date < addDays(today, 7)) return formatDate(date, 'weekday');
  if (date < addDays(today, 28)) return formatDate(date, 'shortWeekdayDayMonth');
  if (date > addDays(today, 300)) return formatDate(date, 'monthYear');
  const day = Number(formatDate(date, 'day'));
  const prefix = day <= 10 ? 'early ' : day <= 20 ? 'mid-' : 'late ';
  return prefix + formatDate(date, 'fullMonth');
}

/** The line under a category's target. */
export function describeOutlook(progress: MilestoneProgress, today: CalendarDate): string {
  const { category, nextThreshold, estimatedDate, medals } = progress;
  if (estimatedDate) return `On course for ${formatEstimate(estimatedDate, today)}`;
  const completedOn = nextThreshold === null && medals.at(-1)?.reachedOn;
  return completedOn ? `Completed on ${formatDate(completedOn, 'medium')}` : CATEGORY_TEXT[category].rule;
}
