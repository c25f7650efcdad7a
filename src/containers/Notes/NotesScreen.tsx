import { useNavigation } from '@react-navigation/native';
import { createSelector } from '@reduxjs/toolkit';
import { FlashList } from '@shopify/flash-list';
import { useCallback, useMemo, useState } from 'react';

import { EmptyState, NoFavourites } from '../../components/EmptyState';
import { FilterChips } from '../../components/FilterChips';
import { TabScreen } from '../../components/TabScreen';
import { createRecordSorter } from '../../core/records/sortRecords';
import { useVaultSelector } from '../../hooks/useVaultStore';
import { t } from '../../i18n';
import type { Note } from '../../models/note';
import { createRecordsSelector } from '../../reducers/recordSelectors';
import { NoteTile } from './NoteTile';

const FILTERS = ['all', 'favourites'] as const;

const selectSortedNotes = createSelector(
  [createRecordsSelector(['note'])],
  createRecordSorter<Note>(note => -Date.parse(note.updatedAt)),
);

export function NotesScreen() {
  const navigation = useNavigation();
  const notes = useVaultSelector(selectSortedNotes);
  const [filter, setFilter] = useState<(typeof FILTERS)[number]>('all');
  const visibleNotes = useMemo(
    () => (filter === 'all' ? notes : notes.filter(note => note.favourite)),
    [notes, filter],
  );
  const openNote = useCallback(
    (recordId: string) => navigation.navigate('Note', { recordId }),
    [navigation],
  );

  function addNote() {
    setFilter('all');
    navigation.navigate('Note');
  }

  return (
    <TabScreen
      title={t('home.tabs.Notes')}
      addAction={{ label: t('notes.new'), onPress: addNote }}
    >
      {notes.length === 0 ? (
        <EmptyState
          icon="note-plus-outline"
          shape="square"
          paletteName="mint"
          title={t('notes.emptyTitle')}
          body={t('notes.emptyBody')}
          addLabel={t('notes.add')}
          onAdd={addNote}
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
          {visibleNotes.length === 0 ? (
            <NoFavourites onShowAll={() => setFilter('all')} />
          ) : (
            <FlashList
              data={visibleNotes}
              numColumns={2}
              keyExtractor={note => note.id}
              maintainVisibleContentPosition={{ disabled: true }}
              renderItem={({ item }) => (
                <NoteTile note={item} onOpen={openNote} />
              )}
              contentContainerStyle={{
                paddingHorizontal: 10,
                paddingBottom: 10,
              }}
            />
          )}
        </>
      )}
    </TabScreen>
  );
}
