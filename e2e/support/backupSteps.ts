import { MAIN_PASSCODE } from '../../dev/sampleVault/passcodes';
import type { Phone } from './Phone';

export const PASSPHRASE = 'violet tram under snow';

export interface BackupFile {
  name: string;
  bytes: Uint8Array;
}

export async function startBackup(phone: Phone): Promise<void> {
  await phone.openTab('Settings');
  await phone.pressButton(/^Back up this vault/);
  await phone.enterPasscode(MAIN_PASSCODE);
  await phone.waitForText('Write down this passphrase');
}

export async function fillOwnPassphrase(phone: Phone): Promise<void> {
  await phone.pressButton('Use my own passphrase');
  await phone.fillField('Passphrase', PASSPHRASE);
  await phone.fillField('Repeat passphrase', PASSPHRASE);
}

export async function saveBackup(phone: Phone): Promise<BackupFile> {
  const file = await phone.receiveSavedFile(() =>
    phone.pressButton('Save backup'),
  );
  await phone.waitForText('Backup saved');
  return file;
}

/** Backs up the open vault under PASSPHRASE, and returns to Settings. */
export async function backUpVault(phone: Phone): Promise<BackupFile> {
  await startBackup(phone);
  await fillOwnPassphrase(phone);
  await phone.pressButton('Create backup');
  const file = await saveBackup(phone);
  await phone.pressButton('Done');
  return file;
}

export function pickBackup(phone: Phone, file: BackupFile): Promise<void> {
  return phone.pickFiles([file], () => phone.pressButton(/^Choose .* file$/));
}

export async function openBackup(
  phone: Phone,
  file: BackupFile,
  passphrase = PASSPHRASE,
): Promise<void> {
  await pickBackup(phone, file);
  await phone.fillField('Passphrase', passphrase);
  await phone.pressButton('Open backup');
}
