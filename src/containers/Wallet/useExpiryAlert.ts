import {
  getExpiryDate,
  getExpiryStatus,
  type ExpiryStatus,
} from '../../core/dates/expiry';
import { useServices } from '../../hooks/useServices';
import type { WalletRecord } from '../../models/wallet';

/** Returns the status of a card that is expiring or expired, or else null. */
export function useExpiryAlert(record: WalletRecord): ExpiryStatus | null {
  const { clock } = useServices();
  const expiryDate = getExpiryDate(record);
  const status = expiryDate
    ? getExpiryStatus(expiryDate, clock.getTimeMs())
    : null;
  return status?.state === 'valid' ? null : status;
}
