import { parseCardExpiry, toMonthIndex, type CardExpiry } from '../cardExpiry';

const SLASH_DATE = /(?<![\d/])\d{1,2} ?\/ ?(?:20)?\d{2}(?![\d/])/;
const DASH_DATE = /(?<!\d[ ./-]?)\d{2}[.-](?:20)?\d{2}(?![./-]?\d)/;
const DATE = new RegExp(`${SLASH_DATE.source}|${DASH_DATE.source}`, 'g');
const START_LABEL = /FROM|SINCE|ISSUE|START|DESDE|DEPUIS|\bAB\b/i;
const END_LABEL = /THRU|THROUGH|EXP|UNTIL|\bEND|\bBIS\b|HASTA|VENCE|\bFIN\b/i;
const LABEL = new RegExp(`${START_LABEL.source}|${END_LABEL.source}`, 'gi');
/** A bare year after its label, or below it beside the expiry. */
const YEAR_VALUE =
  /[ :]*(?:\n(?:\d{2}\/\d{2} )?)?(?:19|20)?\d{2}(?!\d| ?[/.-])/;
const START_LABEL_WITHOUT_YEAR = new RegExp(
  `(?:${START_LABEL.source})(?!${YEAR_VALUE.source})`,
  'gi',
);
/** Recognition drops the thin slash, or reads it as a 1. */
const DATE_WITHOUT_SLASH = new RegExp(
  `((?:${END_LABEL.source})\\D*)(0[1-9]|1[0-2])[ 1]?(\\d{2})$`,
  'i',
);
const MAX_YEAR_DISTANCE = 20;
/** A card can be issued this long before it becomes valid. */
const MAX_START_LEAD_MONTH_COUNT = 6;

export function restoreDateSlash(line: string): string {
  return line.replace(DATE_WITHOUT_SLASH, '$1$2/$3');
}

export function removeDates(line: string): string {
  return line.replace(DATE, '').replace(/ +/g, ' ').trim();
}

/** Rejects opening hours, phone numbers and a slash misread in the card number. */
function isDateInContext(
  dateText: string,
  line: string,
  hasCardNumber: boolean,
): boolean {
  const remainder = removeDates(line);
  if (remainder === '' || remainder.match(LABEL)) {
    return true;
  }
  return (
    /^\d{2} ?\//.test(dateText) && (hasCardNumber || !/\d{4}/.test(remainder))
  );
}

function listDates(lines: string[], hasCardNumber: boolean) {
  return lines.flatMap((line, lineIndex) =>
    [...line.matchAll(DATE)].flatMap(({ 0: dateText, index }) => {
      const expiry = parseCardExpiry(dateText);
      const textBefore = [
        ...lines.slice(0, lineIndex),
        line.slice(0, index),
      ].join('\n');
      const label = textBefore.match(LABEL)?.pop();
      return expiry && isDateInContext(dateText, line, hasCardNumber)
        ? [{ expiry, label }]
        : [];
    }),
  );
}

/** Returns the latest date, unless it can only be the card's start date. */
export function findExpiry(
  lines: string[],
  currentMonth: CardExpiry,
  hasCardNumber: boolean,
): CardExpiry | null {
  const dates = listDates(lines, hasCardNumber)
    .filter(
      ({ expiry }) =>
        Math.abs(expiry.year - currentMonth.year) <= MAX_YEAR_DISTANCE,
    )
    .sort(
      (left, right) => toMonthIndex(right.expiry) - toMonthIndex(left.expiry),
    );
  const [latest] = dates;
  if (!latest) {
    return null;
  }
  const startLabelCount =
    lines.join('\n').match(START_LABEL_WITHOUT_YEAR)?.length ?? 0;
  const isStartDate =
    dates.length <= startLabelCount &&
    !END_LABEL.test(latest.label ?? '') &&
    toMonthIndex(latest.expiry) - toMonthIndex(currentMonth) <=
      MAX_START_LEAD_MONTH_COUNT;
  return isStartDate ? null : latest.expiry;
}
