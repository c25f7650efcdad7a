import { screen } from '@testing-library/react-native';

import {
  buildApiCredential,
  buildLogin,
  buildTotp,
} from '../../../test/builders/buildLogin';
import {
  openLogins,
  openNewEntry,
  saveEntry,
} from '../../../test/support/loginScreens';
import { fillField, press, pressButton } from '../../../test/support/renderApp';
import { THEME_COLORS } from '../../styles/colors';

const MULTILINE_KEY =
  '-----BEGIN KEY-----\r\n  abc\t\r\n-----END KEY-----\r\n\n';
const RECORDS = [
  buildLogin({ title: 'Row zoo', pinned: true }),
  buildLogin({ title: 'Row Écho', password: '', totp: buildTotp() }),
  buildLogin({ title: 'Row air', favourite: true }),
  buildApiCredential({ title: 'Row Fleet' }),
];

test.each([
  ['All', ['Row zoo', 'Row air', 'Row Écho', 'Row Fleet']],
  ['Passwords', ['Row zoo', 'Row air']],
  ['Codes', ['Row Écho']],
  ['API keys', ['Row Fleet']],
  ['Favourites', ['Row air']],
])('the %s filter lists pinned rows, then by title', async (filter, titles) => {
  await openLogins(RECORDS);
  await press('radio', filter);
  const rows = await screen.findAllByText(/^Row /);
  expect(rows.map(row => row.props.children)).toEqual(titles);
});

test('a filter without rows offers to add its kind', async () => {
  await openLogins([buildLogin()]);
  await press('radio', 'API keys');
  await pressButton('Add an API key');
  expect(await screen.findByText('New API key')).toBeOnTheScreen();
});

test('a row copies its password', async () => {
  const services = await openLogins([buildLogin({ password: 'secret' })]);
  await pressButton('Copy password for Mail');
  expect(services.clipboard.text).toBe('secret');
});

test('stores a password with its spaces', async () => {
  const services = await openNewEntry(/^Login,/);
  await fillField('Password', ' two  spaces ');
  expect((await saveEntry(services)).password).toBe(' two  spaces ');
});

test('takes the title from the website', async () => {
  const services = await openNewEntry(/^Login,/);
  await fillField('Website', 'https://www.example.com/sign-in ');
  await saveEntry(services);
  expect(
    screen.getByRole('heading', { name: 'example.com' }),
  ).toBeOnTheScreen();
});

test('an untitled login follows a corrected website', async () => {
  const services = await openNewEntry(/^Login,/);
  await fillField('Website', 'exmaple.com');
  await saveEntry(services);
  await pressButton('Edit');
  await fillField('Website', 'example.com');
  await saveEntry(services);
  expect(
    screen.getByRole('heading', { name: 'example.com' }),
  ).toBeOnTheScreen();
});

test('refuses a login with nothing in it', async () => {
  await openNewEntry(/^Login,/);
  await pressButton('Save');
  expect(await screen.findByText(/^Enter a website/)).toBeOnTheScreen();
});

test('a revealed password colours its digits and symbols', async () => {
  await openLogins([buildLogin({ password: 'ab42#!' })]);
  await pressButton(/^Mail,/);
  await pressButton('Show Password');
  const { passwordDigit, danger } = THEME_COLORS.light;
  expect(screen.getByText('42')).toHaveStyle({ color: passwordDigit });
  expect(screen.getByText('#!')).toHaveStyle({ color: danger });
});

test('a pasted multi-line key is copied back byte for byte', async () => {
  const services = await openNewEntry(/^API key,/);
  services.clipboard.text = MULTILINE_KEY;
  await pressButton('Paste from clipboard');
  await saveEntry(services);
  services.clipboard.text = '';
  await pressButton('Copy Secret');
  expect(services.clipboard.text).toBe(MULTILINE_KEY);
});

test('pasting from an empty clipboard says so', async () => {
  await openNewEntry(/^API key,/);
  await pressButton('Paste from clipboard');
  expect(await screen.findByText(/no text to paste/)).toBeOnTheScreen();
});

test('a stored key stays masked in its editor until asked for', async () => {
  await openLogins([buildApiCredential({ secret: 'token-1' })]);
  await pressButton(/^Build server,/);
  await pressButton('Edit');
  expect(screen.queryByDisplayValue('token-1')).toBeNull();
  await pressButton('Show Secret');
  expect(screen.getByDisplayValue('token-1')).toBeOnTheScreen();
});
