import { format as formatTime } from 'date-fns/format';

import { MAX_LINE_LENGTH } from '../../models/limits';

/** Makes a typed or reported name one line that fits a record. May be empty. */
export function normalizeFileName(name: string | null): string {
  return (name ?? '')
    .replace(/\p{Cc}+/gu, ' ')
    .trim()
    .slice(0, MAX_LINE_LENGTH)
    .replace(/[\ud800-\udbff]$/, '');
}

/** Names content that has no name, as in "Scan 2027-01-10 09.41.07.jpg". */
export function createFileName(
  prefix: string,
  timeMs: number,
  extension: string,
): string {
  return `${prefix} ${formatTime(timeMs, 'yyyy-MM-dd HH.mm.ss')}.${extension}`;
}
