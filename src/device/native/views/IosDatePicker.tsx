import DateTimePicker from '@react-native-community/datetimepicker';

import type { DatePickerProps } from '../../views';
import { PICKER_TIME_ZONE, toCalendarDate, toPickerDate } from './pickerDate';

export function IosDatePicker({
  value,
  colorScheme,
  onChange,
}: DatePickerProps) {
  return (
    <DateTimePicker
      mode="date"
      display="spinner"
      themeVariant={colorScheme}
      timeZoneName={PICKER_TIME_ZONE}
      value={toPickerDate(value)}
      onValueChange={(_event, date) => onChange(toCalendarDate(date))}
    />
  );
}
