import { selectAllRecords } from '../../src/reducers/recordSelectors';
import { updateRecord } from '../../src/reducers/recordThunks';
import { openVaultStore } from '../support/openVaultStore';
import {
  backUpVault,
  buildEveryRecord,
  damageFile,
  readContents,
  restoreVault,
  type OpenVault,
} from './backupHarness';

function findRecord({ store }: OpenVault, type: string) {
  return selectAllRecords(store.getState()).find(
    record => record.type === type,
  );
}

/** Two phones with the same items, each under its own file ids. */
async function openTwoVaults() {
  const source = await openVaultStore({ records: buildEveryRecord });
  const target = await openVaultStore();
  await restoreVault(target, await backUpVault(source));
  return { source, target };
}

describe.each([
  ['picture', 'identityDocument', record => record.imageFileIds[1]],
  ['card art', 'paymentCard', record => record.artFileId],
  ['thumbnail', 'file', record => record.thumbnailFileId],
])('a newer version whose %s was left out', (_, type, getFileId) => {
  let target, bytes, recordId, expectedRecord;

  beforeEach(async () => {
    const vaults = await openTwoVaults();
    const { source } = vaults;
    const record = findRecord(source, type);
    await source.store.dispatch(updateRecord(record, { favourite: true }));
    recordId = record.id;
    expectedRecord = (await readContents(source.session))[recordId];
    damageFile(source.services, getFileId(record));
    bytes = await backUpVault(source);
    target = vaults.target;
  });

  test('is restored with the intact one that the vault has', async () => {
    await restoreVault(target, bytes);

    expect((await readContents(target.session))[recordId]).toEqual(
      expectedRecord,
    );
  });

  test('changes nothing when it is restored again', async () => {
    await restoreVault(target, bytes);
    target.services.faults.reset();

    await restoreVault(target, bytes);

    expect(target.services.faults.writeCount).toBe(0);
  });
});

test('a backup and a vault that each lost another picture give back both', async () => {
  const { source, target } = await openTwoVaults();
  const original = await readContents(target.session);
  const type = 'identityDocument';
  damageFile(source.services, findRecord(source, type).imageFileIds[1]);
  damageFile(target.services, findRecord(target, type).imageFileIds[0]);

  await restoreVault(target, await backUpVault(source));

  expect(await readContents(target.session)).toEqual(original);
});

test('a picture that the owner removed in the newer version stays removed', async () => {
  const { source, target } = await openTwoVaults();
  const document = findRecord(source, 'identityDocument');
  await source.store.dispatch(
    updateRecord(document, { imageFileIds: document.imageFileIds.slice(1) }),
  );

  await restoreVault(target, await backUpVault(source));

  expect(findRecord(target, 'identityDocument').imageFileIds).toHaveLength(1);
});
