import type { ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** Keeps the focused field and its error above the keyboard and the footer. */
const KEYBOARD_CLEARANCE = 120;

interface ScrollContentProps {
  /** Set when a footer or the tab bar already clears the home indicator. */
  hasFooter?: boolean;
  children: ReactNode;
}

/** A screen's scrolling body, with the standard margin and spacing. */
export function ScrollContent({ hasFooter, children }: ScrollContentProps) {
  const { bottom } = useSafeAreaInsets();
  return (
    <KeyboardAwareScrollView
      bottomOffset={KEYBOARD_CLEARANCE}
      keyboardShouldPersistTaps="handled"
      style={{ flex: 1 }}
      contentContainerStyle={{
        flexGrow: 1,
        paddingBottom: hasFooter ? 0 : bottom,
      }}
    >
      <View className="grow gap-4 px-4 pb-4 pt-1">{children}</View>
    </KeyboardAwareScrollView>
  );
}
