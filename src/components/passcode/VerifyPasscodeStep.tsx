import type { ComponentProps } from 'react';

import type { PasscodeResult } from '../../core/vault/types';
import { useLockout } from '../../hooks/useLockout';
import { useVaultAccess } from '../../hooks/useVaultAccess';
import { useVaultSession } from '../../hooks/useVaultSession';
import { t } from '../../i18n';
import { Screen } from '../Screen';
import { ScreenHeader } from '../ScreenHeader';
import { getRefusalMessage } from './getRefusalMessage';
import { PasscodeEntry } from './PasscodeEntry';
import { usePasscodeInput } from './usePasscodeInput';

interface VerifyPasscodeStepProps extends Pick<
  ComponentProps<typeof PasscodeEntry>,
  'accessoryKey' | 'hint' | 'isBusy'
> {
  headerTitle: string;
  /** Says what follows the last digit. */
  body: string;
  /** Replaces the plain check with an operation that checks `passcode` itself. */
  runOperation?(passcode: string): Promise<PasscodeResult>;
  onVerified(passcode: string): void;
  onLeave(): void;
}

/** A whole screen that asks for the open vault's passcode, under the backoff. */
export function VerifyPasscodeStep({
  headerTitle,
  body,
  runOperation,
  onVerified,
  onLeave,
  ...entryProps
}: VerifyPasscodeStepProps) {
  const { manager } = useVaultAccess();
  const session = useVaultSession();
  const { lockoutSeconds, startLockout } = useLockout();

  const input = usePasscodeInput(async passcode => {
    const result = await (runOperation?.(passcode) ??
      manager.verifyPasscode(session, passcode));
    if (result.status === 'success') {
      onVerified(passcode);
      return null;
    }
    if (result.status === 'rejected') {
      startLockout(result.lockoutSeconds);
    }
    return getRefusalMessage(result);
  });

  return (
    <Screen>
      <ScreenHeader title={headerTitle} onLeave={onLeave} />
      <PasscodeEntry
        {...entryProps}
        input={input}
        title={t('passcode.verifyTitle')}
        body={body}
        lockoutSeconds={lockoutSeconds}
      />
    </Screen>
  );
}
