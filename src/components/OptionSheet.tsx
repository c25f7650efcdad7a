import { useSheetAction } from '../hooks/useSheetAction';
import { Group } from './Group';
import type { IconName } from './Icon';
import { RadioRow } from './RadioRow';
import { Sheet } from './Sheet';

export interface Option<T> {
  value: T;
  label: string;
  description?: string;
  icon?: IconName;
}

interface OptionSheetProps<T> {
  title: string;
  options: readonly Option<T>[];
  value: T;
  /** Called after `onClose`. */
  onChange: (value: NoInfer<T>) => void;
  onClose(): void;
}

export function OptionSheet<T extends string | number>({
  title,
  options,
  value,
  onChange,
  onClose,
}: OptionSheetProps<T>) {
  const closeWith = useSheetAction(onClose);
  return (
    <Sheet title={title} onClose={onClose}>
      <Group>
        {options.map(option => (
          <RadioRow
            key={option.value}
            title={option.label}
            subtitle={option.description}
            icon={option.icon}
            isSelected={option.value === value}
            onPress={() => closeWith(() => onChange(option.value))}
          />
        ))}
      </Group>
    </Sheet>
  );
}
