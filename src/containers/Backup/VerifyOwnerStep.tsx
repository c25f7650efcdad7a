import { useState } from 'react';

import {
  BiometricIcon,
  describeBiometric,
} from '../../components/BiometricIcon';
import { getRefusalMessage } from '../../components/passcode/getRefusalMessage';
import { VerifyPasscodeStep } from '../../components/passcode/VerifyPasscodeStep';
import { useBiometricKind } from '../../hooks/useBiometrics';
import { useDeviceSettings } from '../../hooks/useDeviceSettings';
import { useExclusiveAction } from '../../hooks/useExclusiveAction';
import { useVaultAccess } from '../../hooks/useVaultAccess';
import { useVaultSession } from '../../hooks/useVaultSession';
import { t } from '../../i18n';

interface VerifyOwnerStepProps {
  onVerified(): void;
  onLeave(): void;
}

/** Accepts a biometric too, for an owner who has forgotten the passcode. */
export function VerifyOwnerStep({ onVerified, onLeave }: VerifyOwnerStepProps) {
  const { manager } = useVaultAccess();
  const session = useVaultSession();
  const { biometricsEnabled } = useDeviceSettings().deviceSettings;
  const kind = useBiometricKind();
  const { isBusy, runExclusively } = useExclusiveAction();
  const [hint, setHint] = useState<string>();
  const { name } = describeBiometric(kind);

  async function verifyBiometrics() {
    const result = await manager.verifyBiometrics(session, {
      title: t('backup.promptTitle'),
      cancelLabel: t('biometrics.promptCancel'),
    });
    if (result.status === 'success') {
      onVerified();
    } else if (result.status === 'fault' || result.status === 'rejected') {
      setHint(getRefusalMessage(result));
    } else {
      setHint(t(`biometrics.${result.status}`, { name }));
    }
  }

  const biometricKey =
    biometricsEnabled && kind
      ? {
          icon: <BiometricIcon kind={kind} size={32} />,
          label: t('biometrics.accept', { name }),
          onPress: () => void runExclusively(verifyBiometrics),
        }
      : undefined;

  return (
    <VerifyPasscodeStep
      headerTitle={t('backup.title')}
      body={t('backup.verifyBody')}
      accessoryKey={biometricKey}
      hint={hint}
      isBusy={isBusy}
      onVerified={() => onVerified()}
      onLeave={onLeave}
    />
  );
}
