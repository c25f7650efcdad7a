import clsx from 'clsx';
import { useField } from 'formik';
import { Pressable, View } from 'react-native';

import {
  createFormSchema,
  createRequiredRule,
} from '../../components/form/formRules';
import { FormTextField } from '../../components/form/FormTextField';
import { FormPalettePicker } from '../../components/form/PalettePicker';
import { Icon } from '../../components/Icon';
import { EditorScreen } from '../../components/record/EditorScreen';
import { SectionLabel } from '../../components/SectionLabel';
import { Tile } from '../../components/Tile';
import { normalizeFileName } from '../../core/import/fileNames';
import { useRecordEditor, type RecordForm } from '../../hooks/useRecordEditor';
import { t } from '../../i18n';
import type { RecordFields } from '../../models/vaultRecord';
import type { VaultScreenProps } from '../../routes/vaultStack';
import {
  DIRECTORY_ICON_KEYS,
  DIRECTORY_ICONS,
  getDirectoryIcon,
} from './directoryIcons';

const directoryForm: RecordForm<'directory', RecordFields<'directory'>> = {
  type: 'directory',
  schema: createFormSchema({
    name: createRequiredRule(t('files.nameRequired')),
  }),
  toValues: directory => ({
    name: directory?.name ?? '',
    icon: directory?.icon ?? 'folder',
    parentId: directory?.parentId ?? null,
  }),
  toFields: ({ name, icon, parentId }) => ({
    name: normalizeFileName(name),
    icon,
    parentId,
  }),
};

function IconPicker() {
  const [{ value }, , helpers] = useField<string>('icon');
  return (
    <View>
      <SectionLabel>{t('files.icon')}</SectionLabel>
      <View
        role="radiogroup"
        aria-label={t('files.icon')}
        className="flex-row flex-wrap rounded-group bg-surface p-2"
      >
        {DIRECTORY_ICON_KEYS.map(key => (
          <Pressable
            key={key}
            role="radio"
            aria-label={t(`files.icons.${key}`)}
            aria-checked={key === value}
            onPress={() => void helpers.setValue(key)}
            className="w-[16.66%] items-center py-1 active:opacity-60"
          >
            <View
              className={clsx(
                'size-touch items-center justify-center rounded-tile',
                key === value ? 'bg-accent' : 'bg-transparent',
              )}
            >
              <Icon
                name={DIRECTORY_ICONS[key]}
                size={24}
                color={key === value ? 'onAccent' : 'text'}
              />
            </View>
          </Pressable>
        ))}
      </View>
    </View>
  );
}

export function DirectoryEditorScreen({
  route,
  navigation,
}: VaultScreenProps<'DirectoryEditor'>) {
  const { recordId, parentId = null } = route.params;
  const editor = useRecordEditor(directoryForm, {
    recordId,
    defaults: { parentId },
    onSaved: () => navigation.goBack(),
  });
  const { palette, icon } = editor.formik.values;

  return (
    <EditorScreen
      editor={editor}
      title={t(editor.isNew ? 'files.newDirectory' : 'files.editDirectory')}
    >
      <View className="items-center">
        <Tile size="large" palette={palette} icon={getDirectoryIcon(icon)} />
      </View>
      <FormTextField
        name="name"
        label={t('files.name')}
        autoFocus={editor.isNew}
        returnKeyType="done"
      />
      <FormPalettePicker />
      <IconPicker />
    </EditorScreen>
  );
}
