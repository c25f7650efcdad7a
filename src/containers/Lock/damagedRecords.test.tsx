import { randomUUID } from 'node:crypto';
import { readdirSync, writeFileSync } from 'node:fs';

import { screen, waitFor } from '@testing-library/react-native';
import Sqlite from 'better-sqlite3';

import { buildNote } from '../../../test/builders/buildNote';
import type { FakeServices } from '../../../test/fakes/createFakeServices';
import {
  lockApp,
  openTab,
  pressButton,
  renderLockedApp,
  unlockApp,
} from '../../../test/support/renderApp';

const NOTICE = /1 item is damaged/;
const damagedNote = buildNote({ title: 'Bike' });
const records = [damagedNote, buildNote({ title: 'Packing' })];

function getFilesDirectory({ fileSystem }: FakeServices) {
  return `${fileSystem.dataDirectory}/main/files`;
}

function listFiles(services: FakeServices) {
  return readdirSync(getFilesDirectory(services));
}

async function renderWithUnreferencedFile() {
  const services = await renderLockedApp({ records });
  writeFileSync(`${getFilesDirectory(services)}/${randomUUID()}`, 'ciphertext');
  return services;
}

async function unlockWithDamagedRecord() {
  const services = await renderWithUnreferencedFile();
  const { dataDirectory } = services.fileSystem;
  const database = new Sqlite(`${dataDirectory}/main/vault.sqlite`);
  database
    .prepare('UPDATE records SET sealed = zeroblob(64) WHERE id = ?')
    .run(damagedNote.id);
  database.close();
  await unlockApp();
  await screen.findByText(NOTICE);
  return services;
}

test('the other records open beside the notice', async () => {
  await unlockWithDamagedRecord();
  await openTab('Notes');

  expect(await screen.findByText('Packing')).toBeOnTheScreen();
});

test('a kept record is reported again at the next unlock', async () => {
  await unlockWithDamagedRecord();
  await pressButton(NOTICE);
  await pressButton('Keep them');
  await lockApp();
  await unlockApp();

  expect(await screen.findByText(NOTICE)).toBeOnTheScreen();
});

test('erasing the damaged records removes the notice', async () => {
  await unlockWithDamagedRecord();
  await pressButton(NOTICE);
  await pressButton('Erase damaged items');

  await waitFor(() => expect(screen.queryByText(NOTICE)).toBeNull());
});

test('an unreferenced file is kept while a record is damaged', async () => {
  const services = await unlockWithDamagedRecord();
  // The lock waits for any deletion that the unlock has started.
  await lockApp();

  expect(listFiles(services)).toHaveLength(1);
});

test('an unreferenced file is deleted at unlock when no record is damaged', async () => {
  const services = await renderWithUnreferencedFile();
  await unlockApp();

  await waitFor(() => expect(listFiles(services)).toEqual([]));
});
