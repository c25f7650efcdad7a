import { useState } from 'react';

import type { IconName } from '../../components/Icon';
import { OptionSheet, type Option } from '../../components/OptionSheet';
import { Row } from '../../components/Row';
import { useToast } from '../../hooks/useToast';

interface OptionRowProps<T> {
  icon: IconName;
  title: string;
  sheetTitle?: string;
  options: Option<T>[];
  value: T;
  onChange(value: T): Promise<void>;
}

/** A setting with a few values, which are chosen in a sheet. */
export function OptionRow<T extends string | number>({
  icon,
  title,
  sheetTitle = title,
  options,
  value,
  onChange,
}: OptionRowProps<T>) {
  const { showError } = useToast();
  const [isChoosing, setIsChoosing] = useState(false);
  return (
    <>
      <Row
        icon={icon}
        title={title}
        value={options.find(option => option.value === value)?.label}
        onPress={() => setIsChoosing(true)}
      />
      {isChoosing && (
        <OptionSheet
          title={sheetTitle}
          options={options}
          value={value}
          onChange={newValue => void onChange(newValue).catch(showError)}
          onClose={() => setIsChoosing(false)}
        />
      )}
    </>
  );
}
