import { act, screen } from '@testing-library/react-native';

import {
  fillField,
  press,
  pressButton,
} from '../../../../test/support/renderApp';
import {
  chooseFormat,
  openNewCard,
  saveCard,
} from '../../../../test/support/walletActions';

describe('loyalty card', () => {
  async function openLoyaltyCard() {
    const services = await openNewCard('Loyalty or other card');
    await fillField('Name', 'Green Grocer');
    return services;
  }

  test('acceptance 3: 12 digits of EAN-13 show an inline error and disable Save', async () => {
    await openLoyaltyCard();
    await chooseFormat('EAN-13');
    await fillField('Card number', '400638133393');
    expect(
      screen.getByText('EAN-13 needs 13 digits. You have 12.'),
    ).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
    expect(screen.queryByRole('img', { name: /barcode/ })).toBeNull();
  });

  test('previews a valid code', async () => {
    await openLoyaltyCard();
    await fillField('Card number', '0042');
    expect(
      await screen.findByRole('img', { name: 'Code 128 barcode' }),
    ).toBeOnTheScreen();
  });

  test('disables Save for content beyond the format’s capacity', async () => {
    await openLoyaltyCard();
    await fillField('Card number', 'A1b2C3'.repeat(100));
    expect(screen.getByText('That’s too long for Code 128.')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
  });

  test('warns of a code that is too long to scan from a phone', async () => {
    await openLoyaltyCard();
    await fillField('Card number', 'A1b2C3'.repeat(10));
    expect(
      await screen.findByText(/scanners may not read it/),
    ).toBeOnTheScreen();
  });

  test('warns that printed grouping becomes part of a Code 128', async () => {
    await openLoyaltyCard();
    await fillField('Card number', '1234 5678 9012');
    expect(
      await screen.findByText(/become part of the barcode/),
    ).toBeOnTheScreen();
  });

  test('previews a long Aztec code after typing pauses', async () => {
    await openLoyaltyCard();
    await chooseFormat('Aztec');
    await fillField('Card number', 'ticket '.repeat(30));
    expect(
      await screen.findByRole('img', { name: 'Aztec barcode' }),
    ).toBeOnTheScreen();
  });

  test('disables Save for a long Aztec code that does not fit', async () => {
    await openLoyaltyCard();
    await chooseFormat('Aztec');
    await fillField('Card number', '1'.repeat(5000));
    expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
    await screen.findByText('That’s too long for Aztec.');
    expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
  });

  test('stores the code without its printed spaces', async () => {
    const services = await openLoyaltyCard();
    await chooseFormat('EAN-13');
    await fillField('Card number', '4 006381 333931');
    expect(await saveCard(services)).toMatchObject({ code: '4006381333931' });
  });

  test('takes the content and format from the camera', async () => {
    const services = await openLoyaltyCard();
    await pressButton('Scan barcode with the camera');
    await act(async () =>
      services.views.scanCode({ format: 'aztec', text: 'row 1\nrow 2\n' }),
    );
    expect(await saveCard(services)).toMatchObject({
      format: 'aztec',
      code: 'row 1\nrow 2\n',
    });
  });
});

describe('bank account', () => {
  async function openBankAccount() {
    const services = await openNewCard('Bank account');
    await fillField('Bank', 'Harbour Bank');
    return services;
  }

  test('stores pasted details in their plain form', async () => {
    const services = await openBankAccount();
    await fillField('IBAN', 'IBAN: nl91 abna 0417 1643 00');
    await fillField('SWIFT/BIC', 'bnpa fr pp xxx');
    await fillField('Routing number', '0110-0001-5');
    expect(await saveCard(services)).toMatchObject({
      iban: 'NL91ABNA0417164300',
      bic: 'BNPAFRPPXXX',
      routing: '011000015',
    });
  });

  test('saves an account number without an IBAN', async () => {
    const services = await openBankAccount();
    await fillField('Account number', '00123456');
    expect(await saveCard(services)).toMatchObject({
      iban: '',
      accountNumber: '00123456',
    });
  });

  test.each([
    ['IBAN', '', 'Enter an IBAN or an account number.'],
    ['IBAN', 'DE89 3704 0044 0532 0310 00', /This IBAN doesn’t add up/],
    ['SWIFT/BIC', 'DEUTDEFF5', /has 8 or 11 characters. You have 9/],
    ['Routing number', '021000022', /This routing number doesn’t add up/],
  ])('names what is wrong when %s is %j', async (label, text, message) => {
    await openBankAccount();
    await fillField(label, text);
    expect(await screen.findByText(message)).toBeOnTheScreen();
  });
});

describe('licence', () => {
  async function openLicence() {
    const services = await openNewCard('Software licence');
    await fillField('Product', 'Photo Studio Pro');
    await fillField('Licence key', ' PSP7-4kq2\n');
    return services;
  }

  test('stores its key, seats, calendar dates and reminder', async () => {
    const services = await openLicence();
    await fillField('Seats', '1,000');
    await fillField('Purchased: Day', '2026-01-01');
    await fillField('Expires: Day', '31/12/2027');
    await press('switch', /^Remind me/);
    expect(await saveCard(services)).toMatchObject({
      key: 'PSP7-4kq2',
      seats: 1000,
      purchaseDate: '2026-01-01',
      expiry: '2027-12-31',
      reminder: true,
    });
  });

  test('offers no reminder without an expiry', async () => {
    await openLicence();
    expect(screen.queryByRole('switch', { name: /^Remind me/ })).toBeNull();
  });

  test.each(['0', '2.5', 'ten'])('refuses %j seats', async seats => {
    await openLicence();
    await fillField('Seats', seats);
    expect(await screen.findByText(/Enter a whole number/)).toBeOnTheScreen();
  });
});
