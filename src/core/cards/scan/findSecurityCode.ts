import { detectNetwork } from '../cardNumber';
import type { NumberMatch } from './findCardNumber';

const LABELLED_CODE =
  /\b(?:(?:CV[VCND]|CAV)(?:2(?!\d\d\b))?|CID|CSC|SEC(?:URITY|\.)?\s*CODE|CRYPTOGRAMME|PRÜFNUMMER)[\s:.#-]*(\d{3,4})(?![\d/-]| \d)/i;
/** The last four digits of the card number, then the code. */
const SIGNATURE_PANEL = /^(\d{4}) (\d{3})$/;

function getOnlyItem(items: string[]): string | null {
  return items.length === 1 ? (items[0] ?? null) : null;
}

/** Amex prints four unlabelled digits on the front, near a member-since year. */
function findAmexCode(lines: string[], digits: string, currentYear: number) {
  const hasMemberSince = lines.some(line => /SINCE(?!\W*\d)/i.test(line));
  const isPastYear = (line: string) =>
    Number(line) >= 1950 && Number(line) <= currentYear;
  return getOnlyItem(
    lines.filter(
      line =>
        /^\d{4}$/.test(line) &&
        !digits.startsWith(line) &&
        !(hasMemberSince && isPastYear(line)),
    ),
  );
}

function findUnlabelledCode(lines: string[], digits: string | undefined) {
  for (const line of lines) {
    const [, lastFour, code] = SIGNATURE_PANEL.exec(line) ?? [];
    if (lastFour && code && (digits?.endsWith(lastFour) ?? true)) {
      return code;
    }
  }
  return getOnlyItem(lines.filter(line => /^\d{3}$/.test(line)));
}

/** Many cards repeat their first four digits in small print. */
function getTrailingCode(number: NumberMatch | null): string | undefined {
  const code = number?.trailingCode;
  return code === number?.digits.slice(0, 4) ? undefined : code;
}

export function findSecurityCode(
  lines: string[],
  number: NumberMatch | null,
  currentYear: number,
): string | null {
  const knownCode =
    LABELLED_CODE.exec(lines.join('\n'))?.[1] ?? getTrailingCode(number);
  if (knownCode) {
    return knownCode;
  }
  const otherLines = lines.filter(
    (_, index) => !number?.lineIndexes.includes(index),
  );
  return number && detectNetwork(number.digits)?.id === 'amex'
    ? findAmexCode(otherLines, number.digits, currentYear)
    : findUnlabelledCode(otherLines, number?.digits);
}
