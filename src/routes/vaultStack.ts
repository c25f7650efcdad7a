import {
  createNativeStackNavigator,
  type NativeStackNavigationOptions,
  type NativeStackScreenProps,
} from '@react-navigation/native-stack';

import type { BackupRouteParams } from './backupRoutes';
import type { DocumentRouteParams } from './documentRoutes';
import type { ExtensionRouteParams } from './extensionRoutes';
import type { LoginRouteParams } from './loginRoutes';
import type { NoteRouteParams } from './noteRoutes';
import type { SearchRouteParams } from './searchRoutes';
import type { SettingsRouteParams } from './settingsRoutes';
import type { WalletRouteParams } from './walletRoutes';

/** Route parameters hold ids and options only, never a key or a secret. */
type VaultRouteParams = {
  Home: undefined;
} & WalletRouteParams &
  LoginRouteParams &
  DocumentRouteParams &
  NoteRouteParams &
  SearchRouteParams &
  SettingsRouteParams &
  ExtensionRouteParams &
  BackupRouteParams;

export type VaultScreenProps<Name extends keyof VaultRouteParams> =
  NativeStackScreenProps<VaultRouteParams, Name>;

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- React Navigation's documented way to type useNavigation.
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- Merges into the library's interface.
    interface RootParamList extends VaultRouteParams {}
  }
}

export const VaultStack = createNativeStackNavigator<VaultRouteParams>();

/** Not a native modal, which on iOS would cover sheets and toasts. */
export const SLIDE_UP: NativeStackNavigationOptions = {
  animation: 'slide_from_bottom',
};
