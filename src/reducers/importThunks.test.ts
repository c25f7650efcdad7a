import { randomBytes } from 'node:crypto';
import { truncateSync } from 'node:fs';

import { reopenVault } from '../../test/backup/backupHarness';
import {
  buildDirectory,
  JPEG_BYTES,
  PDF_BYTES,
} from '../../test/builders/buildDocuments';
import { listPlaintextFiles } from '../../test/support/listPlaintextFiles';
import { openVaultStore } from '../../test/support/openVaultStore';
import { MAIN_PASSCODE, readStoredVault } from '../../test/support/setUpVault';
import { MAX_FILE_SIZE } from '../core/import/importSource';
import { getFileIds } from '../models/fileReferences';
import { MAX_LINE_LENGTH } from '../models/limits';
import { deleteItem } from './directoryThunks';
import { importsCancelled } from './importsSlice';
import { dismissImportFailures, importFiles } from './importThunks';
import { createVaultAccess } from './vaultAccess';

const TWO_CHUNK_PDF = Buffer.concat([PDF_BYTES, randomBytes(1024 * 1024)]);
const LEASE = { name: 'Lease.pdf', bytes: TWO_CHUNK_PDF };

let services, access, store, session;

async function openVault() {
  ({ services, access, store, session } = await openVaultStore({
    records: [buildDirectory('A')],
  }));
  services.faults.reset();
}

beforeEach(openVault);

function pickFiles(...files) {
  services.pickers.nextFiles = files;
  return services.pickers.pickFiles({ allowsMultiple: true });
}

async function pickAndImport(...files) {
  return store.dispatch(importFiles(await pickFiles(...files), 'A'));
}

const getFiles = () => store.getState().records.byType.file;
const getFailures = () => store.getState().imports.failures;

async function expectNothingLeft() {
  expect(getFiles()).toEqual([]);
  expect(await session.files.listFileIds()).toEqual([]);
  expect(listPlaintextFiles(services)).toEqual([]);
}

test('stores a file byte for byte', async () => {
  await pickAndImport(LEASE);
  const [file] = getFiles();
  expect(file).toMatchObject({ directoryId: 'A', size: TWO_CHUNK_PDF.length });
  const content = await session.files.readBytes(file.contentFileId);
  expect(TWO_CHUNK_PDF.equals(content)).toBe(true);
});

test('takes the type from the bytes, not the name', async () => {
  await pickAndImport({ name: 'Lease.pdf', bytes: JPEG_BYTES });
  expect(getFiles()).toMatchObject([{ mime: 'image/jpeg' }]);
});

test('removes the plaintext copies', async () => {
  expect(await pickAndImport(LEASE, LEASE)).toBe(2);
  expect(listPlaintextFiles(services)).toEqual([]);
});

test('stores an encrypted thumbnail', async () => {
  await pickAndImport(LEASE);
  const thumbnail = await session.files.readBytes(
    getFiles()[0].thumbnailFileId,
  );
  expect([...thumbnail.subarray(0, 2)]).toEqual([0xff, 0xd8]);
});

test('keeps a file whose thumbnail fails', async () => {
  services.thumbnailer.isFailing = true;
  await pickAndImport(LEASE);
  expect(getFiles()).toMatchObject([{ thumbnailFileId: null }]);
});

test.each([
  ['null', null, expect.stringMatching(/^PDF [\d-]+ [\d.]+\.pdf$/)],
  ['blank', ' \n', expect.stringMatching(/^PDF /)],
  ['a path', '../../header.sqlite', '../../header.sqlite'],
  ['two lines', 'Lease\r\n2027\0', 'Lease 2027'],
  [
    'too long',
    `x${'😀'.repeat(MAX_LINE_LENGTH)}`,
    `x${'😀'.repeat(MAX_LINE_LENGTH / 2 - 1)}`,
  ],
])('keeps a name that is %s as text', async (_, name, expectedName) => {
  await pickAndImport({ name, bytes: PDF_BYTES });
  expect(getFiles()[0].name).toEqual(expectedName);
});

test.each([
  ['an empty file', new Uint8Array(), /is empty/],
  ['an unsupported file', Buffer.from('PK\x03\x04'), /isn’t supported/],
])('refuses %s', async (_, bytes, expectedMessage) => {
  await pickAndImport({ name: 'Lease.pdf', bytes });
  expect(getFailures()[0].message).toMatch(expectedMessage);
  await expectNothingLeft();
});

test('refuses a file one byte over the limit', async () => {
  const sources = await pickFiles(LEASE);
  truncateSync(sources[0].path, MAX_FILE_SIZE + 1);
  await store.dispatch(importFiles(sources, null));
  expect(getFailures()[0].message).toMatch(/100 MB/);
  await expectNothingLeft();
});

