export const VAULT_IDS = ['main', 'decoy'] as const;

export type VaultId = (typeof VAULT_IDS)[number];
