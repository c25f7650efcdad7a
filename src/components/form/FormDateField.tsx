import { useField } from 'formik';
import { Fragment, useRef, useState } from 'react';
import { Keyboard, View, type TextInput } from 'react-native';

import {
  editDateParts,
  formatDate,
  fromDateParts,
  toCalendarDate,
  toDateParts,
  type DateParts,
} from '../../core/dates/calendarDate';
import { useServices } from '../../hooks/useServices';
import { useTheme } from '../../hooks/useTheme';
import { t } from '../../i18n';
import { IconButton } from '../IconButton';
import { Text } from '../Text';
import { FieldFrame } from './FieldFrame';
import { Input } from './Input';

const PARTS = ['day', 'month', 'year'] as const;
const PART_WIDTHS = { day: 2, month: 2.4, year: 2.4 };

interface FormDateFieldProps {
  /** Names a DateParts value; validate it with `dateRule`. */
  name: string;
  label: string;
  warning?: string;
}

/** Three labelled boxes, so that any date is unambiguous and quick to type. */
export function FormDateField({ name, label, warning }: FormDateFieldProps) {
  const { clock, views } = useServices();
  const { colorScheme } = useTheme();
  const [{ value }, { touched, error }, helpers] = useField<DateParts>(name);
  const [isFocused, setIsFocused] = useState(false);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const inputRefs = useRef<(TextInput | null)[]>([]);
  const date = fromDateParts(value);
  const showsError = touched && (!isFocused || value.year.length >= 4);

  function editPart(part: keyof DateParts, text: string) {
    void helpers.setValue(editDateParts(value, part, text));
    if (text.length === 2 && value[part].length < 2) {
      inputRefs.current[PARTS.indexOf(part) + 1]?.focus();
    }
  }

  return (
    <View>
      <FieldFrame
        label={label}
        isFocused={isFocused}
        error={showsError ? error : undefined}
        warning={warning}
        hint={date ? formatDate(date) : undefined}
      >
        {PARTS.map((part, index) => (
          <Fragment key={part}>
            {index > 0 && (
              <Text aria-hidden color="textSecondary">
                /
              </Text>
            )}
            <Input
              ref={input => void (inputRefs.current[index] = input)}
              aria-label={t('date.part', { label, part: t(`date.${part}`) })}
              placeholder={t(`date.${part}`)}
              keyboardType="number-pad"
              selectTextOnFocus
              value={value[part]}
              onChangeText={text => editPart(part, text)}
              onFocus={() => setIsFocused(true)}
              onBlur={() => {
                setIsFocused(false);
                void helpers.setTouched(true);
              }}
              style={{
                flex: PART_WIDTHS[part],
                paddingVertical: 13,
                textAlign: 'center',
              }}
            />
          </Fragment>
        ))}
        <View className="px-0.5">
          <IconButton
            variant={isPickerOpen ? 'highlighted' : 'subtle'}
            icon="calendar-blank-outline"
            label={t('date.pick', { label })}
            onPress={() => {
              Keyboard.dismiss();
              setIsPickerOpen(!isPickerOpen);
            }}
          />
        </View>
      </FieldFrame>
      {isPickerOpen && (
        <views.DatePicker
          value={date ?? toCalendarDate(clock.getTimeMs())}
          colorScheme={colorScheme}
          onChange={picked => void helpers.setValue(toDateParts(picked))}
          onDismiss={() => setIsPickerOpen(false)}
        />
      )}
    </View>
  );
}
