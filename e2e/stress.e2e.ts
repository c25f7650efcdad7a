import assert from 'node:assert/strict';

import { buildDirectory } from '../test/builders/buildDocuments';
import { buildChecklist, buildNote } from '../test/builders/buildNote';
import type { Phone } from './support/Phone';
import { testOnPhone } from './support/testOnPhone';

const DIRECTORY_DEPTH = 50;

/** Both presses arrive before the screen can change. */
function doublePress(phone: Phone, name: string | RegExp) {
  return phone.getByRole('button', name).evaluate((button: HTMLElement) => {
    button.click();
    button.click();
  });
}

/** Scrolls each vertical list on the page to its end. */
function scrollToEnd({ page }: Phone) {
  return page.evaluate(() => {
    for (const element of document.querySelectorAll('div')) {
      if (getComputedStyle(element).overflowY === 'auto') {
        element.scrollTop = element.scrollHeight;
      }
    }
  });
}

async function reopenNote(phone: Phone, name: RegExp) {
  await phone.lock();
  await phone.unlock();
  await phone.openTab('Notes');
  await phone.pressButton(name);
}

const longBody = 'The frame number is under the crank. Ключи.\n'.repeat(23_000);

testOnPhone(
  'typing in a 1 MB note saves all of it',
  { vault: 'empty', addedRecords: [buildNote({ body: longBody })] },
  async phone => {
    const body = phone.page.locator('textarea[aria-label="Note"]');
    await phone.openTab('Notes');
    await phone.pressButton(/^Bike/);

    await body.press('Control+End');
    await phone.page.keyboard.type('End');
    await phone.pressButton('Save');

    await reopenNote(phone, /^Bike/);
    assert.ok((await body.inputValue()) === `${longBody}End`);
  },
);

const itemTexts = Array.from({ length: 500 }, (_, index) => `Box ${index + 1}`);

testOnPhone(
  'quick ticks in a 500-item checklist are all kept',
  { vault: 'empty', addedRecords: [buildChecklist(itemTexts)] },
  async phone => {
    await phone.openTab('Notes');
    await phone.pressButton(/^Shopping/);

    for (const text of itemTexts.slice(0, 5)) {
      await phone.page
        .locator(`[role=checkbox][aria-label="${text}"]`)
        .dispatchEvent('click');
    }
    await phone.pressButton('Back');

    await reopenNote(phone, /^Shopping/);
    await phone.waitForText('5 of 500 done');
  },
);

const directories = Array.from({ length: DIRECTORY_DEPTH }, (_, index) =>
  buildDirectory(`Level ${index + 1}`, index > 0 ? `Level ${index}` : null),
);

testOnPhone(
  'the path of a folder 50 deep leads back to the first',
  { vault: 'empty', addedRecords: directories },
  async phone => {
    await phone.openTab('Documents');
    for (const { name } of directories) {
      await phone.page
        .locator(`[role=button][aria-label^="${name},"]`)
        .dispatchEvent('click');
    }
    await phone.getByRole('heading', `Level ${DIRECTORY_DEPTH}`).waitFor();

    await phone.press('link', 'Level 1');

    await phone.getByRole('heading', 'Level 1').waitFor();
  },
);

testOnPhone(
  'lists of 20,000 records survive quick scrolling and filter changes',
  { mixedRecordCount: 20_000 },
  async phone => {
    const tabs = [
      ['Wallet', /^Everyday/],
      ['Logins', /^Code Host/],
      ['Documents', /^National ID/],
      ['Notes', /^Packing/],
    ] as const;
    for (const [tabName, firstRowName] of tabs) {
      await phone.openTab(tabName);
      for (const filterName of ['Favourites', 'All', 'Favourites', 'All']) {
        await scrollToEnd(phone);
        await phone.getByRole('radio', filterName).dispatchEvent('click');
      }
      await phone.getByRole('button', firstRowName).waitFor();
    }
  },
);

testOnPhone(
  'a double tap on Save adds one note',
  { vault: 'empty' },
  async phone => {
    await phone.openTab('Notes');
    await phone.pressButton('Add a note');
    await phone.fillField('Title', 'Wi-Fi');

    await doublePress(phone, 'Save');

    await phone.getByRole('button', /^Wi-Fi/).waitFor();
    await phone.lock();
    await phone.unlock();
    await phone.openTab('Notes');
    await phone.getByRole('button', /^Wi-Fi/).waitFor();
    const tiles = phone.page.getByRole('button', { name: /^Wi-Fi/ });
    assert.equal(await tiles.count(), 1);
  },
);

testOnPhone('a double tap on a row opens one screen', {}, async phone => {
  const rows = [
    ['Wallet', /^Everyday/],
    ['Logins', /^Code Host/],
    ['Documents', /^Passport/],
    ['Documents', /^Home, /],
    ['Notes', /^Bike/],
  ] as const;
  for (const [tabName, rowName] of rows) {
    await phone.openTab(tabName);
    await doublePress(phone, rowName);
    await phone.pressButton('Back');
    await phone.getByRole('heading', tabName).waitFor();
  }
});
