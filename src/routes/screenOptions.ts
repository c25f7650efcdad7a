import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';

export const STACK_OPTIONS: NativeStackNavigationOptions = {
  headerShown: false,
  // From iOS 26 a swipe anywhere goes back, also one across a keypad or a
  // barcode. Only the swipe from the edge remains.
  fullScreenGestureEnabled: false,
};

/** For a flow whose steps are state: a swipe would abandon all of them. */
export const NO_SWIPE_BACK: NativeStackNavigationOptions = {
  gestureEnabled: false,
};
