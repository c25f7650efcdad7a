import { useEffect, useMemo, useState } from 'react';

import { createDeviceSettingsStore } from '../core/settings/settingsStore';
import type { SettingsStorage } from '../device/settingsStorage';
import type { DeviceSettings } from '../models/settings';
import { createRequiredContext } from './createRequiredContext';

interface DeviceSettingsValue {
  deviceSettings: DeviceSettings;
  updateDeviceSettings(changes: Partial<DeviceSettings>): Promise<void>;
}

export const [DeviceSettingsContext, useDeviceSettings] =
  createRequiredContext<DeviceSettingsValue>('DeviceSettingsContext');

/** Provides DeviceSettingsContext's value. Null until the settings are read. */
export function useStoredDeviceSettings(
  storage: SettingsStorage,
): DeviceSettingsValue | null {
  const store = useMemo(() => createDeviceSettingsStore(storage), [storage]);
  const [deviceSettings, setDeviceSettings] = useState<DeviceSettings | null>(
    null,
  );

  useEffect(() => {
    void store.read().then(setDeviceSettings);
  }, [store]);

  return useMemo(
    () =>
      deviceSettings && {
        deviceSettings,
        async updateDeviceSettings(changes) {
          const updated = { ...deviceSettings, ...changes };
          await store.write(updated);
          setDeviceSettings(updated);
        },
      },
    [deviceSettings, store],
  );
}
