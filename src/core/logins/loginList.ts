import type { LoginRecord } from '../../models/logins';

export function hasCode(record: LoginRecord): boolean {
  return record.type === 'login' && !!record.totp;
}

const FILTER_PREDICATES = {
  all: () => true,
  // A login that holds only a code belongs under Codes alone.
  passwords: record =>
    record.type === 'login' && (!!record.password || !record.totp),
  codes: hasCode,
  apiKeys: record => record.type === 'apiCredential',
  favourites: record => record.favourite,
} satisfies Record<string, (record: LoginRecord) => boolean>;

export type LoginFilter = keyof typeof FILTER_PREDICATES;

export const LOGIN_FILTERS = Object.keys(FILTER_PREDICATES) as LoginFilter[];

export type LoginListItem =
  | { type: 'header'; key: 'pinned' | 'unpinned' }
  | {
      type: 'row';
      key: string;
      record: LoginRecord;
      isFirst: boolean;
      isLast: boolean;
    };

function createSection(
  key: 'pinned' | 'unpinned',
  records: LoginRecord[],
): LoginListItem[] {
  const rows = records.map((record, index): LoginListItem => ({
    type: 'row',
    key: record.id,
    record,
    isFirst: index === 0,
    isLast: index === records.length - 1,
  }));
  return rows.length > 0 ? [{ type: 'header', key }, ...rows] : [];
}

/** Flattens the records that match `filter` into a pinned and an unpinned section. */
export function createLoginListItems(
  sortedRecords: readonly LoginRecord[],
  filter: LoginFilter,
): LoginListItem[] {
  const records = sortedRecords.filter(FILTER_PREDICATES[filter]);
  return [
    ...createSection(
      'pinned',
      records.filter(record => record.pinned),
    ),
    ...createSection(
      'unpinned',
      records.filter(record => !record.pinned),
    ),
  ];
}
