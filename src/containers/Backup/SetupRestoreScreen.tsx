import { useEffect, useEffectEvent, useState } from 'react';

import { ConfirmSheet } from '../../components/ConfirmSheet';
import { Notice } from '../../components/Notice';
import { createAutoLock } from '../../core/autoLock';
import { assertFreeSpace } from '../../core/backup/assertFreeSpace';
import { sumFileSizes } from '../../core/backup/recordFiles';
import type { VerifiedBackup } from '../../core/backup/types';
import { formatDate } from '../../core/dates/calendarDate';
import type { FaultResult, VaultSession } from '../../core/vault/types';
import { useServices } from '../../hooks/useServices';
import { useVaultAccess } from '../../hooks/useVaultAccess';
import { t } from '../../i18n';
import { DEFAULT_VAULT_SETTINGS } from '../../models/settings';
import { CreatePasscodeScreen } from '../Onboarding/CreatePasscodeScreen';
import { OpenBackupSteps } from './OpenBackupSteps';
import { pendingRestores } from './pendingRestores';
import { PreviewStep } from './PreviewStep';
import { discardBackup } from './useTemporaryBackup';

interface SetupRestoreScreenProps {
  /** Whether a vault that can't be opened is in the way. */
  mustErase: boolean;
  onFault(result: FaultResult): void;
  onLeave(): void;
}

interface NewVaultStepsProps extends SetupRestoreScreenProps {
  backup: VerifiedBackup;
  releaseBackup(): void;
}

/** No vault is open yet, so the vault's auto-lock can't close the backup. */
function useBackgroundTimeout(onTimeout: () => void) {
  const { appLifecycle, clock } = useServices();
  const handleTimeout = useEffectEvent(onTimeout);

  useEffect(() => {
    const { recordState } = createAutoLock(clock);
    return appLifecycle.subscribe(state => {
      if (recordState(state, DEFAULT_VAULT_SETTINGS.autoLockSeconds)) {
        handleTimeout();
      }
    });
  }, [appLifecycle, clock]);
}

function NewVaultSteps({
  backup,
  releaseBackup,
  mustErase,
  onFault,
  onLeave,
}: NewVaultStepsProps) {
  const { fileSystem } = useServices();
  const { manager } = useVaultAccess();
  const [isConfirming, setIsConfirming] = useState(false);
  const [isConfirmed, setIsConfirmed] = useState(false);

  useBackgroundTimeout(onLeave);

  async function prepareStorage() {
    await assertFreeSpace(fileSystem, sumFileSizes(backup.fileSizes.values()));
    if (mustErase) {
      await manager.startOver();
    }
  }

  function handOverBackup(session: VaultSession) {
    releaseBackup();
    pendingRestores.set(session, backup);
    // The session can close before FinishRestoreScreen takes the backup.
    session.signal.addEventListener('abort', () =>
      discardBackup(fileSystem, backup),
    );
    return [{ name: 'FinishRestore' }];
  }

  if (isConfirmed) {
    return (
      <CreatePasscodeScreen
        prepareStorage={prepareStorage}
        getStartRoutes={handOverBackup}
        onFault={onFault}
        onLeave={() => setIsConfirmed(false)}
      />
    );
  }
  return (
    <PreviewStep
      backup={backup}
      action={{
        label: t('backup.continue'),
        onPress: () =>
          mustErase ? setIsConfirming(true) : setIsConfirmed(true),
      }}
      onLeave={onLeave}
    >
      <Notice
        tone={mustErase ? 'warning' : 'info'}
        message={t(mustErase ? 'restore.eraseNote' : 'restore.setupNote')}
      />
      {isConfirming && (
        <ConfirmSheet
          title={t('restore.eraseTitle')}
          body={t('restore.eraseBody', { date: formatDate(backup.createdAt) })}
          confirmLabel={t('restore.eraseConfirm')}
          onConfirm={() => setIsConfirmed(true)}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </PreviewStep>
  );
}

/** Restores where no vault is open: in onboarding, or after a fault. */
export function SetupRestoreScreen(props: SetupRestoreScreenProps) {
  return (
    <OpenBackupSteps onLeave={props.onLeave}>
      {(backup, releaseBackup) => (
        <NewVaultSteps
          {...props}
          backup={backup}
          releaseBackup={releaseBackup}
        />
      )}
    </OpenBackupSteps>
  );
}
