import { array, object, string, type ObjectShape } from 'yup';

import { parseDateParts } from '../../core/dates/calendarDate';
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

/** For a FormDateField, whose date is optional. */
export const dateRule = object().test('date', (parts, { createError }) => {
  const { status } = parseDateParts(parts);
  return (
    status === 'valid' ||
    status === 'empty' ||
    createError({ message: t(`date.${status}`) })
  );
});

/** Adds the rules of the fields that every record type has. */
export function createFormSchema(shape: ObjectShape) {
  return object({
    ...shape,
    customFields: array(object({ label: lineRule, value: textRule })),
  });
}
