import { View } from 'react-native';

import {
  createFormSchema,
  createRequiredRule,
} from '../../components/form/formRules';
import { FormTextField } from '../../components/form/FormTextField';
import { MissingRecordScreen } from '../../components/record/DetailScreen';
import { EditorScreen } from '../../components/record/EditorScreen';
import { getFileKind } from '../../core/directories/fileText';
import { normalizeFileName } from '../../core/import/fileNames';
import { useRecord } from '../../hooks/useRecord';
import { useRecordEditor, type RecordForm } from '../../hooks/useRecordEditor';
import { t } from '../../i18n';
import type { VaultFile } from '../../models/files';
import type { VaultScreenProps } from '../../routes/vaultStack';
import { Thumbnail } from './Thumbnail';

const schema = createFormSchema({
  name: createRequiredRule(t('files.nameRequired')),
});

function createRenameForm(
  file: VaultFile,
): RecordForm<'file', { name: string }> {
  return {
    type: 'file',
    schema,
    toValues: () => ({ name: file.name }),
    toFields: ({ name }) => ({
      name: normalizeFileName(name),
      directoryId: file.directoryId,
      mime: file.mime,
      size: file.size,
      contentFileId: file.contentFileId,
      thumbnailFileId: file.thumbnailFileId,
    }),
  };
}

function RenameEditor({ file, onSaved }: { file: VaultFile; onSaved(): void }) {
  const editor = useRecordEditor(createRenameForm(file), {
    recordId: file.id,
    onSaved,
  });
  return (
    <EditorScreen editor={editor} title={t('files.rename')}>
      <View className="h-28 w-40 self-center overflow-hidden rounded-group">
        <Thumbnail fileId={file.thumbnailFileId} kind={getFileKind(file)} />
      </View>
      <FormTextField
        name="name"
        label={t('files.name')}
        autoFocus
        selectTextOnFocus
        returnKeyType="done"
        onSubmitEditing={editor.save}
      />
    </EditorScreen>
  );
}

export function RenameFileScreen({
  route,
  navigation,
}: VaultScreenProps<'RenameFile'>) {
  const file = useRecord(['file'], route.params.recordId);
  return file ? (
    <RenameEditor file={file} onSaved={() => navigation.goBack()} />
  ) : (
    <MissingRecordScreen />
  );
}
