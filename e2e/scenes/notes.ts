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
