import {
  buildDirectory,
  buildVaultFile,
} from '../../test/builders/buildDocuments';
import { openVaultStore } from '../../test/support/openVaultStore';
import { readStoredVault } from '../../test/support/setUpVault';
import { getContents } from '../core/directories/directoryTree';
import { selectDirectoryTree } from './directorySelectors';
import { deleteItem, moveItem } from './directoryThunks';
import { selectRecord } from './recordSelectors';

const NESTED_RECORDS = [
  buildDirectory('A'),
  buildDirectory('B', 'A'),
  buildVaultFile({ directoryId: 'B' }),
];

test('refuses to move a directory into its descendant', async () => {
  const { store } = await openVaultStore({ records: NESTED_RECORDS });
  await expect(store.dispatch(moveItem('A', 'B'))).rejects.toThrow(
    'cannot move',
  );
});

test('moves one directory of a cycle into the other', async () => {
  const { store } = await openVaultStore({
    records: [buildDirectory('A', 'B'), buildDirectory('B', 'A')],
  });
  await store.dispatch(moveItem('A', 'B'));

  const tree = selectDirectoryTree(store.getState());
  expect(getContents(tree, null).directories).toMatchObject([{ id: 'B' }]);
  expect(getContents(tree, 'B').directories).toMatchObject([{ id: 'A' }]);
});

test('refuses the second of two overlapping moves that would form a cycle', async () => {
  const { store } = await openVaultStore({
    records: [buildDirectory('A'), buildDirectory('B')],
  });
  const firstMove = store.dispatch(moveItem('A', 'B'));

  await expect(store.dispatch(moveItem('B', 'A'))).rejects.toThrow(
    'cannot move',
  );
  await firstMove;
});

test('a delete spares a directory that is still being moved out', async () => {
  const { services, store } = await openVaultStore({ records: NESTED_RECORDS });

  await Promise.all([
    store.dispatch(moveItem('B', null)),
    store.dispatch(deleteItem('A')),
  ]);

  expect((await readStoredVault(services)).records).toMatchObject([
    { id: 'B' },
    { directoryId: 'B' },
  ]);
});

test('a move advances updatedAt when the clock is behind it', async () => {
  const file = buildVaultFile({ updatedAt: '2099-01-01T00:00:00.000Z' });
  const { store } = await openVaultStore({
    records: [buildDirectory('A'), file],
  });

  await store.dispatch(moveItem(file.id, 'A'));

  expect(selectRecord(store.getState(), ['file'], file.id).updatedAt).toBe(
    '2099-01-01T00:00:00.001Z',
  );
});

test.each([1, 2, 3, 4])(
  'a crash at write %d of a delete leaves all of a directory or none',
  async writeNumber => {
    const { services, store } = await openVaultStore({
      records: NESTED_RECORDS,
    });
    services.faults.crashAtWrite(writeNumber);
    await Promise.allSettled([store.dispatch(deleteItem('A'))]);
    services.faults.reset();

    const { records } = await readStoredVault(services);
    expect([0, NESTED_RECORDS.length]).toContain(records.length);
  },
);

test('deletes a directory of 5,000 files and keeps its sibling', async () => {
  const files = Array.from({ length: 5000 }, () =>
    buildVaultFile({ directoryId: 'A' }),
  );
  const { services, store } = await openVaultStore({
    records: [buildDirectory('A'), buildDirectory('B'), ...files],
  });
  await store.dispatch(deleteItem('A'));
  expect((await readStoredVault(services)).records).toMatchObject([
    { id: 'B' },
  ]);
});
