import { reconcileReminders } from '../core/reminders/reconcileReminders';
import { selectExpiringRecords } from './reminderSelectors';
import { permissionAnswered, remindersReconciled } from './remindersSlice';
import { updateSettings } from './settingsSlice';
import type { VaultThunk } from './store';

export function syncReminders(): VaultThunk<Promise<void>> {
  return async (dispatch, getState, { services, session }) => {
    // A closed vault's state is empty, which would cancel all its reminders.
    if (session.signal.aborted) {
      return;
    }
    const state = getState();
    const records = state.settings.remindersEnabled
      ? selectExpiringRecords(state)
      : [];
    const status = await reconcileReminders(services, session.vaultId, records);
    dispatch(remindersReconciled(status));
  };
}

export function enableReminders(): VaultThunk<Promise<void>> {
  return async (dispatch, _, { services }) => {
    // Android reports `denied` before the first request, so no status is read.
    const answer = await services.notifications.permission.request();
    dispatch(permissionAnswered(answer));
    await dispatch(updateSettings({ remindersEnabled: answer === 'granted' }));
  };
}
