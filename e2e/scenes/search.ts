import type { Phone } from '../support/Phone';
import type { Scene } from '../support/scene';

async function typeQuery(phone: Phone, query: string) {
  await phone.getByRole('textbox', 'Search your vault').fill(query);
}

export const scenes: Scene[] = [
  {
    name: 'results',
    async run(phone, capture) {
      await phone.pressButton('Search your vault');
      await capture('prompt');
      await typeQuery(phone, 'harbour');
      await capture('results');
      await typeQuery(phone, 'a');
      await capture('one-character');
      await typeQuery(phone, '2031');
      await capture('document-date');
      await typeQuery(phone, 'insurance');
      await capture('files');
      await typeQuery(phone, 'harbuor');
      await phone.waitForText(/^No exact match/);
      await capture('typo');
      await typeQuery(phone, 'zeppelin');
      await phone.waitForText('No results');
      await capture('no-results');
    },
  },
  {
    name: 'long-text',
    vault: 'empty',
    async run(phone, capture) {
      await phone.openTab('Notes');
      await phone.pressButton('Add a note');
      await phone.fillField(
        'Title',
        'Everything to remember about the flat on Hauptstraße before the handover in spring',
      );
      await phone.fillField(
        'Note',
        `${'The meter is in the cellar. '.repeat(200)}Leave the keys at Café Zürich, next door.`,
      );
      await phone.pressButton('Save');
      await phone.pressButton('Search your vault');
      await typeQuery(phone, 'strasse cafe zurich');
      await capture('long-text');
    },
  },
];
