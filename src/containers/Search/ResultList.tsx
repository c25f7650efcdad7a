import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { GroupItem } from '../../components/Group';
import { ListCell } from '../../components/ListCell';
import { SectionLabel } from '../../components/SectionLabel';
import { Text } from '../../components/Text';
import type { SearchResult } from '../../core/search/createSearchIndex';
import type { SearchEntry } from '../../core/search/searchEntry';
import { t } from '../../i18n';
import { ResultRow } from './ResultRow';

export function ResultList({ result }: { result: SearchResult }) {
  const { entries, query, isApproximate } = result;
  const { bottom } = useSafeAreaInsets();
  const listRef = useRef<FlashListRef<SearchEntry>>(null);

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [query]);

  // A row draws its own heading, so a keystroke builds no second list.
  function renderItem({ item, index }: { item: SearchEntry; index: number }) {
    const isFirst = entries[index - 1]?.tab !== item.tab;
    const isLast = entries[index + 1]?.tab !== item.tab;
    return (
      <View className={isLast ? 'pb-4' : 'pb-0'}>
        {isFirst && <SectionLabel>{t(`home.tabs.${item.tab}`)}</SectionLabel>}
        <GroupItem isFirst={isFirst} isLast={isLast}>
          <ResultRow entry={item} result={result} />
        </GroupItem>
      </View>
    );
  }

  return (
    <FlashList
      ref={listRef}
      data={entries}
      keyExtractor={entry => entry.record.id}
      renderItem={renderItem}
      CellRendererComponent={ListCell}
      ListHeaderComponent={
        <View className="pt-2">
          {isApproximate && (
            <Text
              variant="secondary"
              color="textSecondary"
              className="px-1 pb-3"
            >
              {t('search.similar')}
            </Text>
          )}
        </View>
      }
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{ paddingHorizontal: 16, paddingBottom: bottom }}
    />
  );
}
