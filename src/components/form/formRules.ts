import { array, object, string } from 'yup';

import { t } from '../../i18n';
import { MAX_LINE_LENGTH, MAX_TEXT_LENGTH } from '../../models/limits';

// Formik hands an empty string to yup as undefined.
function createLengthRule(limit: number) {
  return string().max(limit, () => t('field.tooLong', { limit }));
}

export const lineRule = createLengthRule(MAX_LINE_LENGTH);
export const textRule = createLengthRule(MAX_TEXT_LENGTH);

/** A single-line value that must hold more than white space. */
export function createRequiredRule(message: string) {
  return lineRule.test('required', message, value => !!value?.trim());
}

export const customFieldsRule = array(
  object({ label: lineRule, value: textRule }),
);
