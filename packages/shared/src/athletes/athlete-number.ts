import { zAthleteId } from '../api/generated/zod.gen';

export type AthleteNumberError = 'empty' | 'invalid_format' | 'finish_token';

export type ParsedAthleteNumber =
  { athleteId: string; error?: undefined } | { athleteId?: undefined; error: AthleteNumberError };

/** Parses typed input. The leading A is required; case, spaces and leading zeros are ignored. */
export function parseAthleteNumber(input: string): ParsedAthleteNumber {
  // NFKC maps the full-width characters of Japanese keyboards to ASCII.
  const text = input.normalize('NFKC').replace(/\s/g, '').toUpperCase();
  if (text === '') return { error: 'empty' };
  if (/^P\d+$/.test(text)) return { error: 'finish_token' };
  if (!zAthleteId.safeParse(text).success) return { error: 'invalid_format' };
  return { athleteId: `A${Number(text.slice(1))}` };
}

/** Parses the content of a barcode, where an all-digit value is given the leading A. */
export function parseScannedAthleteNumber(content: string): ParsedAthleteNumber {
  const text = content.trim();
  return parseAthleteNumber(/^\d+$/.test(text) ? `A${text}` : text);
}
