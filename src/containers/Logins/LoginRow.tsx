import { memo } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { CopyButton } from '../../components/FieldButtons';
import { Icon } from '../../components/Icon';
import { getRecordLabel } from '../../components/record/RecordMarks';
import { Row } from '../../components/Row';
import { getLoginSummary } from '../../core/logins/getLoginSummary';
import { hasCode } from '../../core/logins/loginList';
import { t } from '../../i18n';
import type { LoginRecord } from '../../models/logins';
import { CodeButton } from './code/CodeButton';
import { LoginTile } from './LoginTile';

/** In points at the default text size. A narrower row has its code underneath. */
const MIN_INLINE_CODE_WIDTH = 340;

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
  const { width, fontScale } = useWindowDimensions();
  const action = renderCopyAction(record, title);
  const isStacked =
    hasCode(record) && width / fontScale < MIN_INLINE_CODE_WIDTH;

  return (
    <>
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
        action={!isStacked && action}
        onPress={() => onOpen(record.id)}
      />
      {isStacked && <View className="-mt-3 pl-16 pr-1.5">{action}</View>}
    </>
  );
});
