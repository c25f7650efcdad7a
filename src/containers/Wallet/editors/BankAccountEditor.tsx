import { FormTextField } from '../../../components/form/FormTextField';
import { parseBic, parseIban } from '../../../core/cards/bankDetails';
import { groupInFours } from '../../../core/text/normalizeCode';
import { t } from '../../../i18n';
import { bankAccountForm } from './bankAccountForm';
import { CardEditorLayout } from './CardEditorLayout';
import { CodeField } from './CodeField';
import { useCardEditor } from './useCardEditor';

export function BankAccountEditor() {
  const editor = useCardEditor(bankAccountForm);
  const { values } = editor.formik;

  return (
    <CardEditorLayout
      editor={editor}
      preview={{
        ...values,
        ...bankAccountForm.toFields(values),
        type: 'bankAccount',
      }}
    >
      <FormTextField
        name="bankName"
        label={t('wallet.fields.bankName')}
        autoCapitalize="words"
      />
      <FormTextField
        name="holder"
        label={t('wallet.fields.accountHolder')}
        autoCapitalize="words"
        autoCorrect={false}
      />
      <CodeField
        name="iban"
        label={t('wallet.fields.iban')}
        autoCapitalize="characters"
        formatOnBlur={text => groupInFours(parseIban(text).normalized)}
      />
      <CodeField
        name="bic"
        label={t('wallet.fields.bic')}
        autoCapitalize="characters"
        formatOnBlur={text => parseBic(text).normalized}
      />
      <CodeField
        name="routing"
        label={t('wallet.fields.routing')}
        keyboardType="number-pad"
      />
      <CodeField
        name="accountNumber"
        label={t('wallet.fields.accountNumber')}
        autoCapitalize="characters"
        returnKeyType="done"
      />
    </CardEditorLayout>
  );
}
