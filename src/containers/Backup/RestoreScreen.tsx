import type { VaultScreenProps } from '../../routes/vaultStack';
import { MergeSteps } from './MergeSteps';
import { OpenBackupSteps } from './OpenBackupSteps';

export function RestoreScreen({ navigation }: VaultScreenProps<'Restore'>) {
  return (
    <OpenBackupSteps onLeave={navigation.goBack}>
      {backup => (
        <MergeSteps
          backup={backup}
          onCancel={navigation.goBack}
          onDone={navigation.goBack}
        />
      )}
    </OpenBackupSteps>
  );
}
