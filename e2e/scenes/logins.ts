import type { Phone } from '../support/Phone';
import type { Scene } from '../support/scene';

const SECRET = 'PTO5733BFIEG3JEWUMG5RIXI3JWUP2Z2';
const PERIOD_START_MS = Date.UTC(2027, 0, 10, 9, 41);

async function advanceToLastSeconds(phone: Phone) {
  await phone.controlDevice('setTime', PERIOD_START_MS - 6000);
  await phone.getByRole('timer', /^[1-5] seconds? left$/).waitFor();
}

async function addEntry(phone: Phone, name: RegExp) {
  await phone.pressButton('Add to your logins');
  await phone.pressButton(name);
}

export const scenes: Scene[] = [
  {
    name: 'list',
    async run(phone, capture) {
      await phone.openTab('Logins');
      await capture('list');
      await phone.pressButton(/^Mail,/);
      await phone.pressButton('Show Password');
      await capture('detail');
      await advanceToLastSeconds(phone);
      await capture('detail-last-seconds');
      await phone.pressButton('Back');
      await phone.press('radio', 'Codes');
      await advanceToLastSeconds(phone);
      await capture('codes-last-seconds');
      await phone.pressButton('Add to your logins');
      await capture('add-menu');
    },
  },
  {
    name: 'editor',
    vault: 'empty',
    async run(phone, capture) {
      await phone.openTab('Logins');
      await capture('empty');
      await phone.pressButton('Add a login');
      await capture('editor');
      await phone.fillField('Website', 'https://mail.example.com/sign-in');
      await phone.pressButton('Generate a password');
      await capture('generator');
      for (const name of [/^Upper/, /^Lower/, /^Symbols/]) {
        await phone.press('switch', name);
      }
      await capture('generator-digits');
      await phone.pressButton('Use');
      await phone.fillField('Setup key or link', SECRET);
      await phone.pressButton(/^Code settings/);
      await phone.getByRole('button', 'Remove code').scrollIntoViewIfNeeded();
      await capture('code-settings');
      await phone.pressButton('Save');
      await phone.pressButton('Back');
      await phone.press('radio', 'API keys');
      await capture('empty-filter');
      await addEntry(phone, /^Login, Website/);
      await phone.pressButton('Save');
      await capture('editor-nothing-entered');
    },
  },
  {
    name: 'scan',
    async run(phone, capture) {
      await phone.openTab('Logins');
      await addEntry(phone, /^One-time code, Scan/);
      await phone.waitForText('Point the camera at the QR code');
      await capture('scan');
      await phone.setDeviceState({ cameraCodeText: 'https://example.com' });
      await phone.waitForText('Not a valid authenticator code');
      await capture('scan-invalid');
      await phone.setDeviceState({
        cameraCodeText: `otpauth://totp/例銀行:zoë?secret=${SECRET}&digits=10&algorithm=MD5`,
      });
      await phone.waitForText(/may reject/);
      await capture('fallback-warning');
      await phone.fillField('Setup key or link', 'otpauth://hotp/a?secret=AA');
      await capture('invalid-link');
      await phone.fillField(
        'Setup key or link',
        `otpauth://totp/例銀行:zoë?secret=${SECRET}&digits=8&period=300`,
      );
      await phone.pressButton('Save');
      await phone.waitForText('zoë');
      await capture('code-only');
    },
  },
  {
    name: 'long-text',
    vault: 'empty',
    deviceState: { cameraPermission: 'denied' },
    async run(phone, capture) {
      await phone.openTab('Logins');
      await addEntry(phone, /^One-time code, Scan/);
      await phone.waitForText('Clasp can’t use the camera');
      await capture('camera-denied');
      await phone.pressButton('Paste a key instead');
      await phone.fillField(
        'Setup key or link',
        `otpauth://totp/a?secret=${SECRET}&digits=8`,
      );
      await phone.fillField(
        'Title',
        'Личный кабинет налогоплательщика '.repeat(3),
      );
      await phone.fillField(
        'Username',
        `${'alexandra.'.repeat(6)}@example.com`,
      );
      await phone.fillField('Password', 'Pq4%eN7* jS2+vA9dKm?F'.repeat(3));
      await phone.pressButton('Save');
      await phone.pressButton('Show Password');
      await phone.pressButton('Add to favourites');
      await capture('long-detail');
      await phone.pressButton('Back');
      await capture('long-list');
    },
  },
  {
    name: 'api-key',
    async run(phone, capture) {
      await phone.openTab('Logins');
      await phone.pressButton(/^Build server,/);
      await phone.pressButton('Show Secret');
      await capture('api-detail');
      await phone.pressButton('Edit');
      await capture('api-editor');
      await phone.pressButton('Show Secret');
      await capture('api-editor-revealed');
    },
  },
];
