import { useState } from 'react';

import { FormTextField } from '../../../components/form/FormTextField';
import { IconButton } from '../../../components/IconButton';
import { EditorScreen } from '../../../components/record/EditorScreen';
import { getDefaultTitle } from '../../../core/logins/getLoginSummary';
import { useRecordEditor } from '../../../hooks/useRecordEditor';
import { t } from '../../../i18n';
import type { VaultScreenProps } from '../../../routes/vaultStack';
import { GeneratorSheet } from '../generator/GeneratorSheet';
import { CodeSection } from './CodeSection';
import { toTotp } from './codeValues';
import { loginForm } from './loginForm';
import { SharedFields } from './SharedFields';

export function LoginEditorScreen({
  route,
  navigation,
}: VaultScreenProps<'LoginEditor'>) {
  const { startsWithCode = false } = route.params;
  const editor = useRecordEditor(loginForm, {
    recordId: route.params.recordId,
    onSaved: recordId => navigation.popTo('LoginDetail', { recordId }),
  });
  const { values, setFieldValue } = editor.formik;
  const [isGenerating, setIsGenerating] = useState(false);
  const newTitle = t(startsWithCode ? 'logins.code.new' : 'logins.new');

  return (
    <EditorScreen
      editor={editor}
      title={editor.isNew ? newTitle : t('logins.edit')}
    >
      {/* A restored draft does not open the camera again. */}
      {startsWithCode && <CodeSection startsScanning={!editor.hasChanges} />}
      <FormTextField
        isVerbatim
        name="website"
        label={t('logins.website')}
        placeholder={t('logins.websitePlaceholder')}
        keyboardType="url"
      />
      <FormTextField
        name="title"
        label={t('logins.title')}
        placeholder={getDefaultTitle({ ...values, totp: toTotp(values.code) })}
      />
      <FormTextField
        isVerbatim
        name="username"
        label={t('logins.username')}
        keyboardType="email-address"
      />
      <FormTextField
        isSecret
        name="password"
        label={t('logins.password')}
        trailing={
          <IconButton
            variant="highlighted"
            icon="auto-fix"
            label={t('logins.generator.open')}
            onPress={() => setIsGenerating(true)}
          />
        }
      />
      {!startsWithCode && <CodeSection startsScanning={false} />}
      <SharedFields />
      {isGenerating && (
        <GeneratorSheet
          onUse={password => void setFieldValue('password', password)}
          onClose={() => setIsGenerating(false)}
        />
      )}
    </EditorScreen>
  );
}
