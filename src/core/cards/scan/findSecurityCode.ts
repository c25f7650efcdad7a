import { detectNetwork, fitsSecurityCodeLength } from '../cardNumber';
import type { NumberMatch } from './findCardNumber';

const LABELLED_CODE =
  /\b(?:(?:CV[VCND]|CAV)(?:2(?!\d\d\b))?|CID|CSC|SEC(?:URITY|\.)?\s*CODE|CRYPTOGRAMME|PRÜFNUMMER)[\s:.#-]*(\d{3,4})(?![\d/-]| \d)/gi;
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

function findThreeDigitCode(lines: string[], digits: string | undefined) {
  for (const line of lines) {
    const [, lastFour, code] = SIGNATURE_PANEL.exec(line) ?? [];
    if (lastFour && code && (digits?.endsWith(lastFour) ?? true)) {
      return code;
    }
  }
  return getOnlyItem(lines.filter(line => /^\d{3}$/.test(line)));
}

/** Many cards repeat their first four digits in small print. */
function findTrailingCode(lines: string[], number: NumberMatch) {
  const { digits, trailingCode, lineIndexes } = number;
  const groups = lineIndexes.flatMap(index => lines[index]?.split(/\D+/) ?? []);
  return groups.find(
    group =>
      group === trailingCode &&
      group !== digits.slice(0, 4) &&
      fitsSecurityCodeLength(group, digits),
  );
}

export function findLabelledCode(
  lines: string[],
  number: NumberMatch | null,
): string | undefined {
  return [...lines.join('\n').matchAll(LABELLED_CODE)]
    .map(([, code = '']) => code)
    .find(code => fitsSecurityCodeLength(code, number?.digits ?? null));
}

export function findUnlabelledCode(
  lines: string[],
  number: NumberMatch | null,
  currentYear: number,
): string | null {
  if (!number) {
    return findThreeDigitCode(lines, undefined);
  }
  const otherLines = lines.filter(
    (_, index) => !number.lineIndexes.includes(index),
  );
  return (
    findTrailingCode(lines, number) ??
    (detectNetwork(number.digits)?.id === 'amex'
      ? findAmexCode(otherLines, number.digits, currentYear)
      : findThreeDigitCode(otherLines, number.digits))
  );
}
