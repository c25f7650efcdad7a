import { useState } from 'react';
import { useBarcodeScannerOutput } from 'react-native-vision-camera-barcode-scanner';

import type { CodeScannerProps } from '../../views';
import { BackCamera } from './BackCamera';
import {
  ANDROID_SCANNER_TYPES,
  toScannedCode,
  toScannerTypes,
} from './scannerFormats';

export function AndroidCodeScanner({
  formats,
  onCode,
  ...cameraProps
}: CodeScannerProps) {
  // A new array would reconfigure the capture session on every render.
  const [barcodeFormats] = useState(() =>
    toScannerTypes(ANDROID_SCANNER_TYPES, formats),
  );

  const output = useBarcodeScannerOutput({
    barcodeFormats,
    onBarcodeScanned(barcodes) {
      for (const { format, rawValue } of barcodes) {
        const code = toScannedCode(ANDROID_SCANNER_TYPES, format, rawValue);
        if (code) {
          onCode(code);
        }
      }
    },
    onError: cameraProps.onError,
  });

  return <BackCamera output={output} {...cameraProps} />;
}
