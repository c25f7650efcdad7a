import { Platform } from 'react-native';

import type { DeviceViews } from '../../views';
import { createLazyView } from './createLazyView';
import { Gradient } from './Gradient';
import { PrivacyCover } from './PrivacyCover';

export const views: DeviceViews = {
  Gradient,
  PrivacyCover,
  // The Android scanner's library is not linked on iOS and throws on import.
  CodeScanner: createLazyView(async () =>
    Platform.OS === 'ios'
      ? (await import('./IosCodeScanner')).IosCodeScanner
      : (await import('./AndroidCodeScanner')).AndroidCodeScanner,
  ),
  TextScanner: createLazyView(
    async () => (await import('./TextScanner')).TextScanner,
  ),
  PhotoCamera: createLazyView(
    async () => (await import('./PhotoCamera')).PhotoCamera,
  ),
  PdfView: createLazyView(async () => (await import('./PdfView')).PdfView),
  DatePicker: createLazyView(async () =>
    Platform.OS === 'ios'
      ? (await import('./IosDatePicker')).IosDatePicker
      : (await import('./AndroidDatePicker')).AndroidDatePicker,
  ),
};
