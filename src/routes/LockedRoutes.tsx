import {
  createNativeStackNavigator,
  type NativeStackScreenProps,
} from '@react-navigation/native-stack';
import { useState } from 'react';

import { SetupRestoreScreen } from '../containers/Backup/SetupRestoreScreen';
import { FaultScreen } from '../containers/Lock/FaultScreen';
import { LockScreen } from '../containers/Lock/LockScreen';
import { CreatePasscodeScreen } from '../containers/Onboarding/CreatePasscodeScreen';
import { WelcomeScreen } from '../containers/Onboarding/WelcomeScreen';
import type { FaultResult, VaultStatus } from '../core/vault/types';
import { useVaultAccess } from '../hooks/useVaultAccess';
import { NavigationRoot } from './NavigationRoot';
import { NO_SWIPE_BACK, STACK_OPTIONS } from './screenOptions';

type LockedRouteParams = {
  Welcome: undefined;
  CreatePasscode: undefined;
  Lock: undefined;
  Fault: undefined;
  SetupRestore: undefined;
};

export type LockedScreenProps<Name extends keyof LockedRouteParams> =
  NativeStackScreenProps<LockedRouteParams, Name>;

const Stack = createNativeStackNavigator<LockedRouteParams>();

/** Every screen that is shown while no vault is open. */
export function LockedRoutes({ vaultStatus }: { vaultStatus: VaultStatus }) {
  const { lock } = useVaultAccess();
  // Some faults, such as a full disk, show only when a passcode is tried.
  const [attemptFault, setAttemptFault] = useState<FaultResult | null>(null);
  const state = attemptFault ?? vaultStatus;

  async function refreshStatus() {
    await lock();
    setAttemptFault(null);
  }

  return (
    <NavigationRoot>
      <Stack.Navigator screenOptions={STACK_OPTIONS}>
        {state.status === 'needsSetup' && (
          <>
            <Stack.Screen name="Welcome" component={WelcomeScreen} />
            <Stack.Screen name="CreatePasscode">
              {({ navigation }) => (
                <CreatePasscodeScreen
                  onFault={setAttemptFault}
                  onLeave={navigation.goBack}
                />
              )}
            </Stack.Screen>
          </>
        )}
        {state.status === 'locked' && (
          <Stack.Screen name="Lock">
            {() => (
              <LockScreen
                initialLockoutSeconds={state.lockoutSeconds}
                onFault={setAttemptFault}
              />
            )}
          </Stack.Screen>
        )}
        {state.status === 'fault' && (
          <Stack.Screen name="Fault">
            {({ navigation }) => (
              <FaultScreen
                fault={state.fault}
                onRetry={refreshStatus}
                onRestore={() => navigation.navigate('SetupRestore')}
              />
            )}
          </Stack.Screen>
        )}
        {state.status !== 'locked' && (
          <Stack.Screen
            name="SetupRestore"
            navigationKey={state.status}
            options={NO_SWIPE_BACK}
          >
            {({ navigation }) => (
              <SetupRestoreScreen
                mustErase={state.status === 'fault'}
                onFault={fault => {
                  navigation.goBack();
                  setAttemptFault(fault);
                }}
                onLeave={navigation.goBack}
              />
            )}
          </Stack.Screen>
        )}
      </Stack.Navigator>
    </NavigationRoot>
  );
}
