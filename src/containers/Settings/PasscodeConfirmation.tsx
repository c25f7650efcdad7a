import type { ComponentProps } from 'react';

import { VerifyPasscodeStep } from '../../components/passcode/VerifyPasscodeStep';
import { useBackButton } from '../../hooks/useBackButton';

/**
 * Takes a screen's place until the passcode is entered. It guards a change that
 * would give whoever holds the unlocked phone access after the vault locks.
 */
export function PasscodeConfirmation(
  props: ComponentProps<typeof VerifyPasscodeStep>,
) {
  useBackButton(props.onLeave);
  return <VerifyPasscodeStep {...props} />;
}
