import type { VaultSession } from '../core/vault/types';
import { createRequiredContext } from './createRequiredContext';

export const [VaultSessionContext, useVaultSession] =
  createRequiredContext<VaultSession>('VaultSessionContext');
