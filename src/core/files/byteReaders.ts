import type { FileSystem } from '../../device/fileSystem';
import type { ByteReader } from './types';

export function createFileReader(
  fileSystem: FileSystem,
  path: string,
  startOffset = 0,
): ByteReader {
  let offset = startOffset;
  return async byteCount => {
    const bytes = await fileSystem.readBytes(path, offset, byteCount);
    offset += bytes.length;
    return bytes;
  };
}

export function createMemoryReader(content: Uint8Array): ByteReader {
  let offset = 0;
  return async byteCount => {
    const bytes = content.subarray(offset, offset + byteCount);
    offset += bytes.length;
    return bytes;
  };
}
