export const BARCODE_FORMATS = [
  'ean13',
  'ean8',
  'upcA',
  'upcE',
  'itf14',
  'code128',
  'code39',
  'codabar',
  'qr',
  'pdf417',
  'aztec',
  'dataMatrix',
] as const;

export type BarcodeFormat = (typeof BARCODE_FORMATS)[number];
