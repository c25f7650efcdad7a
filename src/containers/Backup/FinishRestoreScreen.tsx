import { useEffect } from 'react';

import { useToast } from '../../hooks/useToast';
import { useVaultSession } from '../../hooks/useVaultSession';
import { useVaultSelector } from '../../hooks/useVaultStore';
import { t } from '../../i18n';
import { selectAllRecords } from '../../reducers/recordSelectors';
import type { VaultScreenProps } from '../../routes/vaultStack';
import { MergeSteps } from './MergeSteps';
import { pendingRestores } from './pendingRestores';
import { useTemporaryBackup } from './useTemporaryBackup';

/** The first screen of a vault that SetupRestoreScreen has created. */
export function FinishRestoreScreen({
  navigation,
}: VaultScreenProps<'FinishRestore'>) {
  const session = useVaultSession();
  const { showToast } = useToast();
  const { backup } = useTemporaryBackup(pendingRestores.get(session) ?? null);
  // After a wipe of the decoy, set-up can open the main vault and its items.
  const isEmpty = useVaultSelector(
    state => selectAllRecords(state).length === 0,
  );

  useEffect(() => {
    pendingRestores.delete(session);
  }, [session]);

  function cancelRestore() {
    showToast(t('restore.cancelled'), 'error');
    navigation.goBack();
  }

  return (
    backup && (
      <MergeSteps
        backup={backup}
        isConfirmed={isEmpty}
        onCancel={cancelRestore}
        onDone={navigation.goBack}
      />
    )
  );
}
