import { useState } from 'react';

import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { getPlannedRecords, type MergePlan } from '../../core/backup/planMerge';
import type { VerifiedBackup } from '../../core/backup/types';
import { useVaultDispatch } from '../../hooks/useVaultStore';
import { t } from '../../i18n';
import { planRestore, restoreBackup } from '../../reducers/backupThunks';
import { ChangesGroup } from './countGroups';
import { PreviewStep } from './PreviewStep';
import { RetryableTransferStep } from './RetryableTransferStep';
import { StepScreen } from './StepScreen';

type Step =
  | { name: 'compare' }
  | { name: 'preview' | 'restore' | 'done'; plan: MergePlan };

interface MergeStepsProps {
  backup: VerifiedBackup;
  /** Skips the preview, which the owner saw before the vault existed. */
  isConfirmed?: boolean;
  onCancel(): void;
  onDone(): void;
}

/** Merges a verified backup into the open vault. */
export function MergeSteps({
  backup,
  isConfirmed,
  onCancel,
  onDone,
}: MergeStepsProps) {
  const dispatch = useVaultDispatch();
  const [step, setStep] = useState<Step>({ name: 'compare' });

  switch (step.name) {
    case 'compare':
      return (
        <RetryableTransferStep
          key={step.name}
          direction="restore"
          initialStage="comparing"
          runTransfer={options => dispatch(planRestore(backup, options))}
          onDone={plan =>
            setStep({ name: isConfirmed ? 'restore' : 'preview', plan })
          }
          onCancel={onCancel}
        />
      );
    case 'preview': {
      const hasChanges = getPlannedRecords(step.plan).length > 0;
      return (
        <PreviewStep
          backup={backup}
          action={
            hasChanges
              ? {
                  label: t('restore.confirm'),
                  onPress: () => setStep({ ...step, name: 'restore' }),
                }
              : { label: t('backup.done'), onPress: onDone }
          }
          onLeave={onCancel}
        >
          {hasChanges && (
            <ChangesGroup title={t('restore.changes')} plan={step.plan} />
          )}
          <Notice
            tone="info"
            message={t(hasChanges ? 'restore.mergeNote' : 'restore.nothingNew')}
          />
        </PreviewStep>
      );
    }
    case 'restore':
      return (
        <RetryableTransferStep
          key={step.name}
          direction="restore"
          initialStage="restoring"
          runTransfer={options =>
            dispatch(restoreBackup(backup, step.plan, options))
          }
          onDone={() => setStep({ ...step, name: 'done' })}
          onCancel={onCancel}
        />
      );
    case 'done':
      return (
        <StepScreen
          headerTitle={t('restore.title')}
          icon="check-bold"
          title={t('restore.doneTitle')}
          body={t('restore.doneBody')}
          footer={<Button label={t('backup.done')} onPress={onDone} />}
          onLeave={onDone}
        >
          <ChangesGroup title={t('restore.changed')} plan={step.plan} />
        </StepScreen>
      );
  }
}
