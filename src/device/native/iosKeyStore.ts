import {
  ACCESS_CONTROL,
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  type GetOptions,
  type SetOptions,
} from 'react-native-keychain';
import { fromByteArray, toByteArray } from 'react-native-quick-base64';

import { deviceModule } from '../../../modules/clasp-device';
import type { BiometricKeyResult, KeyStore } from '../keyStore';
import { toBiometricFailure } from './biometricFailure';

const ACCOUNT = 'clasp';
const DEVICE_SECRET = { service: 'clasp.deviceSecret' };
const BIOMETRIC_KEY = { service: 'clasp.biometricKey' };

/** The library resolves false only for errSecItemNotFound. */
async function readItem(options: GetOptions) {
  const item = await getGenericPassword(options);
  return item ? toByteArray(item.password) : null;
}

async function writeItem(bytes: Uint8Array, options: SetOptions) {
  await setGenericPassword(ACCOUNT, fromByteArray(bytes), options);
}

async function deleteItem(options: { service: string }) {
  await resetGenericPassword(options);
}

async function readBiometricItem(title: string): Promise<BiometricKeyResult> {
  try {
    const key = await readItem({
      ...BIOMETRIC_KEY,
      authenticationPrompt: { title },
    });
    return key ? { status: 'success', key } : { status: 'unavailable' };
  } catch (error) {
    return { status: toBiometricFailure(error) };
  }
}

export const iosKeyStore: KeyStore = {
  readDeviceSecret: () => readItem(DEVICE_SECRET),
  writeDeviceSecret: secret =>
    writeItem(secret, {
      ...DEVICE_SECRET,
      accessible: ACCESSIBLE.WHEN_UNLOCKED_THIS_DEVICE_ONLY,
    }),
  deleteDeviceSecret: () => deleteItem(DEVICE_SECRET),

  getBiometricKind: () => deviceModule.getBiometricKind(),
  writeBiometricKey: key =>
    writeItem(key, {
      ...BIOMETRIC_KEY,
      accessControl: ACCESS_CONTROL.BIOMETRY_CURRENT_SET,
      accessible: ACCESSIBLE.WHEN_PASSCODE_SET_THIS_DEVICE_ONLY,
    }),
  async readBiometricKey({ title }) {
    const result = await readBiometricItem(title);
    // The keychain reports a lockout as an ordinary authentication failure.
    const isLockedOut =
      result.status === 'unavailable' &&
      (await deviceModule.isBiometryLockedOut());
    return isLockedOut ? { status: 'lockedOut' } : result;
  },
  deleteBiometricKey: () => deleteItem(BIOMETRIC_KEY),
};
