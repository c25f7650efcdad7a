import {
  combineSlices,
  configureStore,
  createAction,
  type ThunkAction,
  type UnknownAction,
} from '@reduxjs/toolkit';

import type { VaultSession } from '../core/vault/types';
import type { Services } from '../device/services';
import { draftsSlice } from './draftsSlice';
import { extensionsSlice } from './extensionsSlice';
import { importsSlice } from './importsSlice';
import { recordsReducer } from './recordsReducer';
import { remindersSlice } from './remindersSlice';
import { settingsSlice } from './settingsSlice';

export interface ThunkContext {
  services: Services;
  session: VaultSession;
}

const sliceReducer = combineSlices(
  { records: recordsReducer },
  draftsSlice,
  settingsSlice,
  extensionsSlice,
  importsSlice,
  remindersSlice,
);

export type VaultState = ReturnType<typeof sliceReducer>;
export type VaultThunk<Result = void> = ThunkAction<
  Result,
  VaultState,
  ThunkContext,
  UnknownAction
>;

export const vaultClosed = createAction('vault/closed');

/**
 * Each unlock creates its own store, bound to its own session. Work that
 * outlives a lock therefore cannot reach the vault that is opened next.
 */
export function createVaultStore(context: ThunkContext) {
  return configureStore({
    reducer: (state: VaultState | undefined, action: UnknownAction) =>
      sliceReducer(vaultClosed.match(action) ? undefined : state, action),
    devTools: false,
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: { extraArgument: context },
        // Both checks walk every record on each action, and log values.
        immutableCheck: false,
        serializableCheck: false,
      }),
  });
}

export type VaultStore = ReturnType<typeof createVaultStore>;
