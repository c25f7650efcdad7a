// Arabic-Indic, Persian, Devanagari, Bengali, Thai and full-width digits.
const ZERO_CODE_POINTS = [0x0660, 0x06f0, 0x0966, 0x09e6, 0x0e50, 0xff10];

/** Rewrites the digits of other scripts, as their keypads type them, to ASCII. */
export function normalizeDigits(text: string): string {
  return text.replace(/[\u0660-\uff19]/g, character => {
    const codePoint = character.charCodeAt(0);
    const zero = ZERO_CODE_POINTS.find(
      zero => codePoint >= zero && codePoint <= zero + 9,
    );
    return zero === undefined ? character : String(codePoint - zero);
  });
}
