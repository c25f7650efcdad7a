import type { Phone } from '../support/Phone';
import type { Scene } from '../support/scene';
import {
  addLoyaltyCard,
  chooseFormat,
  openNewCard,
} from '../support/walletActions';

const LONG_NAME =
  'Бонусная карта 会員カード of the Riverside Farmers’ Co-operative';

/** Paints a bright landscape, the hardest kind of photo for white text. */
async function createPhoto(phone: Phone) {
  const page = await phone.page.context().newPage();
  await page.setContent(`<body style="margin: 0; height: 100vh; background:
    radial-gradient(circle at 70% 40%, #fffbe0 12%, transparent 13%),
    radial-gradient(ellipse 70% 45% at 20% 100%, #3aa76d 99%, transparent),
    linear-gradient(#8fd3ff, #ffd9a0 70%, #2b8fd6 70%)">`);
  const bytes = await page.screenshot();
  await page.close();
  return { name: 'landscape.png', bytes };
}

export const scenes: Scene[] = [
  {
    name: 'payment',
    vault: 'empty',
    async run(phone, capture) {
      await openNewCard(phone, 'Payment card');
      await capture('payment-new');
      await phone.setDeviceState({
        cameraText: '4242 4242 4242 4242\nVALID THRU 08/29',
      });
      await phone.pressButton('Scan your card');
      await phone.waitForText('Now turn the card over');
      await capture('card-scan');
      await phone.pressButton('Use these details');
      await phone.fillField('Card number', '3782 8224 6310 006');
      await phone.fillField('Expires', '1/24');
      await phone.fillField('Security code', '12');
      await capture('payment-warnings');
      await phone.fillField('Security code', '1234');
      await phone.fillField('Cardholder', 'Alexandra Konstantinopoulou-Sample');
      await phone.fillField('Name', LONG_NAME);
      await phone.pickFiles([await createPhoto(phone)], () =>
        phone.pressButton(/^Card art/),
      );
      await phone.waitForText('Photo');
      await capture('payment-options');
      await phone.pressButton('Save');
      await phone.getByRole('button', 'Show all').waitFor();
      await capture('payment-art');
      await phone.pressButton('Back');
      await addLoyaltyCard(phone, {
        name: LONG_NAME,
        formatName: 'Code 128',
        code: 'MEMBER-Riverside-0042-7781',
      });
      await phone.pressButton('Show to scan');
      await capture('scan-long');
      await phone.pressButton('Close');
      await phone.pressButton('Back');
      await addLoyaltyCard(phone, {
        name: LONG_NAME,
        formatName: 'QR code',
        code: `https://example.com/m?name=${LONG_NAME}`,
      });
      await phone.pressButton('Show to scan');
      await capture('scan-qr');
      await phone.pressButton('Close');
      await phone.pressButton('Back');
      await capture('deck-long');
      await openNewCard(phone, 'Loyalty or other card');
      await phone.fillField('Name', 'Lakeside');
      await phone.pickFiles([await createPhoto(phone)], () =>
        phone.pressButton(/^Card art/),
      );
      await phone.waitForText('Photo');
      await phone.fillField('Card number', '1234 5678 9012');
      await phone.getByText('Lakeside').scrollIntoViewIfNeeded();
      await capture('loyalty-grouping');
      await phone.pressButton('Save');
      await phone.pressButton('Back');
      await capture('deck-art');
    },
  },
  {
    name: 'loyalty',
    vault: 'empty',
    async run(phone, capture) {
      await openNewCard(phone, 'Loyalty or other card');
      await phone.fillField('Name', 'Green Grocer');
      await phone.press('radio', 'Emerald');
      await chooseFormat(phone, 'EAN-13');
      await phone.fillField('Card number', '400638133393');
      await capture('loyalty-invalid');
      await phone.pressButton('Scan barcode with the camera');
      await capture('barcode-scan');
      await phone.setDeviceState({
        cameraCodeFormat: 'ean13',
        cameraCodeText: '4006381333931',
      });
      await phone.waitForText('4 006381 333931');
      await capture('loyalty-valid');
      await phone.pressButton(/^Barcode type/);
      await capture('formats');
    },
  },
  {
    name: 'others',
    deviceState: { cameraPermission: 'denied' },
    async run(phone, capture) {
      await openNewCard(phone, 'Payment card');
      await phone.pressButton('Scan your card');
      await capture('camera-denied');
      await phone.pressButton('Type it in instead');
      await phone.getByText('Type it in instead').waitFor({ state: 'hidden' });
      await phone.pressButton('Close');
      await phone.pressButton(/^Photo Studio/);
      await phone.pressButton('Edit');
      await capture('licence-editor');
      await phone.pressButton('Close');
      await phone.pressButton('Back');
      await openNewCard(phone, 'Bank account');
      await phone.fillField('Bank', 'Harbour Bank');
      await phone.fillField('IBAN', 'gb82west1234569876543');
      await phone.fillField('SWIFT/BIC', 'deutdeff5');
      await capture('bank-errors');
    },
  },
];
