import { array, object } from 'yup';

import { createFormSchema, lineRule } from '../../components/form/formRules';
import { toTelephoneUrl } from '../../core/documents/medicalText';
import type { RecordForm } from '../../hooks/useRecordEditor';
import { t } from '../../i18n';
import type { RecordFields } from '../../models/vaultRecord';

export const MEDICAL_LISTS = [
  'allergies',
  'conditions',
  'medications',
] as const;

type MedicalValues = Omit<RecordFields<'medicalCard'>, 'insurance'> & {
  provider: string;
  policyNumber: string;
};

const phoneRule = lineRule.test(
  'phone',
  t('medical.contacts.invalidPhone'),
  phone => !phone?.trim() || toTelephoneUrl(phone) !== null,
);

function trimEntries(entries: string[]): string[] {
  return entries.map(entry => entry.trim()).filter(Boolean);
}

export const medicalForm: RecordForm<'medicalCard', MedicalValues> = {
  type: 'medicalCard',
  schema: createFormSchema({
    allergies: array(lineRule),
    conditions: array(lineRule),
    medications: array(lineRule),
    contacts: array(
      object({ name: lineRule, relation: lineRule, phone: phoneRule }),
    ),
    provider: lineRule,
    policyNumber: lineRule,
  }),
  toValues: card => ({
    bloodType: card?.bloodType ?? '',
    organDonor: card?.organDonor ?? 'unset',
    allergies: card?.allergies ?? [],
    conditions: card?.conditions ?? [],
    medications: card?.medications ?? [],
    contacts: card?.contacts ?? [],
    provider: card?.insurance?.provider ?? '',
    policyNumber: card?.insurance?.policyNumber ?? '',
  }),
  toFields(values) {
    const provider = values.provider.trim();
    const policyNumber = values.policyNumber.trim();
    return {
      bloodType: values.bloodType,
      organDonor: values.organDonor,
      allergies: trimEntries(values.allergies),
      conditions: trimEntries(values.conditions),
      medications: trimEntries(values.medications),
      contacts: values.contacts
        .map(({ name, relation, phone }) => ({
          name: name.trim(),
          relation: relation.trim(),
          phone: phone.trim(),
        }))
        .filter(({ name, relation, phone }) => name || relation || phone),
      insurance: provider || policyNumber ? { provider, policyNumber } : null,
    };
  },
};
