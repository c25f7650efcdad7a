import { useRef, useState } from 'react';
import { View } from 'react-native';

import { CameraModal } from '../../../components/CameraModal';
import { Text } from '../../../components/Text';
import {
  parseScannedTotp,
  type TotpFailureReason,
} from '../../../core/totp/parseTotpText';
import type { ScannedCode } from '../../../device/views';
import { useServices } from '../../../hooks/useServices';
import { t } from '../../../i18n';

const FORMATS = ['qr'] as const;

interface CodeScannerModalProps {
  /** Receives the text of the first valid code. */
  onScan(text: string): void;
  onClose(): void;
}

/** Keeps scanning after an invalid code, and says what was wrong with it. */
export function CodeScannerModal({ onScan, onClose }: CodeScannerModalProps) {
  const { views, haptics } = useServices();
  const [failureReason, setFailureReason] = useState<TotpFailureReason>();
  const lastTextRef = useRef<string>(null);

  function handleCode({ text }: ScannedCode) {
    if (text === lastTextRef.current) {
      return;
    }
    lastTextRef.current = text;
    const result = parseScannedTotp(text);
    haptics.trigger(result.valid ? 'success' : 'error');
    if (result.valid) {
      onScan(text);
    } else {
      setFailureReason(result.reason);
    }
  }

  return (
    <CameraModal
      title={t('logins.code.scan')}
      purpose={t('logins.code.scanPurpose')}
      fallback={{
        label: t('logins.code.scanFallback'),
        onPress: onClose,
      }}
      guideAspectRatio={1}
      renderCamera={props => (
        <views.CodeScanner {...props} formats={FORMATS} onCode={handleCode} />
      )}
      onClose={onClose}
    >
      <View accessible aria-live="polite" className="min-h-24 gap-1">
        <Text
          variant="rowTitle"
          color={failureReason ? 'danger' : 'text'}
          className="text-center"
        >
          {t(failureReason ? 'logins.code.invalid' : 'logins.code.scanGuide')}
        </Text>
        <Text variant="secondary" className="text-center">
          {failureReason
            ? t(`logins.code.causes.${failureReason}`)
            : t('logins.code.scanPrivacy')}
        </Text>
      </View>
    </CameraModal>
  );
}
