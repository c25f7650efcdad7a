import type { FileSystem } from '../fileSystem';

/**
 * Bytes cross to native code in slices, because the garbage collector frees
 * small base64 strings much sooner than large ones.
 */
const SLICE_LENGTH = 192 * 1024;

/** The part of @dr.pogodin/react-native-fs that the app uses. */
export interface Base64FileLibrary {
  exists(path: string): Promise<boolean>;
  stat(path: string): Promise<{ size: number }>;
  readdir(path: string): Promise<string[]>;
  read(
    path: string,
    length: number,
    position: number,
    encoding: 'base64',
  ): Promise<string>;
  appendFile(path: string, contents: string, encoding: 'base64'): Promise<void>;
  /** Removes a file or a directory tree, and rejects a missing `path`. */
  unlink(path: string): Promise<void>;
  getFSInfo(): Promise<{ freeSpace: number }>;
}

/** The shape of both react-native-quick-base64 and base64-js. */
export interface Base64Codec {
  fromByteArray(bytes: Uint8Array): string;
  toByteArray(text: string): Uint8Array;
}

interface FileSystemDependencies {
  library: Base64FileLibrary;
  base64: Base64Codec;
  dataDirectory: string;
  temporaryDirectory: string;
  /** Directories in which the pickers and the PDF view leave plaintext. */
  cacheDirectories: readonly string[];
  /** Creates `path` and its parents, protected and excluded from backups. */
  createProtectedDirectory(path: string): Promise<void>;
  syncFile(path: string): Promise<void>;
}

export function createFileSystem({
  library,
  base64,
  dataDirectory,
  temporaryDirectory,
  cacheDirectories,
  createProtectedDirectory,
  syncFile,
}: FileSystemDependencies): FileSystem {
  async function listDirectory(path: string) {
    return (await library.exists(path)) ? library.readdir(path) : [];
  }

  async function getFileSize(path: string) {
    return (await library.exists(path))
      ? (await library.stat(path)).size
      : null;
  }

  async function remove(path: string) {
    if (await library.exists(path)) {
      await library.unlink(path);
    }
  }

  /** Tries every entry, so that one that is in use doesn't keep the others. */
  async function emptyDirectory(path: string) {
    const names = await listDirectory(path);
    await Promise.all(names.map(name => remove(`${path}/${name}`)));
  }

  async function readBytes(path: string, offset: number, byteCount: number) {
    // A length of 0 reads the whole file, and Android rejects a read at the
    // end of the file, so the length is clamped to what is there.
    const { size } = await library.stat(path);
    const bytes = new Uint8Array(
      Math.max(0, Math.min(byteCount, size - offset)),
    );
    for (let start = 0; start < bytes.length; start += SLICE_LENGTH) {
      const length = Math.min(SLICE_LENGTH, bytes.length - start);
      const slice = base64.toByteArray(
        await library.read(path, length, offset + start, 'base64'),
      );
      if (slice.length !== length) {
        throw new Error(`read returned ${slice.length} of ${length} bytes`);
      }
      bytes.set(slice, start);
    }
    return bytes;
  }

  async function appendBytes(path: string, bytes: Uint8Array) {
    const expectedSize = ((await getFileSize(path)) ?? 0) + bytes.length;
    let start = 0;
    do {
      const slice = bytes.subarray(start, start + SLICE_LENGTH);
      await library.appendFile(path, base64.fromByteArray(slice), 'base64');
      start += SLICE_LENGTH;
    } while (start < bytes.length);
    // On iOS, appendFile can report success without writing.
    const { size } = await library.stat(path);
    if (size !== expectedSize) {
      throw new Error(`appendFile left size ${size}, expected ${expectedSize}`);
    }
  }

  return {
    dataDirectory,
    temporaryDirectory,
    createDirectory: createProtectedDirectory,
    listDirectory,
    getFileSize,
    getFreeByteCount: async () => (await library.getFSInfo()).freeSpace,
    readBytes,
    appendBytes,
    syncFile,
    remove,
    async clearTemporaryFiles() {
      // The temporary directory can be an entry of a cache directory, so it is
      // emptied after them and created again.
      try {
        await Promise.all(cacheDirectories.map(emptyDirectory));
      } finally {
        await emptyDirectory(temporaryDirectory);
        await createProtectedDirectory(temporaryDirectory);
      }
    },
    getFileUri: async path =>
      `file://${path.split('/').map(encodeURIComponent).join('/')}`,
  };
}
