import { testOnPhone } from './support/testOnPhone';

testOnPhone(
  'the search bar takes typing at once and opens a result',
  {},
  async phone => {
    await phone.pressButton('Search your vault');
    await phone.waitForText('Find anything');
    await phone.page.keyboard.type('bank harbuor');
    await phone.waitForText(/^No exact match/);

    await phone.pressButton(/^Harbour Bank, IBAN/);

    await phone.getByRole('button', 'Copy IBAN').waitFor();
  },
);
