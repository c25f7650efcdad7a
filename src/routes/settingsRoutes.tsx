import {
  BiometricOfferScreen,
  type BiometricOfferParams,
} from '../containers/Onboarding/BiometricOfferScreen';
import { VaultStack } from './vaultStack';

export type SettingsRouteParams = {
  BiometricOffer: BiometricOfferParams;
};

export const settingsRoutes = (
  <>
    <VaultStack.Screen name="BiometricOffer" component={BiometricOfferScreen} />
  </>
);
