import type { ScheduledNotification } from '../../device/notifications';
import type { Services } from '../../device/services';
import { t } from '../../i18n';
import { VAULT_IDS, type VaultId } from '../../models/vaultId';
import { createTaskQueue } from '../createTaskQueue';
import {
  listReminders,
  type ExpiringRecord,
  type Reminder,
} from './listReminders';
import { parseReminderId } from './reminderId';

/** Android's inexact alarms fire late. One this overdue is still awaited. */
const MAX_DELIVERY_DELAY_MS = 24 * 60 * 60 * 1000;

type ReminderServices = Pick<Services, 'notifications' | 'clock'>;

export type ReconcileStatus = 'success' | 'permissionDenied' | 'failure';

// The phone has one scheduler, so the runs of all sessions share one queue.
const enqueue = createTaskQueue();

function toNotification(reminder: Reminder): ScheduledNotification {
  return {
    id: reminder.id,
    fireAtMs: reminder.fireAtMs,
    title: t('reminders.notificationTitle'),
    body: t('reminders.notificationBody', { count: reminder.offsetDays }),
  };
}

async function updateScheduler(
  { notifications, clock }: ReminderServices,
  vaultId: VaultId,
  records: readonly ExpiringRecord[],
) {
  const pending = (await notifications.listPending()).filter(
    ({ id }) => parseReminderId(id)?.vaultId === vaultId,
  );
  const fireTimesById = new Map(pending.map(item => [item.id, item.fireAtMs]));
  const isPending = ({ id, fireAtMs }: Reminder) =>
    fireTimesById.get(id) === fireAtMs;

  const nowMs = clock.getTimeMs();
  const maxCount = Math.floor(notifications.maxPendingCount / VAULT_IDS.length);
  const expected = listReminders(
    vaultId,
    records,
    nowMs - MAX_DELIVERY_DELAY_MS,
  )
    .filter(reminder => reminder.fireAtMs > nowMs || isPending(reminder))
    .slice(0, maxCount);

  // Cancelling comes first, so that the vault never exceeds maxCount.
  const staleIds = [...fireTimesById.keys()].filter(
    id => !expected.some(reminder => reminder.id === id),
  );
  if (staleIds.length > 0) {
    await notifications.cancel(staleIds);
  }
  for (const reminder of expected) {
    if (!isPending(reminder)) {
      await notifications.schedule(toNotification(reminder));
    }
  }
}

/**
 * Makes the vault's pending notifications equal the earliest reminders of
 * `records`, and leaves the other vault's alone. Never rejects.
 */
export function reconcileReminders(
  services: ReminderServices,
  vaultId: VaultId,
  records: readonly ExpiringRecord[],
): Promise<ReconcileStatus> {
  return enqueue(async () => {
    try {
      const permission = await services.notifications.permission.getStatus();
      const isGranted = permission === 'granted';
      await updateScheduler(services, vaultId, isGranted ? records : []);
      return isGranted ? 'success' : 'permissionDenied';
    } catch {
      return 'failure';
    }
  });
}
