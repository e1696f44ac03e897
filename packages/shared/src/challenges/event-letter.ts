import { removeDiacritics } from '../format';

const CODE_A = 65;
const CODE_T = 84;
const CODE_Z = 90;

const IGNORED_PREFIX = /^\s*(the\s+(?=\S))?['‘’ʻ"“(]*/i;

/** The Alphabet letter (A to Z) of an event, or null when its name starts with a digit or another script. */
export function getEventLetter(shortName: string): string | null {
  const firstCode = shortName.charCodeAt(0);
  // Nine names in ten take this path, which is several times faster in an interpreter.
  if (firstCode >= CODE_A && firstCode <= CODE_Z && firstCode !== CODE_T) return shortName[0]!;

  const initial = shortName.replace(IGNORED_PREFIX, '').charAt(0);
  const letter = (initial > 'z' ? removeDiacritics(initial) : initial).charAt(0).toUpperCase();
  return letter >= 'A' && letter <= 'Z' ? letter : null;
}
