import { buildNote } from '../../test/builders/buildNote';
import { buildPaymentCard } from '../../test/builders/buildWalletRecords';
import { openVaultStore } from '../../test/support/openVaultStore';
import { readStoredVault } from '../../test/support/setUpVault';
import { readWidgetSnapshot } from '../core/snapshots/widgetSnapshot';
import { selectAllRecords } from './recordSelectors';
import { commitRecords, updateRecord } from './recordThunks';
import { saveWidgetChoice, syncWidgetSnapshot } from './snapshotThunks';

const note = buildNote();

async function lockDuringUpdates() {
  const vault = await openVaultStore({ records: [note] });
  const updates = [{ favourite: true }, { pinned: true }, { palette: 7 }].map(
    fields => vault.store.dispatch(updateRecord(note, fields)),
  );
  await Promise.all([...updates, vault.access.lock()]);
  return vault;
}

test('a lock keeps every commit that was queued before it', async () => {
  const { services } = await lockDuringUpdates();
  expect((await readStoredVault(services)).records).toMatchObject([
    { favourite: true, pinned: true, palette: 7 },
  ]);
});

test('commits that end during a lock leave nothing in the store', async () => {
  const { store } = await lockDuringUpdates();
  expect(selectAllRecords(store.getState())).toEqual([]);
});

test('a commit that ends during a lock reaches the widget snapshot', async () => {
  const card = buildPaymentCard();
  const { store, access, services } = await openVaultStore({ records: [card] });
  await store.dispatch(
    saveWidgetChoice({ recordId: card.id, display: 'full' }),
  );
  await store.dispatch(syncWidgetSnapshot());
  await Promise.all([
    store.dispatch(commitRecords({ deleteRecordIds: [card.id] })),
    access.lock(),
  ]);
  expect(await readWidgetSnapshot(services)).toBeNull();
});
