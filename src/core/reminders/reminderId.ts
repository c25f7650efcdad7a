import { VAULT_IDS, type VaultId } from '../../models/vaultId';

const REMINDER_ID_PATTERN = /^reminder:(\d):\d+:(.+)$/;

/** The system can read the id, so it has the vault's index and not its name. */
export function createReminderId(
  vaultId: VaultId,
  recordId: string,
  offsetDays: number,
): string {
  return `reminder:${VAULT_IDS.indexOf(vaultId)}:${offsetDays}:${recordId}`;
}

/** Returns null unless `notificationId` is the id of a reminder. */
export function parseReminderId(
  notificationId: string,
): { vaultId: VaultId; recordId: string } | null {
  const [, vaultIndex, recordId] =
    REMINDER_ID_PATTERN.exec(notificationId) ?? [];
  const vaultId = VAULT_IDS[Number(vaultIndex)];
  return vaultId && recordId ? { vaultId, recordId } : null;
}
