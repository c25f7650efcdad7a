import clsx from 'clsx';
import { Pressable, View } from 'react-native';

import { Icon } from './Icon';
import { Text } from './Text';

const TONES = {
  info: {
    className: 'bg-fill',
    icon: 'information-outline',
    color: 'textSecondary',
  },
  warning: {
    className: 'bg-warningBackground',
    icon: 'alert-outline',
    color: 'warning',
  },
  danger: {
    className: 'bg-dangerBackground',
    icon: 'alert-circle-outline',
    color: 'danger',
  },
} as const;

interface NoticeProps {
  tone: keyof typeof TONES;
  message: string;
  /** Makes the notice a button, with a chevron. */
  onPress?(): void;
}

/** A tinted box for a warning or an explanation inside a screen. */
export function Notice({ tone, message, onPress }: NoticeProps) {
  const { className, icon, color } = TONES[tone];
  const content = (
    <View
      className={clsx(
        'flex-row items-center gap-3 rounded-group px-4 py-3',
        className,
      )}
    >
      <Icon name={icon} color={color} />
      <Text variant="secondary" color={color} className="flex-1">
        {message}
      </Text>
      {onPress && <Icon name="chevron-right" color={color} />}
    </View>
  );

  return onPress ? (
    <Pressable
      role="button"
      aria-label={message}
      onPress={() => onPress()}
      className="active:opacity-60"
    >
      {content}
    </Pressable>
  ) : (
    content
  );
}
