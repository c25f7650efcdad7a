import { deviceModule, getKeystoreModule } from '../../../modules/clasp-device';
import type { KeyStore } from '../keyStore';
import { toBiometricFailure } from './biometricFailure';

/**
 * react-native-keychain is not used on Android: its biometric key accepts the
 * phone's PIN and survives a new enrolment, and a failed read can replace a key.
 */
export function createAndroidKeyStore(): KeyStore {
  const keystore = getKeystoreModule();

  return {
    readDeviceSecret: () => keystore.readDeviceSecret(),
    writeDeviceSecret: secret => keystore.writeDeviceSecret(secret),
    deleteDeviceSecret: () => keystore.deleteDeviceSecret(),

    getBiometricKind: () => deviceModule.getBiometricKind(),
    writeBiometricKey: key => keystore.writeBiometricKey(key),
    async readBiometricKey({ title, cancelLabel }) {
      try {
        const key = await keystore.readBiometricKey(title, cancelLabel);
        return { status: 'success', key };
      } catch (error) {
        return { status: toBiometricFailure(error) };
      }
    },
    deleteBiometricKey: () => keystore.deleteBiometricKey(),
  };
}
