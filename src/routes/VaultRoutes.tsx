import { useState } from 'react';

import { useOpenRequestedRecord } from '../hooks/useRecordRequest';
import { useReminderSync } from '../hooks/useReminderSync';
import { useSnapshotSync } from '../hooks/useSnapshotSync';
import { useVaultStore } from '../hooks/useVaultStore';
import { useOpenRequestedWidgetSettings } from '../hooks/useWidgetSettingsRequest';
import type { StartRoute } from '../reducers/vaultAccess';
import { backupRoutes } from './backupRoutes';
import { documentRoutes } from './documentRoutes';
import { extensionRoutes } from './extensionRoutes';
import { HomeTabs } from './HomeTabs';
import { loginRoutes } from './loginRoutes';
import { NavigationRoot } from './NavigationRoot';
import { noteRoutes } from './noteRoutes';
import { STACK_OPTIONS } from './screenOptions';
import { searchRoutes } from './searchRoutes';
import { settingsRoutes } from './settingsRoutes';
import { VaultStack } from './vaultStack';
import { walletRoutes } from './walletRoutes';

/** Work that runs for as long as a vault is open, whichever screen shows. */
function VaultEffects() {
  useReminderSync();
  useSnapshotSync();
  useOpenRequestedRecord();
  useOpenRequestedWidgetSettings();
  return null;
}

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
      <VaultStack.Navigator screenOptions={STACK_OPTIONS}>
        <VaultStack.Screen name="Home" component={HomeTabs} />
        {walletRoutes}
        {loginRoutes}
        {documentRoutes}
        {noteRoutes}
        {searchRoutes}
        {settingsRoutes}
        {extensionRoutes}
        {backupRoutes}
      </VaultStack.Navigator>
      <VaultEffects />
    </NavigationRoot>
  );
}
