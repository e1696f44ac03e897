import { formatInteger } from './text';

export type DistanceUnit = 'km' | 'mi';

const KM_PER_MILE = 1.609344;

export function convertDistance(distanceKm: number, unit: DistanceUnit): number {
  return unit === 'km' ? distanceKm : distanceKm / KM_PER_MILE;
}

/** The number alone, with one decimal below 10. */
export function formatDistanceValue(distanceKm: number, unit: DistanceUnit): string {
  const distance = convertDistance(distanceKm, unit);
  return distance < 9.95 ? distance.toFixed(1) : formatInteger(Math.round(distance));
}

export function formatDistance(distanceKm: number, unit: DistanceUnit): string {
  return `${formatDistanceValue(distanceKm, unit)} ${unit}`;
}
