import AsyncStorage from '@react-native-async-storage/async-storage';
import { Platform } from 'react-native';
import QuickCrypto from 'react-native-quick-crypto';

import { createCryptoProvider } from '../adapters/nodeApiCrypto';
import type { Services } from '../services';
import { createAndroidKeyStore } from './androidKeyStore';
import { appLifecycle } from './appLifecycle';
import { cameraPermission } from './cameraPermission';
import { clipboard } from './clipboard';
import { clock } from './clock';
import { databases } from './databases';
import { display } from './display';
import { extensions } from './extensions';
import { fileSystem } from './fileSystem';
import { haptics } from './haptics';
import { iosKeyStore } from './iosKeyStore';
import { links } from './links';
import { createNotifications } from './notifications';
import { pickers } from './pickers';
import { thumbnailer } from './thumbnailer';
import { views } from './views/deviceViews';

export function createNativeServices({
  notificationChannelName,
}: {
  notificationChannelName: string;
}): Services {
  return {
    appLifecycle,
    cameraPermission,
    clipboard,
    clock,
    crypto: createCryptoProvider(QuickCrypto),
    databases,
    display,
    extensions,
    fileSystem,
    haptics,
    keyStore: Platform.OS === 'ios' ? iosKeyStore : createAndroidKeyStore(),
    links,
    notifications: createNotifications(notificationChannelName),
    pickers,
    settingsStorage: AsyncStorage,
    thumbnailer,
    views,
  };
}
