import { act, screen, waitFor } from '@testing-library/react-native';

import { buildLogin, buildTotp } from '../../../test/builders/buildLogin';
import { createFakeServices } from '../../../test/fakes/createFakeServices';
import {
  openLogins,
  openNewEntry,
  saveEntry,
} from '../../../test/support/loginScreens';
import {
  fillField,
  press,
  pressButton,
  suspendApp,
} from '../../../test/support/renderApp';
import { readStoredVault } from '../../../test/support/setUpVault';

// The secrets and expected codes are those of RFC 6238, appendix B.
const SHA1_SECRET = buildTotp().secret;
const SHA256_SECRET = 'GEZDGNBVGY3TQOJQGEZDGNBVGY3TQOJQGEZDGNBVGY3TQOJQGEZA';
const SHA256_URI = `otpauth://totp/Shop:alex?secret=${SHA256_SECRET}&digits=8&algorithm=SHA256`;
const LAST_SECOND_MS = 1_111_111_109_000;
const KEY_FIELD = 'Setup key or link';

function createServicesAtLastSecond() {
  const services = createFakeServices();
  services.clock.setTimeMs(LAST_SECOND_MS);
  return services;
}

function findCode(code) {
  const name = new RegExp(`, ${[...code].join(' ')}$`);
  return screen.findByRole('button', { name });
}

async function scanText(services, text) {
  await waitFor(() => services.views.getProps('CodeScanner'));
  await act(async () => services.views.scanCode({ text, format: 'qr' }));
}

test('acceptance 4: a pasted secret gives the reference code, which changes at the boundary', async () => {
  const services = await openNewEntry(/^Login,/, createServicesAtLastSecond());
  services.clipboard.text = SHA1_SECRET;
  await pressButton('Paste from clipboard');
  await saveEntry(services);
  expect(await findCode('081804')).toBeOnTheScreen();
  services.clock.advance(1000);
  expect(await findCode('050471')).toBeOnTheScreen();
});

test('acceptance 5: a scanned SHA-256 code with 8 digits matches the reference', async () => {
  const services = await openNewEntry(/^Login,/, createServicesAtLastSecond());
  await pressButton('Scan a QR code');
  await scanText(services, SHA256_URI);
  await saveEntry(services);
  await pressButton('Back');
  expect(await findCode('68084774')).toBeOnTheScreen();
});

test('a scanned code takes its title from the issuer', async () => {
  const services = await openNewEntry(/^One-time code,/);
  await scanText(services, SHA256_URI);
  await saveEntry(services);
  expect(screen.getByRole('heading', { name: 'Shop' })).toBeOnTheScreen();
});

test('the scanner names the cause of an invalid code', async () => {
  const services = await openNewEntry(/^One-time code,/);
  await scanText(services, 'otpauth-migration://offline?data=AA');
  expect(screen.getByText(/another app’s export link/)).toBeOnTheScreen();
});

test('a denied camera offers pasting', async () => {
  const services = createServicesAtLastSecond();
  services.cameraPermission.answer = 'denied';
  services.clipboard.text = SHA1_SECRET;
  await openNewEntry(/^One-time code,/, services);
  await screen.findByText('Clasp can’t use the camera');
  await pressButton('Paste a key instead');
  await pressButton('Paste from clipboard');
  expect(await findCode('081804')).toBeOnTheScreen();
});

test('a malformed link shows the message and its cause', async () => {
  await openNewEntry(/^Login,/);
  await fillField(KEY_FIELD, `otpauth://hotp/a?secret=${SHA1_SECRET}`);
  expect(screen.getByText('Not a valid authenticator code')).toBeOnTheScreen();
  expect(screen.getByText(/counter-based/)).toBeOnTheScreen();
});

test.each([
  [KEY_FIELD, 'not base32: 0189'],
  ['Seconds per code', '0'],
])('an invalid “%s” prevents saving', async (label, text) => {
  const services = await openNewEntry(/^Login,/);
  await fillField(KEY_FIELD, SHA1_SECRET);
  await pressButton(/^Code settings/);
  await fillField(label, text);
  await pressButton('Save');
  await screen.findByText('Check the marked fields.');
  expect((await readStoredVault(services)).records).toEqual([]);
});

test('the editor names the value that fell back to its default', async () => {
  await openNewEntry(/^Login,/);
  await fillField(KEY_FIELD, `otpauth://totp/a?secret=${SHA1_SECRET}&digits=9`);
  expect(screen.getByText(/number of digits.*reject/)).toBeOnTheScreen();
});

test('stores the options chosen for a bare secret', async () => {
  const services = await openNewEntry(/^Login,/);
  await fillField(KEY_FIELD, SHA1_SECRET);
  await pressButton(/^Code settings/);
  await press('radio', '7 digits');
  await press('radio', 'SHA-512');
  await fillField('Seconds per code', '45');
  expect((await saveEntry(services)).totp).toEqual(
    buildTotp({ digits: 7, algorithm: 'SHA512', period: 45 }),
  );
});

test('editing another field leaves the code unchanged', async () => {
  const totp = buildTotp({ issuer: 'Shop', account: 'al', period: 60 });
  const services = await openLogins([buildLogin({ totp })]);
  await pressButton(/^Mail,/);
  await pressButton('Edit');
  await fillField('Title', 'Post');
  expect(await saveEntry(services)).toMatchObject({ title: 'Post', totp });
});

describe('in the list', () => {
  function openList() {
    const login = buildLogin({ totp: buildTotp() });
    return openLogins([login], createServicesAtLastSecond());
  }

  test('a tap copies the current code, also before the next tick', async () => {
    const services = await openList();
    services.clock.advance(1000);
    await pressButton(/^Copy code for Mail/);
    expect(services.clipboard.text).toBe('050471');
  });

  test('the code is right in the first render after a resume', async () => {
    const services = await openList();
    await suspendApp(services, 2000);
    expect(screen.getByLabelText(/, 0 5 0 4 7 1$/)).toBeOnTheScreen();
  });

  test('the detail shows the next code in the last seconds', async () => {
    await openList();
    await pressButton(/^Mail,/);
    expect(screen.getByText('Changes to 050 471')).toBeOnTheScreen();
  });
});
