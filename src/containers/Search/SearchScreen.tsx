import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { AccessibilityInfo, ActivityIndicator } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';

import { MessageView } from '../../components/MessageView';
import { Screen } from '../../components/Screen';
import type { SearchResult } from '../../core/search/createSearchIndex';
import { useTheme } from '../../hooks/useTheme';
import { t } from '../../i18n';
import { ResultList } from './ResultList';
import { SearchBar } from './SearchBar';
import { useSearch } from './useSearch';

/** A screen reader hears the count once typing pauses. */
const ANNOUNCEMENT_DELAY_MS = 800;

function useCountAnnouncement(result: SearchResult | null) {
  const count = result?.terms.length ? result.entries.length : null;
  useEffect(() => {
    if (count === null) {
      return;
    }
    const timer = setTimeout(() => {
      const message = t('search.resultCount', { count });
      AccessibilityInfo.announceForAccessibility(message);
    }, ANNOUNCEMENT_DELAY_MS);
    return () => clearTimeout(timer);
  }, [count]);
}

interface SearchBodyProps {
  query: string;
  result: SearchResult | null;
}

function SearchBody({ query, result }: SearchBodyProps) {
  const { colors } = useTheme();

  if (!result && query !== '') {
    return (
      <ActivityIndicator
        aria-label={t('search.loading')}
        color={colors.textSecondary}
        className="flex-1"
      />
    );
  }
  if (!result?.terms.length) {
    return (
      <MessageView
        icon="magnify"
        title={t('search.promptTitle')}
        body={t('search.promptBody')}
      />
    );
  }
  if (result.entries.length === 0) {
    return (
      <MessageView
        icon="magnify-remove-outline"
        title={t('search.noResultsTitle')}
        body={t('search.noResultsBody')}
      />
    );
  }
  return <ResultList result={result} />;
}

export function SearchScreen() {
  const navigation = useNavigation();
  const [query, setQuery] = useState('');
  const result = useSearch(query);
  useCountAnnouncement(result);

  return (
    <Screen>
      <SearchBar
        query={query}
        onChange={setQuery}
        onCancel={() => navigation.goBack()}
      />
      <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
        <SearchBody query={query} result={result} />
      </KeyboardAvoidingView>
    </Screen>
  );
}
