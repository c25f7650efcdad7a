import assert from 'node:assert/strict';

import { dragChecklistItem } from './support/dragChecklistItem';
import type { Phone } from './support/Phone';
import { testOnPhone } from './support/testOnPhone';

async function openPackingList(phone: Phone) {
  await phone.openTab('Notes');
  await phone.pressButton(/^Packing/);
  await phone.waitForText(/done$/);
}

function readItemTexts(phone: Phone) {
  return phone.page
    .getByRole('checkbox')
    .evaluateAll(boxes => boxes.map(box => box.ariaLabel));
}

testOnPhone(
  'a dragged item keeps its position after a lock',
  {},
  async phone => {
    await openPackingList(phone);
    await dragChecklistItem(phone, 'Tickets', 'Passport');
    await phone.page.mouse.up();
    await phone.page.waitForFunction(
      () => document.querySelector('[role=checkbox]')?.ariaLabel === 'Tickets',
    );
    await phone.suspendApp(61_000);
    await phone.unlock();
    await openPackingList(phone);

    assert.deepEqual(await readItemTexts(phone), [
      'Tickets',
      'Passport',
      'Chargers',
      'Sun cream',
      'Walking boots',
    ]);
  },
);

testOnPhone('Return goes on typing in a new item', {}, async phone => {
  await openPackingList(phone);
  await phone.pressButton('Add item');
  await phone.page.keyboard.type('Hat\nMap', { delay: 50 });

  assert.deepEqual((await readItemTexts(phone)).slice(-2), ['Hat', 'Map']);
});
