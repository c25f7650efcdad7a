import { parseISO } from 'date-fns/parseISO';
import { setHours } from 'date-fns/setHours';
import { subDays } from 'date-fns/subDays';

import type { VaultId } from '../../models/vaultId';
import type { RecordOfType } from '../../models/vaultRecord';
import { getExpiryDate } from '../dates/expiry';
import { createReminderId } from './reminderId';

const OFFSETS_DAYS = [30, 7, 1];
const LOCAL_HOUR = 9;

export const EXPIRING_TYPES = [
  'paymentCard',
  'loyaltyCard',
  'licence',
  'identityDocument',
] as const;

export type ExpiringRecord = RecordOfType<(typeof EXPIRING_TYPES)[number]>;

export interface Reminder {
  id: string;
  offsetDays: number;
  fireAtMs: number;
}

function listRecordReminders(vaultId: VaultId, record: ExpiringRecord) {
  const expiryDate = record.reminder && getExpiryDate(record);
  if (!expiryDate) {
    return [];
  }
  // Calendar arithmetic keeps the local hour across a daylight saving change.
  const expiry = setHours(parseISO(expiryDate), LOCAL_HOUR);
  return OFFSETS_DAYS.map(offsetDays => ({
    id: createReminderId(vaultId, record.id, offsetDays),
    offsetDays,
    fireAtMs: subDays(expiry, offsetDays).getTime(),
  }));
}

/** Returns the reminders of `records` that fire after `afterMs`, earliest first. */
export function listReminders(
  vaultId: VaultId,
  records: readonly ExpiringRecord[],
  afterMs: number,
): Reminder[] {
  return records
    .flatMap(record => listRecordReminders(vaultId, record))
    .filter(({ fireAtMs }) => fireAtMs > afterMs)
    .sort(
      (left, right) =>
        left.fireAtMs - right.fireAtMs || (left.id < right.id ? -1 : 1),
    );
}
