import { t } from '../../i18n';
import type { BarcodeFormat } from '../../models/barcodeFormat';
import {
  createFailure,
  getFormatName,
  parseBarcodeContent,
  type BarcodeFailure,
} from './barcodeContent';
import { BARCODE_SPECS } from './barcodeSpecs';

/**
 * A symbol with its quiet zones: rows of equal length, in which "1" is a black
 * module and "0" a white one. A linear symbol has one row, stretched to any
 * height. The modules of every other symbol are square.
 */
export type BarcodeModules = string[];

type BarcodeResult =
  { isValid: true; content: string; modules: BarcodeModules } | BarcodeFailure;

/** The capacity of the largest format, a QR code of digits. */
const MAX_CONTENT_LENGTH = 7089;
const PDF417_ROW_HEIGHT = 3;
const UTF8_MARKER = '^ECI000026';
const CAPACITY_ERROR =
  /TooLong|TooMuchData|NoValidSymbol|insufficientCapacity/i;

/** An editor and its preview request the same symbol, which can take seconds. */
const pendingEncodings = new Map<string, Promise<BarcodeModules | null>>();

function createEncoderOptions(format: BarcodeFormat, content: string) {
  const { encoderId: bcid, isLinear } = BARCODE_SPECS[format];
  if (isLinear || !/[\u0080-\uffff]/.test(content)) {
    return { bcid, text: content, binarytext: true };
  }
  // Scanners assume Latin-1 without the marker. `parsefnc` reads "^^" as "^".
  const text = UTF8_MARKER + content.replace(/\^/g, '^^');
  return { bcid, text, parsefnc: true };
}

/** `widths` alternates between bars and spaces, and starts with a bar. */
function toLinearModules(widths: number[], quietZone: number): BarcodeModules {
  const margin = '0'.repeat(quietZone);
  const bars = widths
    .map((width, index) => (index % 2 ? '0' : '1').repeat(width))
    .join('')
    .replace(/0+$/, '');
  return [margin + bars + margin];
}

function toMatrixModules(
  format: BarcodeFormat,
  pixels: number[],
  columnCount: number,
): BarcodeModules {
  const { quietZone } = BARCODE_SPECS[format];
  const rowHeight = format === 'pdf417' ? PDF417_ROW_HEIGHT : 1;
  const margin = '0'.repeat(quietZone);
  const blankRows = Array<string>(quietZone).fill('0'.repeat(columnCount));
  const rows: string[] = [];
  for (let offset = 0; offset < pixels.length; offset += columnCount) {
    const row = pixels.slice(offset, offset + columnCount).join('');
    rows.push(...Array<string>(rowHeight).fill(row));
  }
  return [...blankRows, ...rows, ...blankRows].map(
    row => margin + row + margin,
  );
}

/** Returns null when `content` exceeds the capacity of `format`. */
async function encodeModules(
  format: BarcodeFormat,
  content: string,
): Promise<BarcodeModules | null> {
  if (content.length > MAX_CONTENT_LENGTH) {
    return null;
  }
  // bwip-js is 2.5 MB of bytecode, so it is loaded on first use.
  const { default: bwip } = await import('bwip-js/browser');
  try {
    const [symbol] = bwip.raw(createEncoderOptions(format, content));
    if (!symbol) {
      throw new Error(`bwip-js returned no symbol for format ${format}`);
    }
    return 'sbs' in symbol
      ? toLinearModules(symbol.sbs, BARCODE_SPECS[format].quietZone)
      : toMatrixModules(format, symbol.pixs, symbol.pixx);
  } catch (error) {
    if (CAPACITY_ERROR.test(String(error))) {
      return null;
    }
    throw error;
  }
}

function encodeModulesOnce(format: BarcodeFormat, content: string) {
  const key = `${format}:${content}`;
  const encoding =
    pendingEncodings.get(key) ??
    encodeModules(format, content).finally(() => pendingEncodings.delete(key));
  pendingEncodings.set(key, encoding);
  return encoding;
}

/** Validates typed, pasted or stored `text`, and encodes it as plain JSON. */
export async function encodeBarcode(
  format: BarcodeFormat,
  text: string,
): Promise<BarcodeResult> {
  const parsed = parseBarcodeContent(format, text);
  if (!parsed.isValid) {
    return parsed;
  }
  const modules = await encodeModulesOnce(format, parsed.content);
  if (!modules) {
    const values = { format: getFormatName(format) };
    return createFailure('length', t('barcode.errors.tooLong', values));
  }
  return { ...parsed, modules };
}
