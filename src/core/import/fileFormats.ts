import { filetypemime, register } from 'magic-bytes.js';

export interface FileFormat {
  mime: string;
  extension: string;
  kind: 'pdf' | 'image';
}

const PDF: FileFormat = {
  mime: 'application/pdf',
  extension: 'pdf',
  kind: 'pdf',
};

const FILE_FORMATS: readonly FileFormat[] = [
  PDF,
  { mime: 'image/jpeg', extension: 'jpg', kind: 'image' },
  { mime: 'image/png', extension: 'png', kind: 'image' },
  { mime: 'image/heif', extension: 'heic', kind: 'image' },
  { mime: 'image/webp', extension: 'webp', kind: 'image' },
  { mime: 'image/gif', extension: 'gif', kind: 'image' },
];

/** PDF readers look for the signature this far into a file. */
export const HEADER_LENGTH = 1024;
const FILE_TYPE_BOX_OFFSET = 4;

// The library lacks the HEIC brands of 10-bit photos and of image sequences.
for (const brand of ['heix', 'heim', 'heis', 'hevc', 'hevx', 'msf1']) {
  const signature = [...`ftyp${brand}`].map(
    character => `0x${character.charCodeAt(0).toString(16)}`,
  );
  const info = { mime: 'image/heif', extension: 'heic' };
  register('heif', signature, info, FILE_TYPE_BOX_OFFSET);
}

export function getFileFormat(mime: string): FileFormat | undefined {
  return FILE_FORMATS.find(format => format.mime === mime);
}

/** `header` is the first HEADER_LENGTH bytes of a file. */
export function detectFileFormat(header: Uint8Array): FileFormat | undefined {
  const mimes = filetypemime(header);
  if (mimes.length > 0) {
    return FILE_FORMATS.find(format => mimes.includes(format.mime));
  }
  // Some servers send blank lines or their own headers before a PDF.
  const text = String.fromCharCode(...header);
  return /^\s*%PDF-\d\.\d/m.test(text) ? PDF : undefined;
}
