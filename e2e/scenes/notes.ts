import { dragChecklistItem } from '../support/dragChecklistItem';
import type { Scene } from '../support/scene';

export const scenes: Scene[] = [
  {
    name: 'editor',
    async run(phone, capture) {
      await phone.openTab('Notes');
      await capture('grid');
      await phone.pressButton(/^Recovery/);
      await capture('hidden-fields');
      await phone.pressButton('Colour');
      await phone.pressButton('Add field');
      await capture('new-field');
      await phone.pressButton('More actions');
      await capture('menu');
      await phone.pressButton('Delete');
      await capture('delete');
      await phone.pressButton('Cancel');
      await phone.pressButton('Back');
      await capture('discard');
    },
  },
  {
    name: 'checklist',
    async run(phone, capture) {
      await phone.openTab('Notes');
      await phone.pressButton(/^Packing/);
      await capture('checklist');
      await dragChecklistItem(phone, 'Tickets', 'Sun cream');
      await capture('checklist-dragging');
      await phone.page.mouse.up();
      await phone.fillField('Title', 'Что взять с собой в долгую поездку 東京');
      await phone.fillField(
        'Item 1',
        'Passport, both visas and the printed hotel booking',
      );
      await capture('checklist-long-text');
      await phone.press('radio', 'Text');
      await capture('checklist-as-text');
    },
  },
  {
    name: 'empty',
    vault: 'empty',
    async run(phone, capture) {
      await phone.openTab('Notes');
      await capture('empty');
      await phone.pressButton('Add a note');
      await capture('new');
      await phone.fillField('Title', 'Wi-Fi');
      await phone.setDeviceState({ isDiskFull: true });
      await phone.pressButton('Save');
      await phone.waitForText(/out of space/);
      await capture('disk-full');
    },
  },
];
