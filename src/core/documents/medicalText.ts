import { t } from '../../i18n';
import type { MedicalCard } from '../../models/documents';
import { normalizeDigits } from '../text/normalizeDigits';

export const BLOOD_TYPES = ['O+', 'O-', 'A+', 'A-', 'B+', 'B-', 'AB+', 'AB-'];

/** Spells out the sign, as in "O negative". Other text is left as it is. */
export function formatBloodType(bloodType: string): string {
  if (!BLOOD_TYPES.includes(bloodType)) {
    return bloodType;
  }
  const group = bloodType.slice(0, -1);
  return t(bloodType.endsWith('+') ? 'medical.positive' : 'medical.negative', {
    group,
  });
}

export function joinDetails(...details: string[]): string {
  return details.filter(Boolean).join(' · ');
}

/** As in "O negative · 2 allergies". */
export function formatMedicalSummary(card: MedicalCard): string {
  const count = card.allergies.length;
  return (
    joinDetails(
      formatBloodType(card.bloodType),
      count > 0 ? t('medical.allergyCount', { count }) : '',
    ) || t('medical.noSummary')
  );
}

/** Returns null unless `phone` is one number, with an optional extension. */
export function toTelephoneUrl(phone: string): string | null {
  const text = normalizeDigits(phone.normalize('NFKC'))
    // Contacts apps wrap a copied number in invisible direction marks.
    .replace(/[\s\p{Cf}\p{Pd}−]|^tel:/giu, '')
    // The trunk prefix in "+44 (0)20" is not dialled after a country code.
    .replace(/^(\(?(?:\+|00|011)\d{1,3}\)?)\.?\(0\)/, '$1')
    .replace(/[()./]/g, '');
  const [, number, extension] =
    /^(\+?\d{2,15})(?:(?:,?(?:extension|ext|x)|[,;#]+)(\d+))?$/i.exec(text) ??
    [];
  if (!number) {
    return null;
  }
  // A comma makes the dialler pause before it sends the extension.
  return extension ? `tel:${number},${extension}` : `tel:${number}`;
}
