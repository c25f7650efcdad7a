/** A change would exceed MAX_RECORD_COUNT. */
export class RecordLimitError extends Error {
  override name = 'RecordLimitError';
}
