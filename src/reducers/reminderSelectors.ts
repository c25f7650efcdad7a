import { EXPIRING_TYPES } from '../core/reminders/listReminders';
import { createRecordsSelector } from './recordSelectors';
import type { VaultState } from './store';

export const selectExpiringRecords = createRecordsSelector(EXPIRING_TYPES);

/** The setting outlives a revoked permission, so reminders return with it. */
export function selectAreRemindersOn({ settings, reminders }: VaultState) {
  return settings.remindersEnabled && reminders.status !== 'permissionDenied';
}

/** Returns what keeps the owner from the reminders that they asked for. */
export function selectReminderFault({ settings, reminders }: VaultState) {
  const isRequested = settings.remindersEnabled || reminders.wasRefused;
  return isRequested && reminders.status !== 'success'
    ? reminders.status
    : null;
}
