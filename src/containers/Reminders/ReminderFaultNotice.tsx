import { View } from 'react-native';

import { Notice } from '../../components/Notice';
import { useServices } from '../../hooks/useServices';
import { useToast } from '../../hooks/useToast';
import { useVaultDispatch } from '../../hooks/useVaultStore';
import { t } from '../../i18n';
import { syncReminders } from '../../reducers/reminderThunks';

interface ReminderFaultNoticeProps {
  fault: 'permissionDenied' | 'failure';
}

/** Says why no reminder will come. Tapping it starts the remedy. */
export function ReminderFaultNotice({ fault }: ReminderFaultNoticeProps) {
  const { links } = useServices();
  const dispatch = useVaultDispatch();
  const { showError } = useToast();

  return (
    <View aria-live="polite" className="px-4 pb-3">
      {fault === 'permissionDenied' ? (
        <Notice
          tone="warning"
          message={t('reminders.permissionDenied')}
          onPress={() => void links.openAppSettings().catch(showError)}
        />
      ) : (
        <Notice
          tone="danger"
          message={t('reminders.retry')}
          onPress={() => void dispatch(syncReminders())}
        />
      )}
    </View>
  );
}
