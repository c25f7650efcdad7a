import {
  createSnapshotPublisher,
  enqueueSnapshotTask,
} from '../core/snapshots/snapshotPublisher';
import { createWidgetSnapshot } from '../core/snapshots/widgetSnapshot';
import type { TaskStorage } from '../core/vault/types';
import type { SnapshotKind } from '../device/extensions';
import type { Login } from '../models/logins';
import type { WidgetChoice } from '../models/widgets';
import { updateExtensions } from './extensionsSlice';
import { createRecordsSelector } from './recordSelectors';
import { waitForCommits } from './recordThunks';
import { updateSettings } from './settingsSlice';
import type { VaultState, VaultThunk } from './store';
import { selectChosenCards } from './widgetSelectors';

type Publisher = ReturnType<typeof createSnapshotPublisher>;

const selectLogins = createRecordsSelector(['login']);

/** Null while AutoFill is off. */
export function selectAutofillLogins(state: VaultState): Login[] | null {
  return state.settings.autofillEnabled ? selectLogins(state) : null;
}

/** Reads the store when its turn in the snapshot queue comes. */
type SnapshotTask = (publisher: Publisher) => VaultThunk<Promise<void>>;

function enqueueTask(
  storage: TaskStorage,
  kind: SnapshotKind,
  task: SnapshotTask,
): VaultThunk<Promise<void>> {
  return (dispatch, _, { services, session }) =>
    enqueueSnapshotTask(() =>
      dispatch(
        task(createSnapshotPublisher(services, session.vaultId, storage, kind)),
      ),
    );
}

/**
 * A lock waits for `task` before it empties the store, so a change made just
 * before the lock is still published. After a lock this does nothing.
 */
function runSnapshotTask(
  kind: SnapshotKind,
  task: SnapshotTask,
): VaultThunk<Promise<void>> {
  return async (dispatch, _, { session }) => {
    if (!session.signal.aborted) {
      await session.runBeforeClose(storage =>
        dispatch(enqueueTask(storage, kind, task)),
      );
    }
  };
}

const publishWidgets: SnapshotTask = publisher => async (_, getState) => {
  const chosenCards = selectChosenCards(getState());
  if (chosenCards.length === 0) {
    return publisher.remove();
  }
  if (!(await publisher.hasUsableKey())) {
    await publisher.createKey();
  }
  await publisher.publish(await createWidgetSnapshot(chosenCards));
};

/** A new key would open to whoever enrolled, so only the owner makes one. */
const disableInvalidatedAutofill: SnapshotTask =
  publisher => async dispatch => {
    await publisher.remove();
    await dispatch(updateExtensions({ wasAutofillInvalidated: true }));
    await dispatch(updateSettings({ autofillEnabled: false }));
  };

const publishLogins: SnapshotTask =
  publisher =>
  async (dispatch, getState, { session }) => {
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
    await cacheLoginEntries(logins, session.signal);
    await publisher.publish(createAutofillSnapshot(logins));
  };

export function syncWidgetSnapshot(): VaultThunk<Promise<void>> {
  return runSnapshotTask('widgets', publishWidgets);
}

export function syncAutofillSnapshot(): VaultThunk<Promise<void>> {
  return runSnapshotTask('autofill', publishLogins);
}

/** For a lock, whose last commits end when no screen is left to publish them. */
export function syncSnapshotsAfterCommits(): VaultThunk<Promise<void>> {
  return (dispatch, getState, { session }) =>
    session.runBeforeClose(async storage => {
      const { records } = getState();
      await dispatch(waitForCommits());
      if (getState().records !== records) {
        await Promise.allSettled([
          dispatch(enqueueTask(storage, 'widgets', publishWidgets)),
          dispatch(enqueueTask(storage, 'autofill', publishLogins)),
        ]);
      }
    });
}

/** Turns AutoFill off if a new biometric enrollment has invalidated its key. */
export function checkAutofillKey(): VaultThunk<Promise<void>> {
  return runSnapshotTask(
    'autofill',
    publisher => async (dispatch, getState) => {
      const isEnabled = getState().settings.autofillEnabled;
      if (isEnabled && !(await publisher.hasUsableKey())) {
        await dispatch(disableInvalidatedAutofill(publisher));
      }
    },
  );
}

/** The setting changes only once the key is stored or the snapshot is gone. */
export function setAutofillEnabled(
  isEnabled: boolean,
): VaultThunk<Promise<void>> {
  return runSnapshotTask('autofill', publisher => async dispatch => {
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
