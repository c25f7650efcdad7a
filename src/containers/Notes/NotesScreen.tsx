import { useNavigation } from '@react-navigation/native';
import { createSelector } from '@reduxjs/toolkit';
import { FlashList } from '@shopify/flash-list';
import { useCallback, useMemo, useState } from 'react';

import { EmptyState, NoFavourites } from '../../components/EmptyState';
import { FilterChips } from '../../components/FilterChips';
import { ListCell } from '../../components/ListCell';
import { TabScreen } from '../../components/TabScreen';
import {
  createRecordSorter,
  getRecencyKey,
} from '../../core/records/sortRecords';
import { useVaultSelector } from '../../hooks/useVaultStore';
import { t } from '../../i18n';
import type { Note } from '../../models/note';
import { createRecordsSelector } from '../../reducers/recordSelectors';
import { NoteTile } from './NoteTile';

const FILTERS = {
  all: { label: t('home.all'), matches: () => true },
  favourites: {
    label: t('home.favourites'),
    matches: (note: Note) => note.favourite,
  },
  checklists: {
    label: t('notes.checklists'),
    matches: (note: Note) => note.mode === 'checklist',
  },
};

type Filter = keyof typeof FILTERS;

const FILTER_OPTIONS = Object.entries(FILTERS).map(([value, { label }]) => ({
  value: value as Filter,
  label,
}));

const selectSortedNotes = createSelector(
  [createRecordsSelector(['note'])],
  createRecordSorter<Note>(getRecencyKey),
);

export function NotesScreen() {
  const navigation = useNavigation();
  const notes = useVaultSelector(selectSortedNotes);
  const [filter, setFilter] = useState<Filter>('all');
  const visibleNotes = useMemo(
    () => notes.filter(FILTERS[filter].matches),
    [notes, filter],
  );
  const openNote = useCallback(
    (recordId: string) => navigation.navigate('Note', { recordId }),
    [navigation],
  );

  function addNote() {
    setFilter('all');
    navigation.navigate('Note', {
      mode: filter === 'checklists' ? 'checklist' : 'plain',
    });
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
            options={FILTER_OPTIONS}
            value={filter}
            onChange={setFilter}
          />
          {visibleNotes.length === 0 && filter === 'favourites' && (
            <NoFavourites onShowAll={() => setFilter('all')} />
          )}
          {visibleNotes.length === 0 && filter === 'checklists' && (
            <EmptyState
              icon="format-list-checks"
              shape="square"
              paletteName="amber"
              title={t('notes.noChecklistsTitle')}
              body={t('notes.noChecklistsBody')}
              addLabel={t('notes.addChecklist')}
              onAdd={addNote}
            />
          )}
          {visibleNotes.length > 0 && (
            <FlashList
              key={filter}
              data={visibleNotes}
              CellRendererComponent={ListCell}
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
