import {
  buildApiCredential,
  buildLogin,
  buildTotp,
} from '../../../test/builders/buildLogin';
import { getLoginSummary } from './getLoginSummary';

const UNNAMED = { title: '', website: '', username: '' };

test.each([
  [{ website: 'HTTPS://www.Example.com/login?next=1' }, 'example.com'],
  [{ website: 'https://alex:secret@example.com/' }, 'example.com'],
  [{ website: '192.168.1.1:8080/admin' }, '192.168.1.1'],
  [{ website: 'http://[::1]:3000' }, '[::1]'],
  [{ website: 'Пример.рф/вход' }, 'пример.рф'],
  [{ website: 'Streamly' }, 'Streamly'],
  [{ website: 'My router' }, 'My router'],
  [{ website: 'shop.example', totp: buildTotp({ issuer: 'Shop' }) }, 'Shop'],
  [{ username: 'alex' }, 'alex'],
  [{ totp: buildTotp() }, 'One-time code'],
])('an untitled login with %j is called %s', (fields, expectedTitle) => {
  const { title } = getLoginSummary(buildLogin({ ...UNNAMED, ...fields }));
  expect(title).toBe(expectedTitle);
});

test('the subtitle does not repeat the title', () => {
  const login = buildLogin({ ...UNNAMED, website: 'example.com' });
  expect(getLoginSummary(login).subtitle).toBe('');
});

test('an API credential has its kind as the subtitle', () => {
  const credential = buildApiCredential({ kind: 'ssh' });
  expect(getLoginSummary(credential).subtitle).toBe('SSH key');
});
