import { useNavigation } from '@react-navigation/native';
import { createSelector } from '@reduxjs/toolkit';
import { useState } from 'react';

import { EmptyState } from '../../components/EmptyState';
import { FilterChips } from '../../components/FilterChips';
import { TabScreen } from '../../components/TabScreen';
import { countItems, getContents } from '../../core/directories/directoryTree';
import { createRecordSorter } from '../../core/records/sortRecords';
import { useVaultSelector } from '../../hooks/useVaultStore';
import { t } from '../../i18n';
import { MEDICAL_CARD_ID, type IdentityDocument } from '../../models/documents';
import { selectDirectoryTree } from '../../reducers/directorySelectors';
import {
  createRecordsSelector,
  selectRecord,
} from '../../reducers/recordSelectors';
import { getPaletteIndex } from '../../styles/palettes';
import { ImportPanel } from '../Files/ImportPanel';
import { useAddMenu } from '../Files/useAddMenu';
import { DocumentList } from './DocumentList';

const FILTERS = ['all', 'favourites'] as const;

const selectSortedDocuments = createSelector(
  [createRecordsSelector(['identityDocument'])],
  createRecordSorter<IdentityDocument>(document => document.createdAt),
);

export function DocumentsScreen() {
  const navigation = useNavigation();
  const documents = useVaultSelector(selectSortedDocuments);
  const tree = useVaultSelector(selectDirectoryTree);
  const medicalCard = useVaultSelector(state =>
    selectRecord(state, ['medicalCard'], MEDICAL_CARD_ID),
  );
  const [filter, setFilter] = useState<(typeof FILTERS)[number]>('all');
  const { addMenu, openAddMenu } = useAddMenu({
    title: t('documents.addMenu'),
    directoryId: null,
    actions: [
      {
        title: t('documents.identityDocument'),
        icon: 'passport',
        palette: getPaletteIndex('teal'),
        onPress: () => navigation.navigate('DocumentEditor'),
      },
      {
        title: t('medical.title'),
        icon: 'medical-bag',
        palette: getPaletteIndex('crimson'),
        onPress: () => navigation.navigate('MedicalEditor'),
      },
    ],
  });
  const isEmpty =
    documents.length + countItems(getContents(tree, null)) === 0 &&
    !medicalCard;

  function startAdding() {
    setFilter('all');
    openAddMenu();
  }

  return (
    <TabScreen
      title={t('home.tabs.Documents')}
      addAction={{ label: t('documents.addMenu'), onPress: startAdding }}
    >
      {isEmpty ? (
        <EmptyState
          icon="card-account-details-outline"
          paletteName="crimson"
          title={t('documents.emptyTitle')}
          body={t('documents.emptyBody')}
          addLabel={t('documents.add')}
          onAdd={startAdding}
        />
      ) : (
        <>
          <FilterChips
            options={FILTERS.map(value => ({
              value,
              label: t(`home.${value}`),
            }))}
            value={filter}
            onChange={setFilter}
          />
          <DocumentList
            {...{ documents, medicalCard, tree, filter }}
            onShowAll={() => setFilter('all')}
            onAddFile={startAdding}
          />
        </>
      )}
      <ImportPanel />
      {addMenu}
    </TabScreen>
  );
}
