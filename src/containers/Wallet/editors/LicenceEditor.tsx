import { FormDateField } from '../../../components/form/FormDateField';
import { FormTextField } from '../../../components/form/FormTextField';
import { t } from '../../../i18n';
import { CardEditorLayout } from './CardEditorLayout';
import { CodeField } from './CodeField';
import { ExpiryDateField } from './ExpiryDateField';
import { licenceForm } from './licenceForm';
import { useCardEditor } from './useCardEditor';

export function LicenceEditor() {
  const editor = useCardEditor(licenceForm);
  const { values } = editor.formik;
  const fields = licenceForm.toFields(values);

  return (
    <CardEditorLayout
      editor={editor}
      preview={{ ...values, ...fields, type: 'licence' }}
      hasExpiry={fields.expiry !== null}
    >
      <FormTextField
        name="product"
        label={t('wallet.fields.product')}
        autoCapitalize="words"
      />
      <CodeField name="key" label={t('wallet.fields.key')} multiline />
      <FormTextField
        name="vendor"
        label={t('wallet.fields.vendor')}
        autoCapitalize="words"
      />
      <FormTextField
        name="seats"
        label={t('wallet.fields.seats')}
        keyboardType="number-pad"
      />
      <FormDateField
        name="purchaseDate"
        label={t('wallet.fields.purchaseDate')}
      />
      <ExpiryDateField purchaseDate={fields.purchaseDate} />
    </CardEditorLayout>
  );
}
