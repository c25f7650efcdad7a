import { useState } from 'react';

import { useVaultStore } from '../hooks/useVaultStore';
import type { StartRoute } from '../reducers/vaultAccess';
import { documentRoutes } from './documentRoutes';
import { HomeTabs } from './HomeTabs';
import { loginRoutes } from './loginRoutes';
import { NavigationRoot } from './NavigationRoot';
import { noteRoutes } from './noteRoutes';
import { settingsRoutes } from './settingsRoutes';
import { VaultStack } from './vaultStack';
import { walletRoutes } from './walletRoutes';

/** Every screen of an unlocked vault. Editors that have a draft reopen. */
export function VaultRoutes({ startRoutes }: { startRoutes: StartRoute[] }) {
  const store = useVaultStore();
  const [initialState] = useState(() => ({
    routes: [
      { name: 'Home' },
      ...Object.values(store.getState().drafts).map(draft => draft.route),
      ...startRoutes,
    ],
  }));

  return (
    <NavigationRoot initialState={initialState}>
      <VaultStack.Navigator screenOptions={{ headerShown: false }}>
        <VaultStack.Screen name="Home" component={HomeTabs} />
        {walletRoutes}
        {loginRoutes}
        {documentRoutes}
        {noteRoutes}
        {settingsRoutes}
      </VaultStack.Navigator>
    </NavigationRoot>
  );
}
