import {
  getBrightnessLevel,
  setBrightnessLevel,
} from '@adrianso/react-native-device-brightness';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { Appearance } from 'react-native';

import type { Display } from '../display';

const KEEP_AWAKE_TAG = 'clasp';

export const display: Display = {
  // Android reports -1 for a window that follows the system's brightness, and
  // setting -1 restores that.
  getBrightness: getBrightnessLevel,
  setBrightness: setBrightnessLevel,
  setKeepAwake: isEnabled =>
    isEnabled
      ? activateKeepAwakeAsync(KEEP_AWAKE_TAG)
      : deactivateKeepAwake(KEEP_AWAKE_TAG),
  setTheme: theme =>
    Appearance.setColorScheme(theme === 'system' ? 'unspecified' : theme),
};
