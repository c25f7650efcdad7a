import { useFormikContext } from 'formik';
import { useEffect, useState } from 'react';
import { Keyboard, View } from 'react-native';

import { FormTextField } from '../../../components/form/FormTextField';
import { Group } from '../../../components/Group';
import { Notice } from '../../../components/Notice';
import { Row } from '../../../components/Row';
import { SectionLabel } from '../../../components/SectionLabel';
import { Text } from '../../../components/Text';
import {
  isShortBareSecret,
  parseTotpText,
  type TotpOptionName,
} from '../../../core/totp/parseTotpText';
import { t } from '../../../i18n';
import { CodeFieldRow } from '../code/CodeFieldRow';
import { CodeOptions, formatCodeOptions } from './CodeOptions';
import { CodeScannerModal } from './CodeScannerModal';
import { toCodeValues, toTotp } from './codeValues';
import type { LoginValues } from './loginForm';
import { PasteRow } from './PasteRow';

/** UIKit can refuse to present a modal while the editor is still sliding in. */
const SCREEN_TRANSITION_MS = 600;

function formatFallbackWarning(fallbackFields: TotpOptionName[]): string {
  return [
    ...fallbackFields.map(name => t(`logins.code.fallbacks.${name}`)),
    t('logins.code.fallbackRisk'),
  ].join(' ');
}

export function CodeSection({ startsScanning }: { startsScanning: boolean }) {
  const { values, getFieldMeta, setFieldValue, setFieldTouched } =
    useFormikContext<LoginValues>();
  const [isScanning, setIsScanning] = useState(false);
  // Only the first value counts: removing a code must not reopen the camera.
  const [opensScanner] = useState(startsScanning);
  const { text } = values.code;
  const result = parseTotpText(text);
  const totp = toTotp(values.code);
  const isTouched = getFieldMeta('code.text').touched;
  // The first typed character is too short to be a secret, but not a mistake.
  const showsFailure = !result.valid && text.length > (isTouched ? 0 : 1);

  useEffect(() => {
    if (!opensScanner) {
      return;
    }
    const timer = setTimeout(() => setIsScanning(true), SCREEN_TRANSITION_MS);
    return () => clearTimeout(timer);
  }, [opensScanner]);

  /** The options and names of the previous code do not carry over. */
  function replaceCode(newText: string) {
    void setFieldTouched('code.text', newText !== '', false);
    void setFieldValue('code', { ...toCodeValues(null), text: newText });
  }

  return (
    <View className="gap-3">
      <View>
        <SectionLabel>{t('logins.code.label')}</SectionLabel>
        <FormTextField
          isSecret
          name="code.text"
          label={t('logins.code.field')}
          error={showsFailure ? t('logins.code.invalid') : undefined}
          warning={
            isTouched && isShortBareSecret(result)
              ? t('logins.code.shortSecret')
              : undefined
          }
          hint={
            result.valid && !result.isBareSecret
              ? formatCodeOptions(result.totp)
              : undefined
          }
        />
        {showsFailure && (
          <Text variant="secondary" color="textSecondary" className="pl-6">
            {t(`logins.code.causes.${result.reason}`)}
          </Text>
        )}
      </View>
      {result.valid && result.fallbackFields.length > 0 && (
        <Notice
          tone="warning"
          message={formatFallbackWarning(result.fallbackFields)}
        />
      )}
      <Group>
        {totp && <CodeFieldRow totp={totp} />}
        {result.valid && result.isBareSecret && <CodeOptions totp={totp} />}
        {!result.valid && (
          <Row
            icon="qrcode-scan"
            title={t('logins.code.scan')}
            color="accentText"
            trailing={null}
            onPress={() => {
              Keyboard.dismiss();
              setIsScanning(true);
            }}
          />
        )}
        {!result.valid && <PasteRow onPaste={replaceCode} />}
        {text !== '' && (
          <Row
            icon="close-circle-outline"
            title={t('logins.code.remove')}
            color="danger"
            trailing={null}
            onPress={() => replaceCode('')}
          />
        )}
      </Group>
      {isScanning && (
        <CodeScannerModal
          onScan={scannedText => {
            setIsScanning(false);
            replaceCode(scannedText);
          }}
          onClose={() => setIsScanning(false)}
        />
      )}
    </View>
  );
}
