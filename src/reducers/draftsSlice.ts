import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { VaultThunk } from './store';

const DRAFTS_ENTRY_NAME = 'drafts';

/** An open editor's unsaved values, and the route that reopens it. */
interface Draft {
  route: { key: string; name: string; params?: object };
  recordId: string;
  values: object;
}

type DraftsByRouteKey = Record<string, Draft>;

export const draftsSlice = createSlice({
  name: 'drafts',
  initialState: {} as DraftsByRouteKey,
  reducers: {
    draftsLoaded: (_, action: PayloadAction<DraftsByRouteKey>) =>
      action.payload,
    draftChanged(state, action: PayloadAction<Draft>) {
      state[action.payload.route.key] = action.payload;
    },
    draftRemoved(state, action: PayloadAction<string>) {
      delete state[action.payload];
    },
  },
});

const { draftsLoaded, draftRemoved } = draftsSlice.actions;
export const { draftChanged } = draftsSlice.actions;

export function loadDrafts(): VaultThunk<Promise<void>> {
  return async (dispatch, _, { session }) => {
    const drafts = await session.readEntry<DraftsByRouteKey>(DRAFTS_ENTRY_NAME);
    dispatch(draftsLoaded(drafts ?? {}));
  };
}

/** Writes the drafts, encrypted, to their vault. */
export function persistDrafts(): VaultThunk<Promise<void>> {
  return async (_, getState, { session }) => {
    const { drafts } = getState();
    const hasDrafts = Object.keys(drafts).length > 0;
    try {
      await session.writeEntry(DRAFTS_ENTRY_NAME, hasDrafts ? drafts : null);
    } catch {
      // A draft must never block typing or locking. Save reports the fault.
    }
  };
}

export function discardDraft(routeKey: string): VaultThunk<Promise<void>> {
  return async (dispatch, getState) => {
    if (getState().drafts[routeKey]) {
      dispatch(draftRemoved(routeKey));
      await dispatch(persistDrafts());
    }
  };
}
