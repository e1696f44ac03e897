import deburr from 'lodash/deburr';

import type { Athlete } from '../api';

export const MISSING_VALUE = '–';

const integerFormat = new Intl.NumberFormat('en-GB');

export function formatInteger(value: number): string {
  return integerFormat.format(value);
}

/** "1 run", "1,000 runs". */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${formatInteger(count)} ${count === 1 ? singular : plural}`;
}

export function formatAgeGrade(ageGrade: number | null): string {
  return ageGrade === null ? MISSING_VALUE : `${ageGrade.toFixed(1)}%`;
}

/** "Alex E", or the number of an athlete whose name is not known yet. */
export function formatAthleteName(athlete: Pick<Athlete, 'id' | 'firstName' | 'lastNameInitial'>): string {
  return `${athlete.firstName} ${athlete.lastNameInitial}`.trim() || athlete.id;
}

/** NFD separates most accents; deburr drops them and also maps Ł, Ø and Æ, which NFD leaves whole. */
export function removeDiacritics(text: string): string {
  return deburr(text.normalize('NFD'));
}

/** The form in which a search term and its candidates are compared. */
export function toSearchKey(text: string): string {
  return removeDiacritics(text)
    .toLowerCase()
    .replace(/[\s'’.,-]/g, '');
}
