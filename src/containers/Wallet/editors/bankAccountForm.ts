import {
  createFormSchema,
  createRequiredRule,
  lineRule,
} from '../../../components/form/formRules';
import {
  parseBic,
  parseIban,
  parseRoutingNumber,
} from '../../../core/cards/bankDetails';
import { groupInFours, normalizeCode } from '../../../core/text/normalizeCode';
import type { RecordForm } from '../../../hooks/useRecordEditor';
import { t } from '../../../i18n';
import type { RecordFields } from '../../../models/vaultRecord';
import { createCheckedRule } from './createCheckedRule';

type BankAccountValues = RecordFields<'bankAccount'>;

function getIbanError(
  text: string,
  { accountNumber = '' }: Partial<BankAccountValues>,
) {
  if (normalizeCode(text)) {
    return parseIban(text).error;
  }
  return normalizeCode(accountNumber)
    ? null
    : t('wallet.errors.accountRequired');
}

export const bankAccountForm: RecordForm<'bankAccount', BankAccountValues> = {
  type: 'bankAccount',
  schema: createFormSchema({
    bankName: createRequiredRule(t('wallet.errors.bankRequired')),
    holder: lineRule,
    iban: createCheckedRule(getIbanError),
    bic: createCheckedRule(text =>
      normalizeCode(text) ? parseBic(text).error : null,
    ),
    routing: createCheckedRule(text =>
      normalizeCode(text) ? parseRoutingNumber(text).error : null,
    ),
    accountNumber: lineRule,
  }),
  toValues: account => ({
    bankName: account?.bankName ?? '',
    holder: account?.holder ?? '',
    iban: groupInFours(account?.iban ?? ''),
    bic: account?.bic ?? '',
    routing: account?.routing ?? '',
    accountNumber: account?.accountNumber ?? '',
    artFileId: account?.artFileId ?? null,
  }),
  toFields: values => ({
    bankName: values.bankName.trim(),
    holder: values.holder.trim(),
    iban: parseIban(values.iban).normalized,
    bic: parseBic(values.bic).normalized,
    routing: parseRoutingNumber(values.routing).normalized,
    accountNumber: normalizeCode(values.accountNumber),
    artFileId: values.artFileId,
  }),
};
