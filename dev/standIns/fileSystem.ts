import type { FileSystem } from '../../src/device/fileSystem';
import { getDeviceState } from '../device/deviceState';
import {
  appendToFile,
  createDirectory,
  getEntry,
  listDescendants,
  readFile,
  removeTree,
  writeFile,
} from './disk';

const PICK_CHUNK_LENGTH = 1024 * 1024;
const TEMPORARY_DIRECTORY = '/temporary';
const FREE_BYTE_COUNT = 32 * 1024 ** 3;

const objectUrls = new Map<string, string>();

async function remove(path: string): Promise<void> {
  await removeTree(path);
  for (const [url, filePath] of objectUrls) {
    if (`${filePath}/`.startsWith(`${path}/`)) {
      URL.revokeObjectURL(url);
      objectUrls.delete(url);
    }
  }
}

export const fileSystem: FileSystem = {
  dataDirectory: '/data',
  temporaryDirectory: TEMPORARY_DIRECTORY,
  createDirectory,
  async listDirectory(path) {
    const descendants = await listDescendants(path);
    return [...new Set(descendants.map(name => name.replace(/\/.*/, '')))];
  },
  async getFileSize(path) {
    const entry = await getEntry(path);
    return entry
      ? (entry.chunkLengths ?? []).reduce((sum, length) => sum + length, 0)
      : null;
  },
  getFreeByteCount: async () =>
    getDeviceState().isDiskFull ? 0 : FREE_BYTE_COUNT,
  readBytes: readFile,
  appendBytes: appendToFile,
  // Each append has already committed its own IndexedDB transaction.
  syncFile: async () => undefined,
  remove,
  clearTemporaryFiles: () => remove(TEMPORARY_DIRECTORY),
  async getFileUri(path) {
    const url = URL.createObjectURL(new Blob([await readFile(path)]));
    objectUrls.set(url, path);
    return url;
  },
};

/** A read loads whole chunks, so one large chunk makes streaming quadratic. */
export async function writeChunkedFile(
  path: string,
  bytes: Uint8Array,
): Promise<void> {
  await writeFile(path, bytes.subarray(0, PICK_CHUNK_LENGTH));
  for (
    let offset = PICK_CHUNK_LENGTH;
    offset < bytes.length;
    offset += PICK_CHUNK_LENGTH
  ) {
    await appendToFile(
      path,
      bytes.subarray(offset, offset + PICK_CHUNK_LENGTH),
    );
  }
}

/** Stores `bytes` as a picker does, and returns the path. */
export async function writeTemporaryFile(bytes: Uint8Array): Promise<string> {
  const path = `${TEMPORARY_DIRECTORY}/${crypto.randomUUID()}`;
  await writeChunkedFile(path, bytes);
  return path;
}
