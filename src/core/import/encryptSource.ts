import type { Services } from '../../device/services';
import { t } from '../../i18n';
import type { RecordFields } from '../../models/vaultRecord';
import type { EncryptedFileStore } from '../files/types';
import type { FileFormat } from './fileFormats';
import { createFileName, normalizeFileName } from './fileNames';
import { ImportRefusedError } from './importErrors';
import {
  createSourceReader,
  getSourceContent,
  inspectSource,
  MAX_FILE_SIZE,
} from './importSource';
import type { ImportSource } from './types';

const THUMBNAIL_PIXEL_SIZE = 512;
/** Keeps a passport's small print legible under zoom. */
const DOCUMENT_IMAGE_PIXEL_SIZE = 2400;

type ImportServices = Pick<Services, 'clock' | 'fileSystem' | 'thumbnailer'>;

/** Returns null on any failure: a file without a thumbnail shows an icon. */
async function encryptThumbnail(
  { thumbnailer }: ImportServices,
  files: EncryptedFileStore,
  source: ImportSource,
  format: FileFormat,
): Promise<string | null> {
  try {
    const thumbnail =
      format.kind === 'pdf' && 'path' in source
        ? thumbnailer.renderPdf(source.path, THUMBNAIL_PIXEL_SIZE)
        : thumbnailer.renderImage(
            getSourceContent(source),
            THUMBNAIL_PIXEL_SIZE,
          );
    return await files.writeBytes(await thumbnail);
  } catch {
    return null;
  }
}

/**
 * Stores `source` byte for byte, with a thumbnail, and returns the fields of
 * its record. An error that `onProgress` throws stops it and leaves no file.
 */
export async function encryptVaultFile(
  services: ImportServices,
  files: EncryptedFileStore,
  source: ImportSource,
  onProgress: (fraction: number) => void,
): Promise<Omit<RecordFields<'file'>, 'directoryId'>> {
  const { clock, fileSystem } = services;
  const { size, format } = await inspectSource(fileSystem, source);
  const { fileId, byteCount } = await files.writeFile(
    createSourceReader(fileSystem, source),
    {
      onProgress(transferredByteCount) {
        if (transferredByteCount > MAX_FILE_SIZE) {
          throw new ImportRefusedError('tooLarge');
        }
        onProgress(Math.min(1, transferredByteCount / size));
      },
    },
  );
  const kindName = t(`files.kinds.${format.kind}`);
  return {
    name:
      normalizeFileName(source.name) ||
      createFileName(kindName, clock.getTimeMs(), format.extension),
    mime: format.mime,
    size: byteCount,
    contentFileId: fileId,
    thumbnailFileId: await encryptThumbnail(services, files, source, format),
  };
}

/** Stores an upright JPEG of `source`, without metadata. Returns its fileId. */
export async function encryptDocumentImage(
  { fileSystem, thumbnailer }: ImportServices,
  files: EncryptedFileStore,
  source: ImportSource,
): Promise<string> {
  const { format } = await inspectSource(fileSystem, source);
  const image =
    format.kind === 'image' &&
    (await thumbnailer
      .renderImage(getSourceContent(source), DOCUMENT_IMAGE_PIXEL_SIZE)
      .catch(() => null));
  if (!image) {
    throw new ImportRefusedError('notImage');
  }
  return files.writeBytes(image);
}
