import {
  createFormSchema,
  createRequiredRule,
  dateRule,
  lineRule,
} from '../../components/form/formRules';
import {
  fromDateParts,
  toDateParts,
  type DateParts,
} from '../../core/dates/calendarDate';
import type { RecordForm } from '../../hooks/useRecordEditor';
import { t } from '../../i18n';
import type { RecordFields } from '../../models/vaultRecord';

type DocumentFields = RecordFields<'identityDocument'>;
type DateName = 'birthDate' | 'issueDate' | 'expiry';

export type DocumentValues = Omit<DocumentFields, DateName> &
  Record<DateName, DateParts>;

export const documentForm: RecordForm<'identityDocument', DocumentValues> = {
  type: 'identityDocument',
  schema: createFormSchema({
    customType: lineRule.when('documentType', ([documentType], rule) =>
      documentType === 'custom'
        ? createRequiredRule(t('documents.customTypeRequired'))
        : rule,
    ),
    holderName: createRequiredRule(t('documents.holderNameRequired')),
    number: createRequiredRule(t('documents.numberRequired')),
    nationality: lineRule,
    gender: lineRule,
    birthDate: dateRule,
    issueDate: dateRule,
    expiry: dateRule,
  }),
  toValues: document => ({
    documentType: document?.documentType ?? 'passport',
    customType: document?.customType ?? '',
    holderName: document?.holderName ?? '',
    number: document?.number ?? '',
    nationality: document?.nationality ?? '',
    gender: document?.gender ?? '',
    birthDate: toDateParts(document?.birthDate ?? null),
    issueDate: toDateParts(document?.issueDate ?? null),
    expiry: toDateParts(document?.expiry ?? null),
    imageFileIds: document?.imageFileIds ?? [],
    reminder: document?.reminder ?? false,
  }),
  toFields: values => ({
    documentType: values.documentType,
    customType:
      values.documentType === 'custom' ? values.customType.trim() : '',
    holderName: values.holderName.trim(),
    number: values.number.trim(),
    nationality: values.nationality.trim(),
    gender: values.gender.trim(),
    birthDate: fromDateParts(values.birthDate),
    issueDate: fromDateParts(values.issueDate),
    expiry: fromDateParts(values.expiry),
    imageFileIds: values.imageFileIds,
    reminder: values.reminder,
  }),
};

/** Unlikely dates, which do not prevent saving. `today` is YYYY-MM-DD. */
export function getDateWarnings(
  { birthDate, issueDate, expiry }: DocumentFields,
  today: string,
): Partial<Record<DateName, string>> {
  const warnings: Partial<Record<DateName, string>> = {};
  if (birthDate && birthDate > today) {
    warnings.birthDate = t('documents.dateInFuture');
  }
  if (issueDate && issueDate > today) {
    warnings.issueDate = t('documents.dateInFuture');
  }
  if (expiry && issueDate && expiry < issueDate) {
    warnings.expiry = t('documents.expiryBeforeIssue');
  } else if (expiry && expiry < today) {
    warnings.expiry = t('documents.expiryInPast');
  }
  return warnings;
}
