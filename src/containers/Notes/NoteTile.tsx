import { memo } from 'react';
import { View } from 'react-native';

import { PaletteSurface } from '../../components/PaletteSurface';
import {
  getRecordLabel,
  RecordMarks,
} from '../../components/record/RecordMarks';
import { SpringPressable } from '../../components/SpringPressable';
import { Text } from '../../components/Text';
import { t } from '../../i18n';
import type { Note } from '../../models/note';
import { NotePreview } from './NotePreview';

interface NoteTileProps {
  note: Note;
  onOpen(recordId: string): void;
}

export const NoteTile = memo(function NoteTile({
  note,
  onOpen,
}: NoteTileProps) {
  const title = note.title || t('notes.untitled');

  return (
    <SpringPressable
      aria-label={getRecordLabel(note, title)}
      onPress={() => onOpen(note.id)}
      containerStyle={{ flexGrow: 1 }}
      className="grow p-1.5"
    >
      <PaletteSurface
        palette={note.palette}
        className="min-h-44 grow gap-1.5 rounded-group p-3.5"
      >
        <View className="flex-row items-center gap-1">
          <Text variant="rowTitle" numberOfLines={1} className="flex-1">
            {title}
          </Text>
          <RecordMarks record={note} />
        </View>
        <NotePreview note={note} />
      </PaletteSurface>
    </SpringPressable>
  );
});
