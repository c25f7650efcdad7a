import type { VaultAccess } from '../reducers/vaultAccess';
import { createRequiredContext } from './createRequiredContext';

export const [VaultAccessContext, useVaultAccess] =
  createRequiredContext<VaultAccess>('VaultAccessContext');
