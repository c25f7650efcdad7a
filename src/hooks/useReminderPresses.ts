import { useEffect } from 'react';

import { parseReminderId } from '../core/reminders/reminderId';
import type { RecordRequest } from './useRecordRequest';
import { useServices } from './useServices';

/** Reports the record of each tapped reminder, also while the app is locked. */
export function useReminderPresses(
  onRequest: (request: RecordRequest) => void,
): void {
  const { notifications } = useServices();

  useEffect(
    () =>
      notifications.subscribeToPresses(notificationId => {
        const request = parseReminderId(notificationId);
        if (request) {
          onRequest(request);
        }
      }),
    [notifications, onRequest],
  );
}
