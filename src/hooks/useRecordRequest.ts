import { useEffect } from 'react';

import { RECORD_TYPES } from '../models/vaultRecord';
import type { VaultId } from '../models/vaultId';
import { selectRecord } from '../reducers/recordSelectors';
import { createRequiredContext } from './createRequiredContext';
import { useLifecycleState } from './useLifecycleState';
import { useOpenRecord } from './useOpenRecord';
import { useVaultSession } from './useVaultSession';
import { useVaultStore } from './useVaultStore';

/** A record that a tapped notification or widget asked to open. Untrusted. */
export interface RecordRequest {
  vaultId: VaultId;
  recordId: string;
}

export const [RecordRequestContext, useRecordRequest] = createRequiredContext<
  [RecordRequest | null, (request: RecordRequest | null) => void]
>('RecordRequestContext');

/** Opens the requested record if it is in this vault, and drops the request. */
export function useOpenRequestedRecord(): void {
  const [request, setRequest] = useRecordRequest();
  const session = useVaultSession();
  const store = useVaultStore();
  const openRecord = useOpenRecord();
  // A tap arrives before the return to the foreground, which may still lock.
  const isActive = useLifecycleState() === 'active';

  useEffect(() => {
    if (!request || !isActive || session.signal.aborted) {
      return;
    }
    setRequest(null);
    const record =
      request.vaultId === session.vaultId &&
      selectRecord(store.getState(), RECORD_TYPES, request.recordId);
    if (record) {
      openRecord(record);
    }
  }, [request, setRequest, isActive, session, store, openRecord]);
}
