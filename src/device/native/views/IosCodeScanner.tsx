import { useState } from 'react';
import { isScannedCode, useObjectOutput } from 'react-native-vision-camera';

import type { CodeScannerProps } from '../../views';
import { BackCamera } from './BackCamera';
import {
  IOS_SCANNER_TYPES,
  toScannedCode,
  toScannerTypes,
} from './scannerFormats';

export function IosCodeScanner({
  formats,
  onCode,
  ...cameraProps
}: CodeScannerProps) {
  // A new array would reconfigure the capture session on every render.
  const [types] = useState(() => toScannerTypes(IOS_SCANNER_TYPES, formats));

  const output = useObjectOutput({
    types,
    onObjectsScanned(objects) {
      for (const { type, value } of objects.filter(isScannedCode)) {
        const code = toScannedCode(IOS_SCANNER_TYPES, type, value);
        if (code) {
          onCode(code);
        }
      }
    },
  });

  return <BackCamera output={output} {...cameraProps} />;
}
