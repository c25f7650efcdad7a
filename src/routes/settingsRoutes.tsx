import {
  BiometricOfferScreen,
  type BiometricOfferParams,
} from '../containers/Onboarding/BiometricOfferScreen';
import { ClearDecoyScreen } from '../containers/Settings/ClearDecoyScreen';
import { DecoyScreen } from '../containers/Settings/DecoyScreen';
import { EnableBiometricsScreen } from '../containers/Settings/EnableBiometricsScreen';
import { ReplacePasscodeSteps } from '../containers/Settings/ReplacePasscodeSteps';
import { WipeScreen } from '../containers/Settings/WipeScreen';
import { VaultStack } from './vaultStack';

export type SettingsRouteParams = {
  BiometricOffer: BiometricOfferParams;
  ChangePasscode: undefined;
  EnableBiometrics: undefined;
  Decoy: undefined;
  SetDecoy: undefined;
  ClearDecoy: undefined;
  Wipe: undefined;
};

export const settingsRoutes = (
  <>
    <VaultStack.Screen name="BiometricOffer" component={BiometricOfferScreen} />
    <VaultStack.Screen name="ChangePasscode">
      {() => <ReplacePasscodeSteps operation="changePasscode" />}
    </VaultStack.Screen>
    <VaultStack.Screen
      name="EnableBiometrics"
      component={EnableBiometricsScreen}
    />
    <VaultStack.Screen name="Decoy" component={DecoyScreen} />
    <VaultStack.Screen name="SetDecoy">
      {() => <ReplacePasscodeSteps operation="setDecoyPasscode" />}
    </VaultStack.Screen>
    <VaultStack.Screen name="ClearDecoy" component={ClearDecoyScreen} />
    <VaultStack.Screen name="Wipe" component={WipeScreen} />
  </>
);
