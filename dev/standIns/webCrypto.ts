import {
  KEY_LENGTH,
  NONCE_LENGTH,
  TAG_LENGTH,
  type CryptoProvider,
} from '../../src/device/crypto';
import { ARGON2_WORKER_URL } from '../bundleUrls';
import type { Argon2Request } from './argon2Worker';

const argon2Worker = new Worker(ARGON2_WORKER_URL);

function getRandomBytes(byteCount: number) {
  return crypto.getRandomValues(new Uint8Array(byteCount));
}

// WebCrypto's types require a plain ArrayBuffer, which `slice` guarantees.
function importAesKey(key: Uint8Array, usage: KeyUsage) {
  return crypto.subtle.importKey('raw', key.slice(), 'AES-GCM', false, [usage]);
}

export const webCrypto: CryptoProvider = {
  getRandomBytes,

  async encrypt(key, plaintext, associatedData) {
    const nonce = getRandomBytes(NONCE_LENGTH);
    const ciphertext = await crypto.subtle.encrypt(
      { name: 'AES-GCM', iv: nonce, additionalData: associatedData.slice() },
      await importAesKey(key, 'encrypt'),
      plaintext.slice(),
    );
    const sealed = new Uint8Array(NONCE_LENGTH + ciphertext.byteLength);
    sealed.set(nonce);
    sealed.set(new Uint8Array(ciphertext), NONCE_LENGTH);
    return sealed;
  },

  async decrypt(key, sealed, associatedData) {
    if (sealed.length < NONCE_LENGTH + TAG_LENGTH) {
      return null;
    }
    const aesKey = await importAesKey(key, 'decrypt');
    const nonce = sealed.slice(0, NONCE_LENGTH);
    return crypto.subtle
      .decrypt(
        { name: 'AES-GCM', iv: nonce, additionalData: associatedData.slice() },
        aesKey,
        sealed.slice(NONCE_LENGTH),
      )
      .then(
        plaintext => new Uint8Array(plaintext),
        () => null,
      );
  },

  deriveArgon2id(password, salt, parameters) {
    const request: Argon2Request = { password, salt, parameters };
    const { port1, port2 } = new MessageChannel();
    argon2Worker.postMessage(request, [port2]);
    return new Promise((resolve, reject) => {
      port1.onmessage = ({ data }: MessageEvent<Uint8Array | Error>) =>
        data instanceof Uint8Array ? resolve(data) : reject(data);
    });
  },

  async deriveHkdf(keyMaterial, salt, info) {
    const key = await crypto.subtle.deriveBits(
      { name: 'HKDF', hash: 'SHA-256', salt: salt.slice(), info: info.slice() },
      await crypto.subtle.importKey('raw', keyMaterial.slice(), 'HKDF', false, [
        'deriveBits',
      ]),
      KEY_LENGTH * 8,
    );
    return new Uint8Array(key);
  },
};
