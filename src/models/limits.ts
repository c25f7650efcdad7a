export const MAX_RECORD_COUNT = 50_000;
export const MAX_CUSTOM_FIELD_COUNT = 200;
/** In characters, for names and other single-line values. */
export const MAX_LINE_LENGTH = 4_000;
/** In characters, for note text, keys and other multi-line values. */
export const MAX_TEXT_LENGTH = 2_000_000;
export const MAX_CHECKLIST_ITEM_COUNT = 5_000;
