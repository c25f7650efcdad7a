import { Platform } from 'react-native';

import { extensionsModule } from '../../../modules/clasp-extensions';
import type { Extensions } from '../extensions';

export const extensions: Extensions = {
  platform: Platform.OS === 'ios' ? 'ios' : 'android',
  storeKey: (kind, key) => extensionsModule.storeKey(kind, key),
  isKeyUsable: kind => extensionsModule.isKeyUsable(kind),
  writeSnapshot: (kind, sealed) => extensionsModule.writeSnapshot(kind, sealed),
  removeSnapshot: kind => extensionsModule.removeSnapshot(kind),
  readWidgetKey: () => extensionsModule.readWidgetKey(),
  readWidgetSnapshot: () => extensionsModule.readWidgetSnapshot(),
  isAutofillProvider: () => extensionsModule.isAutofillProvider(),
  openAutofillSettings: () => extensionsModule.openAutofillSettings(),
};
