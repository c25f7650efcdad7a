import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { WidgetChoice } from '../models/widgets';
import type { VaultThunk } from './store';

const ENTRY_NAME = 'extensions';

/** Stored encrypted in each vault. */
interface ExtensionsState {
  /** A choice outlives its card, so that a restored card returns to its widget. */
  widgetChoices: WidgetChoice[];
  /** Whether AutoFill is off because its key stopped working. */
  wasAutofillInvalidated: boolean;
}

const initialState: ExtensionsState = {
  widgetChoices: [],
  wasAutofillInvalidated: false,
};

export const extensionsSlice = createSlice({
  name: 'extensions',
  initialState,
  reducers: {
    extensionsChanged: (
      state,
      action: PayloadAction<Partial<ExtensionsState>>,
    ) => ({ ...state, ...action.payload }),
  },
});

const { extensionsChanged } = extensionsSlice.actions;

export function loadExtensions(): VaultThunk<Promise<void>> {
  return async (dispatch, _, { session }) => {
    const stored = await session.readEntry<ExtensionsState>(ENTRY_NAME);
    dispatch(extensionsChanged(stored ?? {}));
  };
}

/** Shows `changes` once they are committed. */
export function updateExtensions(
  changes: Partial<ExtensionsState>,
): VaultThunk<Promise<void>> {
  return async (dispatch, getState, { session }) => {
    const nextState = { ...getState().extensions, ...changes };
    await session.writeEntry(ENTRY_NAME, nextState);
    dispatch(extensionsChanged(changes));
  };
}
