import { describeBiometric } from '../../components/BiometricIcon';
import { VerifyPasscodeStep } from '../../components/passcode/VerifyPasscodeStep';
import {
  useBiometricKind,
  useSetBiometricsEnabled,
} from '../../hooks/useBiometrics';
import { useToast } from '../../hooks/useToast';
import { t } from '../../i18n';
import type { VaultScreenProps } from '../../routes/vaultStack';
import { useFinishScreen } from './useFinishScreen';

/**
 * Without the passcode, someone holding the unlocked phone could enrol their
 * own finger and keep access to the vault.
 */
export function EnableBiometricsScreen({
  navigation,
}: VaultScreenProps<'EnableBiometrics'>) {
  const { name } = describeBiometric(useBiometricKind());
  const setBiometricsEnabled = useSetBiometricsEnabled();
  const finishScreen = useFinishScreen();
  const { showError } = useToast();
  return (
    <VerifyPasscodeStep
      headerTitle={t('biometrics.unlock', { name })}
      body={t('biometrics.verifyBody', { name })}
      onVerified={() =>
        setBiometricsEnabled(true).then(
          () => finishScreen(t('biometrics.enabled', { name })),
          showError,
        )
      }
      onLeave={navigation.goBack}
    />
  );
}
