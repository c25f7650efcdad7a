import { MAIN_PASSCODE } from '../../dev/sampleVault/passcodes';
import { createHeader } from '../../src/core/backup/backupHeader';
import { encodeFrame } from '../../src/core/backup/frames';
import { concatBytes } from '../../src/core/bytes';
import { createEncryptingWriter } from '../../src/core/files/bufferedStreams';
import { createNodeCrypto } from '../../test/fakes/createNodeCrypto';
import {
  backUpVault,
  fillOwnPassphrase,
  openBackup,
  PASSPHRASE,
  pickBackup,
  saveBackup,
  startBackup,
} from '../support/backupSteps';
import type { Phone } from '../support/Phone';
import type { Scene } from '../support/scene';
import {
  failNextDecryption,
  pauseCipher,
  removeStoredFiles,
} from '../support/storageFaults';

/** Captures the progress of the stage `title`, which `startStage` leads to. */
async function captureStage(
  phone: Phone,
  title: string,
  startStage: () => Promise<void>,
  captureScreen: () => Promise<void>,
) {
  const resumeCipher = await pauseCipher(phone, title);
  await startStage();
  await phone.waitForText(title);
  await captureScreen();
  await resumeCipher();
}

/** Builds a backup that holds only a record that matches no schema. */
async function createInvalidBackup() {
  const crypto = createNodeCrypto({ hasRealArgon2Cost: true });
  const { bytes, cipher } = await createHeader(crypto, PASSPHRASE);
  const parts = [bytes];
  const writer = createEncryptingWriter(cipher, async sealed => {
    parts.push(sealed);
  });
  const createdAt = '2027-01-04T10:00:00.000Z';
  await writer.write(encodeFrame({ createdAt, recordCount: 1, fileCount: 0 }));
  await writer.write(encodeFrame({ type: 'unknown' }));
  await writer.end();
  return {
    name: 'Резервная копия со старого телефона.clasp',
    bytes: concatBytes(parts),
  };
}

function changeByte(bytes: Uint8Array, offset: number) {
  return bytes.map((byte, index) => (index === offset ? byte ^ 0x40 : byte));
}

