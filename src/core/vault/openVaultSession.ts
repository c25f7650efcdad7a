import type { StorageServices } from '../../device/services';
import type { VaultId } from '../../models/vaultId';
import { createTaskQueue } from '../createTaskQueue';
import { throwIfAborted } from '../errors';
import { createEncryptedFileStore } from '../files/createEncryptedFileStore';
import { createRecordStore } from './createRecordStore';
import { getAssociatedData } from './format';
import type { TaskStorage, VaultSession } from './types';
import { getFilesDirectory, openVaultDatabase } from './vaultStorage';

/** The session owns `dataKey` from here on, and zeroes it when it closes. */
export async function openVaultSession(
  services: StorageServices,
  vaultId: VaultId,
  dataKey: Uint8Array,
): Promise<VaultSession> {
  const database = await openVaultDatabase(services, vaultId);
  const lockController = new AbortController();
  const { signal } = lockController;
  const runningOperations = new Set<Promise<unknown>>();
  const enqueue = createTaskQueue();
  let closing: Promise<void> | undefined;

  async function runOperation<T>(operation: () => Promise<T>) {
    throwIfAborted(signal);
    const result = operation();
    runningOperations.add(result);
    try {
      return await result;
    } finally {
      runningOperations.delete(result);
    }
  }

  function runQuery<T>(query: () => Promise<T>) {
    return runOperation(() => enqueue(query));
  }

  async function releaseResources() {
    await Promise.allSettled([...runningOperations]);
    dataKey.fill(0);
    await database.close();
  }

  const store = createRecordStore(
    services,
    { vaultId, dataKey, database },
    signal,
  );

  const taskStorage: TaskStorage = {
    commit: change => enqueue(() => store.commit(change)),
    readEntry: name => enqueue(() => store.readEntry(name)),
    writeEntry: (name, value) => enqueue(() => store.writeEntry(name, value)),
  };

  return {
    vaultId,
    signal,
    files: createEncryptedFileStore({
      crypto: services.crypto,
      fileSystem: services.fileSystem,
      directory: getFilesDirectory(services.fileSystem, vaultId),
      dataKey,
      getAssociatedDataPrefix: id => getAssociatedData(vaultId, 'file', id),
      lockSignal: signal,
      runOperation,
    }),
    readRecords: () => runQuery(() => store.readRecords()),
    commit: change => runQuery(() => store.commit(change)),
    async readEntry<T>(name: string) {
      const value = await runQuery(() => store.readEntry<T>(name));
      throwIfAborted(signal);
      return value;
    },
    writeEntry: (name, value) => runQuery(() => store.writeEntry(name, value)),
    runBeforeClose: task => runOperation(() => task(taskStorage)),
    close() {
      closing ??= releaseResources();
      lockController.abort();
      return closing;
    },
  };
}
