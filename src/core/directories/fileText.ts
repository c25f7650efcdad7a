import { t } from '../../i18n';
import type { VaultFile } from '../../models/files';
import { getFileFormat } from '../import/fileFormats';
import type { DirectoryContents } from './directoryTree';

const KILOBYTE = 1024;

export function formatFileSize(byteCount: number): string {
  const kilobytes = Math.max(1, Math.round(byteCount / KILOBYTE));
  return kilobytes < 1000
    ? `${kilobytes} KB`
    : `${Number((kilobytes / KILOBYTE).toFixed(1))} MB`;
}

export function getFileKind({ mime }: VaultFile): 'pdf' | 'image' {
  return getFileFormat(mime)?.kind ?? 'image';
}

/** As in "PDF · 1.2 MB". */
export function formatFileSummary(file: VaultFile): string {
  const kindName = t(`files.kinds.${getFileKind(file)}`);
  return `${kindName} · ${formatFileSize(file.size)}`;
}

/** As in "1 folder and 3 files". Empty when there is nothing. */
export function formatContentCounts(contents: DirectoryContents): string {
  const [directories, files] = [
    contents.directories.length > 0
      ? t('files.directoryCount', { count: contents.directories.length })
      : '',
    contents.files.length > 0
      ? t('files.fileCount', { count: contents.files.length })
      : '',
  ];
  return directories && files
    ? t('files.bothCounts', { directories, files })
    : directories || files;
}
