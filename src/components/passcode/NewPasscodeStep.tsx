import { useState } from 'react';

import { t } from '../../i18n';
import { Screen } from '../Screen';
import { ScreenHeader } from '../ScreenHeader';
import { PasscodeEntry } from './PasscodeEntry';
import { usePasscodeInput, type SubmitPasscode } from './usePasscodeInput';

interface NewPasscodeStepProps {
  headerTitle?: string;
  title: string;
  body: string;
  /** Receives the confirmed passcode. A refusal returns to the first entry. */
  onSubmit: SubmitPasscode;
  onLeave(): void;
}

/** A whole screen that takes a new passcode twice. */
export function NewPasscodeStep({
  headerTitle,
  title,
  body,
  onSubmit,
  onLeave,
}: NewPasscodeStepProps) {
  const [firstEntry, setFirstEntry] = useState<string | null>(null);
  const isConfirming = firstEntry !== null;

  const input = usePasscodeInput(async passcode => {
    if (!isConfirming) {
      setFirstEntry(passcode);
      return null;
    }
    if (passcode !== firstEntry) {
      return t('passcode.mismatch');
    }
    const refusal = await onSubmit(passcode);
    if (refusal !== null) {
      setFirstEntry(null);
    }
    return refusal;
  });

  function goBack() {
    if (!isConfirming) {
      onLeave();
    } else if (!input.isSubmitting) {
      setFirstEntry(null);
      input.reset();
    }
  }

  return (
    <Screen>
      <ScreenHeader title={headerTitle} onLeave={goBack} />
      <PasscodeEntry
        input={input}
        title={isConfirming ? t('passcode.confirmTitle') : title}
        body={isConfirming ? t('passcode.confirmBody') : body}
      />
    </Screen>
  );
}
