import { Platform } from 'react-native';

import type { Notifications } from '../notifications';
import { createPressRelay } from './pressRelay';

const pressRelay = createPressRelay();
let schedulerPromise: ReturnType<typeof startScheduler> | undefined;

async function startScheduler() {
  const scheduler = await import('./notifeeScheduler');
  scheduler.observePresses(pressRelay);
  return scheduler;
}

/** notifee is evaluated on first use, so that it does not delay the launch. */
function loadScheduler() {
  schedulerPromise ??= startScheduler();
  return schedulerPromise;
}

/** Android's settings list the reminders under `channelName`. */
export function createNotifications(channelName: string): Notifications {
  return {
    permission: {
      getStatus: async () => (await loadScheduler()).getPermissionStatus(),
      request: async () => (await loadScheduler()).requestPermission(),
    },
    maxPendingCount: Platform.OS === 'ios' ? 64 : 50,
    listPending: async () => (await loadScheduler()).listPending(),
    schedule: async notification =>
      (await loadScheduler()).scheduleNotification(notification, channelName),
    cancel: async ids => (await loadScheduler()).cancelNotifications(ids),

    subscribeToPresses(listener) {
      void loadScheduler();
      return pressRelay.subscribe(listener);
    },
  };
}
