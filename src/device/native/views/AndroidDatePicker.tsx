import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useRef } from 'react';

import type { DatePickerProps } from '../../views';
import { PICKER_TIME_ZONE, toCalendarDate, toPickerDate } from './pickerDate';

/**
 * Opens the dialog once. The library's component opens it again, and resets the
 * selection, whenever a callback prop changes.
 */
export function AndroidDatePicker(props: DatePickerProps) {
  const propsRef = useRef(props);
  useEffect(() => {
    propsRef.current = props;
  });

  useEffect(() => {
    const handleDismiss = () => propsRef.current.onDismiss();

    DateTimePickerAndroid.open({
      mode: 'date',
      timeZoneName: PICKER_TIME_ZONE,
      value: toPickerDate(propsRef.current.value),
      onValueChange(_event, date) {
        propsRef.current.onChange(toCalendarDate(date));
        handleDismiss();
      },
      onDismiss: handleDismiss,
      onError: handleDismiss,
    });
    return () => void DateTimePickerAndroid.dismiss('date');
  }, []);

  return null;
}
