import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

import { t } from '../../i18n';
import type { VaultRecord } from '../../models/vaultRecord';
import { toCalendarDate } from './calendarDate';

const EXPIRING_DAY_COUNT = 30;

/** A payment card is valid through the last day of its month. */
export function getMonthEndDate(year: number, month: number): string {
  return toCalendarDate(new Date(year, month, 0));
}

/** Returns the last calendar date on which `record` is valid, if it has one. */
export function getExpiryDate(record: VaultRecord): string | null {
  if (record.type === 'paymentCard') {
    return getMonthEndDate(record.expiryYear, record.expiryMonth);
  }
  return 'expiry' in record ? record.expiry : null;
}

export interface ExpiryStatus {
  state: 'valid' | 'expiring' | 'expired';
  /** For users, as in "Expires in 12 days". */
  text: string;
}

export function getExpiryStatus(
  expiryDate: string,
  nowMs: number,
): ExpiryStatus {
  const expiry = parseISO(expiryDate);
  const count = differenceInCalendarDays(expiry, nowMs);
  if (count < 0) {
    return { state: 'expired', text: t('expiry.expired') };
  }
  if (count <= EXPIRING_DAY_COUNT) {
    const text = count === 0 ? t('expiry.today') : t('expiry.soon', { count });
    return { state: 'expiring', text };
  }
  const date = format(expiry, 'MMM yyyy');
  return { state: 'valid', text: t('expiry.later', { date }) };
}
