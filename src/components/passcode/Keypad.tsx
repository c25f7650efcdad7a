import clsx from 'clsx';
import { useRef, type ReactNode, type Ref } from 'react';
import {
  Platform,
  View,
  type GestureResponderEvent,
  type NativeTouchEvent,
} from 'react-native';

import { useIsCompact } from '../../hooks/useIsCompact';
import { t } from '../../i18n';
import { FONTS } from '../../styles/typography';
import { Icon } from '../Icon';
import { SpringPressable } from '../SpringPressable';
import { Text } from '../Text';

const DIGIT_ROWS = [
  ['1', '2', '3'],
  ['4', '5', '6'],
  ['7', '8', '9'],
];

const DELETE_KEY = 'delete';

const KEY_CLASS_NAME =
  'items-center justify-center rounded-full active:bg-border';

export interface AccessoryKey {
  icon: ReactNode;
  label: string;
  onPress(): void;
}

interface KeyProps {
  label: string;
  className: string;
  isDisabled: boolean;
  ref: Ref<View>;
  onTouchStart(event: GestureResponderEvent): void;
  onPress(): void;
  children: ReactNode;
}

/**
 * A key acts when a finger lands. React Native sends `onPress` to one view at a
 * time, which drops a digit when two thumbs overlap. `onPress` remains for
 * screen readers, keyboards and pointers.
 */
function Key({
  label,
  className,
  isDisabled,
  ref,
  onTouchStart,
  onPress,
  children,
}: KeyProps) {
  const wasTouchedRef = useRef(false);
  return (
    <SpringPressable
      ref={ref}
      aria-label={label}
      disabled={isDisabled}
      pressedScale={0.92}
      onTouchStart={event => {
        wasTouchedRef.current = true;
        if (!isDisabled) {
          onTouchStart(event);
        }
      }}
      onPress={() => {
        if (!wasTouchedRef.current) {
          onPress();
        }
        wasTouchedRef.current = false;
      }}
      className={clsx(KEY_CLASS_NAME, className)}
    >
      {children}
    </SpringPressable>
  );
}

interface KeypadProps {
  isDisabled: boolean;
  /** Takes the position to the left of 0. */
  accessoryKey?: AccessoryKey;
  onDigit(digit: string): void;
  onDelete(): void;
}

export function Keypad({
  isDisabled,
  accessoryKey,
  onDigit,
  onDelete,
}: KeypadProps) {
  const isCompact = useIsCompact();
  const sizeClassName = isCompact ? 'h-control w-20' : 'size-20';
  const rowClassName = clsx('flex-row', isCompact ? 'gap-3' : 'gap-6');

  const keyViewsRef = useRef(new Map<string, View | null>());

  function pressKey(key: string) {
    if (key === DELETE_KEY) {
      onDelete();
    } else {
      onDigit(key);
    }
  }

  function pressKeyAt({ pageX, pageY }: NativeTouchEvent) {
    keyViewsRef.current.forEach((view, key) =>
      view?.measure((_x, _y, width, height, left, top) => {
        const isInColumn = pageX >= left && pageX <= left + width;
        if (isInColumn && pageY >= top && pageY <= top + height) {
          pressKey(key);
        }
      }),
    );
  }

  function getKeyProps(key: string) {
    return {
      isDisabled,
      ref(view: View | null) {
        keyViewsRef.current.set(key, view);
      },
      onTouchStart(event: GestureResponderEvent) {
        // Android sends every later finger to the view that the first one hit.
        if (Platform.OS === 'android' && event.nativeEvent.touches.length > 1) {
          pressKeyAt(event.nativeEvent);
        } else {
          pressKey(key);
        }
      },
      onPress: () => pressKey(key),
    };
  }

  function renderDigitKey(digit: string) {
    return (
      <Key
        key={digit}
        label={digit}
        className={clsx('bg-surface', sizeClassName)}
        {...getKeyProps(digit)}
      >
        <Text
          variant="title"
          maxFontSizeMultiplier={1.2}
          selectable={false}
          style={{ fontFamily: FONTS.semiBold }}
        >
          {digit}
        </Text>
      </Key>
    );
  }

  return (
    <View className={clsx('items-center', isCompact ? 'gap-2' : 'gap-3.5')}>
      {DIGIT_ROWS.map(digits => (
        <View key={digits[0]} className={rowClassName}>
          {digits.map(renderDigitKey)}
        </View>
      ))}
      <View className={rowClassName}>
        {accessoryKey ? (
          // A brush against this key must not open the biometric prompt.
          <SpringPressable
            aria-label={accessoryKey.label}
            disabled={isDisabled}
            onPress={() => accessoryKey.onPress()}
            className={clsx(KEY_CLASS_NAME, sizeClassName)}
          >
            {accessoryKey.icon}
          </SpringPressable>
        ) : (
          <View className={sizeClassName} />
        )}
        {renderDigitKey('0')}
        <Key
          label={t('passcode.deleteDigit')}
          className={sizeClassName}
          {...getKeyProps(DELETE_KEY)}
        >
          <Icon name="backspace-outline" size={28} />
        </Key>
      </View>
    </View>
  );
}
