import assert from 'node:assert/strict';

import { getFormatName } from '../src/core/barcode/barcodeContent';
import { BARCODE_FORMATS } from '../src/models/barcodeFormat';
import { decodeImage } from '../test/support/decodeBarcode';
import vectors from '../test/vectors/barcodes.json';
import type { Phone } from './support/Phone';
import { testOnPhone } from './support/testOnPhone';
import { addLoyaltyCard, openNewCard } from './support/walletActions';

async function decodeScreen(phone: Phone): Promise<string[]> {
  await phone.waitForText('Brightness is turned up for the scanner');
  await phone.getByRole('img', /barcode$/).waitFor();
  return decodeImage(await phone.page.screenshot());
}

for (const format of BARCODE_FORMATS) {
  const vector = vectors.find(
    ({ input, expected }) => input.format === format && expected.valid,
  );
  assert.ok(vector, `barcodes.json has no valid case of format ${format}`);

  testOnPhone(
    `Scan View decodes as ${format} in the dark theme`,
    { vault: 'empty', colorScheme: 'dark' },
    async phone => {
      await addLoyaltyCard(phone, {
        name: 'Shop',
        formatName: getFormatName(format),
        code: vector.input.text,
      });
      await phone.pressButton('Show to scan');
      assert.deepEqual(await decodeScreen(phone), [
        vector.expected.decodedText,
      ]);
    },
  );
}

testOnPhone(
  'Scan View turns a long code along the screen',
  { vault: 'empty' },
  async phone => {
    const code = 'MEMBER-Riverside-0042-7781';
    await addLoyaltyCard(phone, { name: 'Shop', formatName: 'Code 128', code });
    await phone.pressButton('Show to scan');
    assert.deepEqual(await decodeScreen(phone), [code]);
    const box = await phone.getByRole('img', /barcode$/).boundingBox();
    assert.ok(box && box.height > box.width);
  },
);

/** Returns a card's vertical position in each frame after a filter is chosen. */
async function recordRestacking(phone: Phone): Promise<number[]> {
  await phone.getByRole('button', /^Travel/).waitFor();
  await phone.press('radio', 'Bank');
  const chip = phone.getByRole('radio', 'Payment');
  return chip.evaluate(async element => {
    const positions: number[] = [];
    (element as HTMLElement).click();
    while (positions.length < 45) {
      await new Promise(requestAnimationFrame);
      const card = element.ownerDocument.querySelector(
        '[aria-label^="Travel"]',
      );
      if (card?.checkVisibility({ opacityProperty: true })) {
        positions.push(card.getBoundingClientRect().top);
      }
    }
    return positions;
  });
}

testOnPhone(
  'the deck springs into position under a filter',
  {},
  async phone => {
    await phone.page.emulateMedia({ reducedMotion: 'no-preference' });
    await phone.restartApp();
    await phone.unlock();
    const positions = await recordRestacking(phone);
    assert.ok(new Set(positions).size > 1);
  },
);

testOnPhone('the deck does not move under reduced motion', {}, async phone => {
  await phone.page.emulateMedia({ reducedMotion: 'reduce' });
  await phone.restartApp();
  await phone.unlock();
  assert.equal(new Set(await recordRestacking(phone)).size, 1);
});

testOnPhone(
  'the caret stays where a card number is corrected',
  { vault: 'empty' },
  async phone => {
    await openNewCard(phone, 'Payment card');
    const input = phone.getByRole('textbox', 'Card number');
    await input.pressSequentially('4012887788881881');
    for (const key of [
      ...Array(10).fill('ArrowLeft'),
      'Backspace',
      'Backspace',
      '8',
      '8',
    ]) {
      await input.press(key);
    }
    assert.equal(await input.inputValue(), '4012 8888 8888 1881');
  },
);