test.each([
  ['tooLarge', /100 MB/],
  ['storageFull', /out of space/],
  ['unreadable', /couldn’t be read/],
])(
  'names the cause of a copy that failed as %s',
  async (failure, expectedMessage) => {
    await pickAndImport({ ...LEASE, failure });
    expect(getFailures()[0].message).toMatch(expectedMessage);
  },
);

test('reports a full disk', async () => {
  services.faults.isDiskFull = true;
  await pickAndImport(LEASE);
  expect(getFailures()[0].message).toMatch(/out of space/);
  await expectNothingLeft();
});

test('continues after a refused file', async () => {
  await pickAndImport({ name: 'Empty', bytes: new Uint8Array() }, LEASE);
  expect(getFiles()).toMatchObject([{ name: 'Lease.pdf' }]);
});

test('cancels the running and the queued files', async () => {
  services.faults.onWrite = writeNumber =>
    writeNumber === 2 && store.dispatch(importsCancelled());
  await pickAndImport(LEASE, LEASE);
  expect(getFailures()).toEqual([]);
  await expectNothingLeft();
});

test('queues files that are picked during an import', async () => {
  const [first, second] = await pickFiles(LEASE, {
    ...LEASE,
    name: 'Bill.pdf',
  });
  const running = store.dispatch(importFiles([first], 'A'));
  await store.dispatch(importFiles([second], null));
  await running;
  expect(
    Object.fromEntries(getFiles().map(file => [file.name, file.directoryId])),
  ).toEqual({ 'Lease.pdf': 'A', 'Bill.pdf': null });
});

test('adds a file to the root if its directory is deleted meanwhile', async () => {
  const running = store.dispatch(importFiles(await pickFiles(LEASE), 'A'));
  await store.dispatch(deleteItem('A'));
  await running;
  expect(getFiles()).toMatchObject([{ directoryId: null }]);
});

describe('a lock during an import', () => {
  const readFailures = vault => vault.store.getState().imports.failures;
  let reopened;

  beforeEach(async () => {
    const vault = { services, access, store, session };
    let reopening;
    store.subscribe(() => {
      if (getFiles().length === 1) {
        reopening ??= Promise.resolve().then(() =>
          reopenVault(vault, MAIN_PASSCODE),
        );
      }
    });
    await pickAndImport(LEASE, { ...LEASE, name: 'Deed.pdf' });
    reopened = await reopening;
  });

  test('names the files that were not added, after the unlock', () => {
    expect(readFailures(reopened)).toEqual([
      { name: 'Deed.pdf', message: expect.stringMatching(/locked/) },
    ]);
  });

  test('is still reported after another lock', async () => {
    const vault = await reopenVault(reopened, MAIN_PASSCODE);
    expect(readFailures(vault)).toHaveLength(1);
  });

  test('is no longer reported once it is dismissed', async () => {
    await reopened.store.dispatch(dismissImportFailures());
    const vault = await reopenVault(reopened, MAIN_PASSCODE);
    expect(readFailures(vault)).toEqual([]);
  });
});

/** Launches the app again, and returns the content of each file that it has. */
async function readContentsAfterRelaunch() {
  services.faults.reset();
  const nextAccess = createVaultAccess(services);
  const stopAccess = nextAccess.start();
  const result = await nextAccess.manager.unlockWithPasscode(MAIN_PASSCODE);
  await nextAccess.openVault(result.session);
  const { records } = await result.session.readRecords();
  const contents = await Promise.all(
    records
      .filter(record => record.type === 'file')
      .map(file => result.session.files.readBytes(file.contentFileId)),
  );
  await nextAccess.lock();
  stopAccess();
  return contents;
}

test.each(['crash', 'lock'])(
  'a %s at each write of an import leaves a whole file or none',
  async interruption => {
    await pickAndImport(LEASE);
    const { writeCount } = services.faults;
    const fileCounts = new Set();

    for (let writeNumber = 1; writeNumber <= writeCount; writeNumber++) {
      await openVault();
      let locking;
      if (interruption === 'crash') {
        services.faults.crashAtWrite(writeNumber);
      } else {
        services.faults.onWrite = current => {
          if (current === writeNumber) {
            locking = Promise.resolve().then(access.lock);
          }
        };
      }
      await pickAndImport(LEASE);
      await locking;

      const contents = await readContentsAfterRelaunch();
      const { records, fileIds } = await readStoredVault(services);
      expect(contents.every(content => TWO_CHUNK_PDF.equals(content))).toBe(
        true,
      );
      expect(fileIds.sort()).toEqual(records.flatMap(getFileIds).sort());
      expect(listPlaintextFiles(services)).toEqual([]);
      fileCounts.add(contents.length);
    }
    expect([...fileCounts]).toEqual([0, 1]);
  },
);
