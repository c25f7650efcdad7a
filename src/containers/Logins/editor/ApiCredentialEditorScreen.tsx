import { FormSelectField } from '../../../components/form/FormSelectField';
import { FormTextField } from '../../../components/form/FormTextField';
import { EditorScreen } from '../../../components/record/EditorScreen';
import { useRecordEditor } from '../../../hooks/useRecordEditor';
import { t } from '../../../i18n';
import { API_CREDENTIAL_KINDS } from '../../../models/logins';
import type { VaultScreenProps } from '../../../routes/vaultStack';
import { API_CREDENTIAL_ICONS } from '../LoginTile';
import { apiCredentialForm } from './apiCredentialForm';
import { SecretField } from './SecretField';
import { SharedFields } from './SharedFields';

export function ApiCredentialEditorScreen({
  route,
  navigation,
}: VaultScreenProps<'ApiCredentialEditor'>) {
  const editor = useRecordEditor(apiCredentialForm, {
    recordId: route.params.recordId,
    onSaved: recordId => navigation.popTo('LoginDetail', { recordId }),
  });

  return (
    <EditorScreen
      editor={editor}
      title={t(editor.isNew ? 'logins.api.new' : 'logins.api.edit')}
    >
      <FormTextField
        name="title"
        label={t('logins.title')}
        placeholder={t('logins.api.titlePlaceholder')}
      />
      <FormSelectField
        name="kind"
        label={t('logins.api.kind')}
        options={API_CREDENTIAL_KINDS.map(kind => ({
          value: kind,
          label: t(`logins.api.kinds.${kind}`),
          icon: API_CREDENTIAL_ICONS[kind],
        }))}
      />
      <SecretField />
      <SharedFields />
    </EditorScreen>
  );
}
