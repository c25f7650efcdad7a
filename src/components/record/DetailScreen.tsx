import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { formatDate } from '../../core/dates/calendarDate';
import { useToast } from '../../hooks/useToast';
import { useVaultDispatch } from '../../hooks/useVaultStore';
import { t } from '../../i18n';
import type { VaultRecord } from '../../models/vaultRecord';
import { updateRecord } from '../../reducers/recordThunks';
import type { SheetAction } from '../ActionSheet';
import { Group } from '../Group';
import { MessageView } from '../MessageView';
import { Screen } from '../Screen';
import { ScreenHeader } from '../ScreenHeader';
import { ScrollContent } from '../ScrollContent';
import { Text } from '../Text';
import { FieldRow } from './FieldRow';
import { RecordMenu } from './RecordMenu';

interface DetailScreenProps {
  record: VaultRecord;
  /** Names the record in its menu and in the delete confirmation. */
  name: string;
  headerTitle?: string;
  menuActions?: SheetAction[];
  /** Shown after the custom fields. */
  notes?: string;
  children: ReactNode;
}

/** A record's read-only screen. It adds the menu, custom fields and edit date. */
export function DetailScreen({
  record,
  name,
  headerTitle,
  menuActions,
  notes,
  children,
}: DetailScreenProps) {
  const navigation = useNavigation();
  const dispatch = useVaultDispatch();
  const { showError } = useToast();

  return (
    <Screen>
      <ScreenHeader title={headerTitle} onLeave={navigation.goBack}>
        <RecordMenu
          recordId={record.id}
          name={name}
          flags={record}
          actions={menuActions}
          onFlagsChange={changes =>
            dispatch(updateRecord(record, changes)).catch(showError)
          }
          onDeleted={navigation.goBack}
        />
      </ScreenHeader>
      <ScrollContent>
        {children}
        <Group title={t('record.moreSection')}>
          {record.customFields.map((field, index) => (
            <FieldRow
              key={index}
              label={field.label || t('customFields.unnamed')}
              value={field.value}
              isSecret={field.hidden}
            />
          ))}
          {!!notes && <FieldRow label={t('record.notes')} value={notes} />}
        </Group>
        <Text variant="caption" color="textSecondary" className="text-center">
          {t('record.edited', { date: formatDate(record.updatedAt) })}
        </Text>
      </ScrollContent>
    </Screen>
  );
}

/** For a route whose record does not exist, such as an outdated deep link. */
export function MissingRecordScreen() {
  const navigation = useNavigation();
  return (
    <Screen>
      <ScreenHeader onLeave={navigation.goBack} />
      <MessageView
        icon="file-hidden"
        title={t('record.missingTitle')}
        body={t('record.missingBody')}
      />
    </Screen>
  );
}
