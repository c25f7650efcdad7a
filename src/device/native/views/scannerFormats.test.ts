import { BARCODE_FORMATS } from '../../../models/barcodeFormat';
import {
  ANDROID_SCANNER_TYPES,
  IOS_SCANNER_TYPES,
  toScannedCode,
  toScannerTypes,
} from './scannerFormats';

const TEXT = '10012345678902';

test.each(BARCODE_FORMATS)('Android reports %s as itself', format => {
  const type = ANDROID_SCANNER_TYPES[format];
  expect(toScannedCode(ANDROID_SCANNER_TYPES, type, TEXT)).toEqual({
    format,
    text: TEXT,
  });
});

test.each(BARCODE_FORMATS.filter(format => format !== 'upcA'))(
  'iOS reports %s as itself',
  format => {
    const type = IOS_SCANNER_TYPES[format];
    expect(toScannedCode(IOS_SCANNER_TYPES, type, TEXT)?.format).toBe(format);
  },
);

test('iOS scans EAN-13 and UPC-A with one type', () => {
  expect(toScannerTypes(IOS_SCANNER_TYPES, ['upcA', 'ean13'])).toEqual([
    'ean-13',
  ]);
});

test('ignores a type that the app does not support', () => {
  expect(toScannedCode(ANDROID_SCANNER_TYPES, 'code-93', TEXT)).toBeNull();
});

test.each([undefined, ''])('ignores a code whose text is %p', text => {
  expect(toScannedCode(IOS_SCANNER_TYPES, 'qr', text)).toBeNull();
});

test('ignores Interleaved 2 of 5 that is not 14 digits long', () => {
  expect(toScannedCode(ANDROID_SCANNER_TYPES, 'itf', '123456')).toBeNull();
});
