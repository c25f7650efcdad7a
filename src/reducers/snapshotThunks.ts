import {
  createSnapshotPublisher,
  enqueueSnapshotTask,
} from '../core/snapshots/snapshotPublisher';
import { createWidgetSnapshot } from '../core/snapshots/widgetSnapshot';
import type { SnapshotKind } from '../device/extensions';
import type { Login } from '../models/logins';
import type { WidgetChoice } from '../models/widgets';
import { updateExtensions } from './extensionsSlice';
import { createRecordsSelector } from './recordSelectors';
import { updateSettings } from './settingsSlice';
import type { ThunkContext, VaultState, VaultThunk } from './store';
import { selectChosenCards } from './widgetSelectors';

type Publisher = ReturnType<typeof createSnapshotPublisher>;

const selectLogins = createRecordsSelector(['login']);

/** Null while AutoFill is off. */
export function selectAutofillLogins(state: VaultState): Login[] | null {
  return state.settings.autofillEnabled ? selectLogins(state) : null;
}

/**
 * Queues `task`. A lock waits for it before it empties the store, so a change
 * made just before the lock is still published. After a lock it does nothing.
 */
async function runSnapshotTask(
  { services, session }: ThunkContext,
  kind: SnapshotKind,
  task: (publisher: Publisher) => Promise<void>,
): Promise<void> {
  if (session.signal.aborted) {
    return;
  }
  await session.runBeforeClose(entries =>
    enqueueSnapshotTask(() =>
      task(createSnapshotPublisher(services, session.vaultId, entries, kind)),
    ),
  );
}

export function syncWidgetSnapshot(): VaultThunk<Promise<void>> {
  return (_, getState, context) =>
    runSnapshotTask(context, 'widgets', async publisher => {
      const chosenCards = selectChosenCards(getState());
      if (chosenCards.length === 0) {
        return publisher.remove();
      }
      if (!(await publisher.hasUsableKey())) {
        await publisher.createKey();
      }
      await publisher.publish(await createWidgetSnapshot(chosenCards));
    });
}

/** A new key would open to whoever enrolled, so only the owner makes one. */
function disableInvalidatedAutofill(
  publisher: Publisher,
): VaultThunk<Promise<void>> {
  return async dispatch => {
    await publisher.remove();
    await dispatch(updateExtensions({ wasAutofillInvalidated: true }));
    await dispatch(updateSettings({ autofillEnabled: false }));
  };
}

/** Turns AutoFill off if a new biometric enrollment has invalidated its key. */
export function checkAutofillKey(): VaultThunk<Promise<void>> {
  return (dispatch, getState, context) =>
    runSnapshotTask(context, 'autofill', async publisher => {
      const isEnabled = getState().settings.autofillEnabled;
      if (isEnabled && !(await publisher.hasUsableKey())) {
        await dispatch(disableInvalidatedAutofill(publisher));
      }
    });
}

export function syncAutofillSnapshot(): VaultThunk<Promise<void>> {
  return (dispatch, getState, context) =>
    runSnapshotTask(context, 'autofill', async publisher => {
      const logins = selectAutofillLogins(getState());
      if (!logins) {
        return publisher.remove();
      }
      if (!(await publisher.hasUsableKey())) {
        return dispatch(disableInvalidatedAutofill(publisher));
      }
      // The suffix list and the IDNA tables are loaded on first use.
      const { cacheLoginEntries, createAutofillSnapshot } =
        await import('../core/snapshots/autofillSnapshot');
      await cacheLoginEntries(logins, context.session.signal);
      await publisher.publish(createAutofillSnapshot(logins));
    });
}

/** The setting changes only once the key is stored or the snapshot is gone. */
export function setAutofillEnabled(
  isEnabled: boolean,
): VaultThunk<Promise<void>> {
  return (dispatch, _, context) =>
    runSnapshotTask(context, 'autofill', async publisher => {
      if (isEnabled) {
        await publisher.createKey();
        await dispatch(updateExtensions({ wasAutofillInvalidated: false }));
      } else {
        await publisher.remove();
      }
      await dispatch(updateSettings({ autofillEnabled: isEnabled }));
    });
}

/** Adds `choice`, or puts it in the position of `replacedRecordId`'s. */
export function saveWidgetChoice(
  choice: WidgetChoice,
  replacedRecordId?: string,
): VaultThunk<Promise<void>> {
  return (dispatch, getState) => {
    const choices = getState().extensions.widgetChoices;
    const widgetChoices = replacedRecordId
      ? choices.map(other =>
          other.recordId === replacedRecordId ? choice : other,
        )
      : [...choices, choice];
    return dispatch(updateExtensions({ widgetChoices }));
  };
}

export function removeWidgetChoice(
  recordId: string,
): VaultThunk<Promise<void>> {
  return (dispatch, getState) => {
    const widgetChoices = getState().extensions.widgetChoices.filter(
      choice => choice.recordId !== recordId,
    );
    return dispatch(updateExtensions({ widgetChoices }));
  };
}
