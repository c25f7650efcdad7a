import { CameraModal } from '../../../components/CameraModal';
import { Text } from '../../../components/Text';
import { normalizeScannedCode } from '../../../core/barcode/barcodeContent';
import type { ScannedCode } from '../../../device/views';
import { useServices } from '../../../hooks/useServices';
import { t } from '../../../i18n';
import { BARCODE_FORMATS } from '../../../models/barcodeFormat';

/** Suits both wide and square symbols. */
const GUIDE_ASPECT_RATIO = 1.3;

interface BarcodeScannerProps {
  onRead(code: ScannedCode): void;
  onClose(): void;
}

export function BarcodeScanner({ onRead, onClose }: BarcodeScannerProps) {
  const { views, haptics } = useServices();

  function readCode(code: ScannedCode) {
    haptics.trigger('success');
    onRead(normalizeScannedCode(code));
  }

  return (
    <CameraModal
      title={t('barcode.scanner.title')}
      purpose={t('barcode.scanner.purpose')}
      fallback={{ label: t('wallet.actions.typeInstead'), onPress: onClose }}
      guideAspectRatio={GUIDE_ASPECT_RATIO}
      renderCamera={props => (
        <views.CodeScanner
          {...props}
          formats={BARCODE_FORMATS}
          onCode={readCode}
        />
      )}
      onClose={onClose}
    >
      <Text variant="rowTitle" className="text-center">
        {t('barcode.scanner.guidance')}
      </Text>
      <Text variant="secondary" color="textSecondary" className="text-center">
        {t('wallet.cardScan.privacy')}
      </Text>
    </CameraModal>
  );
}
