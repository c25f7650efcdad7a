import { useNavigation } from '@react-navigation/native';

import { Group } from '../../components/Group';
import { Row } from '../../components/Row';
import { formatDate } from '../../core/dates/calendarDate';
import { useVaultSelector } from '../../hooks/useVaultStore';
import { t } from '../../i18n';

export function BackupGroup() {
  const navigation = useNavigation();
  const lastBackupAt = useVaultSelector(state => state.settings.lastBackupAt);
  return (
    <Group title={t('backup.section')}>
      <Row
        icon="tray-arrow-up"
        title={t('backup.title')}
        subtitle={
          lastBackupAt
            ? t('backup.lastSaved', { date: formatDate(lastBackupAt) })
            : t('backup.neverSaved')
        }
        onPress={() => navigation.navigate('Backup')}
      />
      <Row
        icon="backup-restore"
        title={t('restore.title')}
        onPress={() => navigation.navigate('Restore')}
      />
    </Group>
  );
}
