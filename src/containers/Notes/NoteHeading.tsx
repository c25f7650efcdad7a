import { getIn, useFormikContext } from 'formik';
import { View } from 'react-native';

import { FieldMessage } from '../../components/form/FieldFrame';
import { Input } from '../../components/form/Input';
import { NEXT_KEY_PROPS } from '../../components/form/nextKeyProps';
import { SegmentedControl } from '../../components/SegmentedControl';
import { Text } from '../../components/Text';
import { t } from '../../i18n';
import type { Note } from '../../models/note';
import type { NoteValues } from './noteForm';

const MODE_OPTIONS = (['plain', 'checklist'] as const).map(value => ({
  value,
  label: t(`notes.modes.${value}`),
}));

interface NoteHeadingProps {
  focusesTitle: boolean;
  onModeChange(mode: Note['mode']): void;
}

export function NoteHeading({ focusesTitle, onModeChange }: NoteHeadingProps) {
  const { values, errors, setFieldValue } = useFormikContext<NoteValues>();
  const { items } = values;

  return (
    <>
      <View>
        <Input
          {...NEXT_KEY_PROPS}
          multiline
          scrollEnabled={false}
          variant="title"
          aria-label={t('notes.title')}
          placeholder={t('notes.title')}
          autoFocus={focusesTitle}
          value={values.title}
          onChangeText={text =>
            void setFieldValue('title', text.replace(/[\r\n]+/g, ' '))
          }
          style={{ paddingVertical: 2 }}
        />
        {items.length > 0 && (
          <Text variant="secondary" color="textSecondary">
            {t('notes.progress', {
              checkedCount: items.filter(item => item.checked).length,
              itemCount: items.length,
            })}
          </Text>
        )}
        <FieldMessage error={errors.title ?? getIn(errors, 'items')} />
      </View>
      <SegmentedControl
        label={t('notes.mode')}
        options={MODE_OPTIONS}
        value={values.mode}
        onChange={onModeChange}
      />
    </>
  );
}
