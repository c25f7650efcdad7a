import { useField } from 'formik';

import { useVaultSelector } from '../../hooks/useVaultStore';
import { t } from '../../i18n';
import { selectAreRemindersOn } from '../../reducers/reminderSelectors';
import { ToggleRow, type ToggleRowProps } from '../ToggleRow';

interface FormToggleRowProps extends Omit<ToggleRowProps, 'isOn' | 'onChange'> {
  name: string;
}

function FormToggleRow({ name, ...props }: FormToggleRowProps) {
  const [{ value }, , helpers] = useField<boolean>(name);
  return (
    <ToggleRow
      {...props}
      isOn={value}
      onChange={isOn => void helpers.setValue(isOn)}
    />
  );
}

export function PinToggleRow() {
  return (
    <FormToggleRow name="pinned" icon="pin-outline" title={t('record.pin')} />
  );
}

export function ReminderToggleRow() {
  const remindersEnabled = useVaultSelector(selectAreRemindersOn);
  return (
    <FormToggleRow
      name="reminder"
      icon="bell-outline"
      title={t('editor.reminder')}
      subtitle={remindersEnabled ? undefined : t('editor.remindersOff')}
    />
  );
}
