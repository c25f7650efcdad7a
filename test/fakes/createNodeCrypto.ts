import {
  createCipheriv,
  createDecipheriv,
  hkdfSync,
  randomBytes,
} from 'node:crypto';

import { argon2id } from 'hash-wasm';

import { createCryptoProvider } from '../../src/device/adapters/nodeApiCrypto';
import type { CryptoProvider } from '../../src/device/crypto';

const MINIMUM_ARGON2_MEMORY_KIB = 8;

/** The phone's adapter over node:crypto. Node 20 has no Argon2 of its own. */
export function createNodeCrypto({
  hasRealArgon2Cost = false,
} = {}): CryptoProvider {
  return createCryptoProvider({
    createCipheriv,
    createDecipheriv,
    hkdfSync,
    randomBytes,
    argon2(_algorithm, parameters, callback) {
      argon2id({
        password: parameters.message,
        salt: parameters.nonce,
        memorySize: hasRealArgon2Cost
          ? parameters.memory
          : MINIMUM_ARGON2_MEMORY_KIB,
        iterations: parameters.passes,
        parallelism: parameters.parallelism,
        hashLength: parameters.tagLength,
        outputType: 'binary',
      }).then(
        key => callback(null, key),
        (error: Error) => callback(error, new Uint8Array(0)),
      );
    },
  });
}
