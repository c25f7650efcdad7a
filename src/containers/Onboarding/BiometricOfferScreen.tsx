import { View } from 'react-native';

import {
  BiometricIcon,
  describeBiometric,
} from '../../components/BiometricIcon';
import { Button } from '../../components/Button';
import { Footer } from '../../components/Footer';
import { MessageView } from '../../components/MessageView';
import { Screen } from '../../components/Screen';
import type { BiometricKind } from '../../device/keyStore';
import { useSetBiometricsEnabled } from '../../hooks/useBiometrics';
import { useExclusiveAction } from '../../hooks/useExclusiveAction';
import { useToast } from '../../hooks/useToast';
import { t } from '../../i18n';
import type { StartRoute } from '../../reducers/vaultAccess';
import type { VaultScreenProps } from '../../routes/vaultStack';

export interface BiometricOfferParams {
  kind: BiometricKind;
  /** `renewal` follows the loss of the stored key. */
  reason: 'offer' | 'renewal';
}

/** Returns no route when no biometric is enrolled. */
export function getBiometricOfferRoutes(
  kind: BiometricKind | null | undefined,
  reason: BiometricOfferParams['reason'],
): StartRoute[] {
  return kind ? [{ name: 'BiometricOffer', params: { kind, reason } }] : [];
}

export function BiometricOfferScreen({
  navigation,
  route,
}: VaultScreenProps<'BiometricOffer'>) {
  const { kind, reason } = route.params;
  const { name, icon } = describeBiometric(kind);
  const setBiometricsEnabled = useSetBiometricsEnabled();
  const { runExclusively } = useExclusiveAction();
  const { showError } = useToast();

  function answerOffer(isAccepted: boolean) {
    void runExclusively(async () => {
      try {
        await setBiometricsEnabled(isAccepted);
      } catch (error) {
        showError(error);
        // Declining always leads on, so a failing key store is no dead end.
        if (isAccepted) {
          return;
        }
      }
      if (navigation.isFocused()) {
        navigation.goBack();
      }
    });
  }

  return (
    <Screen>
      <MessageView
        icon={icon}
        illustration={
          <View className="size-28 items-center justify-center rounded-full bg-accentBackground">
            <BiometricIcon kind={kind} size={56} />
          </View>
        }
        title={t(`biometrics.${reason}.title`, { name })}
        body={t(`biometrics.${reason}.body`)}
      />
      <Footer>
        <Button
          label={t('biometrics.accept', { name })}
          onPress={() => answerOffer(true)}
        />
        <Button
          label={t('biometrics.decline')}
          variant="plain"
          onPress={() => answerOffer(false)}
        />
      </Footer>
    </Screen>
  );
}
