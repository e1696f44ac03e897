import { removeDiacritics } from '../format';

const IGNORED_PREFIX = /^\s*(the\s+(?=\S))?['‘’ʻ"“(]*/i;

/** The Alphabet letter (A to Z) of an event, or null when its name starts with a digit or another script. */
export function getEventLetter(shortName: string): string | null {
  const first = shortName[0] ?? '';
  // Nine names in ten take this path, which is several times faster in an interpreter.
  if (first >= 'A' && first <= 'Z' && first !== 'T') return first;

  const initial = shortName.replace(IGNORED_PREFIX, '').charAt(0);
  const letter = (initial > 'z' ? removeDiacritics(initial) : initial).charAt(0).toUpperCase();
  return letter >= 'A' && letter <= 'Z' ? letter : null;
}
