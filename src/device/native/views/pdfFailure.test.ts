import { toPdfFailure } from './pdfFailure';

test("recognises the library's password message", () => {
  expect(toPdfFailure('Password required or incorrect password.')).toBe(
    'password',
  );
});

test('reports any other message as unreadable', () => {
  expect(toPdfFailure('Load pdf failed. path=/tmp/password.pdf')).toBe(
    'unreadable',
  );
});
