import type { Scene } from '../support/scene';

export const scenes: Scene[] = [
  {
    name: 'identity',
    async run(phone, capture) {
      await phone.openTab('Documents');
      await capture('tab');
      await phone.press('radio', 'Favourites');
      await capture('favourites');
      await phone.press('radio', 'All');
      await phone.pressButton(/^Passport/);
      await capture('detail');
      await phone.pressButton('Open image 1');
      await capture('image');
      await phone.pressButton('Close');
      await phone.pressButton('Edit');
      await capture('editor');
      await phone.pressButton('Pick Expiry date from a calendar');
      await phone.getByRole('button', 'Add image').scrollIntoViewIfNeeded();
      await capture('editor-images');
    },
  },
  {
    name: 'medical',
    async run(phone, capture) {
      await phone.openTab('Documents');
      await phone.pressButton('Show medical card');
      await capture('medical-card');
      await phone.pressButton('Edit medical card');
      await capture('medical-editor');
      await phone.fillField('Contact 1: Phone', 'ask at reception');
      await capture('medical-contacts');
    },
  },
  {
    name: 'empty',
    vault: 'empty',
    async run(phone, capture) {
      await phone.openTab('Documents');
      await capture('empty');
      await phone.pressButton('Add a document');
      await capture('add-menu');
      await phone.pressButton('Medical card');
      await phone.pressButton('Save');
      await phone.pressButton('Show medical card');
      await capture('medical-not-recorded');
      await phone.pressButton('Close');
      await phone.pressButton('Add a passport, ID or licence');
      await phone.pressButton(/^Type/);
      await phone.press('radio', 'Something else');
      await phone.fillField(
        'Name of the document',
        'Свидетельство о регистрации по месту пребывания',
      );
      await phone.fillField(
        'Holder name',
        '山田 太郎 Wolfeschlegelsteinhausen',
      );
      await phone.fillField('Document number', '');
      await phone.getByRole('textbox', 'Nationality').scrollIntoViewIfNeeded();
      await capture('editor-error');
      await phone.fillField('Document number', 'МЮ-1234567890-1234567890-4821');
      await phone.fillField('Expiry date: Day', '1/2/2020');
      await phone.pressButton('Save');
      await phone.pressButton('Back');
      await capture('long-text');
    },
  },
];
