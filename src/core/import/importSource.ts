import type { FileSystem } from '../../device/fileSystem';
import { createFileReader, createMemoryReader } from '../files/byteReaders';
import type { ByteReader } from '../files/types';
import { assertCopied } from './assertCopied';
import {
  detectFileFormat,
  HEADER_LENGTH,
  type FileFormat,
} from './fileFormats';
import { ImportRefusedError } from './importErrors';
import type { ImportSource } from './types';

export const MAX_FILE_SIZE = 100 * 1024 * 1024;

export function createSourceReader(
  fileSystem: FileSystem,
  source: ImportSource,
): ByteReader {
  return 'path' in source
    ? createFileReader(fileSystem, source.path)
    : createMemoryReader(source.bytes);
}

/** Returns what the thumbnailer accepts: a path or the encoded image. */
export function getSourceContent(source: ImportSource): string | Uint8Array {
  return 'path' in source ? source.path : source.bytes;
}

/** Reads the size and format from the content. Rejects an unusable source. */
export async function inspectSource(
  fileSystem: FileSystem,
  source: ImportSource,
): Promise<{ size: number; format: FileFormat }> {
  if ('path' in source) {
    assertCopied(source);
  }
  const size =
    'path' in source
      ? await fileSystem.getFileSize(source.path)
      : source.bytes.length;
  if (size === null) {
    throw new ImportRefusedError('unreadable');
  }
  if (size === 0) {
    throw new ImportRefusedError('empty');
  }
  if (size > MAX_FILE_SIZE) {
    throw new ImportRefusedError('tooLarge');
  }
  const header = await createSourceReader(fileSystem, source)(HEADER_LENGTH);
  const format = detectFileFormat(header);
  if (!format) {
    throw new ImportRefusedError('unsupported');
  }
  return { size, format };
}

/** Removes a picker's plaintext copy. A lock or a launch retries a failure. */
export async function removeSource(
  fileSystem: FileSystem,
  source: ImportSource,
): Promise<void> {
  if ('path' in source) {
    await Promise.allSettled([fileSystem.remove(source.path)]);
  }
}
