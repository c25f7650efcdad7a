import type { ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

const PADDING = 8;

/** Holds a screen's main buttons above the home indicator or the keyboard. */
export function Footer({ children }: { children: ReactNode }) {
  const bottomInset = Math.max(useSafeAreaInsets().bottom, PADDING);
  return (
    <KeyboardStickyView offset={{ opened: bottomInset }}>
      <View
        className="gap-3 bg-background px-4 pt-2"
        style={{ paddingBottom: bottomInset + PADDING }}
      >
        {children}
      </View>
    </KeyboardStickyView>
  );
}
