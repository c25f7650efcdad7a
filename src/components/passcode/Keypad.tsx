import clsx from 'clsx';
import { useRef, type ReactNode } from 'react';
import { View } from 'react-native';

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
  onPress(): void;
  children: ReactNode;
}

/**
 * A key acts when a finger lands. React Native sends `onPress` to one view at a
 * time, which drops a digit when two thumbs overlap. `onPress` remains for
 * screen readers, keyboards and pointers.
 */
function Key({ label, className, isDisabled, onPress, children }: KeyProps) {
  const wasTouchedRef = useRef(false);
  return (
    <SpringPressable
      aria-label={label}
      disabled={isDisabled}
      pressedScale={0.92}
      onTouchStart={() => {
        wasTouchedRef.current = true;
        if (!isDisabled) {
          onPress();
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

  function renderDigitKey(digit: string) {
    return (
      <Key
        key={digit}
        label={digit}
        className={clsx('bg-surface', sizeClassName)}
        isDisabled={isDisabled}
        onPress={() => onDigit(digit)}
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
          isDisabled={isDisabled}
          onPress={onDelete}
        >
          <Icon name="backspace-outline" size={28} />
        </Key>
      </View>
    </View>
  );
}
