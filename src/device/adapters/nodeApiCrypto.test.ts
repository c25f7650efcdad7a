import { createNodeCrypto } from '../../../test/fakes/createNodeCrypto';

const crypto = createNodeCrypto({ hasRealArgon2Cost: true });
const key = crypto.getRandomBytes(32);
const plaintext = Uint8Array.of(1, 2, 3);
const associatedData = Uint8Array.of(9);

const fromHex = hex => Uint8Array.from(Buffer.from(hex, 'hex'));

test('decrypts what it encrypted', async () => {
  const sealed = await crypto.encrypt(key, plaintext, associatedData);
  expect(await crypto.decrypt(key, sealed, associatedData)).toEqual(plaintext);
});

test('uses a fresh nonce for each encryption', async () => {
  const first = await crypto.encrypt(key, plaintext, associatedData);
  const second = await crypto.encrypt(key, plaintext, associatedData);
  expect(first.subarray(0, 12)).not.toEqual(second.subarray(0, 12));
});

test('rejects other associated data', async () => {
  const sealed = await crypto.encrypt(key, plaintext, associatedData);
  expect(await crypto.decrypt(key, sealed, Uint8Array.of(8))).toBeNull();
});

test('rejects a valid tag that is cut to 12 bytes', async () => {
  const sealed = await crypto.encrypt(key, new Uint8Array(0), associatedData);
  const shortened = sealed.subarray(0, -4);
  expect(await crypto.decrypt(key, shortened, associatedData)).toBeNull();
});

test('derives the HKDF output of RFC 5869 test case 1', async () => {
  const output = await crypto.deriveHkdf(
    fromHex('0b'.repeat(22)),
    fromHex('000102030405060708090a0b0c'),
    fromHex('f0f1f2f3f4f5f6f7f8f9'),
  );
  expect(output).toEqual(
    fromHex('3cb25f25faacd57a90434f64d0362f2a2d2d0a90cf1a5a4c5db02d56ecc4c5bf'),
  );
});
