import { useEffect, useRef, useState } from 'react';
import { AccessibilityInfo } from 'react-native';

import { getErrorMessage } from '../../core/getErrorMessage';
import { useServices } from '../../hooks/useServices';

export const PASSCODE_LENGTH = 6;

/** Resolves to the message that refuses `passcode`, or to null. */
export type SubmitPasscode = (passcode: string) => Promise<string | null>;

/** Collects six digits and submits them once. Only their count is rendered. */
export function usePasscodeInput(onSubmit: SubmitPasscode) {
  const { appLifecycle, haptics } = useServices();
  // A ref, because several keys can arrive before the next render.
  const digitsRef = useRef('');
  const [digitCount, setDigitCount] = useState(0);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  function setDigits(digits: string) {
    digitsRef.current = digits;
    setDigitCount(digits.length);
  }

  useEffect(
    () =>
      appLifecycle.subscribe(state => {
        if (state !== 'active' && digitsRef.current.length < PASSCODE_LENGTH) {
          setDigits('');
        }
      }),
    [appLifecycle],
  );

  async function submitPasscode(passcode: string) {
    const message = await onSubmit(passcode).catch(getErrorMessage);
    setDigits('');
    if (message !== null) {
      setErrorMessage(message);
      haptics.trigger('error');
      AccessibilityInfo.announceForAccessibility(message);
    }
  }

  function editDigits(digits: string) {
    if (digitsRef.current.length === PASSCODE_LENGTH) {
      return;
    }
    haptics.trigger('selection');
    setErrorMessage(null);
    setDigits(digits);
    if (digits.length === PASSCODE_LENGTH) {
      void submitPasscode(digits);
    }
  }

  return {
    digitCount,
    errorMessage,
    isSubmitting: digitCount === PASSCODE_LENGTH,
    appendDigit: (digit: string) => editDigits(digitsRef.current + digit),
    deleteDigit: () => editDigits(digitsRef.current.slice(0, -1)),
    reset() {
      setDigits('');
      setErrorMessage(null);
    },
  };
}

export type PasscodeInput = ReturnType<typeof usePasscodeInput>;
