import type { ReactNode } from 'react';
import { View } from 'react-native';

import { t } from '../i18n';
import { IconButton } from './IconButton';
import { Text } from './Text';

interface ScreenHeaderProps {
  title?: string;
  /** `close` suits editors and other screens that slide up. */
  leaveAction?: 'back' | 'close';
  onLeave(): void;
  /** Controls at the trailing edge. */
  children?: ReactNode;
}

export function ScreenHeader({
  title,
  leaveAction = 'back',
  onLeave,
  children,
}: ScreenHeaderProps) {
  return (
    <View className="min-h-14 flex-row items-center px-1.5">
      <IconButton
        icon={leaveAction === 'back' ? 'arrow-left' : 'close'}
        label={t(`actions.${leaveAction}`)}
        onPress={onLeave}
      />
      <View className="flex-1 px-1">
        {!!title && (
          <Text
            role="heading"
            variant="header"
            numberOfLines={1}
            maxFontSizeMultiplier={1.3}
          >
            {title}
          </Text>
        )}
      </View>
      {children}
    </View>
  );
}
