import {
  computePace,
  formatAgeGrade,
  formatCount,
  formatDuration,
  formatSpokenDuration,
  formatTimeDifference,
  type DistanceUnit,
  type Series,
  type TrendMetric,
  type TrendRange,
  type TrendSelection,
} from '@saturday-five/shared';

export const SERIES_LABELS: Record<Series, string> = { '5k': '5k', junior: 'Junior 2k' };

export const RANGE_TEXT: Record<TrendRange, { label: string; title: string; phrase: string }> = {
  '3months': { label: '3 months', title: 'Last 3 months', phrase: 'the last 3 months' },
  '1year': { label: '1 year', title: 'Last 12 months', phrase: 'the last 12 months' },
  all: { label: 'All', title: 'All time', phrase: 'all time' },
};

function formatSign(value: number): string {
  if (value === 0) return '';
  return value > 0 ? '+' : '−';
}

/** Without a leading zero: "4:49". */
function formatShortDuration(seconds: number): string {
  return formatDuration(seconds).replace(/^0/, '');
}

interface MetricText {
  name: string;
  formatValue: (value: number) => string;
  formatSpokenValue: (value: number) => string;
  formatTick: (value: number) => string;
  /** "21 s faster" or "1.2 points lower", for a non-zero `improvement`. */
  formatImprovement: (improvement: number) => string;
  /** The change in the value itself: "−0:21" or "+1.2". */
  formatSignedChange: (improvement: number) => string;
}

export const METRIC_TEXT: Record<TrendMetric, MetricText> = {
  time: {
    name: 'time',
    formatValue: formatDuration,
    formatSpokenValue: formatSpokenDuration,
    formatTick: formatDuration,
    formatImprovement: (seconds) => `${formatTimeDifference(seconds)} ${seconds > 0 ? 'faster' : 'slower'}`,
    formatSignedChange: (seconds) => formatSign(-seconds) + formatShortDuration(Math.abs(seconds)),
  },
  ageGrade: {
    name: 'age grade',
    formatValue: formatAgeGrade,
    formatSpokenValue: formatAgeGrade,
    formatTick: (percent) => `${percent}%`,
    formatImprovement: (points) => `${Math.abs(points).toFixed(1)} points ${points > 0 ? 'higher' : 'lower'}`,
    formatSignedChange: (points) => formatSign(points) + Math.abs(points).toFixed(1),
  },
};

/** Only the lowest time over every event is a PB. */
export function getBestLabels({ metric, eventId }: Required<TrendSelection>) {
  if (eventId) return { short: 'Best', long: 'Event best' };
  return metric === 'time' ? { short: 'PB', long: 'Personal best' } : { short: 'Best', long: 'Best ever' };
}

export function formatPace(timeSeconds: number, series: Series, unit: DistanceUnit): string {
  return formatShortDuration(computePace(timeSeconds, series, unit));
}

export function formatRunCount(count: number): string {
  return formatCount(count, 'run');
}
