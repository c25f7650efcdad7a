import clsx from 'clsx';
import { View } from 'react-native';

import { Icon, type IconName } from './Icon';
import { SpringPressable } from './SpringPressable';
import { Text } from './Text';

export interface RoundAction {
  icon: IconName;
  label: string;
  /** Defaults to `label`. */
  accessibilityLabel?: string;
  onPress(): void;
}

/** The row of actions under a card or title. The first one is the main action. */
export function RoundActions({ actions }: { actions: RoundAction[] }) {
  return (
    <View className="flex-row justify-center">
      {actions.map((action, index) => (
        <SpringPressable
          key={index}
          aria-label={action.accessibilityLabel ?? action.label}
          pressedScale={0.92}
          onPress={() => action.onPress()}
          containerStyle={{ flex: 1, maxWidth: 108 }}
          className="items-center gap-1.5"
        >
          <View
            className={clsx(
              'size-12 items-center justify-center rounded-full',
              index === 0 ? 'bg-accent' : 'bg-fill',
            )}
          >
            <Icon
              name={action.icon}
              color={index === 0 ? 'onAccent' : 'text'}
            />
          </View>
          <Text
            variant="caption"
            maxFontSizeMultiplier={1.5}
            className="px-1 text-center"
          >
            {action.label}
          </Text>
        </SpringPressable>
      ))}
    </View>
  );
}
