import { useState } from 'react';
import { Pressable, View } from 'react-native';

import { CustomFieldsEditor } from '../../components/form/CustomFieldsEditor';
import { FieldMessage } from '../../components/form/FieldFrame';
import { Input } from '../../components/form/Input';
import { PalettePicker } from '../../components/form/PalettePicker';
import { PaletteSurface } from '../../components/PaletteSurface';
import { EditorFrame, SaveFooter } from '../../components/record/EditorScreen';
import { RecordMenu } from '../../components/record/RecordMenu';
import { ScreenHeader } from '../../components/ScreenHeader';
import { ScrollContent } from '../../components/ScrollContent';
import { useRecordEditor } from '../../hooks/useRecordEditor';
import { t } from '../../i18n';
import type { VaultScreenProps } from '../../routes/vaultStack';
import { ChecklistBody } from './ChecklistBody';
import { noteForm } from './noteForm';
import { NoteHeading } from './NoteHeading';
import { useChecklist } from './useChecklist';

/** A note is read and edited on the same screen. */
export function NoteScreen({ route, navigation }: VaultScreenProps<'Note'>) {
  const editor = useRecordEditor(noteForm, {
    recordId: route.params.recordId,
    defaults: { mode: route.params.mode ?? 'plain' },
    onSaved: () => navigation.goBack(),
  });
  const { values, errors, setFieldValue } = editor.formik;
  const [isPickingColor, setIsPickingColor] = useState(false);
  const checklist = useChecklist(editor);
  const showsSave = editor.isNew || editor.hasChanges;
  const heading = (
    <NoteHeading
      focusesTitle={editor.isNew && !values.title}
      onModeChange={checklist.setMode}
    />
  );

  return (
    <EditorFrame editor={editor}>
      <ScreenHeader onLeave={navigation.goBack}>
        <Pressable
          role="button"
          aria-label={t('editor.colour')}
          aria-expanded={isPickingColor}
          onPress={() => setIsPickingColor(!isPickingColor)}
          className="size-touch items-center justify-center active:opacity-60"
        >
          <PaletteSurface
            palette={values.palette}
            className="size-6 rounded-full"
          />
        </Pressable>
        <RecordMenu
          recordId={editor.isNew ? null : editor.recordId}
          name={values.title.trim() || t('notes.untitled')}
          flags={values}
          onFlagsChange={editor.applyChanges}
          onDeleted={editor.close}
        />
      </ScreenHeader>
      {isPickingColor && (
        <View className="px-4">
          <PalettePicker
            value={values.palette}
            onChange={palette => editor.applyChanges({ palette })}
          />
        </View>
      )}
      {values.mode === 'checklist' ? (
        <ChecklistBody checklist={checklist} hasFooter={showsSave}>
          {heading}
        </ChecklistBody>
      ) : (
        <ScrollContent hasFooter={showsSave}>
          {heading}
          <View className="grow rounded-group bg-surface px-4">
            <Input
              multiline
              aria-label={t('notes.body')}
              placeholder={t('notes.bodyPlaceholder')}
              value={values.body}
              onChangeText={text => void setFieldValue('body', text)}
              style={{ flexGrow: 1, minHeight: 160, paddingVertical: 14 }}
            />
          </View>
          <FieldMessage error={errors.body} />
          <CustomFieldsEditor />
        </ScrollContent>
      )}
      {showsSave && (
        <SaveFooter editor={editor} isDisabled={!editor.hasChanges} />
      )}
    </EditorFrame>
  );
}
