import { delMany, get, getMany, keys, set, setMany } from 'idb-keyval';

import { getDeviceState } from '../device/deviceState';

/**
 * Files in IndexedDB. Each path has one entry, and each append adds one chunk,
 * so that writing a large file takes linear time.
 */
interface DiskEntry {
  /** Null for a directory. */
  chunkLengths: number[] | null;
}

type Chunk = Uint8Array<ArrayBuffer>;

const getEntryKey = (path: string) => `entry:${path}`;
const getChunkKey = (path: string, chunkIndex: number) =>
  `chunk:${path}/${chunkIndex}`;

export function getEntry(path: string): Promise<DiskEntry | undefined> {
  return get<DiskEntry>(getEntryKey(path));
}

async function getChunkLengths(path: string): Promise<number[]> {
  const chunkLengths = (await getEntry(path))?.chunkLengths;
  if (!chunkLengths) {
    throw new Error(`No file exists at path ${path}`);
  }
  return chunkLengths;
}

function assertFreeSpace(path: string): void {
  if (getDeviceState().isDiskFull) {
    throw new Error(`ENOSPC: no space left to write path ${path}`);
  }
}

async function writeChunk(
  path: string,
  precedingLengths: number[],
  bytes: Uint8Array,
): Promise<void> {
  assertFreeSpace(path);
  const entry: DiskEntry = {
    chunkLengths: [...precedingLengths, bytes.length],
  };
  await setMany([
    [getChunkKey(path, precedingLengths.length), bytes.slice()],
    [getEntryKey(path), entry],
  ]);
}

/** Atomically replaces a file that has a single chunk, or creates one. */
export function writeFile(path: string, bytes: Uint8Array): Promise<void> {
  return writeChunk(path, [], bytes);
}

export async function appendToFile(path: string, bytes: Uint8Array) {
  await writeChunk(path, (await getEntry(path))?.chunkLengths ?? [], bytes);
}

/** Reads the whole file unless `offset` and `byteCount` select a range. */
export async function readFile(
  path: string,
  offset = 0,
  byteCount = Infinity,
): Promise<Chunk> {
  const chunkKeys: string[] = [];
  let skippedByteCount = 0;
  let chunkOffset = 0;
  (await getChunkLengths(path)).forEach((chunkLength, chunkIndex) => {
    if (chunkOffset + chunkLength <= offset) {
      skippedByteCount += chunkLength;
    } else if (chunkOffset < offset + byteCount) {
      chunkKeys.push(getChunkKey(path, chunkIndex));
    }
    chunkOffset += chunkLength;
  });
  const chunks = await getMany<Chunk>(chunkKeys);
  if (!chunks.every(chunk => chunk !== undefined)) {
    throw new Error(`The file at path ${path} was removed during a read`);
  }
  const bytes = new Uint8Array(await new Blob(chunks).arrayBuffer());
  const start = offset - skippedByteCount;
  return bytes.slice(start, start + byteCount);
}

export async function createDirectory(path: string): Promise<void> {
  const entry: DiskEntry = { chunkLengths: null };
  await set(getEntryKey(path), entry);
}

/** Returns the path of every descendant, relative to `directory`. */
export async function listDescendants(directory: string): Promise<string[]> {
  const prefix = getEntryKey(`${directory}/`);
  return (await keys<string>())
    .filter(key => key.startsWith(prefix))
    .map(key => key.slice(prefix.length));
}

export async function removeTree(path: string): Promise<void> {
  const prefixes = [getEntryKey(`${path}/`), `chunk:${path}/`];
  const descendantKeys = (await keys<string>()).filter(key =>
    prefixes.some(prefix => key.startsWith(prefix)),
  );
  await delMany([getEntryKey(path), ...descendantKeys]);
}
