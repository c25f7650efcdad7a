import { useState } from 'react';
import { View } from 'react-native';

import { ToggleRow } from '../../components/ToggleRow';
import { useToast } from '../../hooks/useToast';
import { useVaultDispatch, useVaultSelector } from '../../hooks/useVaultStore';
import { t } from '../../i18n';
import {
  selectAreRemindersOn,
  selectReminderFault,
} from '../../reducers/reminderSelectors';
import { enableReminders } from '../../reducers/reminderThunks';
import { updateSettings } from '../../reducers/settingsSlice';
import { ReminderFaultNotice } from './ReminderFaultNotice';

export function RemindersRow() {
  const dispatch = useVaultDispatch();
  const { showError } = useToast();
  const isOn = useVaultSelector(selectAreRemindersOn);
  const fault = useVaultSelector(selectReminderFault);
  const [isEnabling, setIsEnabling] = useState(false);

  async function handleChange(shouldEnable: boolean) {
    setIsEnabling(shouldEnable);
    await dispatch(
      shouldEnable
        ? enableReminders()
        : updateSettings({ remindersEnabled: false }),
    ).catch(showError);
    setIsEnabling(false);
  }

  return (
    <View>
      <ToggleRow
        icon="bell-outline"
        title={t('reminders.title')}
        subtitle={isOn ? t('reminders.schedule') : undefined}
        isOn={isOn || isEnabling}
        disabled={isEnabling}
        onChange={shouldEnable => void handleChange(shouldEnable)}
      />
      {fault && <ReminderFaultNotice fault={fault} />}
    </View>
  );
}
