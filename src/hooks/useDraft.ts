import { useRoute } from '@react-navigation/native';
import { useEffect, useRef } from 'react';

import { getFileIds } from '../models/fileReferences';
import {
  discardDraft,
  draftChanged,
  persistDrafts,
} from '../reducers/draftsSlice';
import { deleteUnreferencedFiles } from '../reducers/recordThunks';
import { useVaultDispatch } from './useVaultStore';

const PERSIST_DELAY_MS = 500;

/**
 * Keeps `values` as this route's draft; null discards the draft. When the editor
 * closes, the files that it added and did not save are deleted.
 */
export function useDraft(recordId: string, values: object | null): void {
  const dispatch = useVaultDispatch();
  const { key, name, params } = useRoute();
  const seenFileIdsRef = useRef(new Set<string>());

  useEffect(() => {
    if (!values) {
      void dispatch(discardDraft(key));
      return;
    }
    getFileIds(values).forEach(fileId => seenFileIdsRef.current.add(fileId));
    dispatch(draftChanged({ route: { key, name, params }, recordId, values }));
    const timer = setTimeout(() => dispatch(persistDrafts()), PERSIST_DELAY_MS);
    return () => clearTimeout(timer);
  }, [dispatch, key, name, params, recordId, values]);

  useEffect(() => {
    const seenFileIds = seenFileIdsRef.current;
    return () => void dispatch(deleteUnreferencedFiles([...seenFileIds]));
  }, [dispatch]);
}