export const scenes: Scene[] = [
  {
    name: 'create',
    async run(phone, capture) {
      await phone.openTab('Settings');
      await phone.pressButton(/^Back up this vault/);
      await phone.setDeviceState({ biometricResult: 'cancelled' });
      await phone.pressButton('Use Face ID');
      await capture('verify-owner');
      await phone.enterPasscode(MAIN_PASSCODE);
      await phone.waitForText('Write down this passphrase');
      await capture('generated');
      await phone.pressButton('I’ve written it down');
      await phone.fillField('Passphrase', 'ACDE-FHJK-MNPQ');
      await capture('confirm-mismatch');
      await phone.pressButton('Back');
      await phone.pressButton('Use my own passphrase');
      await phone.fillField('Passphrase', 'too short');
      await phone.pressButton('Create backup');
      await capture('own-errors');
      await phone.pressButton('Back');
      await fillOwnPassphrase(phone);
      await phone.setDeviceState({ isDiskFull: true });
      await phone.pressButton('Create backup');
      await phone.waitForText('No backup was made');
      await capture('disk-full');
      await phone.setDeviceState({ isDiskFull: false });
      await captureStage(
        phone,
        'Encrypting your backup',
        () => phone.pressButton('Try again'),
        () => capture('writing'),
      );
      await phone.waitForText('Your backup is ready');
      await capture('ready');
      await saveBackup(phone);
      await capture('saved');
      await phone.pressButton('Done');
      await phone
        .getByRole('button', 'Wipe this vault')
        .scrollIntoViewIfNeeded();
      await capture('settings');
    },
  },
  {
    name: 'merge',
    async run(phone, capture) {
      const file = await backUpVault(phone);
      await phone.restartApp({ storageAction: 'damageRecord' });
      await phone.unlock();
      await startBackup(phone);
      await fillOwnPassphrase(phone);
      await phone.pressButton('Create backup');
      await phone.waitForText('Your backup is ready');
      await capture('ready-damaged');
      await phone.pressButton('Back');
      await startBackup(phone);
      await capture('generated-resumed');
      await phone.pressButton('Back');

      await phone.pressButton('Restore a backup');
      await capture('choose-file');
      const refusedFiles = {
        'not-backup': changeByte(file.bytes, 0),
        'newer-version': changeByte(file.bytes, 11),
        unreasonable: changeByte(file.bytes, 12),
        truncated: file.bytes.subarray(0, 50),
      };
      for (const [name, bytes] of Object.entries(refusedFiles)) {
        await pickBackup(phone, { name, bytes });
        await capture(name);
      }
      await openBackup(phone, file, 'not the passphrase');
      await phone.waitForText(/doesn’t open this backup/);
      await capture('wrong-passphrase');
      await phone.fillField('Passphrase', PASSPHRASE);
      await phone.pressButton('Open backup');
      await phone.waitForText('What will change');
      await capture('preview-merge');
      await phone.setDeviceState({ isDiskFull: true });
      await phone.pressButton('Restore');
      await phone.waitForText('Nothing was restored');
      await capture('restore-disk-full');
      await phone.setDeviceState({ isDiskFull: false });
      await phone.pressButton('Try again');
      await phone.waitForText('Backup restored');
      await capture('restored');
      await phone.pressButton('Done');
      await phone.pressButton('Restore a backup');
      await openBackup(phone, file);
      await phone.waitForText(/already has everything/);
      await capture('preview-nothing-new');
    },
  },
  {
    name: 'repair',
    async run(phone, capture) {
      await startBackup(phone);
      await fillOwnPassphrase(phone);
      await failNextDecryption(phone);
      await captureStage(
        phone,
        'Checking your vault',
        () => phone.pressButton('Create backup'),
        () => capture('checking'),
      );
      const file = await saveBackup(phone);
      await phone.pressButton('Done');

      await phone.pressButton('Restore a backup');
      const resumeComparing = await pauseCipher(phone, 'Comparing with');
      await captureStage(
        phone,
        'Checking the backup',
        () => openBackup(phone, file),
        () => capture('verifying'),
      );
      await phone.waitForText('Comparing with your vault');
      await capture('comparing');
      await resumeComparing();
      await phone.pressButton('Done');

      await removeStoredFiles(phone);
      await startBackup(phone);
      await fillOwnPassphrase(phone);
      await phone.pressButton('Create backup');
      await phone.waitForText('Your backup is ready');
      await capture('ready-damaged-files');
      await phone.pressButton('Back');
      await phone.pressButton('Restore a backup');
      await openBackup(phone, file);
      await phone.waitForText('Repaired');
      await capture('preview-repair');
      await captureStage(
        phone,
        'Restoring your items',
        () => phone.pressButton('Restore'),
        () => capture('restoring'),
      );
      await phone.waitForText('Backup restored');
    },
  },
  {
    name: 'invalid',
    vault: 'empty',
    async run(phone, capture) {
      await phone.openTab('Settings');
      await phone.pressButton('Restore a backup');
      await pickBackup(phone, await createInvalidBackup());
      await phone.fillField('Passphrase', PASSPHRASE);
      await capture('long-name');
      await phone.pressButton('Open backup');
      await phone.waitForText(/can’t be read and will be skipped/);
      await capture('preview-invalid');
    },
  },
  {
    name: 'setup',
    async run(phone, capture) {
      const file = await backUpVault(phone);
      await phone.setDeviceState({ isDeviceKeyUnreadable: true });
      await phone.restartApp();
      await phone.waitForText('Start over');
      await capture('fault');
      await phone.pressButton('Restore a backup');
      await openBackup(phone, file);
      await phone.pressButton('Continue');
      await capture('erase-confirmation');

      await phone.setDeviceState({ isDeviceKeyUnreadable: false });
      await phone.restartApp({ storageAction: 'reset' });
      await phone.waitForText('Create my vault');
      await capture('welcome');
      await phone.pressButton('Restore a backup');
      await openBackup(phone, file);
      await phone.waitForText('Continue');
      await capture('preview-setup');
    },
  },
];
