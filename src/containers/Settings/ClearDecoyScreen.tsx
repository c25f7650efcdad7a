import { VerifyPasscodeStep } from '../../components/passcode/VerifyPasscodeStep';
import { useVaultAccess } from '../../hooks/useVaultAccess';
import { useVaultSession } from '../../hooks/useVaultSession';
import { t } from '../../i18n';
import type { VaultScreenProps } from '../../routes/vaultStack';
import { useFinishScreen } from './useFinishScreen';

export function ClearDecoyScreen({
  navigation,
}: VaultScreenProps<'ClearDecoy'>) {
  const { manager } = useVaultAccess();
  const session = useVaultSession();
  const finishScreen = useFinishScreen();
  return (
    <VerifyPasscodeStep
      headerTitle={t('settings.clearDecoyPasscode.title')}
      body={t('settings.clearDecoyPasscode.verifyBody')}
      runOperation={passcode => manager.clearDecoyPasscode(session, passcode)}
      onVerified={() => finishScreen(t('settings.clearDecoyPasscode.done'))}
      onLeave={navigation.goBack}
    />
  );
}
