import type { StorageServices } from '../../device/services';
import type { VaultFile } from '../../models/files';
import { detectStorageFull } from '../detectStorageFull';
import type { EncryptedFileStore, TransferOptions } from '../files/types';
import { createId } from '../records/createRecord';
import { getFileFormat } from './fileFormats';

/**
 * Writes the plaintext that a native viewer needs, and returns its path, which
 * the caller removes. A failure leaves no file.
 */
export async function decryptToTemporaryFile(
  { crypto, fileSystem }: Pick<StorageServices, 'crypto' | 'fileSystem'>,
  files: EncryptedFileStore,
  { contentFileId, mime }: Pick<VaultFile, 'contentFileId' | 'mime'>,
  options: TransferOptions,
): Promise<string> {
  // The iOS image loader appends ".png" to a path without an extension.
  const extension = getFileFormat(mime)?.extension ?? 'bin';
  const directory = fileSystem.temporaryDirectory;
  const path = `${directory}/${createId(crypto)}.${extension}`;
  try {
    await detectStorageFull(fileSystem, fileSystem.createDirectory(directory));
    await files.readFile(
      contentFileId,
      chunk =>
        detectStorageFull(fileSystem, fileSystem.appendBytes(path, chunk)),
      options,
    );
    return path;
  } catch (error) {
    await Promise.allSettled([fileSystem.remove(path)]);
    throw error;
  }
}
