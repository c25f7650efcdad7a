import { getMonthEndDate } from '../dates/expiry';
import { findMonthName, MONTH_NAME } from '../dates/findMonthName';
import { normalizeCode } from '../text/normalizeCode';

export interface CardExpiry {
  month: number;
  year: number;
}

// Each pattern reads the numbers of the text, joined by single spaces.
const MONTH_FIRST = /^(0?[1-9]|1[0-2]) ?((?:20)?\d{2})$/;
const YEAR_FIRST =
  /^(20\d{2})(?: (0?[1-9]|1[0-2])(?: \d{1,2})?|(0[1-9]|1[0-2]))$/;

/** Reads "1/29", "0129", "01.2029", "2029-01", "Jan 2029" and the like. */
export function parseCardExpiry(text: string): CardExpiry | null {
  const numbers = normalizeCode(text)
    .toLowerCase()
    .replace(MONTH_NAME, name => ` ${findMonthName(name)} `)
    // Dropping the letter of "1O/29" would turn October into January.
    .replace(/o(?=\d)|(?<=\d)o/g, '0')
    .replace(/\b[il](?=\d)|(?<=\d)[il]\b/g, '1')
    .replace(/\D+/g, ' ')
    .trim();
  const monthFirst = MONTH_FIRST.exec(numbers);
  if (monthFirst) {
    return {
      month: Number(monthFirst[1]),
      year: 2000 + (Number(monthFirst[2]) % 100),
    };
  }
  const yearFirst = YEAR_FIRST.exec(numbers);
  return (
    yearFirst && {
      month: Number(yearFirst[2] ?? yearFirst[3]),
      year: Number(yearFirst[1]),
    }
  );
}

/** Numbers the months consecutively, for comparing. */
export function toMonthIndex({ month, year }: CardExpiry): number {
  return year * 12 + month;
}

/** Returns MM/YY. */
export function formatCardExpiry({ month, year }: CardExpiry): string {
  return `${String(month).padStart(2, '0')}/${String(year).slice(-2)}`;
}

/** `currentDate` is a calendar date, YYYY-MM-DD. */
export function isCardExpired(
  { month, year }: CardExpiry,
  currentDate: string,
): boolean {
  return getMonthEndDate(year, month) < currentDate;
}

/** Adds the slash that a number pad lacks, when the third digit is typed. */
export function formatCardExpiryEdit(
  text: string,
  previousText: string,
): string {
  const digits = normalizeCode(text);
  if (!/^\d{3}$/.test(digits) || text.slice(0, -1) !== previousText) {
    return text;
  }
  const monthLength = Number(digits.slice(0, 2)) <= 12 ? 2 : 1;
  return `${digits.slice(0, monthLength).padStart(2, '0')}/${digits.slice(monthLength)}`;
}
