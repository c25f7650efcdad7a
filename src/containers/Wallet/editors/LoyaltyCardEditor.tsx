import { useState } from 'react';
import { Keyboard } from 'react-native';

import { FormSelectField } from '../../../components/form/FormSelectField';
import { FormTextField } from '../../../components/form/FormTextField';
import { IconButton } from '../../../components/IconButton';
import { getFormatName } from '../../../core/barcode/barcodeContent';
import { getColumnCount } from '../../../core/barcode/barcodeLayout';
import { BARCODE_SPECS } from '../../../core/barcode/barcodeSpecs';
import type { ScannedCode } from '../../../device/views';
import { useBarcode } from '../../../hooks/useBarcode';
import { t } from '../../../i18n';
import { BARCODE_FORMATS } from '../../../models/barcodeFormat';
import { LOYALTY_KINDS } from '../../../models/wallet';
import { BarcodeScanner } from './BarcodeScanner';
import { CardEditorLayout } from './CardEditorLayout';
import { CodeField } from './CodeField';
import { ExpiryDateField } from './ExpiryDateField';
import { loyaltyCardForm } from './loyaltyCardForm';
import { useCardEditor } from './useCardEditor';

/** Beyond this, a module is under a point wide even along a phone's long side. */
const MAX_SCANNABLE_COLUMN_COUNT = 560;

const FORMAT_OPTIONS = BARCODE_FORMATS.map(value => ({
  value,
  label: getFormatName(value),
  description: t(`barcode.descriptions.${value}`),
}));
const KIND_OPTIONS = LOYALTY_KINDS.map(value => ({
  value,
  label: t(`wallet.kinds.${value}`),
}));

export function LoyaltyCardEditor() {
  const editor = useCardEditor(loyaltyCardForm);
  const { values, touched, setValues } = editor.formik;
  const [isScanning, setIsScanning] = useState(false);
  const fields = loyaltyCardForm.toFields(values);
  const { isLinear, digitGroups } = BARCODE_SPECS[values.format];
  // The encoder also finds content that exceeds the format's capacity.
  const { modules, error } = useBarcode(values.format, values.code);
  const codeError = touched.code || values.code ? error : undefined;
  const isTooDense =
    !!modules && getColumnCount(modules) > MAX_SCANNABLE_COLUMN_COUNT;

  function applyCode({ text, format }: ScannedCode) {
    setIsScanning(false);
    void setValues({ ...values, code: text, format });
  }

  return (
    <CardEditorLayout
      editor={editor}
      preview={{ ...values, ...fields, type: 'loyaltyCard' }}
      hasExpiry={fields.expiry !== null}
      isSaveDisabled={!!codeError}
    >
      <FormTextField
        name="name"
        label={t('wallet.fields.name')}
        placeholder={t('wallet.placeholders.loyaltyName')}
        autoCapitalize="words"
      />
      <FormSelectField
        name="format"
        label={t('wallet.fields.format')}
        options={FORMAT_OPTIONS}
      />
      <CodeField
        name="code"
        label={t('wallet.fields.number')}
        multiline={!isLinear}
        {...(isLinear && { returnKeyType: 'done' })}
        {...(digitGroups && { keyboardType: 'number-pad' })}
        error={codeError}
        warning={isTooDense ? t('barcode.tooDense') : undefined}
        trailing={
          <IconButton
            icon="barcode-scan"
            label={t('barcode.scanner.open')}
            onPress={() => {
              Keyboard.dismiss();
              setIsScanning(true);
            }}
          />
        }
      />
      <FormSelectField
        name="kind"
        label={t('wallet.fields.kind')}
        options={KIND_OPTIONS}
      />
      <ExpiryDateField />
      {isScanning && (
        <BarcodeScanner
          onRead={applyCode}
          onClose={() => setIsScanning(false)}
        />
      )}
    </CardEditorLayout>
  );
}
