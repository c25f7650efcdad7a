import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { getRefusalMessage } from '../../components/passcode/getRefusalMessage';
import { NewPasscodeStep } from '../../components/passcode/NewPasscodeStep';
import { VerifyPasscodeStep } from '../../components/passcode/VerifyPasscodeStep';
import { useVaultAccess } from '../../hooks/useVaultAccess';
import { useVaultSession } from '../../hooks/useVaultSession';
import { t } from '../../i18n';
import { useFinishScreen } from './useFinishScreen';

interface ReplacePasscodeStepsProps {
  operation: 'changePasscode' | 'setDecoyPasscode';
}

/** Asks for the open vault's passcode, then for a new one twice. */
export function ReplacePasscodeSteps({ operation }: ReplacePasscodeStepsProps) {
  const navigation = useNavigation();
  const { manager } = useVaultAccess();
  const session = useVaultSession();
  const finishScreen = useFinishScreen();
  const [currentPasscode, setCurrentPasscode] = useState<string | null>(null);
  const headerTitle = t(`settings.${operation}.title`);

  if (currentPasscode === null) {
    return (
      <VerifyPasscodeStep
        headerTitle={headerTitle}
        body={t(`settings.${operation}.verifyBody`)}
        onVerified={setCurrentPasscode}
        onLeave={navigation.goBack}
      />
    );
  }

  const savePasscode = async (passcode: string) => {
    const result = await manager[operation](session, currentPasscode, passcode);
    if (result.status !== 'success') {
      return getRefusalMessage(result);
    }
    finishScreen(t(`settings.${operation}.done`));
    return null;
  };

  return (
    <NewPasscodeStep
      headerTitle={headerTitle}
      title={t(`settings.${operation}.newTitle`)}
      body={t(`settings.${operation}.newBody`)}
      onSubmit={savePasscode}
      onLeave={navigation.goBack}
    />
  );
}
