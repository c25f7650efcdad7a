import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { createVaultSettingsStore } from '../core/settings/settingsStore';
import { DEFAULT_VAULT_SETTINGS, type VaultSettings } from '../models/settings';
import type { ThunkContext, VaultThunk } from './store';

export const settingsSlice = createSlice({
  name: 'settings',
  initialState: DEFAULT_VAULT_SETTINGS,
  reducers: {
    settingsChanged: (
      state,
      action: PayloadAction<Partial<VaultSettings>>,
    ) => ({
      ...state,
      ...action.payload,
    }),
  },
});

const { settingsChanged } = settingsSlice.actions;

function getSettingsStore({ services, session }: ThunkContext) {
  return createVaultSettingsStore(services.settingsStorage, session.vaultId);
}

export function loadSettings(): VaultThunk<Promise<void>> {
  return async (dispatch, _, context) => {
    dispatch(settingsChanged(await getSettingsStore(context).read()));
  };
}

/** Shows `changes` at once, and reverts them if they cannot be stored. */
export function updateSettings(
  changes: Partial<VaultSettings>,
): VaultThunk<Promise<void>> {
  return async (dispatch, getState, context) => {
    if (context.session.signal.aborted) {
      return;
    }
    const previous = getState().settings;
    dispatch(settingsChanged(changes));
    try {
      await getSettingsStore(context).write(getState().settings);
    } catch (error) {
      dispatch(settingsChanged(previous));
      throw error;
    }
  };
}
