import { createVaultAccess } from '../../src/reducers/vaultAccess';
import { createFakeServices } from '../fakes/createFakeServices';
import { MAIN_PASSCODE, setUpVault, type VaultOptions } from './setUpVault';

/** Unlocks a new vault without the screens, for tests of thunks. */
export async function openVaultStore({
  services = createFakeServices(),
  ...vaultOptions
}: VaultOptions & { services?: ReturnType<typeof createFakeServices> } = {}) {
  await setUpVault(services, vaultOptions);
  const access = createVaultAccess(services);
  const result = await access.manager.unlockWithPasscode(MAIN_PASSCODE);
  if (result.status === 'success') {
    await access.openVault(result.session);
  }
  const state = access.getState();
  if (state.status !== 'unlocked') {
    throw new Error(`the vault did not open: status is ${state.status}`);
  }
  return { services, access, store: state.store, session: state.session };
}
