import { View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';

/** Clears the tab bar and a footer's button. */
const BOTTOM_CLEARANCE = 76;

function ToastPill({ icon, message }: { icon: IconName; message?: string }) {
  if (!message) {
    return null;
  }
  return (
    <View
      className="mx-4 flex-row items-center gap-2 rounded-sheet bg-text px-4 py-3"
      style={{ boxShadow: '0 4px 16px rgba(0, 0, 0, 0.2)' }}
    >
      <Icon name={icon} size={20} color="background" />
      <Text variant="secondaryStrong" color="background" className="shrink">
        {message}
      </Text>
    </View>
  );
}

const TOAST_CONFIG: ToastConfig = {
  success: ({ text1 }) => <ToastPill icon="check-circle" message={text1} />,
  error: ({ text1 }) => <ToastPill icon="alert-circle" message={text1} />,
};

export function ToastHost() {
  const { bottom } = useSafeAreaInsets();
  const keyboardHeight = useKeyboardState(state =>
    state.isVisible ? state.height : 0,
  );
  return (
    <Toast
      config={TOAST_CONFIG}
      position="bottom"
      // The library's own avoidance works only on iOS, and covers Save there.
      avoidKeyboard={false}
      bottomOffset={Math.max(bottom, keyboardHeight) + BOTTOM_CLEARANCE}
    />
  );
}
