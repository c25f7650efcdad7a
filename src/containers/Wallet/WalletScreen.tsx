import { useNavigation } from '@react-navigation/native';
import { createSelector } from '@reduxjs/toolkit';
import { useMemo, useState } from 'react';

import { ActionSheet } from '../../components/ActionSheet';
import { EmptyState, NoFavourites } from '../../components/EmptyState';
import { FilterChips } from '../../components/FilterChips';
import { TabScreen } from '../../components/TabScreen';
import { WALLET_ICONS } from '../../components/wallet/walletIcons';
import { createRecordSorter } from '../../core/records/sortRecords';
import { useVaultSelector } from '../../hooks/useVaultStore';
import { t } from '../../i18n';
import {
  WALLET_TYPES,
  type WalletRecord,
  type WalletType,
} from '../../models/wallet';
import { createRecordsSelector } from '../../reducers/recordSelectors';
import { getPaletteIndex } from '../../styles/palettes';
import { Deck } from './Deck';

type Filter = 'all' | 'favourites' | WalletType;

const FILTER_OPTIONS: { value: Filter; label: string }[] = [
  { value: 'all', label: t('home.all') },
  ...WALLET_TYPES.map(value => ({
    value,
    label: t(`wallet.types.${value}.filter`),
  })),
  { value: 'favourites', label: t('home.favourites') },
];

const TYPE_PALETTES = {
  paymentCard: 'amber',
  bankAccount: 'cobalt',
  loyaltyCard: 'emerald',
  licence: 'violet',
} as const;

// Oldest first: a card keeps its position, and neighbours differ in palette.
const selectSortedCards = createSelector(
  [createRecordsSelector(WALLET_TYPES)],
  createRecordSorter<WalletRecord>(record => record.createdAt),
);

function matchesFilter(record: WalletRecord, filter: Filter): boolean {
  return (
    filter === 'all' ||
    (filter === 'favourites' ? record.favourite : record.type === filter)
  );
}

export function WalletScreen() {
  const navigation = useNavigation();
  const records = useVaultSelector(selectSortedCards);
  const [filter, setFilter] = useState<Filter>('all');
  const [isAddMenuOpen, setIsAddMenuOpen] = useState(false);
  const visibleRecords = useMemo(
    () => records.filter(record => matchesFilter(record, filter)),
    [records, filter],
  );

  function addCard(type: WalletType) {
    if (filter !== type) {
      setFilter('all');
    }
    navigation.navigate('CardEditor', { type });
  }

  function renderContent() {
    if (visibleRecords.length > 0) {
      return <Deck key={filter} records={visibleRecords} />;
    }
    if (records.length === 0 || filter === 'all') {
      return (
        <EmptyState
          icon="credit-card-plus-outline"
          title={t('wallet.emptyTitle')}
          body={t('wallet.emptyBody')}
          addLabel={t('wallet.add')}
          onAdd={() => setIsAddMenuOpen(true)}
        />
      );
    }
    if (filter === 'favourites') {
      return <NoFavourites onShowAll={() => setFilter('all')} />;
    }
    return (
      <EmptyState
        icon={WALLET_ICONS[filter]}
        paletteName={TYPE_PALETTES[filter]}
        title={t(`wallet.types.${filter}.emptyTitle`)}
        body={t(`wallet.types.${filter}.emptyBody`)}
        addLabel={t(`wallet.types.${filter}.add`)}
        onAdd={() => addCard(filter)}
      />
    );
  }

  return (
    <TabScreen
      title={t('home.tabs.Wallet')}
      addAction={{
        label: t('wallet.addTitle'),
        onPress: () => setIsAddMenuOpen(true),
      }}
    >
      {records.length > 0 && (
        <FilterChips
          options={FILTER_OPTIONS}
          value={filter}
          onChange={setFilter}
        />
      )}
      {renderContent()}
      {isAddMenuOpen && (
        <ActionSheet
          title={t('wallet.addTitle')}
          actions={WALLET_TYPES.map(type => ({
            title: t(`wallet.types.${type}.addTitle`),
            subtitle: t(`wallet.types.${type}.addSubtitle`),
            icon: WALLET_ICONS[type],
            palette: getPaletteIndex(TYPE_PALETTES[type]),
            onPress: () => addCard(type),
          }))}
          onClose={() => setIsAddMenuOpen(false)}
        />
      )}
    </TabScreen>
  );
}
