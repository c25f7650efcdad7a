import { useMemo, type ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import {
  SafeAreaFrameContext,
  SafeAreaInsetsContext,
} from 'react-native-safe-area-context';

/** public/phone.css draws the status bar for the same two kinds of phone. */
const MAX_HOME_BUTTON_HEIGHT = 700;
const HOME_BUTTON_INSETS = { top: 20, right: 0, bottom: 0, left: 0 };
const NOTCH_INSETS = { top: 47, right: 0, bottom: 34, left: 0 };

/** Replaces SafeAreaProvider, which measures insets of 0 in a browser. */
export function PhoneSafeArea({ children }: { children: ReactNode }) {
  const { width, height } = useWindowDimensions();
  const frame = useMemo(() => ({ x: 0, y: 0, width, height }), [width, height]);
  const insets =
    height <= MAX_HOME_BUTTON_HEIGHT ? HOME_BUTTON_INSETS : NOTCH_INSETS;
  return (
    <SafeAreaFrameContext value={frame}>
      <SafeAreaInsetsContext value={insets}>{children}</SafeAreaInsetsContext>
    </SafeAreaFrameContext>
  );
}
