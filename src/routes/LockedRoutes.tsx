import { AppMark } from '../components/AppMark';
import { Screen } from '../components/Screen';
import type { VaultStatus } from '../core/vault/types';
import { NavigationRoot } from './NavigationRoot';

export function LockedRoutes(_: { vaultStatus: VaultStatus }) {
  return (
    <NavigationRoot>
      <Screen>
        <AppMark />
      </Screen>
    </NavigationRoot>
  );
}
