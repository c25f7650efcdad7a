import { DECOY_PASSCODE, MAIN_PASSCODE } from '../../dev/sampleVault/passcodes';
import type { Phone } from '../support/Phone';
import type { Scene } from '../support/scene';

const WRONG_PASSCODE = '000000';

/** Simulates a bug: every list throws while it sorts its records. */
async function causeRenderErrors({ page }: Phone) {
  await page.evaluate(`
    // React logs a caught error, which would fail the scene.
    console.error = () => {};
    Array.prototype.sort = () => { throw new Error('simulated render error'); };
    undefined;
  `);
}

export const scenes: Scene[] = [
  {
    name: 'onboarding',
    vault: 'none',
    async run(phone, capture) {
      await phone.waitForText('Create my vault');
      await capture('welcome');
      await phone.pressButton('Create my vault');
      await phone.enterPasscode(MAIN_PASSCODE.slice(0, 2));
      await capture('choose-passcode');
      await phone.enterPasscode(MAIN_PASSCODE.slice(2) + WRONG_PASSCODE);
      await capture('mismatch');
      await phone.enterPasscode(MAIN_PASSCODE);
      await phone.waitForText('Not now');
      await capture('biometric-offer');
    },
  },
  {
    name: 'lock',
    vault: 'empty',
    async run(phone, capture) {
      await phone.openTab('Settings');
      await phone.press('switch', 'Unlock with Face ID');
      await phone.enterPasscode(MAIN_PASSCODE);
      await phone.page.getByRole('switch', { checked: true }).waitFor();
      await phone.lock();
      await phone.enterPasscode(WRONG_PASSCODE.slice(0, 4));
      await capture('lock');
      await phone.enterPasscode(WRONG_PASSCODE.slice(4));
      await phone.waitForText(/not your passcode/);
      await capture('wrong-passcode');
      for (const biometricResult of ['lockedOut', 'unavailable'] as const) {
        await phone.setDeviceState({ biometricResult });
        await phone.pressButton('Unlock with Face ID');
        await capture(`biometrics-${biometricResult}`);
      }
      await phone.unlock();
      await capture('biometric-renewal');
      await phone.pressButton('Use Face ID');
      await phone.lock();
      await phone.enterPasscode(WRONG_PASSCODE.repeat(5));
      await phone.waitForText('Too many attempts');
      await capture('countdown');
      await phone.pressButton('Forgot passcode?');
      await capture('forgot-passcode');
    },
  },
  {
    name: 'faults',
    vault: 'empty',
    isLocked: true,
    async run(phone, capture) {
      await phone.waitForText('Enter your passcode');
      await phone.setDeviceState({ isDiskFull: true });
      await phone.enterPasscode(MAIN_PASSCODE);
      await phone.waitForText('Try again');
      await capture('storage-full');
      await phone.setDeviceState({
        isDiskFull: false,
        isDeviceKeyUnreadable: true,
      });
      await phone.restartApp();
      await phone.waitForText('Start over');
      await capture('device-key-unreadable');
      await phone.pressButton('Start over');
      await capture('start-over');
      await phone.setDeviceState({ isDeviceKeyUnreadable: false });
      await phone.restartApp({ storageAction: 'raiseFormatVersion' });
      await phone.waitForText('Clasp needs an update');
      await capture('newer-format');
    },
  },
  {
    name: 'damage',
    isLocked: true,
    async run(phone, capture) {
      await phone.restartApp({ storageAction: 'damageRecord' });
      await phone.unlock();
      await phone.waitForText(/1 item is damaged/);
      await capture('damaged-records');
      await phone.pressButton(/1 item is damaged/);
      await capture('damaged-records-sheet');
      await phone.restartApp({ storageAction: 'damageVault' });
      await phone.unlock();
      await capture('vault-damaged');
      await phone.restartApp({ storageAction: 'damageHeader' });
      await phone.waitForText('Start over');
      await capture('storage-unreadable');
    },
  },
  {
    name: 'recovery',
    async run(phone, capture) {
      await causeRenderErrors(phone);
      await phone.openTab('Notes');
      await phone.waitForText('Something went wrong');
      await capture('recovery');
    },
  },
  {
    name: 'settings',
    vault: 'empty',
    deviceState: { biometricKind: 'fingerprint' },
    async run(phone, capture) {
      await phone.openTab('Settings');
      await phone.press('switch', 'Unlock with fingerprint');
      await capture('enable-biometrics');
      await phone.enterPasscode(MAIN_PASSCODE);
      await phone.waitForText(/can now unlock/);
      await capture('settings');
      await phone.pressButton(/^Auto-lock/);
      await capture('auto-lock');
      await phone.press('radio', '5 minutes');
      await phone.pressButton(/^Theme/);
      await capture('theme');
      await phone.press('radio', 'System');
      await phone.pressButton('Change passcode');
      await capture('change-passcode');
      await phone.pressButton('Back');
      await phone.pressButton('Wipe this vault');
      await capture('wipe-confirmation');
      await phone.pressButton('Continue');
      await capture('wipe-passcode');
    },
  },
  {
    name: 'decoy',
    vault: 'empty',
    deviceState: { biometricKind: null },
    async run(phone, capture) {
      await phone.openTab('Settings');
      await capture('settings-no-biometrics');
      await phone.pressButton('Decoy passcode');
      await capture('decoy');
      await phone.pressButton('Set decoy passcode');
      await capture('decoy-set-confirmation');
      await phone.pressButton('Continue');
      await phone.enterPasscode(MAIN_PASSCODE.repeat(3));
      await phone.waitForText('Choose a different passcode');
      await capture('decoy-refused');
      await phone.enterPasscode(DECOY_PASSCODE.repeat(2));
      await phone.waitForText('Decoy passcode set.');
      await capture('decoy-set');
      await phone.pressButton('Decoy passcode');
      await phone.pressButton('Clear decoy passcode');
      await phone.pressButton('Continue');
      await capture('decoy-clear');
    },
  },
];
