import clsx from 'clsx';
import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { Button, type ButtonProps } from './Button';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface MessageViewProps {
  icon: IconName;
  tone?: 'accent' | 'danger';
  /** Replaces the icon's circle. */
  illustration?: ReactNode;
  title: string;
  body: string;
  action?: ButtonProps;
  children?: ReactNode;
}

/** A centred explanation that fills its parent: an error, refusal or offer. */
export function MessageView({
  icon,
  tone = 'accent',
  illustration,
  title,
  body,
  action,
  children,
}: MessageViewProps) {
  const isDanger = tone === 'danger';
  return (
    <ScrollView
      className="flex-1"
      keyboardShouldPersistTaps="handled"
      contentContainerClassName="grow items-center justify-center gap-6 px-6 pb-12 pt-4"
    >
      {illustration ?? (
        <View
          className={clsx(
            'size-28 items-center justify-center rounded-full',
            isDanger ? 'bg-dangerBackground' : 'bg-accentBackground',
          )}
        >
          <Icon
            name={icon}
            size={48}
            color={isDanger ? 'danger' : 'accentText'}
          />
        </View>
      )}
      <View className="max-w-full gap-2">
        <Text role="heading" variant="heading" className="text-center">
          {title}
        </Text>
        <Text color="textSecondary" className="text-center">
          {body}
        </Text>
      </View>
      {action && <Button {...action} />}
      {children}
    </ScrollView>
  );
}
