import { format } from 'date-fns/format';
import { isExists } from 'date-fns/isExists';
import { parseISO } from 'date-fns/parseISO';

import { normalizeDigits } from '../text/normalizeDigits';

/** A date as typed into the three boxes of a date field. */
export interface DateParts {
  day: string;
  month: string;
  year: string;
}

export type DatePartsResult =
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
  if (!isExists(Number(year), Number(month) - 1, Number(day))) {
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

/**
 * Applies text typed or pasted into one box. A whole date fills all three: year
 * first, or else in the boxes' own order.
 */
export function editDateParts(
  parts: DateParts,
  part: keyof DateParts,
  text: string,
): DateParts {
  const numbers = normalizeDigits(text).match(/\d+/g) ?? [];
  const [first = '', month = '', last = ''] = numbers;
  if (numbers.length === 3) {
    return first.length === 4
      ? { year: first, month, day: last }
      : { day: first, month, year: last };
  }
  return { ...parts, [part]: numbers.join('') };
}
