import type { Scene } from '../support/scene';

export const scenes: Scene[] = [
  {
    name: 'deck',
    async run(phone, capture) {
      await capture('deck');
      await phone.press('radio', 'Payment');
      await capture('filter-payment');
      await phone.pressButton(/^Everyday/);
      await phone.pressButton('Show all');
      await capture('payment-revealed');
      await phone.pressButton('Back');
      await phone.press('radio', 'All');
      await phone.pressButton(/^Harbour Bank/);
      await capture('bank');
      await phone.pressButton('Back');
      await phone.pressButton(/^Photo Studio/);
      await capture('licence');
      await phone.pressButton('Back');
      await phone.pressButton(/^City Transit/);
      await capture('transit');
      await phone.pressButton('Show to scan');
      await capture('scan-aztec');
      await phone.pressButton('Close');
      await phone.pressButton('Back');
      await phone.pressButton('Show barcode of Green Grocer');
      await capture('scan-ean13');
      await phone.pressButton('Rotate barcode');
      await capture('scan-rotated');
      await phone.pressButton('Close');
      await phone.pressButton(/^Everyday/);
      await phone.pressButton('Copy number');
      await capture('payment-copied');
    },
  },
  {
    name: 'empty',
    vault: 'empty',
    async run(phone, capture) {
      await capture('empty');
      await phone.pressButton('Add a card');
      await capture('add-menu');
      await phone.pressButton(/^Software licence,/);
      await phone.fillField('Product', 'Font pack');
      await phone.fillField('Licence key', 'FP-0042');
      await phone.pressButton('Save');
      await phone.pressButton('Back');
      await phone.press('radio', 'Loyalty');
      await capture('empty-filter');
      await phone.press('radio', 'Favourites');
      await capture('no-favourites');
      await phone.press('radio', 'All');
      await phone.pressButton(/^Font pack/);
      await phone.pressButton('More actions');
      await phone.pressButton('Delete');
      await capture('delete');
    },
  },
];
