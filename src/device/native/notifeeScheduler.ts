import notifee, {
  AlarmType,
  AuthorizationStatus,
  EventType,
  TriggerType,
  type Event,
} from '@notifee/react-native';
import { Platform } from 'react-native';

import type { ScheduledNotification } from '../notifications';
import type { PermissionStatus } from '../permission';
import type { PressRelay } from './pressRelay';

const CHANNEL_ID = 'reminders';

const STATUSES: Record<AuthorizationStatus, PermissionStatus> = {
  [AuthorizationStatus.NOT_DETERMINED]: 'undetermined',
  [AuthorizationStatus.DENIED]: 'denied',
  [AuthorizationStatus.AUTHORIZED]: 'granted',
  [AuthorizationStatus.PROVISIONAL]: 'granted',
};

export async function getPermissionStatus(): Promise<PermissionStatus> {
  const { authorizationStatus } = await notifee.getNotificationSettings();
  return STATUSES[authorizationStatus];
}

export async function requestPermission(): Promise<'granted' | 'denied'> {
  const { authorizationStatus } = await notifee.requestPermission({
    badge: false,
    carPlay: false,
  });
  return STATUSES[authorizationStatus] === 'granted' ? 'granted' : 'denied';
}

export async function listPending(): Promise<ScheduledNotification[]> {
  const entries = await notifee.getTriggerNotifications();
  return entries.flatMap(({ notification, trigger }) => {
    const { id, title = '', body = '' } = notification;
    return id !== undefined && trigger.type === TriggerType.TIMESTAMP
      ? [{ id, title, body, fireAtMs: trigger.timestamp }]
      : [];
  });
}

export async function scheduleNotification(
  { id, title, body, fireAtMs }: ScheduledNotification,
  channelName: string,
): Promise<void> {
  await notifee.createChannel({
    id: CHANNEL_ID,
    name: channelName,
    sound: 'default',
  });
  await notifee.createTriggerNotification(
    {
      id,
      title,
      body,
      android: {
        channelId: CHANNEL_ID,
        smallIcon: 'ic_notification',
        // Without this action, a press does not open the app.
        pressAction: { id: 'default' },
      },
      ios: { sound: 'default' },
    },
    {
      type: TriggerType.TIMESTAMP,
      timestamp: fireAtMs,
      // An inexact alarm needs no special permission.
      alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE },
    },
  );
}

export async function cancelNotifications(ids: string[]): Promise<void> {
  await notifee.cancelAllNotifications(ids);
}

export function observePresses(relay: PressRelay): void {
  async function handleEvent({ type, detail }: Event) {
    if (type === EventType.PRESS && detail.notification?.id) {
      relay.reportPress(detail.notification.id);
    }
  }

  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(handleEvent);

  // iOS keeps the press that launched the app and sends it as an event.
  if (Platform.OS === 'android') {
    void notifee.getInitialNotification().then(launch => {
      if (launch?.notification.id) {
        relay.reportLaunchPress(launch.notification.id);
      }
    });
  }
}
