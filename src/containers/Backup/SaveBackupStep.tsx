import { useState } from 'react';

import { Button } from '../../components/Button';
import type { WrittenBackup } from '../../core/backup/writeBackup';
import { formatFileSize } from '../../core/directories/fileText';
import { useExclusiveAction } from '../../hooks/useExclusiveAction';
import { useToast } from '../../hooks/useToast';
import { t } from '../../i18n';
import { ContentsGroup } from './countGroups';
import { DamageNotices } from './DamageNotices';
import { StepScreen } from './StepScreen';

interface SaveBackupStepProps {
  backup: WrittenBackup;
  onSave(): Promise<'saved' | 'cancelled'>;
  onLeave(): void;
}

export function SaveBackupStep({
  backup,
  onSave,
  onLeave,
}: SaveBackupStepProps) {
  const { showToast, showError } = useToast();
  const { isBusy, runExclusively } = useExclusiveAction();
  const [isSaved, setIsSaved] = useState(false);

  async function saveBackup() {
    if ((await onSave()) === 'saved') {
      setIsSaved(true);
    } else {
      showToast(t('backup.notSaved'), 'error');
    }
  }

  return (
    <StepScreen
      headerTitle={t('backup.title')}
      icon={isSaved ? 'check-bold' : 'tray-arrow-up'}
      title={t(isSaved ? 'backup.savedTitle' : 'backup.readyTitle')}
      body={t(isSaved ? 'backup.savedBody' : 'backup.readyBody')}
      onLeave={onLeave}
      footer={
        isSaved ? (
          <Button label={t('backup.done')} onPress={onLeave} />
        ) : (
          <Button
            label={t('backup.save')}
            isBusy={isBusy}
            onPress={() => void runExclusively(saveBackup).catch(showError)}
          />
        )
      }
    >
      <DamageNotices backup={backup} />
      <ContentsGroup
        title={t('backup.contents', { size: formatFileSize(backup.byteCount) })}
        records={backup.records}
      />
    </StepScreen>
  );
}
