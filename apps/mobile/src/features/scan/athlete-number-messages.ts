import type { AthleteNumberError } from '@saturday-five/shared';

export const ATHLETE_NUMBER_MESSAGES: Record<AthleteNumberError, string> = {
  empty: 'Enter the number under the barcode, like A1234567.',
  invalid_format: 'Use the letter A followed by 1 to 9 digits, like A1234567.',
  finish_token: 'That’s a finish token. A personal barcode starts with A.',
};
