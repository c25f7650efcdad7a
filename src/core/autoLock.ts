import type { LifecycleState } from '../device/appLifecycle';
import type { Clock } from '../device/clock';
import type { Permission } from '../device/permission';
import type { Services } from '../device/services';

const SYSTEM_DIALOG_TIMEOUT_SECONDS = 300;

interface AutoLock {
  /** Marks the app's own picker or prompt as open until `showDialog` settles. */
  trackSystemDialog<T>(showDialog: () => Promise<T>): Promise<T>;
  /** Records a lifecycle change, and returns whether the vault must lock. */
  recordState(state: LifecycleState, autoLockSeconds: number): boolean;
}

export function createAutoLock(clock: Clock): AutoLock {
  let openDialogCount = 0;
  let background: { startMs: number; isForDialog: boolean } | null = null;

  return {
    async trackSystemDialog(showDialog) {
      openDialogCount += 1;
      try {
        return await showDialog();
      } finally {
        openDialogCount -= 1;
      }
    },

    recordState(state, autoLockSeconds) {
      const { uptimeMs } = clock.getUptime();
      if (state === 'background') {
        background ??= { startMs: uptimeMs, isForDialog: openDialogCount > 0 };
      }
      if (!background) {
        return false;
      }
      const timeoutSeconds = background.isForDialog
        ? SYSTEM_DIALOG_TIMEOUT_SECONDS
        : autoLockSeconds;
      const elapsedMs = uptimeMs - background.startMs;
      if (state === 'active') {
        background = null;
      }
      return elapsedMs >= timeoutSeconds * 1000;
    },
  };
}

/**
 * Android reports pickers and prompts as background. The returned services tell
 * `autoLock` when the app itself opened one.
 */
export function trackSystemDialogs(
  services: Services,
  { trackSystemDialog }: AutoLock,
): Services {
  const { pickers, keyStore, notifications } = services;
  const trackPermission = (permission: Permission): Permission => ({
    getStatus: () => permission.getStatus(),
    request: () => trackSystemDialog(() => permission.request()),
  });

  return {
    ...services,
    cameraPermission: trackPermission(services.cameraPermission),
    notifications: {
      maxPendingCount: notifications.maxPendingCount,
      listPending: () => notifications.listPending(),
      schedule: notification => notifications.schedule(notification),
      cancel: ids => notifications.cancel(ids),
      subscribeToPresses: listener =>
        notifications.subscribeToPresses(listener),
      permission: trackPermission(notifications.permission),
    },
    pickers: {
      pickPhotos: options =>
        trackSystemDialog(() => pickers.pickPhotos(options)),
      pickFiles: options => trackSystemDialog(() => pickers.pickFiles(options)),
      saveFile: (path, fileName) =>
        trackSystemDialog(() => pickers.saveFile(path, fileName)),
    },
    keyStore: {
      readDeviceSecret: () => keyStore.readDeviceSecret(),
      writeDeviceSecret: secret => keyStore.writeDeviceSecret(secret),
      deleteDeviceSecret: () => keyStore.deleteDeviceSecret(),
      getBiometricKind: () => keyStore.getBiometricKind(),
      writeBiometricKey: key => keyStore.writeBiometricKey(key),
      deleteBiometricKey: () => keyStore.deleteBiometricKey(),
      readBiometricKey: prompt =>
        trackSystemDialog(() => keyStore.readBiometricKey(prompt)),
    },
  };
}
