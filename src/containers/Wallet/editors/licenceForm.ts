import {
  createFormSchema,
  createRequiredRule,
  dateRule,
  lineRule,
} from '../../../components/form/formRules';
import {
  fromDateParts,
  toDateParts,
  type DateParts,
} from '../../../core/dates/calendarDate';
import {
  normalizeCode,
  removeInvisibleCharacters,
} from '../../../core/text/normalizeCode';
import type { RecordForm } from '../../../hooks/useRecordEditor';
import { t } from '../../../i18n';
import { createCheckedRule } from './createCheckedRule';

interface LicenceValues {
  product: string;
  key: string;
  vendor: string;
  seats: string;
  purchaseDate: DateParts;
  expiry: DateParts;
  reminder: boolean;
  artFileId: string | null;
}

const MAX_SEAT_COUNT = 999_999;

/** Allows a thousands separator. Returns null for any other text. */
function parseSeats(text: string): number | null {
  const digits = normalizeCode(text).replace(/[,. ](?=\d{3}$)/, '');
  const seats = /^\d+$/.test(digits) ? Number(digits) : 0;
  return seats >= 1 && seats <= MAX_SEAT_COUNT ? seats : null;
}

function normalizeKey(text: string): string {
  return removeInvisibleCharacters(text).trim();
}

export const licenceForm: RecordForm<'licence', LicenceValues> = {
  type: 'licence',
  schema: createFormSchema({
    product: createRequiredRule(t('wallet.errors.productRequired')),
    key: createCheckedRule(text =>
      normalizeKey(text) ? null : t('wallet.errors.keyRequired'),
    ),
    vendor: lineRule,
    seats: createCheckedRule(text =>
      !text.trim() || parseSeats(text)
        ? null
        : t('wallet.errors.seats', { limit: MAX_SEAT_COUNT }),
    ),
    purchaseDate: dateRule,
    expiry: dateRule,
  }),
  toValues: licence => ({
    product: licence?.product ?? '',
    key: licence?.key ?? '',
    vendor: licence?.vendor ?? '',
    seats: String(licence?.seats ?? ''),
    purchaseDate: toDateParts(licence?.purchaseDate ?? null),
    expiry: toDateParts(licence?.expiry ?? null),
    reminder: licence?.reminder ?? false,
    artFileId: licence?.artFileId ?? null,
  }),
  toFields: values => ({
    product: values.product.trim(),
    key: normalizeKey(values.key),
    vendor: values.vendor.trim(),
    seats: parseSeats(values.seats),
    purchaseDate: fromDateParts(values.purchaseDate),
    expiry: fromDateParts(values.expiry),
    reminder: values.reminder,
    artFileId: values.artFileId,
  }),
};
