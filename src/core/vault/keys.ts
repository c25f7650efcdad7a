import {
  KEY_LENGTH,
  NONCE_LENGTH,
  TAG_LENGTH,
  type Argon2Parameters,
  type CryptoProvider,
} from '../../device/crypto';
import type { KeyStore } from '../../device/keyStore';
import type { VaultId } from '../../models/vaultId';
import { concatBytes, encodeUtf8 } from '../bytes';
import { VaultFaultError } from './faults';
import { getAssociatedData } from './format';
import type { Header } from './header';

export const SALT_LENGTH = 16;
export const ARGON2_PARAMETERS: Argon2Parameters = {
  memoryKib: 64 * 1024,
  passCount: 3,
  parallelism: 1,
};

/** Wraps and unwraps either vault's data key under one passcode. */
export interface KeyWrapper {
  wrap(vaultId: VaultId, dataKey: Uint8Array): Promise<Uint8Array>;
  /** Returns null when the passcode is not that vault's. */
  unwrap(vaultId: VaultId): Promise<Uint8Array | null>;
}

export function createUnusedSlot(crypto: CryptoProvider): Uint8Array {
  return crypto.getRandomBytes(NONCE_LENGTH + KEY_LENGTH + TAG_LENGTH);
}

/** Awaits `operation`, then zeroes `key` whatever the outcome. */
export async function zeroKeyAfter<T>(
  key: Uint8Array,
  operation: Promise<T>,
): Promise<T> {
  try {
    return await operation;
  } finally {
    key.fill(0);
  }
}

/**
 * With `canCreate`, a missing secret is created. One that an earlier install
 * left is kept: under a new salt it yields unrelated keys.
 */
export async function loadDeviceSecret(
  { crypto, keyStore }: { crypto: CryptoProvider; keyStore: KeyStore },
  { canCreate }: { canCreate: boolean },
): Promise<Uint8Array> {
  try {
    let deviceSecret = await keyStore.readDeviceSecret();
    if (!deviceSecret && canCreate) {
      await keyStore.writeDeviceSecret(crypto.getRandomBytes(KEY_LENGTH));
      // Reading it back proves that it is stored before a key depends on it.
      deviceSecret = await keyStore.readDeviceSecret();
    }
    if (deviceSecret?.length !== KEY_LENGTH) {
      throw new Error(`deviceSecret is missing or not ${KEY_LENGTH} bytes`);
    }
    // A copy, because the caller zeroes it.
    return Uint8Array.from(deviceSecret);
  } catch (error) {
    throw new VaultFaultError(
      'deviceKeyUnreadable',
      `deviceSecret is unreadable: ${String(error)}`,
    );
  }
}

/** Runs Argon2id once, and keeps the derived key only while `action` runs. */
export async function withKeyWrapper<T>(
  {
    crypto,
    header,
    deviceSecret,
  }: { crypto: CryptoProvider; header: Header; deviceSecret: Uint8Array },
  passcode: string,
  action: (wrapper: KeyWrapper) => Promise<T>,
): Promise<T> {
  const passcodeBytes = encodeUtf8(passcode);
  const passcodeKey = await zeroKeyAfter(
    passcodeBytes,
    crypto.deriveArgon2id(passcodeBytes, header.salt, header.argon2),
  );
  const keyMaterial = concatBytes([passcodeKey, deviceSecret]);
  passcodeKey.fill(0);

  const deriveWrappingKey = (vaultId: VaultId) =>
    crypto.deriveHkdf(keyMaterial, header.salt, encodeUtf8(vaultId));

  const wrapper: KeyWrapper = {
    async wrap(vaultId, dataKey) {
      const wrappingKey = await deriveWrappingKey(vaultId);
      const associatedData = getAssociatedData(vaultId, 'dataKey');
      return zeroKeyAfter(
        wrappingKey,
        crypto.encrypt(wrappingKey, dataKey, associatedData),
      );
    },
    async unwrap(vaultId) {
      const wrappingKey = await deriveWrappingKey(vaultId);
      const slot = header.wrappedDataKeys[vaultId];
      const associatedData = getAssociatedData(vaultId, 'dataKey');
      return zeroKeyAfter(
        wrappingKey,
        crypto.decrypt(wrappingKey, slot, associatedData),
      );
    },
  };
  return zeroKeyAfter(keyMaterial, action(wrapper));
}
