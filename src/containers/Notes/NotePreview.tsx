import { View } from 'react-native';

import { Icon, type IconName } from '../../components/Icon';
import { Text } from '../../components/Text';
import { t } from '../../i18n';
import type { Note } from '../../models/note';

const PREVIEW_LENGTH = 200;
const LINE_COUNT = 5;

function IconLine({
  icon,
  text,
  lineCount = 1,
}: {
  icon: IconName;
  text: string;
  lineCount?: number;
}) {
  return (
    <View className="flex-row items-center gap-1.5">
      <Icon name={icon} size={16} />
      <Text variant="secondary" numberOfLines={lineCount} className="flex-1">
        {text.slice(0, PREVIEW_LENGTH)}
      </Text>
    </View>
  );
}

/** The start of a note. It counts hidden fields and never shows their values. */
export function NotePreview({ note }: { note: Note }) {
  const hiddenCount = note.customFields.filter(field => field.hidden).length;
  const lineCount = hiddenCount > 0 ? LINE_COUNT - 1 : LINE_COUNT;
  const text = note.body.slice(0, PREVIEW_LENGTH).trim();

  return (
    <View className="gap-1">
      {note.mode === 'checklist'
        ? note.items
            .slice(0, lineCount)
            .map(item => (
              <IconLine
                key={item.id}
                icon={item.checked ? 'check-circle' : 'circle-outline'}
                text={item.text}
              />
            ))
        : !!text && (
            <Text variant="secondary" numberOfLines={lineCount}>
              {text}
            </Text>
          )}
      {hiddenCount > 0 && (
        <IconLine
          icon="eye-off-outline"
          lineCount={2}
          text={t('notes.hiddenFieldCount', { count: hiddenCount })}
        />
      )}
    </View>
  );
}
