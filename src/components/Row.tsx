import type { ReactNode } from 'react';
import { Pressable, View, type PressableProps } from 'react-native';

import type { ColorToken } from '../styles/colors';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

export interface RowProps extends Pick<
  PressableProps,
  'role' | 'aria-checked' | 'aria-label' | 'disabled'
> {
  title: string;
  subtitle?: string;
  /** The current choice, shown before the chevron. */
  value?: string;
  icon?: IconName;
  /** Takes the icon's position; usually a Tile. */
  leading?: ReactNode;
  /** Replaces the chevron; null shows nothing. Must not be pressable. */
  trailing?: ReactNode;
  /** A separate control after the row, such as an IconButton. */
  action?: ReactNode;
  /** Replaces the title and subtitle, which then only label the row. */
  content?: ReactNode;
  color?: ColorToken;
  /** Truncates the title and subtitle; set it for text that users typed. */
  numberOfLines?: number;
  onPress(): void;
}

/** A pressable row of a Group. */
export function Row({
  title,
  subtitle,
  value,
  icon,
  leading,
  content,
  action,
  trailing = action ? null : (
    <Icon name="chevron-right" color="textSecondary" />
  ),
  color = 'text',
  numberOfLines,
  onPress,
  ...accessibilityProps
}: RowProps) {
  return (
    <View className="flex-row items-center">
      <Pressable
        role="button"
        aria-label={[title, subtitle, value].filter(Boolean).join(', ')}
        {...accessibilityProps}
        onPress={() => onPress()}
        className="min-h-14 flex-1 flex-row items-center gap-3 px-4 py-2.5 active:opacity-60"
      >
        {leading}
        {icon && <Icon name={icon} color={color} />}
        <View className="flex-1">
          {content ?? (
            <>
              <Text
                variant="rowTitle"
                color={color}
                numberOfLines={numberOfLines}
              >
                {title}
              </Text>
              {!!subtitle && (
                <Text
                  variant="secondary"
                  color="textSecondary"
                  numberOfLines={numberOfLines}
                >
                  {subtitle}
                </Text>
              )}
            </>
          )}
        </View>
        {!!value && (
          <Text
            variant="secondary"
            color="textSecondary"
            className="max-w-[45%] text-right"
          >
            {value}
          </Text>
        )}
        {trailing}
      </Pressable>
      {action && <View className="-ml-3 pr-1.5">{action}</View>}
    </View>
  );
}
