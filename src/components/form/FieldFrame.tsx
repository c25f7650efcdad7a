import clsx from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from '../Icon';
import { Text } from '../Text';

export interface FieldMessages {
  error?: string;
  /** Shown when there is no error. It does not prevent saving. */
  warning?: string;
  hint?: string;
}

export function FieldMessage({ error, warning, hint }: FieldMessages) {
  const message = error || warning;
  if (!message) {
    return hint ? (
      <Text variant="secondary" color="textSecondary" className="px-1">
        {hint}
      </Text>
    ) : null;
  }
  const color = error ? 'danger' : 'warning';
  return (
    <View accessible role="alert" className="flex-row gap-1.5 px-1">
      <View className="pt-0.5">
        <Icon
          name={error ? 'alert-circle-outline' : 'alert-outline'}
          size={16}
          color={color}
        />
      </View>
      <Text variant="secondary" color={color} className="flex-1">
        {message}
      </Text>
    </View>
  );
}

interface FieldFrameProps extends FieldMessages {
  label: string;
  isFocused?: boolean;
  children: ReactNode;
}

/** The label, box and message that every form field shares. */
export function FieldFrame({
  label,
  isFocused,
  children,
  ...messages
}: FieldFrameProps) {
  const restingBorder = isFocused ? 'border-text' : 'border-border';
  return (
    <View className="gap-1.5">
      <Text aria-hidden variant="label" className="px-1">
        {label}
      </Text>
      <View
        className={clsx(
          'min-h-control flex-row items-center rounded-tile border bg-surface',
          messages.error ? 'border-danger' : restingBorder,
        )}
      >
        {children}
      </View>
      <FieldMessage {...messages} />
    </View>
  );
}
