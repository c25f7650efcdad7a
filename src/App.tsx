import { useEffect, useState } from 'react';
import { useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';

import { ErrorBoundary } from './components/ErrorBoundary';
import { ThemeScope } from './components/ThemeScope';
import type { Services } from './device/services';
import {
  DeviceSettingsContext,
  useStoredDeviceSettings,
} from './hooks/useDeviceSettings';
import { ServicesContext } from './hooks/useServices';
import { VaultAccessContext } from './hooks/useVaultAccess';
import { createVaultAccess } from './reducers/vaultAccess';
import { RootRoutes } from './routes/RootRoutes';

/** The entry point supplies `services` and the safe-area context. */
export function App({ services }: { services: Services }) {
  const [access] = useState(() => createVaultAccess(services));
  const settings = useStoredDeviceSettings(services.settingsStorage);
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const theme = settings?.deviceSettings.theme ?? 'system';

  useEffect(() => access.start(), [access]);
  useEffect(() => services.display.setTheme(theme), [services, theme]);

  return (
    <GestureHandlerRootView style={{ flex: 1 }}>
      {/* The first screen has no text input to preload a keyboard for. */}
      <KeyboardProvider preload={false}>
        <ServicesContext value={access.services}>
          <VaultAccessContext value={access}>
            <ThemeScope colorScheme={theme === 'system' ? systemScheme : theme}>
              {settings && (
                <DeviceSettingsContext value={settings}>
                  <ErrorBoundary onError={() => void access.lock()}>
                    <RootRoutes />
                  </ErrorBoundary>
                </DeviceSettingsContext>
              )}
            </ThemeScope>
          </VaultAccessContext>
        </ServicesContext>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
