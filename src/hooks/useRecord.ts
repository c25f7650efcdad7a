import { useState } from 'react';

import type { RecordOfType, RecordType } from '../models/vaultRecord';
import { selectRecord } from '../reducers/recordSelectors';
import { useVaultSelector } from './useVaultStore';

/**
 * Follows a record for the screen that shows it. After a delete it keeps the
 * last version, so that the screen stays drawn while it slides away.
 */
export function useRecord<T extends RecordType>(
  types: readonly T[],
  recordId: string,
): RecordOfType<T> | undefined {
  const record = useVaultSelector(state =>
    selectRecord(state, types, recordId),
  );
  const [lastRecord, setLastRecord] = useState(record);
  if (record && record !== lastRecord) {
    setLastRecord(record);
  }
  return record ?? (lastRecord?.id === recordId ? lastRecord : undefined);
}
