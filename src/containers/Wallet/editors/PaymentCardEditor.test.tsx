import { existsSync } from 'node:fs';

import { act, screen, waitFor } from '@testing-library/react-native';

import { buildPaymentCard } from '../../../../test/builders/buildWalletRecords';
import {
  fillField,
  pressButton,
  renderUnlockedApp,
} from '../../../../test/support/renderApp';
import { readStoredVault } from '../../../../test/support/setUpVault';
import { openNewCard, saveCard } from '../../../../test/support/walletActions';

const FRONT = ['4242 4242 4242 4242', 'VALID THRU 08/29'];
const BACK = ['AUTHORIZED SIGNATURE', '4242 318'];
const PHOTO = { name: 'photo.jpg', bytes: Uint8Array.of(1, 2, 3) };

async function fillCard({
  number = '4242424242424242',
  expiry = '08/29',
} = {}) {
  const services = await openNewCard('Payment card');
  await fillField('Card number', number);
  await fillField('Expires', expiry);
  return services;
}

async function scanFrames(services, ...frames) {
  await pressButton('Scan your card');
  for (const lines of frames) {
    await act(async () => services.views.scanLines(lines));
  }
}

test('stores pasted details in their plain form', async () => {
  const services = await fillCard({
    number: '3782-8224-6310-005\n',
    expiry: '1 / 2029',
  });
  await fillField('Security code', '７３９１');
  expect(await saveCard(services)).toMatchObject({
    number: '378282246310005',
    network: 'amex',
    expiryMonth: 1,
    expiryYear: 2029,
    cvv: '7391',
  });
});

test('regroups a number edited in the middle when the field is left', async () => {
  await fillCard({ number: '4012888888881881' });
  await fillField('Card number', '4012 888 8888 1881');
  expect(screen.getByLabelText('Card number')).toHaveDisplayValue(
    '4012 8888 8881 881',
  );
});

test('warns of a failed Luhn check, and still saves', async () => {
  const services = await fillCard({ number: '4242424242424241' });
  expect(screen.getByText(/doesn’t look right/)).toBeOnTheScreen();
  expect(await saveCard(services)).toMatchObject({
    number: '4242424242424241',
  });
});

test('warns of a past expiry, and still saves', async () => {
  const services = await fillCard({ expiry: '05/26' });
  expect(screen.getByText(/This date has passed/)).toBeOnTheScreen();
  expect(await saveCard(services)).toMatchObject({
    expiryMonth: 5,
    expiryYear: 2026,
  });
});

test.each([
  [
    'Card number',
    '4111 1111 111',
    'A card number has 12 to 19 digits. You have 11.',
  ],
  ['Expires', '13/29', 'Enter a month and a year, like 08/29.'],
  ['Security code', '12', 'A security code has 3 or 4 digits.'],
])('does not save when %s is %j', async (label, text, message) => {
  const services = await fillCard();
  await fillField(label, text);
  await pressButton('Save');
  expect(screen.getByText(message)).toBeOnTheScreen();
  expect((await readStoredVault(services)).records).toEqual([]);
});

test('returns from an edit to the same detail screen', async () => {
  const services = await renderUnlockedApp({ records: [buildPaymentCard()] });
  await pressButton(/^Everyday/);
  await pressButton('Edit');
  await fillField('Name', 'Groceries');
  await saveCard(services);
  await pressButton('Back');
  expect(
    screen.getByRole('button', { name: 'Groceries, Visa •••• 4242' }),
  ).toBeOnTheScreen();
});

describe('card scan', () => {
  test('fills the editor from the front and the back', async () => {
    const services = await openNewCard('Payment card');
    await scanFrames(services, FRONT, FRONT, BACK, BACK);
    expect(await saveCard(services)).toMatchObject({
      number: '4242424242424242',
      expiryMonth: 8,
      expiryYear: 2029,
      cvv: '318',
    });
  });

  test('offers nothing after a single frame', async () => {
    await scanFrames(await openNewCard('Payment card'), FRONT);
    expect(
      screen.getByRole('button', { name: 'Use these details' }),
    ).toBeDisabled();
  });

  test('keeps a typed value that it did not read', async () => {
    const services = await openNewCard('Payment card');
    await fillField('Security code', '999');
    await scanFrames(services, FRONT, FRONT);
    await pressButton('Use these details');
    expect(await saveCard(services)).toMatchObject({
      number: '4242424242424242',
      cvv: '999',
    });
  });

  test('explains a denied permission, and offers manual entry', async () => {
    const services = await openNewCard('Payment card');
    services.cameraPermission.answer = 'denied';
    await pressButton('Scan your card');
    expect(
      await screen.findByText(/so you don’t have to type it/),
    ).toBeOnTheScreen();
    await pressButton('Type it in instead');
    expect(screen.getByLabelText('Card number')).toBeOnTheScreen();
  });
});

describe('card art', () => {
  async function pickPhoto(services) {
    services.pickers.nextFiles = [PHOTO];
    await pressButton('Card art, None');
  }

  test('is stored as the card’s one encrypted file', async () => {
    const services = await fillCard();
    await pickPhoto(services);
    await screen.findByText('Photo');
    const { artFileId } = await saveCard(services);
    expect((await readStoredVault(services)).fileIds).toEqual([artFileId]);
  });

  test('leaves no picked copy', async () => {
    const services = await fillCard();
    const renderImage = jest.spyOn(services.thumbnailer, 'renderImage');
    await pickPhoto(services);
    await screen.findByText('Photo');
    expect(existsSync(renderImage.mock.calls[0][0])).toBe(false);
  });

  test('disables Save while it is being added', async () => {
    const services = await fillCard();
    jest
      .spyOn(services.thumbnailer, 'renderImage')
      .mockReturnValue(new Promise(() => {}));
    await pickPhoto(services);
    await screen.findByText('Adding…');
    expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
  });

  test('leaves no file when the editor closes first', async () => {
    const services = await openNewCard('Payment card');
    let finishRendering;
    jest
      .spyOn(services.thumbnailer, 'renderImage')
      .mockReturnValue(new Promise(resolve => (finishRendering = resolve)));
    await pickPhoto(services);
    await screen.findByText('Adding…');
    await pressButton('Close');
    const remove = jest.spyOn(services.fileSystem, 'remove');
    await act(async () => finishRendering(PHOTO.bytes));
    // The picked copy, then the encrypted file.
    await waitFor(() => expect(remove).toHaveBeenCalledTimes(2));
    await remove.mock.results[1].value;
    expect((await readStoredVault(services)).fileIds).toEqual([]);
  });

  test('leaves the picked files of a running import', async () => {
    const services = await fillCard();
    services.pickers.nextFiles = [PHOTO];
    const [queued] = await services.pickers.pickFiles({ allowsMultiple: true });
    await pickPhoto(services);
    await screen.findByText('Photo');
    expect(existsSync(queued.path)).toBe(true);
  });

  test('says when a photo cannot be opened', async () => {
    const services = await fillCard();
    services.thumbnailer.isFailing = true;
    await pickPhoto(services);
    expect(
      await screen.findByText(/That photo can’t be opened/),
    ).toBeOnTheScreen();
  });
});
