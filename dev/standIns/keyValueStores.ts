import { del, get, set } from 'idb-keyval';

import type { KeyStore } from '../../src/device/keyStore';
import type { SettingsStorage } from '../../src/device/settingsStorage';
import { getDeviceState } from '../device/deviceState';

const DEVICE_SECRET_KEY = 'keyStore:deviceSecret';
const BIOMETRIC_KEY = 'keyStore:biometricKey';

export const settingsStorage: SettingsStorage = {
  getItem: async key => (await get<string>(`setting:${key}`)) ?? null,
  setItem: (key, value) => set(`setting:${key}`, value),
  removeItem: key => del(`setting:${key}`),
};

export const keyStore: KeyStore = {
  async readDeviceSecret() {
    if (getDeviceState().isDeviceKeyUnreadable) {
      throw new Error('readDeviceSecret failed: isDeviceKeyUnreadable is set');
    }
    return (await get<Uint8Array>(DEVICE_SECRET_KEY)) ?? null;
  },
  writeDeviceSecret: secret => set(DEVICE_SECRET_KEY, secret.slice()),
  deleteDeviceSecret: () => del(DEVICE_SECRET_KEY),
  getBiometricKind: async () => getDeviceState().biometricKind,
  writeBiometricKey: key => set(BIOMETRIC_KEY, key.slice()),
  async readBiometricKey() {
    const { biometricKind, biometricResult } = getDeviceState();
    const key = await get<Uint8Array>(BIOMETRIC_KEY);
    if (!key || !biometricKind) {
      return { status: 'unavailable' };
    }
    return biometricResult === 'success'
      ? { status: 'success', key }
      : { status: biometricResult };
  },
  deleteBiometricKey: () => del(BIOMETRIC_KEY),
};
