import { BackupScreen } from '../containers/Backup/BackupScreen';
import { FinishRestoreScreen } from '../containers/Backup/FinishRestoreScreen';
import { RestoreScreen } from '../containers/Backup/RestoreScreen';
import { VaultStack } from './vaultStack';

export type BackupRouteParams = {
  Backup: undefined;
  Restore: undefined;
  FinishRestore: undefined;
};

export const backupRoutes = (
  <>
    <VaultStack.Screen name="Backup" component={BackupScreen} />
    <VaultStack.Screen name="Restore" component={RestoreScreen} />
    <VaultStack.Screen
      name="FinishRestore"
      component={FinishRestoreScreen}
      options={{ gestureEnabled: false }}
    />
  </>
);
