import { useField } from 'formik';
import { useState } from 'react';
import { Pressable } from 'react-native';

import { t } from '../../i18n';
import { Icon } from '../Icon';
import { OptionSheet, type Option } from '../OptionSheet';
import { Text } from '../Text';
import { FieldFrame } from './FieldFrame';

interface FormSelectFieldProps<T> {
  name: string;
  label: string;
  options: readonly Option<T>[];
}

export function FormSelectField<T extends string | number>({
  name,
  label,
  options,
}: FormSelectFieldProps<T>) {
  const [{ value }, { touched, error }, helpers] = useField<T>(name);
  const [isOpen, setIsOpen] = useState(false);
  const selected = options.find(option => option.value === value);
  const text = selected?.label ?? t('field.choose');

  return (
    <FieldFrame label={label} error={touched ? error : undefined}>
      <Pressable
        role="button"
        aria-label={`${label}, ${text}`}
        onPress={() => setIsOpen(true)}
        className="flex-1 flex-row items-center gap-2 self-stretch px-4 py-3 active:opacity-60"
      >
        <Text color={selected ? 'text' : 'textSecondary'} className="flex-1">
          {text}
        </Text>
        <Icon name="chevron-down" color="textSecondary" />
      </Pressable>
      {isOpen && (
        <OptionSheet
          title={label}
          options={options}
          value={value}
          onChange={nextValue => void helpers.setValue(nextValue)}
          onClose={() => setIsOpen(false)}
        />
      )}
    </FieldFrame>
  );
}
