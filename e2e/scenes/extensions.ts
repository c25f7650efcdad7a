import { MAIN_PASSCODE } from '../../dev/sampleVault/passcodes';
import type { Phone } from '../support/Phone';
import type { Scene } from '../support/scene';

async function openSetting(phone: Phone, name: string | RegExp) {
  await phone.openTab('Settings');
  await phone.pressButton(name);
}

export const scenes: Scene[] = [
  {
    name: 'widgets',
    async run(phone, capture) {
      await openSetting(phone, 'Widgets');
      await capture('widgets-none');
      await phone.pressButton('Choose a bank card');
      await capture('bank-last4');
      await phone.press('radio', 'Full number');
      await capture('bank-full');
      await phone.pressButton('Save');
      await capture('bank-full-passcode');
      await phone.enterPasscode(MAIN_PASSCODE);
      await phone.pressButton('Choose a loyalty card');
      await capture('barcode-matrix');
      await phone.pressButton(/^City Transit,/);
      await capture('card-picker');
      await phone.press('radio', /^Green Grocer,/);
      await capture('barcode-linear');
      await phone.pressButton('Save');
      await capture('widgets-chosen');
      await phone.getByText(/tap Edit Widget/).scrollIntoViewIfNeeded();
      await capture('widgets-steps');
      await phone.pressButton('Everyday, Full number');
      await phone.pressButton('Remove from widgets');
      await capture('remove');
      await phone.controlDevice('openLink', 'clasp://scan/sample-green-grocer');
      await phone.getByRole('img', /barcode/i).waitFor();
      await capture('scan-view');
    },
  },
  {
    name: 'no-cards',
    vault: 'empty',
    async run(phone, capture) {
      await openSetting(phone, 'Widgets');
      await phone.pressButton('Choose a bank card');
      await capture('no-cards');
    },
  },
  {
    name: 'long-text',
    vault: 'empty',
    async run(phone, capture) {
      await openSetting(phone, 'Widgets');
      await phone.pressButton('Choose a bank card');
      await phone.pressButton('Add a payment card');
      await phone.fillField('Card number', '6205500000000000004');
      await phone.fillField('Expires', '08/39');
      await phone.fillField('Security code', '123');
      await phone.fillField(
        'Name',
        'Household bills and summer holiday savings',
      );
      await phone.pressButton('Save');
      await phone.getByRole('button', 'Edit').waitFor();
      await phone.pressButton('Back');
      await phone.press('radio', 'Full number');
      await capture('long-editor');
      await phone.pressButton('Save');
      await phone.enterPasscode(MAIN_PASSCODE);
      await phone.waitForText('Add a widget');
      await capture('long-widgets');
    },
  },
  {
    name: 'autofill',
    async run(phone, capture) {
      await openSetting(phone, /^AutoFill/);
      await capture('autofill-off');
      await phone.press('switch', 'Use AutoFill');
      await capture('autofill-passcode');
      await phone.enterPasscode(MAIN_PASSCODE);
      await phone.waitForText('One more step');
      await capture('autofill-pending');
      await phone.setDeviceState({ isAutofillProvider: true });
      await phone.suspendApp(1000);
      await capture('autofill-on');
      await phone.controlDevice('invalidateAutofillKey');
      await phone.suspendApp(1000);
      await phone.waitForText(/was turned off/);
      await capture('autofill-invalidated');
    },
  },
  {
    name: 'android',
    deviceState: { platform: 'android', biometricKind: null },
    async run(phone, capture) {
      await openSetting(phone, /^AutoFill/);
      await capture('autofill-no-biometrics');
    },
  },
];
