import {
  KEY_LENGTH,
  NONCE_LENGTH,
  TAG_LENGTH,
  type CryptoProvider,
} from '../crypto';

const CIPHER_NAME = 'aes-256-gcm';
const CIPHER_OPTIONS = { authTagLength: TAG_LENGTH };

interface GcmOperation {
  setAAD(associatedData: Uint8Array): unknown;
  update(data: Uint8Array): Uint8Array;
  final(): Uint8Array;
}

/** The part of Node's crypto API that react-native-quick-crypto shares. */
interface NodeApiCrypto {
  randomBytes(byteCount: number): Uint8Array;
  createCipheriv(
    name: typeof CIPHER_NAME,
    key: Uint8Array,
    nonce: Uint8Array,
    options: typeof CIPHER_OPTIONS,
  ): GcmOperation & { getAuthTag(): Uint8Array };
  createDecipheriv(
    name: typeof CIPHER_NAME,
    key: Uint8Array,
    nonce: Uint8Array,
    options: typeof CIPHER_OPTIONS,
  ): GcmOperation & { setAuthTag(tag: Uint8Array): unknown };
  /** Node returns an ArrayBuffer, and quick-crypto a Buffer. */
  hkdfSync(
    digest: string,
    keyMaterial: Uint8Array,
    salt: Uint8Array,
    info: Uint8Array,
    byteCount: number,
  ): ArrayBuffer | Uint8Array;
  argon2(
    algorithm: 'argon2id',
    parameters: {
      message: Uint8Array;
      nonce: Uint8Array;
      /** In KiB. */
      memory: number;
      passes: number;
      parallelism: number;
      tagLength: number;
    },
    callback: (error: Error | null, key: Uint8Array) => void,
  ): void;
}

/** A Buffer's `slice` aliases its memory, so no Buffer leaves this adapter. */
function toPlainBytes(bytes: Uint8Array): Uint8Array {
  return new Uint8Array(bytes.buffer, bytes.byteOffset, bytes.byteLength);
}

export function createCryptoProvider(library: NodeApiCrypto): CryptoProvider {
  return {
    getRandomBytes: byteCount => toPlainBytes(library.randomBytes(byteCount)),

    async encrypt(key, plaintext, associatedData) {
      const nonce = library.randomBytes(NONCE_LENGTH);
      const cipher = library.createCipheriv(
        CIPHER_NAME,
        key,
        nonce,
        CIPHER_OPTIONS,
      );
      cipher.setAAD(associatedData);
      const tagOffset = NONCE_LENGTH + plaintext.length;
      const sealed = new Uint8Array(tagOffset + TAG_LENGTH);
      sealed.set(nonce);
      sealed.set(cipher.update(plaintext), NONCE_LENGTH);
      cipher.final();
      sealed.set(cipher.getAuthTag(), tagOffset);
      return sealed;
    },

    async decrypt(key, sealed, associatedData) {
      // quick-crypto accepts a short tag, so the length is checked here.
      const tagOffset = sealed.length - TAG_LENGTH;
      if (tagOffset < NONCE_LENGTH) {
        return null;
      }
      const decipher = library.createDecipheriv(
        CIPHER_NAME,
        key,
        sealed.subarray(0, NONCE_LENGTH),
        CIPHER_OPTIONS,
      );
      decipher.setAAD(associatedData);
      decipher.setAuthTag(sealed.subarray(tagOffset));
      const plaintext = decipher.update(
        sealed.subarray(NONCE_LENGTH, tagOffset),
      );
      try {
        decipher.final();
      } catch {
        return null;
      }
      return toPlainBytes(plaintext);
    },

    deriveArgon2id(password, salt, { memoryKib, passCount, parallelism }) {
      return new Promise((resolve, reject) => {
        library.argon2(
          'argon2id',
          {
            message: password,
            nonce: salt,
            memory: memoryKib,
            passes: passCount,
            parallelism,
            tagLength: KEY_LENGTH,
          },
          (error, key) => (error ? reject(error) : resolve(toPlainBytes(key))),
        );
      });
    },

    async deriveHkdf(keyMaterial, salt, info) {
      return new Uint8Array(
        library.hkdfSync('sha256', keyMaterial, salt, info, KEY_LENGTH),
      );
    },
  };
}
