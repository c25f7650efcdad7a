import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { ReconcileStatus } from '../core/reminders/reconcileReminders';

interface RemindersState {
  status: ReconcileStatus;
  /** Whether this session's last permission request was refused. */
  wasRefused: boolean;
}

const initialState: RemindersState = { status: 'success', wasRefused: false };

export const remindersSlice = createSlice({
  name: 'reminders',
  initialState,
  reducers: {
    remindersReconciled(state, action: PayloadAction<ReconcileStatus>) {
      state.status = action.payload;
    },
    permissionAnswered(state, action: PayloadAction<'granted' | 'denied'>) {
      state.wasRefused = action.payload === 'denied';
      state.status = state.wasRefused ? 'permissionDenied' : 'success';
    },
  },
});

export const { remindersReconciled, permissionAnswered } =
  remindersSlice.actions;
