import type { ReactNode } from 'react';

import { Button, type ButtonProps } from '../../components/Button';
import { Notice } from '../../components/Notice';
import type { VerifiedBackup } from '../../core/backup/types';
import { formatDate } from '../../core/dates/calendarDate';
import { t } from '../../i18n';
import { ContentsGroup } from './countGroups';
import { StepScreen } from './StepScreen';

interface PreviewStepProps {
  backup: VerifiedBackup;
  action: ButtonProps;
  onLeave(): void;
  /** Says what `action` does to this phone. */
  children: ReactNode;
}

/** Shows what a backup holds, before anything changes. */
export function PreviewStep({
  backup,
  action,
  onLeave,
  children,
}: PreviewStepProps) {
  const { createdAt, records, invalidRecordCount } = backup;
  return (
    <StepScreen
      headerTitle={t('restore.title')}
      title={t('restore.itemCount', { count: records.length })}
      body={t('restore.createdOn', { date: formatDate(createdAt) })}
      footer={<Button {...action} />}
      onLeave={onLeave}
    >
      {invalidRecordCount > 0 && (
        <Notice
          tone="warning"
          message={t('restore.invalidRecords', { count: invalidRecordCount })}
        />
      )}
      <ContentsGroup title={t('restore.contents')} records={records} />
      {children}
    </StepScreen>
  );
}
