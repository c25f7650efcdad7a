import { toBatchCommand, toSqlRow } from './sqlConversion';

test('wraps parameters that start with a blob as one parameter set', () => {
  const parameters = [Uint8Array.of(1, 2), 'id'];
  expect(toBatchCommand({ sql: 'UPDATE', parameters })).toEqual([
    'UPDATE',
    [parameters],
  ]);
});

test('gives a statement without parameters one empty set, so it runs once', () => {
  expect(toBatchCommand({ sql: 'DELETE' })).toEqual(['DELETE', [[]]]);
});

test('returns a blob as a Uint8Array', () => {
  const row = toSqlRow({ ciphertext: Uint8Array.of(7, 8).buffer });
  expect(row).toStrictEqual({ ciphertext: Uint8Array.of(7, 8) });
});

test('leaves text, numbers and null unchanged', () => {
  const row = { id: 'a', failedAttempts: 0, bootId: null };
  expect(toSqlRow(row)).toStrictEqual(row);
});
