import { CustomFieldsEditor } from '../../components/form/CustomFieldsEditor';
import { FormDateField } from '../../components/form/FormDateField';
import { FormSelectField } from '../../components/form/FormSelectField';
import { FormTextField } from '../../components/form/FormTextField';
import {
  PinToggleRow,
  ReminderToggleRow,
} from '../../components/form/FormToggleRow';
import { FormPalettePicker } from '../../components/form/PalettePicker';
import { Group } from '../../components/Group';
import { EditorScreen } from '../../components/record/EditorScreen';
import { toCalendarDate } from '../../core/dates/calendarDate';
import { useRecordEditor } from '../../hooks/useRecordEditor';
import { useServices } from '../../hooks/useServices';
import { t } from '../../i18n';
import { DOCUMENT_TYPES } from '../../models/documents';
import type { VaultScreenProps } from '../../routes/vaultStack';
import { DOCUMENT_ICONS, DocumentCard } from './DocumentFace';
import { documentForm, getDateWarnings } from './documentForm';
import { ImagesEditor } from './ImagesEditor';
import { useDocumentImages } from './useDocumentImages';

const TYPE_OPTIONS = DOCUMENT_TYPES.map(value => ({
  value,
  label: t(`documents.types.${value}`),
  icon: DOCUMENT_ICONS[value],
}));

export function DocumentEditorScreen({
  route,
  navigation,
}: VaultScreenProps<'DocumentEditor'>) {
  const { clock } = useServices();
  const editor = useRecordEditor(documentForm, {
    recordId: route.params?.recordId,
    onSaved: recordId => navigation.popTo('DocumentDetail', { recordId }),
  });
  const images = useDocumentImages(editor);
  const { values } = editor.formik;
  const document = { ...values, ...documentForm.toFields(values) };
  const warnings = getDateWarnings(document, toCalendarDate(clock.getTimeMs()));

  return (
    <EditorScreen
      editor={editor}
      title={t(editor.isNew ? 'documents.newTitle' : 'documents.editTitle')}
      isSaveDisabled={images.isAdding}
    >
      <DocumentCard document={document} isRevealed />
      <FormPalettePicker />
      <FormSelectField
        name="documentType"
        label={t('documents.type')}
        options={TYPE_OPTIONS}
      />
      {values.documentType === 'custom' && (
        <FormTextField
          name="customType"
          label={t('documents.customType')}
          placeholder={t('documents.customTypePlaceholder')}
        />
      )}
      <FormTextField
        name="holderName"
        label={t('documents.holderName')}
        autoCapitalize="words"
        autoCorrect={false}
      />
      <FormTextField
        name="number"
        label={t('documents.number')}
        variant="mono"
        isVerbatim
        autoCapitalize="characters"
      />
      <FormTextField
        name="nationality"
        label={t('documents.nationality')}
        autoCapitalize="words"
      />
      <FormTextField name="gender" label={t('documents.gender')} />
      {(['birthDate', 'issueDate', 'expiry'] as const).map(name => (
        <FormDateField
          key={name}
          name={name}
          label={t(`documents.${name}`)}
          warning={warnings[name]}
        />
      ))}
      <ImagesEditor {...images} />
      <Group>
        <ReminderToggleRow />
        <PinToggleRow />
      </Group>
      <CustomFieldsEditor />
    </EditorScreen>
  );
}
