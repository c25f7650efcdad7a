import Slider from '@react-native-community/slider';
import { useState } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { Text } from '../../../components/Text';
import {
  MAX_PASSWORD_LENGTH,
  MIN_PASSWORD_LENGTH,
} from '../../../core/passwords/generatePassword';
import { useTheme } from '../../../hooks/useTheme';
import { t } from '../../../i18n';

interface LengthRowProps {
  length: number;
  onChange(length: number): void;
}

export function LengthRow({ length, onChange }: LengthRowProps) {
  const { colors } = useTheme();
  // The slider keeps its own position, and loops if `value` follows it.
  const [initialLength] = useState(length);
  // Without this, the sheet's pan gesture takes over a drag on Android.
  const sliderGesture = Gesture.Native()
    .shouldActivateOnStart(true)
    .disallowInterruption(true);
  const label = t('logins.generator.length');

  return (
    <View className="min-h-14 flex-row items-center gap-3 px-4">
      <Text aria-hidden variant="rowTitle">
        {label}
      </Text>
      <GestureDetector gesture={sliderGesture}>
        <Slider
          aria-label={label}
          aria-valuetext={String(length)}
          tapToSeek
          step={1}
          minimumValue={MIN_PASSWORD_LENGTH}
          maximumValue={MAX_PASSWORD_LENGTH}
          value={initialLength}
          onValueChange={value => value !== length && onChange(value)}
          minimumTrackTintColor={colors.accent}
          maximumTrackTintColor={colors.border}
          thumbTintColor={colors.accent}
          thumbSize={26}
          style={{ flex: 1, height: 44 }}
        />
      </GestureDetector>
      <Text variant="mono" className="min-w-5 text-right">
        {length}
      </Text>
    </View>
  );
}
