import { useState } from 'react';
import { Pressable, useWindowDimensions, View } from 'react-native';

import { AppMark } from '../../components/AppMark';
import {
  BiometricIcon,
  describeBiometric,
} from '../../components/BiometricIcon';
import { getRefusalMessage } from '../../components/passcode/getRefusalMessage';
import { PasscodeEntry } from '../../components/passcode/PasscodeEntry';
import { usePasscodeInput } from '../../components/passcode/usePasscodeInput';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import type { FaultResult, PasscodeFailure } from '../../core/vault/types';
import type { BiometricFailure } from '../../device/keyStore';
import { useBiometricKind } from '../../hooks/useBiometrics';
import { useDeviceSettings } from '../../hooks/useDeviceSettings';
import { useExclusiveAction } from '../../hooks/useExclusiveAction';
import { useIsCompact } from '../../hooks/useIsCompact';
import { useLockout } from '../../hooks/useLockout';
import { useVaultAccess } from '../../hooks/useVaultAccess';
import { t } from '../../i18n';
import { getBiometricOfferRoutes } from '../Onboarding/BiometricOfferScreen';
import { ForgotPasscodeSheet } from './ForgotPasscodeSheet';

/** On a short screen, large text takes the mark's space. */
function LockMark() {
  const isCompact = useIsCompact();
  const { fontScale } = useWindowDimensions();
  if (isCompact && fontScale > 1) {
    return null;
  }
  return (
    <View className={isCompact ? 'pt-4' : 'pt-10'}>
      <AppMark size={isCompact ? 48 : 64} />
    </View>
  );
}

interface LockScreenProps {
  initialLockoutSeconds: number;
  onFault(result: FaultResult): void;
}

export function LockScreen({
  initialLockoutSeconds,
  onFault,
}: LockScreenProps) {
  const { manager, openVault } = useVaultAccess();
  const { biometricsEnabled } = useDeviceSettings().deviceSettings;
  const biometricKind = useBiometricKind();
  const { lockoutSeconds, startLockout } = useLockout(initialLockoutSeconds);
  const { isBusy, runExclusively } = useExclusiveAction();
  const [biometricFailure, setBiometricFailure] = useState<BiometricFailure>();
  const [isHelpOpen, setIsHelpOpen] = useState(false);
  const input = usePasscodeInput(unlockWithPasscode);
  const { name } = describeBiometric(biometricKind);

  function handleFailure(failure: PasscodeFailure) {
    if (failure.status === 'fault') {
      onFault(failure);
    } else {
      startLockout(failure.lockoutSeconds);
    }
  }

  async function unlockWithPasscode(passcode: string) {
    const result = await manager.unlockWithPasscode(passcode);
    if (result.status !== 'success') {
      handleFailure(result);
      return getRefusalMessage(result);
    }
    // Both vaults ask, because asking in only one would tell them apart.
    const startRoutes =
      biometricFailure === 'unavailable'
        ? getBiometricOfferRoutes(biometricKind, 'renewal')
        : [];
    await openVault(result.session, startRoutes);
    return null;
  }

  async function unlockWithBiometrics() {
    input.reset();
    const result = await manager.unlockWithBiometrics({
      title: t('biometrics.promptTitle'),
      cancelLabel: t('biometrics.promptCancel'),
    });
    if (result.status === 'success') {
      await openVault(result.session);
    } else if (result.status === 'fault' || result.status === 'rejected') {
      handleFailure(result);
    } else {
      setBiometricFailure(result.status);
    }
  }

  const biometricKey =
    biometricsEnabled && biometricKind
      ? {
          icon: <BiometricIcon kind={biometricKind} size={32} />,
          label: t('biometrics.unlock', { name }),
          onPress: () => void runExclusively(unlockWithBiometrics),
        }
      : undefined;

  return (
    <Screen>
      <PasscodeEntry
        input={input}
        illustration={<LockMark />}
        title={t('lock.title')}
        hint={biometricFailure && t(`biometrics.${biometricFailure}`, { name })}
        isBusy={isBusy}
        lockoutSeconds={lockoutSeconds}
        accessoryKey={biometricKey}
      >
        <Pressable
          role="button"
          onPress={() => setIsHelpOpen(true)}
          className="min-h-touch justify-center self-center px-4 active:opacity-60"
        >
          <Text variant="secondaryStrong" color="textSecondary">
            {t('lock.forgot')}
          </Text>
        </Pressable>
      </PasscodeEntry>
      {isHelpOpen && (
        <ForgotPasscodeSheet onClose={() => setIsHelpOpen(false)} />
      )}
    </Screen>
  );
}
