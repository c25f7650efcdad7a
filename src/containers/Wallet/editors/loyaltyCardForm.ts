import {
  createFormSchema,
  createRequiredRule,
  dateRule,
} from '../../../components/form/formRules';
import { parseBarcodeContent } from '../../../core/barcode/barcodeContent';
import {
  fromDateParts,
  toDateParts,
  type DateParts,
} from '../../../core/dates/calendarDate';
import type { RecordForm } from '../../../hooks/useRecordEditor';
import { t } from '../../../i18n';
import type { RecordFields } from '../../../models/vaultRecord';
import { createCheckedRule } from './createCheckedRule';

type LoyaltyCardValues = Omit<RecordFields<'loyaltyCard'>, 'expiry'> & {
  expiry: DateParts;
};

/** It holds any number that is printed on a card. */
const DEFAULT_FORMAT = 'code128';

export const loyaltyCardForm: RecordForm<'loyaltyCard', LoyaltyCardValues> = {
  type: 'loyaltyCard',
  schema: createFormSchema({
    name: createRequiredRule(t('wallet.errors.nameRequired')),
    code: createCheckedRule<LoyaltyCardValues>(
      (text, { format = DEFAULT_FORMAT }) => {
        const result = parseBarcodeContent(format, text);
        return result.isValid ? null : result.message;
      },
    ),
    expiry: dateRule,
  }),
  toValues: card => ({
    kind: card?.kind ?? 'loyalty',
    name: card?.name ?? '',
    code: card?.code ?? '',
    format: card?.format ?? DEFAULT_FORMAT,
    expiry: toDateParts(card?.expiry ?? null),
    reminder: card?.reminder ?? false,
    artFileId: card?.artFileId ?? null,
  }),
  toFields({ kind, name, code, format, expiry, reminder, artFileId }) {
    const result = parseBarcodeContent(format, code);
    return {
      ...{ kind, format, reminder, artFileId },
      name: name.trim(),
      code: result.isValid ? result.content : code,
      expiry: fromDateParts(expiry),
    };
  },
};
