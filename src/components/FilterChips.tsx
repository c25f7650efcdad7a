import clsx from 'clsx';
import { Pressable, ScrollView, View } from 'react-native';

import type { Option } from './OptionSheet';
import { Text } from './Text';

interface FilterChipsProps<T> {
  options: readonly Option<T>[];
  value: T;
  onChange: (value: NoInfer<T>) => void;
}

export function FilterChips<T extends string>({
  options,
  value,
  onChange,
}: FilterChipsProps<T>) {
  return (
    <View role="radiogroup" className="pb-2">
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerClassName="gap-2 px-4"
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
              className="min-h-touch justify-center active:opacity-60"
            >
              <View
                className={clsx(
                  'rounded-full border px-4 py-1.5',
                  isSelected
                    ? 'border-text bg-text'
                    : 'border-border bg-surface',
                )}
              >
                <Text
                  variant="secondaryStrong"
                  color={isSelected ? 'background' : 'text'}
                >
                  {option.label}
                </Text>
              </View>
            </Pressable>
          );
        })}
      </ScrollView>
    </View>
  );
}
