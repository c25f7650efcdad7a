import { VerifyPasscodeStep } from '../../components/passcode/VerifyPasscodeStep';
import { useVaultAccess } from '../../hooks/useVaultAccess';
import { useVaultSession } from '../../hooks/useVaultSession';
import { t } from '../../i18n';
import type { VaultScreenProps } from '../../routes/vaultStack';

export function WipeScreen({ navigation }: VaultScreenProps<'Wipe'>) {
  const { manager, lock } = useVaultAccess();
  const session = useVaultSession();
  return (
    <VerifyPasscodeStep
      headerTitle={t('settings.wipe.title')}
      body={t('settings.wipe.verifyBody')}
      runOperation={passcode => manager.wipe(session, passcode)}
      onVerified={() => void lock()}
      onLeave={navigation.goBack}
    />
  );
}
