import clsx from 'clsx';
import { Pressable, View } from 'react-native';

import type { Option } from './OptionSheet';
import { Text } from './Text';

interface SegmentedControlProps<T> {
  label: string;
  options: readonly Option<T>[];
  value: T;
  onChange: (value: NoInfer<T>) => void;
}

export function SegmentedControl<T extends string | number>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<T>) {
  return (
    <View
      role="radiogroup"
      aria-label={label}
      className="flex-row rounded-full bg-fill"
    >
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Pressable
            key={option.value}
            role="radio"
            aria-label={option.label}
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            className="min-h-touch flex-1 p-1 active:opacity-60"
          >
            <View
              className={clsx(
                'grow justify-center rounded-full px-1',
                isSelected ? 'bg-surface' : 'bg-transparent',
              )}
            >
              <Text
                variant="secondaryStrong"
                color={isSelected ? 'text' : 'textSecondary'}
                className="text-center"
              >
                {option.label}
              </Text>
            </View>
          </Pressable>
        );
      })}
    </View>
  );
}
