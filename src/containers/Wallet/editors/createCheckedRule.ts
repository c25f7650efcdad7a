import { textRule } from '../../../components/form/formRules';

/** A text rule whose message comes from `getError`. Null means valid. */
export function createCheckedRule<Values = unknown>(
  getError: (text: string, values: Partial<Values>) => string | null,
) {
  return textRule.test('checked', (text = '', { parent, createError }) => {
    const message = getError(text, parent);
    // A function keeps yup from treating "${…}" in the message as a template.
    return message === null || createError({ message: () => message });
  });
}
