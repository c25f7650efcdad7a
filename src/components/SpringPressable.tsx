import type { Ref } from 'react';
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  type View,
  type ViewStyle,
} from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSpring,
} from 'react-native-reanimated';

import { SPRING } from '../styles/motion';

interface SpringPressableProps extends PressableProps {
  'aria-label': string;
  ref?: Ref<View>;
  pressedScale?: number;
  /** Positions the animated wrapper. `className` styles the pressable in it. */
  containerStyle?: StyleProp<ViewStyle>;
}

/** A button that shrinks under the finger. */
export function SpringPressable({
  pressedScale = 0.97,
  containerStyle,
  ...props
}: SpringPressableProps) {
  const scale = useSharedValue(1);
  const animatedStyle = useAnimatedStyle(() => ({
    transform: [{ scale: scale.get() }],
  }));

  return (
    <Animated.View style={[containerStyle, animatedStyle]}>
      <Pressable
        role="button"
        {...props}
        onPressIn={() => scale.set(withSpring(pressedScale, SPRING))}
        onPressOut={() => scale.set(withSpring(1, SPRING))}
      />
    </Animated.View>
  );
}
