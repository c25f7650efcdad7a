import type { Services } from '../../src/device/services';
import { databases } from './databases';
import { extensions } from './extensions';
import { fileSystem } from './fileSystem';
import { keyStore, settingsStorage } from './keyValueStores';
import { pickers } from './pickers';
import {
  appLifecycle,
  clipboard,
  clock,
  createLinks,
  createPermission,
  display,
  haptics,
  notifications,
} from './system';
import { thumbnailer } from './thumbnailer';
import { DatePicker, Gradient, PrivacyCover } from './views/basicViews';
import { CodeScanner, PhotoCamera, TextScanner } from './views/cameraViews';
import { PdfView } from './views/PdfView';
import { webCrypto } from './webCrypto';

export function createPreviewServices(launchUrl: string | null): Services {
  return {
    appLifecycle,
    cameraPermission: createPermission('cameraPermission'),
    clipboard,
    clock,
    crypto: webCrypto,
    databases,
    display,
    extensions,
    fileSystem,
    haptics,
    keyStore,
    links: createLinks(launchUrl),
    notifications,
    pickers,
    settingsStorage,
    thumbnailer,
    views: {
      CodeScanner,
      DatePicker,
      Gradient,
      PdfView,
      PhotoCamera,
      PrivacyCover,
      TextScanner,
    },
  };
}
