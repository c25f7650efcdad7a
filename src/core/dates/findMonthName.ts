const MONTH_ABBREVIATIONS =
  'jan feb mar apr may jun jul aug sep oct nov dec'.split(' ');

/** An English month, in full or abbreviated. */
export const MONTH_NAME = new RegExp(
  `(?<![a-z])(${MONTH_ABBREVIATIONS.join('|')})[a-z]*`,
  'i',
);

/** Returns the first month that `text` names, from 1 to 12, or null. */
export function findMonthName(text: string): number | null {
  const abbreviation = MONTH_NAME.exec(text)?.[1]?.toLowerCase();
  return abbreviation ? MONTH_ABBREVIATIONS.indexOf(abbreviation) + 1 : null;
}
