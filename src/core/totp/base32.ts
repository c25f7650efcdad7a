const ALPHABET = 'ABCDEFGHIJKLMNOPQRSTUVWXYZ234567';
const BITS_PER_CHARACTER = 5;

/** Spaces, dashes and invisible formatting, as services and web pages add. */
const SEPARATORS = /[\s\p{Pd}\p{Cf}\u2212]/gu;

/** Returns upper-case base32 without padding, or null if `text` is not base32. */
export function normalizeBase32(text: string): string | null {
  const compactText = text.normalize('NFKC').replace(SEPARATORS, '');
  return /^([A-Za-z2-7]*)=*$/.exec(compactText)?.[1]?.toUpperCase() ?? null;
}

/** Decodes normalised base32. Bits that do not fill a byte are discarded. */
export function decodeBase32(text: string): Uint8Array {
  const bytes: number[] = [];
  let buffer = 0;
  let bitCount = 0;
  for (const character of text) {
    buffer = (buffer << BITS_PER_CHARACTER) | ALPHABET.indexOf(character);
    bitCount += BITS_PER_CHARACTER;
    if (bitCount >= 8) {
      bitCount -= 8;
      bytes.push((buffer >>> bitCount) & 0xff);
    }
  }
  return Uint8Array.from(bytes);
}
