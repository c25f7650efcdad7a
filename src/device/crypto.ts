export const NONCE_LENGTH = 12;
export const TAG_LENGTH = 16;
export const KEY_LENGTH = 32;

export interface Argon2Parameters {
  memoryKib: number;
  passCount: number;
  parallelism: number;
}

export interface CryptoProvider {
  /** Reads the operating system's secure random source. */
  getRandomBytes(byteCount: number): Uint8Array;
  /** AES-256-GCM with a fresh random nonce. Returns nonce, ciphertext, tag. */
  encrypt(
    key: Uint8Array,
    plaintext: Uint8Array,
    associatedData: Uint8Array,
  ): Promise<Uint8Array>;
  /** Reverses `encrypt`. Returns null when `sealed` fails authentication. */
  decrypt(
    key: Uint8Array,
    sealed: Uint8Array,
    associatedData: Uint8Array,
  ): Promise<Uint8Array | null>;
  /** Returns KEY_LENGTH bytes, computed off the JavaScript thread. */
  deriveArgon2id(
    password: Uint8Array,
    salt: Uint8Array,
    parameters: Argon2Parameters,
  ): Promise<Uint8Array>;
  /** HKDF-SHA-256. Returns KEY_LENGTH bytes. */
  deriveHkdf(
    keyMaterial: Uint8Array,
    salt: Uint8Array,
    info: Uint8Array,
  ): Promise<Uint8Array>;
}
