import { useState } from 'react';

import { Button } from '../../components/Button';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { Footer } from '../../components/Footer';
import type { IconName } from '../../components/Icon';
import { MessageView } from '../../components/MessageView';
import { Screen } from '../../components/Screen';
import type { VaultFault } from '../../core/vault/types';
import { useExclusiveAction } from '../../hooks/useExclusiveAction';
import { useToast } from '../../hooks/useToast';
import { useVaultAccess } from '../../hooks/useVaultAccess';
import { t } from '../../i18n';

// An update, free space or a retry opens the vault, so those offer no erasing.
const FAULTS: Record<VaultFault, { icon: IconName; canStartOver: boolean }> = {
  deviceKeyUnreadable: { icon: 'key-alert-outline', canStartOver: true },
  storageUnreadable: { icon: 'file-alert-outline', canStartOver: true },
  vaultDamaged: { icon: 'file-alert-outline', canStartOver: true },
  unexpectedError: { icon: 'alert-circle-outline', canStartOver: false },
  newerFormat: { icon: 'update', canStartOver: false },
  storageFull: { icon: 'database-alert-outline', canStartOver: false },
};

interface FaultScreenProps {
  fault: VaultFault;
  /** Reads the vault's status again. */
  onRetry(): Promise<void>;
  onRestore(): void;
}

export function FaultScreen({ fault, onRetry, onRestore }: FaultScreenProps) {
  const { manager, getState } = useVaultAccess();
  const { showToast, showError } = useToast();
  const { isBusy, runExclusively } = useExclusiveAction();
  const [isConfirming, setIsConfirming] = useState(false);
  const { icon, canStartOver } = FAULTS[fault];

  async function retryVault() {
    await onRetry();
    if (getState().status === 'fault') {
      showToast(t('fault.unchanged'), 'error');
    }
  }

  function startOver() {
    return manager.startOver().then(onRetry, showError);
  }

  return (
    <Screen>
      <MessageView
        icon={icon}
        tone={canStartOver ? 'danger' : 'accent'}
        title={t(`fault.${fault}.title`)}
        body={t(`fault.${fault}.body`)}
      />
      <Footer>
        <Button
          label={t('actions.tryAgain')}
          isBusy={isBusy}
          onPress={() => void runExclusively(retryVault)}
        />
        {canStartOver && (
          <>
            <Button
              label={t('restore.title')}
              variant="secondary"
              onPress={onRestore}
            />
            <Button
              label={t('fault.startOver')}
              variant="plain"
              onPress={() => setIsConfirming(true)}
            />
          </>
        )}
      </Footer>
      {isConfirming && (
        <ConfirmSheet
          title={t('fault.startOverTitle')}
          body={t('fault.startOverBody')}
          confirmLabel={t('fault.startOverConfirm')}
          onConfirm={() => void runExclusively(startOver)}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </Screen>
  );
}
