import clsx from 'clsx';
import { useEffect } from 'react';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';

import { t } from '../../i18n';
import { PASSCODE_LENGTH } from './usePasscodeInput';

const SHAKE_OFFSETS = [-12, 12, -8, 8, -4, 0];
const SHAKE_STEP = { duration: 55 };

interface PasscodeDotsProps {
  digitCount: number;
  hasError: boolean;
}

/** One dot for each digit. The row shakes when `hasError` turns on. */
export function PasscodeDots({ digitCount, hasError }: PasscodeDotsProps) {
  const offset = useSharedValue(0);
  const shakeStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: offset.get() }],
  }));

  useEffect(() => {
    if (hasError) {
      offset.set(
        withSequence(...SHAKE_OFFSETS.map(x => withTiming(x, SHAKE_STEP))),
      );
    }
  }, [hasError, offset]);

  const emptyClassName = hasError ? 'border-danger' : 'border-textSecondary';
  return (
    <Animated.View style={shakeStyle}>
      <View
        accessible
        role="img"
        aria-label={t('passcode.digitCount', {
          enteredCount: digitCount,
          length: PASSCODE_LENGTH,
        })}
        className="flex-row gap-4"
      >
        {Array.from({ length: PASSCODE_LENGTH }, (_, index) => (
          <View
            key={index}
            className={clsx(
              'size-4 rounded-full border-2',
              index < digitCount
                ? 'border-accentText bg-accent'
                : emptyClassName,
            )}
          />
        ))}
      </View>
    </Animated.View>
  );
}
