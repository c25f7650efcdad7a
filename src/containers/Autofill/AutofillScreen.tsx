import { useState } from 'react';

import { describeBiometric } from '../../components/BiometricIcon';
import { Button } from '../../components/Button';
import { Footer } from '../../components/Footer';
import { Group } from '../../components/Group';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { ScrollContent } from '../../components/ScrollContent';
import { StepList } from '../../components/StepList';
import { ToggleRow } from '../../components/ToggleRow';
import { useBiometricKind } from '../../hooks/useBiometrics';
import { useExclusiveAction } from '../../hooks/useExclusiveAction';
import { useServices } from '../../hooks/useServices';
import { useToast } from '../../hooks/useToast';
import { useVaultDispatch, useVaultSelector } from '../../hooks/useVaultStore';
import { t } from '../../i18n';
import { setAutofillEnabled } from '../../reducers/snapshotThunks';
import type { VaultScreenProps } from '../../routes/vaultStack';
import { PasscodeConfirmation } from '../Settings/PasscodeConfirmation';
import { AutofillStatusView } from './AutofillStatusView';
import { useAutofillStatus } from './useAutofillStatus';

const STEP_KEYS = {
  ios: ['enable', 'ios.open', 'ios.choose'],
  android: ['enable', 'android.choose', 'android.chrome', 'android.link'],
} as const;

export function AutofillScreen({ navigation }: VaultScreenProps<'Autofill'>) {
  const { extensions } = useServices();
  const dispatch = useVaultDispatch();
  const { showError } = useToast();
  const { runExclusively } = useExclusiveAction();
  const [isVerifying, setIsVerifying] = useState(false);
  const status = useAutofillStatus();
  const biometricKind = useBiometricKind();
  const wasInvalidated = useVaultSelector(
    state => state.extensions.wasAutofillInvalidated,
  );
  const biometric = describeBiometric(biometricKind);
  const isEnabled = status !== 'off';

  function setEnabled(isOn: boolean) {
    void runExclusively(() =>
      dispatch(setAutofillEnabled(isOn)).catch(showError),
    );
  }

  if (isVerifying) {
    return (
      <PasscodeConfirmation
        headerTitle={t('autofill.title')}
        body={t('autofill.verifyBody', { name: biometric.name })}
        onVerified={() => {
          setIsVerifying(false);
          setEnabled(true);
        }}
        onLeave={() => setIsVerifying(false)}
      />
    );
  }
  return (
    <Screen>
      <ScreenHeader title={t('autofill.title')} onLeave={navigation.goBack} />
      <ScrollContent hasFooter>
        <AutofillStatusView status={status} biometricName={biometric.name} />
        {biometricKind === null && (
          <Notice tone="warning" message={t('autofill.needsBiometrics')} />
        )}
        {!!biometricKind && wasInvalidated && (
          <Notice tone="warning" message={t('autofill.invalidated')} />
        )}
        <Group>
          <ToggleRow
            icon="key-outline"
            title={t('autofill.toggle')}
            disabled={!biometricKind && !isEnabled}
            isOn={isEnabled}
            onChange={isOn => (isOn ? setIsVerifying(true) : setEnabled(false))}
          />
        </Group>
        <StepList
          title={t('autofill.stepsSection')}
          steps={STEP_KEYS[extensions.platform].map(key =>
            t(`autofill.steps.${key}`),
          )}
        />
      </ScrollContent>
      <Footer>
        <Button
          label={t('autofill.openSettings')}
          variant={status === 'pending' ? 'primary' : 'secondary'}
          onPress={() =>
            void extensions.openAutofillSettings().catch(showError)
          }
        />
      </Footer>
    </Screen>
  );
}
