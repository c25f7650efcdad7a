import { useEffect, useState } from 'react';

import {
  createSearchIndex,
  type SearchIndex,
  type SearchResult,
} from '../../core/search/createSearchIndex';
import { useToast } from '../../hooks/useToast';
import { useVaultSession } from '../../hooks/useVaultSession';
import { useVaultSelector } from '../../hooks/useVaultStore';
import { selectAllRecords } from '../../reducers/recordSelectors';

const indexesBySession = new WeakMap<AbortSignal, SearchIndex>();

/** A session's index is created by its first search and dropped by its lock. */
function getSessionIndex(sessionSignal: AbortSignal): SearchIndex {
  let index = indexesBySession.get(sessionSignal);
  if (!index) {
    index = createSearchIndex();
    indexesBySession.set(sessionSignal, index);
    sessionSignal.addEventListener('abort', () =>
      indexesBySession.delete(sessionSignal),
    );
  }
  return index;
}

/** Returns the latest finished search, or null while the first one runs. */
export function useSearch(query: string): SearchResult | null {
  const session = useVaultSession();
  const records = useVaultSelector(selectAllRecords);
  const { showError } = useToast();
  const [result, setResult] = useState<SearchResult | null>(null);

  useEffect(() => {
    if (session.signal.aborted) {
      return;
    }
    const controller = new AbortController();
    getSessionIndex(session.signal)
      .search(records, query, controller.signal)
      .then(setResult, showError);
    return () => controller.abort();
  }, [session, records, query, showError]);

  return result;
}
