import {
  BARCODE_FORMATS,
  type BarcodeFormat,
} from '../../src/models/barcodeFormat';
import type { LoyaltyCard } from '../../src/models/wallet';
import { buildLoyaltyCard } from './buildWalletRecords';

const CODES: Record<BarcodeFormat, string> = {
  ean13: '4006381333931',
  ean8: '96385074',
  upcA: '036000291452',
  upcE: '04252614',
  itf14: '15400141288763',
  code128: 'Club-2048 x',
  code39: 'MEMBER-0042',
  codabar: 'A40156B',
  qr: 'https://example.com/café?member=42',
  pdf417: 'TICKET 0042 ZONE 1-3',
  aztec: 'TRANSIT-7731-0042',
  dataMatrix: 'GIFT-9920-1187',
};

/** One card for each format. Its id is the format's name. */
export function buildBarcodeCards(): LoyaltyCard[] {
  return BARCODE_FORMATS.map(format =>
    buildLoyaltyCard({ id: format, format, code: CODES[format] }),
  );
}
