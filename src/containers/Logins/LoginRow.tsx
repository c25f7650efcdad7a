import { memo } from 'react';
import { View } from 'react-native';

import { CopyButton } from '../../components/FieldButtons';
import { Icon } from '../../components/Icon';
import { getRecordLabel } from '../../components/record/RecordMarks';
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
      leading={
        <View>
          <LoginTile record={record} />
          {record.favourite && (
            <View className="absolute -bottom-1 -right-1 rounded-full bg-surface p-0.5">
              <Icon name="star" size={14} color="accentText" />
            </View>
          )}
        </View>
      }
      trailing={null}
      action={renderCopyAction(record, title)}
      onPress={() => onOpen(record.id)}
    />
  );
});
