import fc from 'fast-check';

import { decodeModules } from '../../../test/support/decodeBarcode';
import vectors from '../../../test/vectors/barcodes.json';
import {
  formatBarcodeText,
  normalizeScannedCode,
  parseBarcodeContent,
} from './barcodeContent';
import { fitBarcode, needsRotation } from './barcodeLayout';
import { encodeBarcode } from './encodeBarcode';

const MATRIX_FORMATS = ['qr', 'pdf417', 'aztec', 'dataMatrix'];
const PHONE_BOUNDS = { width: 374, height: 560 };

test.each(vectors)('$id: $description', async ({ input, expected }) => {
  const result = await encodeBarcode(input.format, input.text);
  const actual = result.isValid
    ? {
        valid: true,
        content: result.content,
        decodedText: (await decodeModules(result.modules))[0],
      }
    : { valid: false, reason: result.reason };
  expect(actual).toEqual(expected);
});

test.each(MATRIX_FORMATS)('%s decodes to any text it was given', format =>
  fc.assert(
    fc.asyncProperty(
      fc.string({ unit: 'grapheme', maxLength: 12 }),
      async suffix => {
        const text = `^a${suffix}`;
        const { modules } = await encodeBarcode(format, text);
        expect(await decodeModules(modules)).toEqual([text]);
      },
    ),
    { seed: 1, numRuns: 10 },
  ),
);

test.each([...MATRIX_FORMATS, 'code128', 'code39', 'codabar'])(
  '%s refuses content beyond its capacity',
  async format => {
    const text = format === 'qr' ? 'a'.repeat(4000) : '1'.repeat(5000);
    expect(await encodeBarcode(format, text)).toMatchObject({
      reason: 'length',
    });
  },
);

test('pdf417 refuses binary content beyond its capacity', async () => {
  expect(await encodeBarcode('pdf417', 'я'.repeat(700))).toMatchObject({
    reason: 'length',
  });
});

test.each([
  ['ean13', '\u202a４００６３８１-３３３９３１\u202c', '4006381333931'],
  ['ean8', '٩٦٣٨٥٠٧٤', '96385074'],
  ['code128', '\ufeffMu\u0308ller', 'Müller'],
  ['code128', '1234\u00a05678\u202f90', '1234 5678 90'],
  ['code128', 'ＡＢ１２–34', 'AB12-34'],
  ['code128', '½µ²', '½µ²'],
  ['code39', ' *ab–12* ', 'AB-12'],
])('%s reads the pasted text %j', (format, text, content) => {
  expect(parseBarcodeContent(format, text)).toEqual({ isValid: true, content });
});

test.each([
  ['ean13', '400638133393', 'EAN-13 needs 13 digits. You have 12.'],
  ['ean13', '4OO6381333931', 'EAN-13 can’t hold “O”.'],
  ['upcE', '24252614', 'UPC-E starts with 0 or 1.'],
  ['code39', 'straße', 'Code 39 can’t hold “ß”.'],
  ['code128', 'gift🎁', 'Code 128 can’t hold “🎁”.'],
  [
    'codabar',
    'A1234',
    'Codabar needs a letter from A to D at both ends, or no letters.',
  ],
])('%s names what is wrong with %j', (format, text, message) => {
  expect(parseBarcodeContent(format, text).message).toBe(message);
});

test('encodes once for simultaneous requests with the same content', async () => {
  const [first, second] = await Promise.all([
    encodeBarcode('aztec', 'ticket'),
    encodeBarcode('aztec', 'ticket'),
  ]);
  expect(second.modules).toBe(first.modules);
});

test('prints EAN-13 in its groups', () => {
  expect(formatBarcodeText('ean13', '4006381333931')).toBe('4 006381 333931');
});

test('prints Codabar without its start and stop letters', () => {
  expect(formatBarcodeText('codabar', 'A2123B')).toBe('2123');
});

test('takes a scanned EAN-13 with a leading zero for UPC-A', () => {
  expect(
    normalizeScannedCode({ format: 'ean13', text: '0036000291452' }),
  ).toEqual({
    format: 'upcA',
    text: '036000291452',
  });
});

test('leaves 11 blank modules on each side of EAN-13', async () => {
  const { modules } = await encodeBarcode('ean13', '4006381333931');
  expect(modules).toEqual([expect.stringMatching(/^0{11}1[01]{93}10{11}$/)]);
});

test.each([2, 2.625, 3])(
  'fits modules to whole pixels at pixel ratio %d',
  pixelRatio => {
    const { width } = fitBarcode(['1'.repeat(117)], PHONE_BOUNDS, pixelRatio);
    const modulePixelCount = (width * pixelRatio) / 117;
    expect(modulePixelCount).toBeCloseTo(Math.floor((374 * pixelRatio) / 117));
  },
);

test.each([
  [117, false],
  [320, true],
])('a symbol of %d modules needs rotation: %s', (columnCount, expected) => {
  expect(needsRotation(['1'.repeat(columnCount)], PHONE_BOUNDS, 3)).toBe(
    expected,
  );
});
