import { v4 as createUuid, validate as isUuid } from 'uuid';

import type { CryptoProvider } from '../../device/crypto';
import type { FileSystem } from '../../device/fileSystem';
import { concatBytes } from '../bytes';
import { detectStorageFull } from '../detectStorageFull';
import { DamagedFileError, throwIfAborted } from '../errors';
import { createFileReader, createMemoryReader } from './byteReaders';
import {
  decryptStream,
  encryptStream,
  getPlaintextLength,
} from './chunkedStream';
import type { ByteReader, EncryptedFileStore, TransferOptions } from './types';

const UUID_BYTE_COUNT = 16;

interface FileStoreDependencies {
  crypto: CryptoProvider;
  fileSystem: FileSystem;
  directory: string;
  dataKey: Uint8Array;
  getAssociatedDataPrefix(fileId: string): Uint8Array;
  /** Aborted when the vault locks. */
  lockSignal: AbortSignal;
  /** Rejects in a closed vault. Closing waits for `operation` to end. */
  runOperation<T>(operation: () => Promise<T>): Promise<T>;
}

export function createEncryptedFileStore({
  crypto,
  fileSystem,
  directory,
  dataKey,
  getAssociatedDataPrefix,
  lockSignal,
  runOperation,
}: FileStoreDependencies): EncryptedFileStore {
  const getPath = (fileId: string) => `${directory}/${fileId}`;

  const getCipher = (fileId: string) => ({
    crypto,
    key: dataKey,
    associatedDataPrefix: getAssociatedDataPrefix(fileId),
  });

  async function writeFile(readBytes: ByteReader, options?: TransferOptions) {
    const fileId = createUuid({
      random: crypto.getRandomBytes(UUID_BYTE_COUNT),
    });
    const path = getPath(fileId);
    try {
      const byteCount = await encryptStream(
        getCipher(fileId),
        readBytes,
        sealed => {
          throwIfAborted(lockSignal);
          return detectStorageFull(
            fileSystem,
            fileSystem.appendBytes(path, sealed),
          );
        },
        options,
      );
      await detectStorageFull(fileSystem, fileSystem.syncFile(path));
      throwIfAborted(lockSignal);
      throwIfAborted(options?.signal);
      return { fileId, byteCount };
    } catch (error) {
      // A file that can't be removed has no record, so the next unlock does it.
      await fileSystem.remove(path).catch(() => undefined);
      throw error;
    }
  }

  async function getFileSize(fileId: string) {
    const sealedLength = isUuid(fileId)
      ? await fileSystem.getFileSize(getPath(fileId))
      : null;
    return sealedLength === null ? null : getPlaintextLength(sealedLength);
  }

  async function readFile(
    fileId: string,
    onChunk: (chunk: Uint8Array) => Promise<void>,
    options?: TransferOptions,
  ) {
    // A fileId can come from an imported record, so it is checked before it
    // becomes part of a path.
    if (!isUuid(fileId)) {
      throw new DamagedFileError('fileId is not a UUID');
    }
    if ((await getFileSize(fileId)) === null) {
      throw new DamagedFileError(`fileId ${fileId} has no file`);
    }
    await decryptStream(
      getCipher(fileId),
      createFileReader(fileSystem, getPath(fileId)),
      chunk => {
        throwIfAborted(lockSignal);
        return onChunk(chunk);
      },
      options,
    );
    throwIfAborted(lockSignal);
  }

  async function readBytes(fileId: string) {
    const chunks: Uint8Array[] = [];
    await readFile(fileId, async chunk => {
      chunks.push(chunk);
    });
    return concatBytes(chunks);
  }

  async function deleteFiles(fileIds: readonly string[]) {
    for (const fileId of fileIds.filter(isUuid)) {
      await fileSystem.remove(getPath(fileId));
    }
  }

  return {
    writeFile: (...parameters) => runOperation(() => writeFile(...parameters)),
    readFile: (...parameters) => runOperation(() => readFile(...parameters)),
    writeBytes: bytes =>
      runOperation(
        async () => (await writeFile(createMemoryReader(bytes))).fileId,
      ),
    readBytes: fileId => runOperation(() => readBytes(fileId)),
    getFileSize: fileId => runOperation(() => getFileSize(fileId)),
    deleteFiles: fileIds => runOperation(() => deleteFiles(fileIds)),
    listFileIds: () =>
      runOperation(async () =>
        (await fileSystem.listDirectory(directory)).filter(isUuid),
      ),
  };
}
