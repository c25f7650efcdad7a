import { useState, type ReactNode } from 'react';

import {
  readHeader,
  unlockHeader,
  type BackupHeader,
} from '../../core/backup/backupHeader';
import { getRestoreErrorMessage } from '../../core/backup/getBackupErrorMessage';
import { verifyBackup } from '../../core/backup/readBackup';
import type { UnlockedBackup, VerifiedBackup } from '../../core/backup/types';
import { assertCopied } from '../../core/import/assertCopied';
import type { PickedFile } from '../../device/pickers';
import { useExclusiveAction } from '../../hooks/useExclusiveAction';
import { useServices } from '../../hooks/useServices';
import { t } from '../../i18n';
import { ChooseFileStep } from './ChooseFileStep';
import { EnterPassphraseStep } from './EnterPassphraseStep';
import { FailureStep } from './FailureStep';
import { TransferStep } from './TransferStep';
import { useTemporaryBackup } from './useTemporaryBackup';

type HeldBackup =
  | ({ stage: 'picked' } & PickedFile)
  | ({ stage: 'locked'; header: BackupHeader } & PickedFile)
  | ({ stage: 'unlocked' } & UnlockedBackup)
  | ({ stage: 'verified' } & VerifiedBackup);

interface OpenBackupStepsProps {
  onLeave(): void;
  /** `releaseBackup` keeps the file and the key beyond this component. */
  children(backup: VerifiedBackup, releaseBackup: () => void): ReactNode;
}

/** Picks, unlocks and verifies a backup. It needs no vault and changes none. */
export function OpenBackupSteps({ onLeave, children }: OpenBackupStepsProps) {
  const services = useServices();
  const { backup, holdBackup, releaseBackup } =
    useTemporaryBackup<HeldBackup>();
  const { isBusy, runExclusively } = useExclusiveAction();
  const [failureMessage, setFailureMessage] = useState<string | null>(null);

  function showFailure(error: unknown) {
    holdBackup(null);
    setFailureMessage(getRestoreErrorMessage(error));
  }

  async function pickBackup() {
    const [file] = await services.pickers.pickFiles({ allowsMultiple: false });
    if (file) {
      assertCopied(file);
      holdBackup({ ...file, stage: 'picked' });
      const header = await readHeader(services, file.path);
      holdBackup({ ...file, stage: 'locked', header });
      setFailureMessage(null);
    }
  }

  const chooseFile = () => void runExclusively(pickBackup).catch(showFailure);

  if (failureMessage !== null) {
    return (
      <FailureStep
        headerTitle={t('restore.title')}
        title={t('restore.openFailedTitle')}
        message={failureMessage}
        action={{
          label: t('restore.chooseAnother'),
          isBusy,
          onPress: chooseFile,
        }}
        onLeave={onLeave}
      />
    );
  }
  switch (backup?.stage) {
    case undefined:
    case 'picked':
      return (
        <ChooseFileStep
          isBusy={isBusy}
          onChoose={chooseFile}
          onLeave={onLeave}
        />
      );
    case 'locked':
      return (
        <EnterPassphraseStep
          fileName={backup.name}
          onSubmit={async passphrase => {
            const { path, header } = backup;
            const cipher = await unlockHeader(
              services.crypto,
              header,
              passphrase,
            );
            holdBackup({ stage: 'unlocked', path, cipher });
          }}
          onLeave={onLeave}
        />
      );
    case 'unlocked':
      return (
        <TransferStep
          initialStage="verifying"
          runTransfer={options => verifyBackup(services, backup, options)}
          onDone={verified => holdBackup({ ...verified, stage: 'verified' })}
          onFail={showFailure}
          onCancel={onLeave}
        />
      );
    case 'verified':
      return children(backup, releaseBackup);
  }
}
