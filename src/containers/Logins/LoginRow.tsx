import { memo } from 'react';

import { CopyButton } from '../../components/FieldButtons';
import {
  getRecordLabel,
  RecordMarks,
} from '../../components/record/RecordMarks';
import { Row } from '../../components/Row';
import { getLoginSummary } from '../../core/logins/getLoginSummary';
import { t } from '../../i18n';
import type { LoginRecord } from '../../models/logins';
import { CodeButton } from './code/CodeButton';
import { LoginTile } from './LoginTile';

function renderCopyAction(record: LoginRecord, title: string) {
  if (record.type === 'apiCredential') {
    const label = t('logins.api.secretFor', { title });
    return <CopyButton label={label} text={record.secret} />;
  }
  if (record.totp) {
    return <CodeButton totp={record.totp} title={title} />;
  }
  const label = t('logins.passwordFor', { title });
  return record.password ? (
    <CopyButton label={label} text={record.password} />
  ) : null;
}

interface LoginRowProps {
  record: LoginRecord;
  onOpen(recordId: string): void;
}

export const LoginRow = memo(function LoginRow({
  record,
  onOpen,
}: LoginRowProps) {
  const { title, subtitle } = getLoginSummary(record);
  return (
    <Row
      aria-label={getRecordLabel(record, title, subtitle)}
      title={title}
      subtitle={subtitle}
      numberOfLines={1}
      leading={<LoginTile record={record} />}
      // The section's heading already says that a row is pinned.
      trailing={
        <RecordMarks record={{ favourite: record.favourite, pinned: false }} />
      }
      action={renderCopyAction(record, title)}
      onPress={() => onOpen(record.id)}
    />
  );
});
