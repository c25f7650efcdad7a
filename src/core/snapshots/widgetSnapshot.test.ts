import { createDecipheriv } from 'node:crypto';

import { buildBarcodeCards } from '../../../test/builders/buildBarcodeCards';
import {
  buildLoyaltyCard,
  buildPaymentCard,
} from '../../../test/builders/buildWalletRecords';
import { createNodeCrypto } from '../../../test/fakes/createNodeCrypto';
import { decodeModules } from '../../../test/support/decodeBarcode';
import type { WidgetCard, WidgetDisplay } from '../../models/widgets';
import { encodeSnapshot, openSnapshot, sealSnapshot } from './envelope';
import { createWidgetSnapshot, type WidgetSnapshot } from './widgetSnapshot';

const crypto = createNodeCrypto();
const key = crypto.getRandomBytes(32);
const AMBER = { start: '#FBD468', end: '#F0B021', text: '#0D0D0D' };
const customFields = [{ label: 'PIN', value: '9182', hidden: true }];
/** ZXing reports both UPC formats as the equivalent 13 digits. */
const UPC_DECODED_TEXTS: Record<string, string> = {
  upcA: '0036000291452',
  upcE: '0042100005264',
};

/** Seals a snapshot of `card`, and decrypts it as docs/extensions.md says. */
async function readAsWidget(
  card: WidgetCard,
  display: WidgetDisplay = 'last4',
): Promise<WidgetSnapshot> {
  const snapshot = await createWidgetSnapshot([{ card, display }]);
  const sealed = await sealSnapshot(
    crypto,
    'widgets',
    key,
    encodeSnapshot(snapshot),
  );
  const decipher = createDecipheriv('aes-256-gcm', key, sealed.subarray(0, 12))
    .setAAD(Buffer.from('clasp/snapshot/1/widgets'))
    .setAuthTag(sealed.subarray(-16));
  const parts = [decipher.update(sealed.subarray(12, -16)), decipher.final()];
  return JSON.parse(Buffer.concat(parts).toString());
}

test('a last-4 entry holds only what its widget draws', async () => {
  const card = buildPaymentCard({ number: '5555555555554444', customFields });
  expect(await readAsWidget(card)).toEqual({
    bankCards: [
      {
        id: card.id,
        url: `clasp://card/${card.id}`,
        title: 'Everyday',
        colors: AMBER,
        network: 'Mastercard',
        lastFour: '4444',
        maskedNumber: '•••• 4444',
        fullNumber: null,
      },
    ],
    barcodeCards: [],
  });
});

test('a full-number entry adds the number and nothing else', async () => {
  const card = buildPaymentCard();
  const [lastFourEntry] = (await readAsWidget(card)).bankCards;
  expect((await readAsWidget(card, 'full')).bankCards).toEqual([
    { ...lastFourEntry, fullNumber: '4242 4242 4242 4242' },
  ]);
});

test('a barcode entry holds only what its widget draws', async () => {
  const card = buildLoyaltyCard({ expiry: '2040-01-01', customFields });
  expect((await readAsWidget(card)).barcodeCards).toEqual([
    {
      id: card.id,
      url: `clasp://scan/${card.id}`,
      title: 'Green Grocer',
      colors: AMBER,
      caption: '4 006381 333931',
      modules: [expect.stringMatching(/^0{11}1[01]{93}10{11}$/)],
      format: 'ean13',
      content: '4006381333931',
    },
  ]);
});

test.each(buildBarcodeCards())(
  'the modules of $format decode to the content',
  async card => {
    const [entry] = (await readAsWidget(card)).barcodeCards;
    expect(await decodeModules(entry!.modules)).toEqual([
      UPC_DECODED_TEXTS[card.format] ?? card.code,
    ]);
  },
);

test('a card whose code is invalid for its format is omitted', async () => {
  const card = buildLoyaltyCard({ code: '400638133393' });
  expect((await readAsWidget(card)).barcodeCards).toEqual([]);
});

test('an id is percent-encoded in its link', async () => {
  const { bankCards } = await readAsWidget(buildPaymentCard({ id: 'a/b?c' }));
  expect(bankCards[0]?.url).toBe('clasp://card/a%2Fb%3Fc');
});

test('a snapshot of one kind does not open as the other', async () => {
  const sealed = await sealSnapshot(
    crypto,
    'autofill',
    key,
    encodeSnapshot({ logins: [] }),
  );
  expect(await openSnapshot(crypto, 'widgets', key, sealed)).toBeNull();
});
