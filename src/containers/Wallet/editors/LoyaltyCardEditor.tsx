import { useState } from 'react';
import { Keyboard } from 'react-native';

import { FormSelectField } from '../../../components/form/FormSelectField';
import { FormTextField } from '../../../components/form/FormTextField';
import { IconButton } from '../../../components/IconButton';
import {
  getFormatName,
  hasDigitGrouping,
} from '../../../core/barcode/barcodeContent';
import { getColumnCount } from '../../../core/barcode/barcodeLayout';
import { BARCODE_SPECS } from '../../../core/barcode/barcodeSpecs';
import type { BarcodeModules } from '../../../core/barcode/encodeBarcode';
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
import { useDebouncedText } from './useDebouncedText';

/** Beyond this, a module is under a point wide even along a phone's long side. */
const MAX_SCANNABLE_COLUMN_COUNT = 560;
/** A longer two-dimensional code takes more than a keystroke to encode. */
const MAX_LIVE_CONTENT_LENGTH = 100;

const FORMAT_OPTIONS = BARCODE_FORMATS.map(value => ({
  value,
  label: getFormatName(value),
  description: t(`barcode.descriptions.${value}`),
}));
const KIND_OPTIONS = LOYALTY_KINDS.map(value => ({
  value,
  label: t(`wallet.kinds.${value}`),
}));

function getCodeWarning(content: string, modules: BarcodeModules | undefined) {
  if (modules && getColumnCount(modules) > MAX_SCANNABLE_COLUMN_COUNT) {
    return t('barcode.tooDense');
  }
  return hasDigitGrouping(content) ? t('barcode.digitGrouping') : undefined;
}

export function LoyaltyCardEditor() {
  const editor = useCardEditor(loyaltyCardForm);
  const { values, touched, setValues } = editor.formik;
  const [isScanning, setIsScanning] = useState(false);
  const fields = loyaltyCardForm.toFields(values);
  const { isLinear, digitGroups } = BARCODE_SPECS[values.format];
  const isSlowToEncode =
    !isLinear && fields.code.length > MAX_LIVE_CONTENT_LENGTH;
  const code = useDebouncedText(fields.code, isSlowToEncode);
  // The encoder also finds content that exceeds the format's capacity.
  const barcode = useBarcode(values.format, code);
  const isUnchecked = isSlowToEncode && barcode.text !== fields.code;
  const codeError =
    !isUnchecked && (touched.code || values.code) ? barcode.error : undefined;

  function applyCode({ text, format }: ScannedCode) {
    setIsScanning(false);
    void setValues({ ...values, code: text, format });
  }

  return (
    <CardEditorLayout
      editor={editor}
      preview={{ ...values, ...fields, code, type: 'loyaltyCard' }}
      hasExpiry={fields.expiry !== null}
      isSaveDisabled={isUnchecked || !!codeError}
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
        warning={getCodeWarning(code, barcode.modules)}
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
