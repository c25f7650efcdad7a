import * as fs from 'node:fs';
import { setImmediate } from 'node:timers/promises';

import {
  createFileSystem,
  type Base64Codec,
  type Base64FileLibrary,
} from '../../src/device/adapters/base64FileSystem';
import type { FileSystem } from '../../src/device/fileSystem';
import type { WriteFaults } from './WriteFaults';

const DISK_FULL_MESSAGE = 'ENOSPC: no space left on device';
const FREE_BYTE_COUNT = 32 * 1024 ** 3;

const base64: Base64Codec = {
  fromByteArray: bytes =>
    Buffer.from(bytes.buffer, bytes.byteOffset, bytes.length).toString(
      'base64',
    ),
  toByteArray(text) {
    const buffer = Buffer.from(text, 'base64');
    return new Uint8Array(buffer.buffer, buffer.byteOffset, buffer.length);
  },
};

function withDescriptor<T>(path: string, action: (descriptor: number) => T): T {
  const descriptor = fs.openSync(path, 'r');
  try {
    return action(descriptor);
  } finally {
    fs.closeSync(descriptor);
  }
}

/** Behaves as the phone's file library does, its pitfalls included. */
function createLibrary(
  faults: WriteFaults,
  hasRealIoCost: boolean,
): Base64FileLibrary {
  return {
    exists: async path => fs.existsSync(path),
    stat: async path => fs.statSync(path),
    readdir: async path => [...fs.readdirSync(path)],
    async read(path, length, position) {
      if (hasRealIoCost) {
        await setImmediate();
      }
      const buffer = Buffer.allocUnsafe(length || fs.statSync(path).size);
      const byteCount = withDescriptor(path, descriptor =>
        fs.readSync(descriptor, buffer, { position }),
      );
      if (byteCount === 0) {
        throw new Error(`position ${position} is at the end of the file`);
      }
      return buffer.toString('base64', 0, byteCount);
    },
    async appendFile(path, contents) {
      if (hasRealIoCost) {
        await setImmediate();
      }
      faults.checkWrite(DISK_FULL_MESSAGE);
      fs.appendFileSync(path, contents, 'base64');
    },
    async unlink(path) {
      faults.checkWrite();
      fs.rmSync(path, { recursive: true });
    },
    getFSInfo: async () => ({
      freeSpace: faults.isDiskFull ? 0 : FREE_BYTE_COUNT,
    }),
  };
}

/** The phone's adapter over real files under `rootDirectory`. */
export function createNodeFileSystem(
  rootDirectory: string,
  faults: WriteFaults,
  hasRealIoCost: boolean,
): FileSystem {
  const temporaryDirectory = `${rootDirectory}/temporary`;
  fs.mkdirSync(temporaryDirectory, { recursive: true });
  return createFileSystem({
    library: createLibrary(faults, hasRealIoCost),
    base64,
    dataDirectory: `${rootDirectory}/data`,
    temporaryDirectory,
    cacheDirectories: [`${rootDirectory}/cache`],
    async createProtectedDirectory(path) {
      if (!fs.existsSync(path)) {
        faults.checkWrite(DISK_FULL_MESSAGE);
        fs.mkdirSync(path, { recursive: true });
      }
    },
    async syncFile(path) {
      faults.checkWrite();
      if (hasRealIoCost) {
        withDescriptor(path, fs.fsyncSync);
      }
    },
  });
}
