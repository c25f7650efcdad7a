import type { ScannedObjectType } from 'react-native-vision-camera';
import type { TargetBarcodeFormat } from 'react-native-vision-camera-barcode-scanner';

import type { BarcodeFormat } from '../../../models/barcodeFormat';
import type { ScannedCode } from '../../views';

/** A scanner's name for each of the app's formats. */
type ScannerTypes<Type> = Record<BarcodeFormat, Type>;

export const IOS_SCANNER_TYPES: ScannerTypes<ScannedObjectType> = {
  ean13: 'ean-13',
  ean8: 'ean-8',
  upcA: 'ean-13',
  upcE: 'upc-e',
  itf14: 'itf-14',
  code128: 'code-128',
  code39: 'code-39',
  codabar: 'codabar',
  qr: 'qr',
  pdf417: 'pdf-417',
  aztec: 'aztec',
  dataMatrix: 'data-matrix',
};

export const ANDROID_SCANNER_TYPES: ScannerTypes<TargetBarcodeFormat> = {
  ean13: 'ean-13',
  ean8: 'ean-8',
  upcA: 'upc-a',
  upcE: 'upc-e',
  itf14: 'itf',
  code128: 'code-128',
  code39: 'code-39',
  codabar: 'codabar',
  qr: 'qr-code',
  pdf417: 'pdf-417',
  aztec: 'aztec',
  dataMatrix: 'data-matrix',
};

export function toScannerTypes<Type>(
  scannerTypes: ScannerTypes<Type>,
  formats: readonly BarcodeFormat[],
): Type[] {
  return [...new Set(formats.map(format => scannerTypes[format]))];
}

/** Returns null for a code that has no text or none of the app's formats. */
export function toScannedCode(
  scannerTypes: ScannerTypes<string>,
  type: string,
  text: string | undefined,
): ScannedCode | null {
  const formats = Object.keys(scannerTypes) as BarcodeFormat[];
  const format = formats.find(candidate => scannerTypes[candidate] === type);
  if (!format || !text) {
    return null;
  }
  // Android reads Interleaved 2 of 5 of any length, partial reads included.
  return format === 'itf14' && text.length !== 14 ? null : { format, text };
}
