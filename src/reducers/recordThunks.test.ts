import { buildNote } from '../../test/builders/buildNote';
import { buildRecordBase } from '../../test/builders/buildRecordBase';
import { openVaultStore } from '../../test/support/openVaultStore';
import { RecordLimitError } from '../core/records/errors';
import { MAX_RECORD_COUNT } from '../models/limits';
import { draftChanged } from './draftsSlice';
import { selectRecord } from './recordSelectors';
import { recordsLoaded } from './recordsReducer';
import {
  commitRecords,
  deleteUnreferencedFiles,
  updateRecord,
} from './recordThunks';

const BYTES = Uint8Array.of(1, 2, 3);

function buildFile(contentFileId) {
  return {
    ...buildRecordBase(),
    type: 'file',
    directoryId: null,
    name: 'Lease.pdf',
    mime: 'application/pdf',
    size: BYTES.length,
    contentFileId,
    thumbnailFileId: null,
  };
}

async function openStoreWithFile() {
  const vault = await openVaultStore();
  const file = buildFile(await vault.session.files.writeBytes(BYTES));
  await vault.store.dispatch(commitRecords({ putRecords: [file] }));
  return { ...vault, file };
}

test('deleting a record deletes its file', async () => {
  const { store, session, file } = await openStoreWithFile();
  await store.dispatch(commitRecords({ deleteRecordIds: [file.id] }));

  expect(await session.files.listFileIds()).toEqual([]);
});

test('replacing a file deletes only the old one', async () => {
  const { store, session, file } = await openStoreWithFile();
  const contentFileId = await session.files.writeBytes(BYTES);
  await store.dispatch(updateRecord(file, { contentFileId }));

  expect(await session.files.listFileIds()).toEqual([contentFileId]);
});

test('a file that only a draft references is kept', async () => {
  const { store, session } = await openVaultStore();
  const artFileId = await session.files.writeBytes(BYTES);
  const route = { key: 'editor', name: 'Editor' };
  store.dispatch(
    draftChanged({ route, recordId: 'id', values: { artFileId } }),
  );
  await store.dispatch(deleteUnreferencedFiles([artFileId]));

  expect(await session.files.listFileIds()).toEqual([artFileId]);
});

test('an invalid record is refused without quoting its values', async () => {
  const { store } = await openVaultStore();
  const note = buildNote({ id: 'note-1', mode: 'secret value' });

  await expect(
    store.dispatch(commitRecords({ putRecords: [note] })),
  ).rejects.toThrow(/^record note-1 does not match the schema of type note$/);
});

test('a record past the limit is refused', async () => {
  const { store } = await openVaultStore();
  const records = Array.from({ length: MAX_RECORD_COUNT }, () => buildNote());
  store.dispatch(recordsLoaded({ records, damagedRecordIds: [] }));

  await expect(
    store.dispatch(commitRecords({ putRecords: [buildNote()] })),
  ).rejects.toThrow(RecordLimitError);
});

test('an id that names a prototype member selects no record', async () => {
  const { store } = await openVaultStore();

  expect(
    selectRecord(store.getState(), ['note'], 'constructor'),
  ).toBeUndefined();
});

test('overlapping updates both apply', async () => {
  const note = buildNote();
  const { store } = await openVaultStore({ records: [note] });
  await Promise.all([
    store.dispatch(updateRecord(note, { favourite: true })),
    store.dispatch(updateRecord(note, { pinned: true })),
  ]);

  expect(selectRecord(store.getState(), ['note'], note.id)).toMatchObject({
    favourite: true,
    pinned: true,
  });
});

test('an update that overlaps a delete does not bring the record back', async () => {
  const { store, session, file } = await openStoreWithFile();
  await Promise.all([
    store.dispatch(commitRecords({ deleteRecordIds: [file.id] })),
    store.dispatch(updateRecord(file, { favourite: true })),
  ]);

  expect((await session.readRecords()).records).toEqual([]);
});

test('updatedAt advances after the date was set back', async () => {
  const note = buildNote({ updatedAt: '2040-01-01T00:00:00.000Z' });
  const { store } = await openVaultStore({ records: [note] });
  await store.dispatch(updateRecord(note, { title: 'Newer' }));

  expect(selectRecord(store.getState(), ['note'], note.id).updatedAt).toBe(
    '2040-01-01T00:00:00.001Z',
  );
});
