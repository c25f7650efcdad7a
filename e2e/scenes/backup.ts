import { MAIN_PASSCODE } from '../../dev/sampleVault/passcodes';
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

/** The sample vault transfers too quickly to capture, so its cipher pauses. */
async function pauseEncryption(phone: Phone) {
  const resume = await phone.page.evaluateHandle(`(() => {
    const encrypt = crypto.subtle.encrypt;
    const { promise, resolve } = Promise.withResolvers();
    crypto.subtle.encrypt = (...parameters) =>
      promise.then(() => encrypt.apply(crypto.subtle, parameters));
    return resolve;
  })()`);
  return () => resume.evaluate(resolve => (resolve as () => void)());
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
      const resumeEncryption = await pauseEncryption(phone);
      await phone.pressButton('Try again');
      await capture('progress');
      await resumeEncryption();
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
