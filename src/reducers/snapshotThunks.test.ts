import assert from 'node:assert';
import { once } from 'node:events';
import { setTimeout } from 'node:timers/promises';

import { buildLogin } from '../../test/builders/buildLogin';
import { buildPaymentCard } from '../../test/builders/buildWalletRecords';
import { openVaultStore } from '../../test/support/openVaultStore';
import { DECOY_PASSCODE, MAIN_PASSCODE } from '../../test/support/setUpVault';
import { readWidgetSnapshot } from '../core/snapshots/widgetSnapshot';
import type { VaultRecord } from '../models/vaultRecord';
import { commitRecords } from './recordThunks';
import { loadVault } from './sessionThunks';
import {
  saveWidgetChoice,
  setAutofillEnabled,
  syncAutofillSnapshot,
  syncWidgetSnapshot,
} from './snapshotThunks';
import { createVaultStore, type VaultStore } from './store';

const card = buildPaymentCard();

async function chooseCard(store: VaultStore) {
  await store.dispatch(
    saveWidgetChoice({ recordId: card.id, display: 'full' }),
  );
  await store.dispatch(syncWidgetSnapshot());
}

async function putRecord(store: VaultStore, record: VaultRecord) {
  await store.dispatch(commitRecords({ putRecords: [record] }));
  await store.dispatch(syncWidgetSnapshot());
}

async function deleteCard(store: VaultStore) {
  await store.dispatch(commitRecords({ deleteRecordIds: [card.id] }));
  await store.dispatch(syncWidgetSnapshot());
}

async function openVaultWithWidget() {
  const vault = await openVaultStore({ records: [card], hasDecoy: true });
  await chooseCard(vault.store);
  const readTitles = async () =>
    (await readWidgetSnapshot(vault.services))?.bankCards.map(
      ({ title }) => title,
    ) ?? [];
  return { ...vault, readTitles };
}

test('the widget snapshot follows an edit', async () => {
  const { store, readTitles } = await openVaultWithWidget();
  await putRecord(store, { ...card, name: 'Groceries' });
  expect(await readTitles()).toEqual(['Groceries']);
});

test('an edit that no widget shows rewrites nothing', async () => {
  const { store, services } = await openVaultWithWidget();
  const sealed = services.extensions.snapshots.get('widgets');
  await putRecord(store, { ...card, cvv: '123' });
  expect(services.extensions.snapshots.get('widgets')).toBe(sealed);
});

test('a deleted card leaves the widget snapshot', async () => {
  const { store, readTitles } = await openVaultWithWidget();
  await deleteCard(store);
  expect(await readTitles()).toEqual([]);
});

test('a restored card returns to the widget snapshot', async () => {
  const { store, readTitles } = await openVaultWithWidget();
  await deleteCard(store);
  await putRecord(store, card);
  expect(await readTitles()).toEqual(['Everyday']);
});

test('an undone edit is published although its hash was not stored', async () => {
  const { store, services, readTitles } = await openVaultWithWidget();
  const { extensions, faults } = services;
  const writeSnapshot = extensions.writeSnapshot.bind(extensions);
  jest.spyOn(extensions, 'writeSnapshot').mockImplementationOnce((...args) => {
    faults.failWrite(1);
    return writeSnapshot(...args);
  });
  await expect(putRecord(store, { ...card, name: 'Other' })).rejects.toThrow();
  await putRecord(store, card);
  expect(await readTitles()).toEqual(['Everyday']);
});

test('a sync that runs after a lock leaves the snapshot in place', async () => {
  const { store, access, readTitles } = await openVaultWithWidget();
  await access.lock();
  await store.dispatch(syncWidgetSnapshot());
  expect(await readTitles()).toEqual(['Everyday']);
});

test('an edit just before a lock still reaches the widget snapshot', async () => {
  const { store, access, readTitles } = await openVaultWithWidget();
  await store.dispatch(
    commitRecords({ putRecords: [{ ...card, name: 'Groceries' }] }),
  );
  await Promise.all([store.dispatch(syncWidgetSnapshot()), access.lock()]);
  expect(await readTitles()).toEqual(['Groceries']);
});

test('a deletion just before a lock still reaches the widget snapshot', async () => {
  const { store, access, readTitles } = await openVaultWithWidget();
  await store.dispatch(commitRecords({ deleteRecordIds: [card.id] }));
  await Promise.all([store.dispatch(syncWidgetSnapshot()), access.lock()]);
  expect(await readTitles()).toEqual([]);
});

test('a lock does not cancel the first build of a large AutoFill snapshot', async () => {
  const records = Array.from({ length: 2000 }, () => buildLogin());
  const { store, access, services } = await openVaultStore({ records });
  await store.dispatch(setAutofillEnabled(true));
  await Promise.all([store.dispatch(syncAutofillSnapshot()), access.lock()]);
  expect(services.extensions.snapshots.has('autofill')).toBe(true);
});

test('a write that is under way during a wipe does not outlive it', async () => {
  const { store, services, access, session } = await openVaultWithWidget();
  const { extensions } = services;
  const writeSnapshot = extensions.writeSnapshot.bind(extensions);
  let wiping: Promise<unknown> | undefined;
  jest
    .spyOn(extensions, 'writeSnapshot')
    .mockImplementation(async (...args) => {
      wiping = access.manager.wipe(session, MAIN_PASSCODE);
      await once(session.signal, 'abort');
      await setTimeout(20);
      return writeSnapshot(...args);
    });
  await Promise.allSettled([putRecord(store, { ...card, name: 'Other' })]);
  await wiping;
  expect(extensions.snapshots.size).toBe(0);
});

test('the decoy publishes none of its cards or logins', async () => {
  const { services, access } = await openVaultStore({ hasDecoy: true });
  const result = await access.manager.unlockWithPasscode(DECOY_PASSCODE);
  assert(result.status === 'success');
  const store = createVaultStore({ services, session: result.session });
  await store.dispatch(loadVault());
  await putRecord(store, { ...card, vaultId: 'decoy' });
  await putRecord(store, buildLogin({ vaultId: 'decoy' }));
  await chooseCard(store);
  await store.dispatch(setAutofillEnabled(true));
  await store.dispatch(syncAutofillSnapshot());
  const { snapshots, keys } = services.extensions;
  expect([...snapshots, ...keys]).toEqual([]);
});
