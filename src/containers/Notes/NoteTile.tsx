import { memo } from 'react';
import { View } from 'react-native';

import { Icon } from '../../components/Icon';
import { PaletteSurface } from '../../components/PaletteSurface';
import {
  getRecordLabel,
  RecordMarks,
} from '../../components/record/RecordMarks';
import { SpringPressable } from '../../components/SpringPressable';
import { Text } from '../../components/Text';
import { t } from '../../i18n';
import type { Note } from '../../models/note';

const PREVIEW_LENGTH = 200;

interface NoteTileProps {
  note: Note;
  onOpen(recordId: string): void;
}

export const NoteTile = memo(function NoteTile({
  note,
  onOpen,
}: NoteTileProps) {
  const title = note.title || t('notes.untitled');
  const hiddenCount = note.customFields.filter(field => field.hidden).length;
  const preview = note.body.slice(0, PREVIEW_LENGTH).trim();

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
        {!!preview && (
          <Text variant="secondary" numberOfLines={hiddenCount > 0 ? 4 : 6}>
            {preview}
          </Text>
        )}
        {hiddenCount > 0 && (
          <View className="flex-row items-center gap-1.5 pt-1">
            <Icon name="eye-off-outline" size={16} />
            <Text variant="secondary" numberOfLines={1} className="flex-1">
              {t('notes.hiddenFieldCount', { count: hiddenCount })}
            </Text>
          </View>
        )}
      </PaletteSurface>
    </SpringPressable>
  );
});
