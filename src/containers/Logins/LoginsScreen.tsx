import { useNavigation } from '@react-navigation/native';
import { createSelector } from '@reduxjs/toolkit';
import { useMemo, useState } from 'react';

import { ActionSheet } from '../../components/ActionSheet';
import { EmptyState, NoFavourites } from '../../components/EmptyState';
import { FilterChips } from '../../components/FilterChips';
import { TabScreen } from '../../components/TabScreen';
import { getLoginSummary } from '../../core/logins/getLoginSummary';
import {
  createLoginListItems,
  LOGIN_FILTERS,
  type LoginFilter,
} from '../../core/logins/loginList';
import { createRecordSorter } from '../../core/records/sortRecords';
import { foldText } from '../../core/text/foldText';
import { useVaultSelector } from '../../hooks/useVaultStore';
import { t } from '../../i18n';
import { LOGIN_RECORD_TYPES, type LoginRecord } from '../../models/logins';
import { createRecordsSelector } from '../../reducers/recordSelectors';
import { getPaletteIndex } from '../../styles/palettes';
import { LoginList } from './LoginList';

/** Each entry of the add menu has the name of the filter that lists it. */
const ENTRY_KINDS = ['passwords', 'codes', 'apiKeys'] as const;
const ENTRY_TILES = {
  passwords: { icon: 'key-outline', paletteName: 'amber' },
  codes: { icon: 'qrcode-scan', paletteName: 'cobalt' },
  apiKeys: { icon: 'code-braces', paletteName: 'teal' },
} as const;

const selectSortedRecords = createSelector(
  [createRecordsSelector(LOGIN_RECORD_TYPES)],
  createRecordSorter<LoginRecord>(record => {
    const { title, subtitle } = getLoginSummary(record);
    return foldText(`${title}\n${subtitle}`);
  }),
);

export function LoginsScreen() {
  const navigation = useNavigation();
  const records = useVaultSelector(selectSortedRecords);
  const [filter, setFilter] = useState<LoginFilter>('all');
  const [isAdding, setIsAdding] = useState(false);
  const items = useMemo(
    () => createLoginListItems(records, filter),
    [records, filter],
  );

  function addEntry(kind: (typeof ENTRY_KINDS)[number]) {
    // The new entry must be in the list on the way back.
    setFilter(filter === kind ? kind : 'all');
    if (kind === 'apiKeys') {
      navigation.navigate('ApiCredentialEditor', {});
    } else {
      navigation.navigate('LoginEditor', { startsWithCode: kind === 'codes' });
    }
  }

  function renderFilteredList() {
    if (filter === 'all' || items.length > 0) {
      return (
        <LoginList
          // A new filter starts at the top.
          key={filter}
          items={items}
          unpinnedTitle={t(
            filter === 'all' ? 'logins.allSection' : `logins.filters.${filter}`,
          )}
        />
      );
    }
    return filter === 'favourites' ? (
      <NoFavourites onShowAll={() => setFilter('all')} />
    ) : (
      <EmptyState
        {...ENTRY_TILES[filter]}
        shape="square"
        title={t(`logins.entries.${filter}.emptyTitle`)}
        body={t(`logins.entries.${filter}.emptyBody`)}
        addLabel={t(`logins.entries.${filter}.add`)}
        onAdd={() => addEntry(filter)}
      />
    );
  }

  return (
    <TabScreen
      title={t('home.tabs.Logins')}
      addAction={{
        label: t('logins.addMenu'),
        onPress: () => setIsAdding(true),
      }}
    >
      {records.length === 0 ? (
        <EmptyState
          icon="key-plus"
          shape="square"
          paletteName="cobalt"
          title={t('logins.emptyTitle')}
          body={t('logins.emptyBody')}
          addLabel={t('logins.entries.passwords.add')}
          onAdd={() => addEntry('passwords')}
        />
      ) : (
        <>
          <FilterChips
            options={LOGIN_FILTERS.map(value => ({
              value,
              label: t(`logins.filters.${value}`),
            }))}
            value={filter}
            onChange={setFilter}
          />
          {renderFilteredList()}
        </>
      )}
      {isAdding && (
        <ActionSheet
          title={t('logins.addMenu')}
          actions={ENTRY_KINDS.map(kind => ({
            icon: ENTRY_TILES[kind].icon,
            palette: getPaletteIndex(ENTRY_TILES[kind].paletteName),
            title: t(`logins.entries.${kind}.title`),
            subtitle: t(`logins.entries.${kind}.hint`),
            onPress: () => addEntry(kind),
          }))}
          onClose={() => setIsAdding(false)}
        />
      )}
    </TabScreen>
  );
}
