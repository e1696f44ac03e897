import { parseAthleteNumber } from '@saturday-five/shared';
import { useState } from 'react';

import { useServices } from '@/runtime';

import { ATHLETE_NUMBER_MESSAGES } from './athlete-number-messages';

/** The state of an athlete number field. Spread `fieldProps` on a TextField. */
export function useAthleteNumberInput(initialText = '') {
  const { haptics } = useServices();
  const [text, setText] = useState(initialText);
  const [error, setError] = useState<string | null>(null);

  function changeText(newText: string) {
    setText(newText);
    setError(null);
  }

  /** Shows `message` under the field until the text changes. */
  function showError(message: string) {
    haptics.signalError();
    setError(message);
  }

  /** Returns the canonical number, or shows the format error and returns undefined. */
  function validateNumber(): string | undefined {
    const parsed = parseAthleteNumber(text);
    if (parsed.error) showError(ATHLETE_NUMBER_MESSAGES[parsed.error]);
    else setError(null);
    return parsed.athleteId;
  }

  const fieldProps = {
    label: 'Athlete number',
    placeholder: 'e.g. A1234567',
    value: text,
    onChangeText: changeText,
    error,
    isLarge: true,
    autoCapitalize: 'characters',
    autoComplete: 'off',
    autoCorrect: false,
    returnKeyType: 'go',
  } as const;

  return { text, changeText, showError, validateNumber, fieldProps };
}
