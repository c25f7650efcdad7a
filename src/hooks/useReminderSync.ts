import { useEffect } from 'react';

import { t } from '../i18n';
import {
  selectAreRemindersOn,
  selectExpiringRecords,
  selectReminderFault,
} from '../reducers/reminderSelectors';
import { syncReminders } from '../reducers/reminderThunks';
import { useLifecycleState } from './useLifecycleState';
import { useToast } from './useToast';
import { useVaultDispatch, useVaultSelector } from './useVaultStore';

/** Keeps the phone's scheduler in step with the open vault. */
export function useReminderSync(): void {
  const dispatch = useVaultDispatch();
  const { showToast } = useToast();
  const records = useVaultSelector(selectExpiringRecords);
  const isOn = useVaultSelector(selectAreRemindersOn);
  const hasFailed = useVaultSelector(selectReminderFault) === 'failure';
  // The time zone and the permission can change while the app is away.
  const isActive = useLifecycleState() === 'active';

  useEffect(() => {
    void dispatch(syncReminders());
  }, [dispatch, records, isOn, isActive]);

  useEffect(() => {
    if (hasFailed) {
      showToast(t('reminders.failed'), 'error');
    }
  }, [hasFailed, showToast]);
}
