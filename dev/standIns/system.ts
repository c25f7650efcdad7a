import type { AppLifecycle } from '../../src/device/appLifecycle';
import type { Clipboard } from '../../src/device/clipboard';
import type { Clock } from '../../src/device/clock';
import type { Display } from '../../src/device/display';
import type { Haptics } from '../../src/device/haptics';
import type { Links } from '../../src/device/links';
import type { Notifications } from '../../src/device/notifications';
import type { Permission } from '../../src/device/permission';
import { createEmitter } from '../device/createEmitter';
import {
  getDeviceState,
  setDeviceState,
  subscribeToDeviceState,
} from '../device/deviceState';

const IOS_MAX_PENDING_COUNT = 64;

export const linkEvents = createEmitter<string>();
export const notificationPressEvents = createEmitter<string>();

export const clock: Clock = {
  getTimeMs: () => Date.now() + getDeviceState().timeOffsetMs,
  getUptime: () => ({
    bootId: getDeviceState().bootId,
    uptimeMs: Date.now() + getDeviceState().uptimeOffsetMs,
  }),
};

export const appLifecycle: AppLifecycle = {
  getState: () => getDeviceState().lifecycleState,
  subscribe(listener) {
    let previousState = getDeviceState().lifecycleState;
    return subscribeToDeviceState(() => {
      const { lifecycleState } = getDeviceState();
      if (lifecycleState !== previousState) {
        previousState = lifecycleState;
        listener(lifecycleState);
      }
    });
  },
};

export function getClipboardText(): string {
  const { clipboardText, clipboardExpiresAtMs } = getDeviceState();
  const isExpired =
    clipboardExpiresAtMs !== null && clock.getTimeMs() >= clipboardExpiresAtMs;
  return isExpired ? '' : clipboardText;
}

/** The phone's own clipboard, which the panel shows and edits. */
export const clipboard: Clipboard = {
  async copySensitiveText(text, expirySeconds) {
    setDeviceState({
      clipboardText: text,
      clipboardExpiresAtMs: clock.getTimeMs() + expirySeconds * 1000,
    });
  },
  readText: async () => getClipboardText(),
};

export const display: Display = {
  getBrightness: async () => getDeviceState().brightness,
  setBrightness: async brightness => setDeviceState({ brightness }),
  setKeepAwake: async isKeptAwake => setDeviceState({ isKeptAwake }),
  // The preview's pickers take their theme from the app.
  setTheme: () => undefined,
};

/** A desktop computer has no haptic actuator. */
export const haptics: Haptics = { trigger: () => undefined };

export function createPermission(
  name: 'cameraPermission' | 'notificationPermission',
): Permission {
  return {
    getStatus: async () => getDeviceState()[name],
    async request() {
      const state = getDeviceState();
      const status = state[name];
      const answer =
        status === 'undetermined' ? state.permissionAnswer : status;
      setDeviceState({ [name]: answer });
      return answer;
    },
  };
}

export function createLinks(launchUrl: string | null): Links {
  return {
    // The panel stands in for the system settings.
    openAppSettings: async () =>
      setDeviceState({ lifecycleState: 'background' }),
    openDialler: async dialledUrl => setDeviceState({ dialledUrl }),
    getLaunchUrl: async () => launchUrl,
    subscribe: linkEvents.subscribe,
  };
}

function listPendingNotifications() {
  return getDeviceState().pendingNotifications.filter(
    ({ fireAtMs }) => fireAtMs > clock.getTimeMs(),
  );
}

function listNotificationsExcept(ids: string[]) {
  return getDeviceState().pendingNotifications.filter(
    ({ id }) => !ids.includes(id),
  );
}

export const notifications: Notifications = {
  permission: createPermission('notificationPermission'),
  maxPendingCount: IOS_MAX_PENDING_COUNT,
  listPending: async () => listPendingNotifications(),
  async schedule(notification) {
    if (getDeviceState().isSchedulerFailing) {
      throw new Error('schedule refused: isSchedulerFailing is set');
    }
    if (notification.fireAtMs <= clock.getTimeMs()) {
      throw new Error(`fireAtMs ${notification.fireAtMs} is in the past`);
    }
    setDeviceState({
      pendingNotifications: [
        ...listNotificationsExcept([notification.id]),
        notification,
      ].sort((first, second) => first.fireAtMs - second.fireAtMs),
    });
  },
  cancel: async ids =>
    setDeviceState({ pendingNotifications: listNotificationsExcept(ids) }),
  subscribeToPresses: notificationPressEvents.subscribe,
};
