import { BackupScreen } from '../containers/Backup/BackupScreen';
import { FinishRestoreScreen } from '../containers/Backup/FinishRestoreScreen';
import { RestoreScreen } from '../containers/Backup/RestoreScreen';
import { NO_SWIPE_BACK } from './screenOptions';
import { VaultStack } from './vaultStack';

export type BackupRouteParams = {
  Backup: undefined;
  Restore: undefined;
  FinishRestore: undefined;
};

export const backupRoutes = (
  <VaultStack.Group screenOptions={NO_SWIPE_BACK}>
    <VaultStack.Screen name="Backup" component={BackupScreen} />
    <VaultStack.Screen name="Restore" component={RestoreScreen} />
    <VaultStack.Screen name="FinishRestore" component={FinishRestoreScreen} />
  </VaultStack.Group>
);
