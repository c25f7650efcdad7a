import { useDispatch, useSelector, useStore } from 'react-redux';

import type { VaultState, VaultStore } from '../reducers/store';

export const useVaultDispatch = useDispatch.withTypes<VaultStore['dispatch']>();
export const useVaultSelector = useSelector.withTypes<VaultState>();
export const useVaultStore = useStore.withTypes<VaultStore>();
