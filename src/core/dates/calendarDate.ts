import { format } from 'date-fns/format';
import { isExists } from 'date-fns/isExists';
import { parseISO } from 'date-fns/parseISO';

import { normalizeDigits } from '../text/normalizeDigits';
import { findMonthName } from './findMonthName';

/** A date as typed into the three boxes of a date field. */
export interface DateParts {
  day: string;
  month: string;
  year: string;
}

type DatePartsResult =
  | { status: 'valid'; date: string }
  | { status: 'empty' | 'incomplete' | 'invalid' };

/** Returns the local calendar date, YYYY-MM-DD, of an instant. */
export function toCalendarDate(time: Date | number): string {
  return format(time, 'yyyy-MM-dd');
}

/** Formats a calendar date or an ISO timestamp, as in "4 January 2027". */
export function formatDate(date: string): string {
  return format(parseISO(date), 'd MMMM yyyy');
}

export function toDateParts(date: string | null): DateParts {
  const [year = '', month = '', day = ''] = date?.split('-') ?? [];
  return { day, month, year };
}

export function parseDateParts({
  day = '',
  month = '',
  year = '',
}: Partial<DateParts>): DatePartsResult {
  if (!day && !month && !year) {
    return { status: 'empty' };
  }
  if (!day || !month || !/^[1-9]\d{3}$/.test(year)) {
    return { status: 'incomplete' };
  }
  if (
    day.length > 2 ||
    month.length > 2 ||
    !isExists(Number(year), Number(month) - 1, Number(day))
  ) {
    return { status: 'invalid' };
  }
  const date = `${year}-${month.padStart(2, '0')}-${day.padStart(2, '0')}`;
  return { status: 'valid', date };
}

/** Returns YYYY-MM-DD, or null unless `parts` are a complete, valid date. */
export function fromDateParts(parts: DateParts): string | null {
  const result = parseDateParts(parts);
  return result.status === 'valid' ? result.date : null;
}

/** Reads a whole date: year first, with a month name, or in the boxes' order. */
function parseWholeDate(text: string): DateParts | null {
  const namedMonth = findMonthName(text);
  const numbers = text.match(/\d+/g) ?? [];
  const [first = '', second = '', third = ''] = numbers;
  if (namedMonth && numbers.length >= 2) {
    const [year, day] = first.length === 4 ? [first, second] : [second, first];
    return { day, month: String(namedMonth), year };
  }
  if (numbers.length >= 3) {
    return first.length === 4
      ? { year: first, month: second, day: third }
      : { day: first, month: second, year: third };
  }
  if (numbers.length === 1 && first.length === 8) {
    // No year starts with 01 to 12, so at most one reading has a month and year.
    return /^(19|20)\d\d(0[1-9]|1[0-2])/.test(first)
      ? {
          year: first.slice(0, 4),
          month: first.slice(4, 6),
          day: first.slice(6),
        }
      : {
          day: first.slice(0, 2),
          month: first.slice(2, 4),
          year: first.slice(4),
        };
  }
  return null;
}

/** Applies text typed or pasted into one box. A whole date fills all three. */
export function editDateParts(
  parts: DateParts,
  part: keyof DateParts,
  input: string,
): DateParts {
  const text = normalizeDigits(input);
  return parseWholeDate(text) ?? { ...parts, [part]: text.replace(/\D/g, '') };
}
