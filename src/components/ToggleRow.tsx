import clsx from 'clsx';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  withSpring,
} from 'react-native-reanimated';

import { useServices } from '../hooks/useServices';
import { SPRING } from '../styles/motion';
import { Row, type RowProps } from './Row';

const THUMB_TRAVEL = 20;

function ToggleIndicator({ isOn }: { isOn: boolean }) {
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withSpring(isOn ? THUMB_TRAVEL : 0, SPRING) }],
  }));
  return (
    <View
      className={clsx(
        'h-8 w-control flex-row items-center rounded-full px-0.5',
        isOn ? 'bg-accent' : 'bg-textSecondary/30',
      )}
    >
      <Animated.View style={thumbStyle}>
        <View
          className="size-7 rounded-full bg-white"
          style={{ boxShadow: '0 1px 3px rgba(0, 0, 0, 0.25)' }}
        />
      </Animated.View>
    </View>
  );
}

export interface ToggleRowProps extends Pick<
  RowProps,
  'title' | 'subtitle' | 'icon' | 'disabled'
> {
  isOn: boolean;
  onChange(isOn: boolean): void;
}

export function ToggleRow({ isOn, onChange, ...props }: ToggleRowProps) {
  const { haptics } = useServices();
  return (
    <Row
      {...props}
      role="switch"
      aria-checked={isOn}
      trailing={<ToggleIndicator isOn={isOn} />}
      onPress={() => {
        haptics.trigger('selection');
        onChange(!isOn);
      }}
    />
  );
}
