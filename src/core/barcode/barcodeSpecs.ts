import type { BarcodeFormat } from '../../models/barcodeFormat';

interface BarcodeSpec {
  /** bwip-js's name for the format. */
  encoderId: string;
  isLinear: boolean;
  /** The blank margin that scanners need, in modules. */
  quietZone: number;
  /** For a format of fixed length: its digit groups, as printed under the bars. */
  digitGroups?: readonly number[];
}

export const BARCODE_SPECS: Record<BarcodeFormat, BarcodeSpec> = {
  ean13: {
    encoderId: 'ean13',
    isLinear: true,
    quietZone: 11,
    digitGroups: [1, 6, 6],
  },
  ean8: {
    encoderId: 'ean8',
    isLinear: true,
    quietZone: 10,
    digitGroups: [4, 4],
  },
  upcA: {
    encoderId: 'upca',
    isLinear: true,
    quietZone: 10,
    digitGroups: [1, 5, 5, 1],
  },
  upcE: {
    encoderId: 'upce',
    isLinear: true,
    quietZone: 10,
    digitGroups: [1, 6, 1],
  },
  itf14: {
    encoderId: 'itf14',
    isLinear: true,
    quietZone: 10,
    digitGroups: [1, 2, 5, 5, 1],
  },
  code128: { encoderId: 'code128', isLinear: true, quietZone: 10 },
  code39: { encoderId: 'code39', isLinear: true, quietZone: 10 },
  codabar: { encoderId: 'rationalizedCodabar', isLinear: true, quietZone: 10 },
  qr: { encoderId: 'qrcode', isLinear: false, quietZone: 4 },
  pdf417: { encoderId: 'pdf417', isLinear: false, quietZone: 4 },
  aztec: { encoderId: 'azteccode', isLinear: false, quietZone: 2 },
  dataMatrix: { encoderId: 'datamatrix', isLinear: false, quietZone: 2 },
};
