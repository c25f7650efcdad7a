import type { Services } from '../../src/device/services';
import { createFakeStorageServices } from './createFakeStorageServices';
import { createFakeViews } from './createFakeViews';
import { FakeAppLifecycle } from './FakeAppLifecycle';
import { FakeClipboard } from './FakeClipboard';
import { FakeDisplay } from './FakeDisplay';
import { FakeExtensions } from './FakeExtensions';
import { FakeHaptics } from './FakeHaptics';
import { FakeLinks } from './FakeLinks';
import { FakeNotifications } from './FakeNotifications';
import { FakePermission } from './FakePermission';
import { FakePickers } from './FakePickers';
import { FakeThumbnailer } from './FakeThumbnailer';

/** A new phone on which the app has never run. */
export function createFakeServices() {
  const storageServices = createFakeStorageServices();
  const { clock, rootDirectory } = storageServices;
  return {
    ...storageServices,
    appLifecycle: new FakeAppLifecycle(),
    cameraPermission: new FakePermission(),
    clipboard: new FakeClipboard(clock),
    display: new FakeDisplay(),
    extensions: new FakeExtensions(),
    haptics: new FakeHaptics(),
    links: new FakeLinks(),
    notifications: new FakeNotifications(clock),
    pickers: new FakePickers(`${rootDirectory}/cache`),
    thumbnailer: new FakeThumbnailer(),
    views: createFakeViews(),
  } satisfies Services;
}

export type FakeServices = ReturnType<typeof createFakeServices>;
