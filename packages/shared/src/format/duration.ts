import { formatCount } from './text';

function splitDuration(totalSeconds: number) {
  const rounded = Math.round(totalSeconds);
  return { hours: Math.floor(rounded / 3600), minutes: Math.floor(rounded / 60) % 60, seconds: rounded % 60 };
}

export function padTwoDigits(value: number): string {
  return String(value).padStart(2, '0');
}

/** mm:ss, or h:mm:ss from one hour. */
export function formatDuration(totalSeconds: number): string {
  const { hours, minutes, seconds } = splitDuration(totalSeconds);
  const minutesAndSeconds = `${padTwoDigits(minutes)}:${padTwoDigits(seconds)}`;
  return hours > 0 ? `${hours}:${minutesAndSeconds}` : minutesAndSeconds;
}

/** The size of a gap between two times, without its sign: "12 s" or "1 min 5 s". */
export function formatTimeDifference(differenceSeconds: number): string {
  const rounded = Math.round(Math.abs(differenceSeconds));
  const minutes = Math.floor(rounded / 60);
  const seconds = rounded % 60;
  if (minutes === 0) return `${seconds} s`;
  return seconds === 0 ? `${minutes} min` : `${minutes} min ${seconds} s`;
}

/** For screen readers, which read "24:05" as a time of day. */
export function formatSpokenDuration(totalSeconds: number): string {
  const { hours, minutes, seconds } = splitDuration(totalSeconds);
  const minutesAndSeconds = `${formatCount(minutes, 'minute')} ${formatCount(seconds, 'second')}`;
  return hours > 0 ? `${formatCount(hours, 'hour')} ${minutesAndSeconds}` : minutesAndSeconds;
}
