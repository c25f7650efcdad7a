import { useNavigation } from '@react-navigation/native';

import { describeBiometric } from '../../components/BiometricIcon';
import { ToggleRow } from '../../components/ToggleRow';
import {
  useBiometricKind,
  useSetBiometricsEnabled,
} from '../../hooks/useBiometrics';
import { useDeviceSettings } from '../../hooks/useDeviceSettings';
import { useToast } from '../../hooks/useToast';
import { t } from '../../i18n';

export function BiometricsRow() {
  const { biometricsEnabled } = useDeviceSettings().deviceSettings;
  const kind = useBiometricKind();
  const setBiometricsEnabled = useSetBiometricsEnabled();
  const navigation = useNavigation();
  const { showError } = useToast();
  const { name, icon } = describeBiometric(kind);

  return (
    <ToggleRow
      icon={icon}
      title={t('biometrics.unlock', { name })}
      subtitle={kind === null ? t('biometrics.notEnrolled') : undefined}
      disabled={!kind && !biometricsEnabled}
      isOn={biometricsEnabled}
      onChange={isOn =>
        isOn
          ? navigation.navigate('EnableBiometrics')
          : setBiometricsEnabled(false).catch(showError)
      }
    />
  );
}
