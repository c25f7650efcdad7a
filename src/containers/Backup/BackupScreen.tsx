import { useState } from 'react';

import { getBackupErrorMessage } from '../../core/backup/getBackupErrorMessage';
import {
  loadPendingPassphrase,
  type PendingPassphrase,
} from '../../core/backup/pendingPassphrase';
import type { WrittenBackup } from '../../core/backup/writeBackup';
import { useServices } from '../../hooks/useServices';
import { useVaultSession } from '../../hooks/useVaultSession';
import { useVaultDispatch } from '../../hooks/useVaultStore';
import { t } from '../../i18n';
import { createBackup, saveBackup } from '../../reducers/backupThunks';
import type { VaultScreenProps } from '../../routes/vaultStack';
import { FailureStep } from './FailureStep';
import { GeneratedPassphraseStep } from './GeneratedPassphraseStep';
import { ConfirmPassphraseStep, OwnPassphraseStep } from './passphraseForms';
import { RetryableTransferStep } from './RetryableTransferStep';
import { SaveBackupStep } from './SaveBackupStep';
import { useTemporaryBackup } from './useTemporaryBackup';
import { VerifyOwnerStep } from './VerifyOwnerStep';

type Step =
  | { name: 'verifyOwner' }
  | { name: 'failure'; message: string }
  | { name: 'generated' | 'confirm' | 'own'; pending: PendingPassphrase }
  | { name: 'transfer'; passphrase: string };

/** The steps are state, not routes, so that no passphrase is a route param. */
export function BackupScreen({ navigation }: VaultScreenProps<'Backup'>) {
  const { crypto } = useServices();
  const session = useVaultSession();
  const dispatch = useVaultDispatch();
  const [step, setStep] = useState<Step>({ name: 'verifyOwner' });
  const { backup, holdBackup, releaseBackup } =
    useTemporaryBackup<WrittenBackup>();

  function offerPassphrase() {
    loadPendingPassphrase(crypto, session).then(
      pending => setStep({ name: 'generated', pending }),
      error =>
        setStep({ name: 'failure', message: getBackupErrorMessage(error) }),
    );
  }

  function startTransfer(passphrase: string) {
    setStep({ name: 'transfer', passphrase });
  }

  /** A lock unmounts this screen, but the dialog still needs the file. */
  function openSaveDialog(written: WrittenBackup) {
    releaseBackup();
    return dispatch(saveBackup(written)).finally(() => holdBackup(written));
  }

  if (backup) {
    return (
      <SaveBackupStep
        backup={backup}
        onSave={() => openSaveDialog(backup)}
        onLeave={navigation.goBack}
      />
    );
  }
  switch (step.name) {
    case 'verifyOwner':
      return (
        <VerifyOwnerStep
          onVerified={offerPassphrase}
          onLeave={navigation.goBack}
        />
      );
    case 'failure':
      return (
        <FailureStep
          headerTitle={t('backup.title')}
          title={t('backup.failedTitle')}
          message={step.message}
          action={{ label: t('actions.tryAgain'), onPress: offerPassphrase }}
          onLeave={navigation.goBack}
        />
      );
    case 'generated':
      return (
        <GeneratedPassphraseStep
          {...step.pending}
          onAccept={() => setStep({ ...step, name: 'confirm' })}
          onUseOwn={() => setStep({ ...step, name: 'own' })}
          onLeave={navigation.goBack}
        />
      );
    case 'confirm':
      return (
        <ConfirmPassphraseStep
          passphrase={step.pending.passphrase}
          onChosen={startTransfer}
          onLeave={() => setStep({ ...step, name: 'generated' })}
        />
      );
    case 'own':
      return (
        <OwnPassphraseStep
          onChosen={startTransfer}
          onLeave={() => setStep({ ...step, name: 'generated' })}
        />
      );
    case 'transfer':
      return (
        <RetryableTransferStep
          direction="backup"
          initialStage="writing"
          runTransfer={options =>
            dispatch(createBackup(step.passphrase, options))
          }
          onDone={holdBackup}
          onCancel={navigation.goBack}
        />
      );
  }
}
