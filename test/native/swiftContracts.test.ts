import { createAutofillSnapshot } from '../../src/core/snapshots/autofillSnapshot';
import { getSnapshotColors } from '../../src/core/snapshots/snapshotColors';
import { createWidgetSnapshot } from '../../src/core/snapshots/widgetSnapshot';
import { THEME_COLORS } from '../../src/styles/colors';
import { getPaletteIndex } from '../../src/styles/palettes';
import { buildBarcodeCards } from '../builders/buildBarcodeCards';
import { buildLogin } from '../builders/buildLogin';
import { buildPaymentCard } from '../builders/buildWalletRecords';
import { findFiles, readText } from './projectFiles';

const readSwift = directory =>
  findFiles(`${directory}/**/*.swift`).map(readText).join('\n');

const findCaptures = (text, pattern) =>
  [...text.matchAll(pattern)].map(match => match.slice(1));

const extensionSource = readSwift('ios');

/** Lists the key paths at which `JSONDecoder` would reject `value` as `type`. */
function findDecodingErrors(value, type, keyPath = type) {
  if (type.endsWith('?')) {
    return value === null
      ? []
      : findDecodingErrors(value, type.slice(0, -1), keyPath);
  }
  if (type.startsWith('[')) {
    return Array.isArray(value)
      ? value.flatMap(item =>
          findDecodingErrors(item, type.slice(1, -1), keyPath),
        )
      : [keyPath];
  }
  const primitiveType = { String: 'string', Bool: 'boolean' }[type];
  if (primitiveType) {
    return typeof value === primitiveType ? [] : [keyPath];
  }
  const [, body] = new RegExp(`struct ${type}: Decodable([^}]+)`).exec(
    extensionSource,
  );
  return findCaptures(body, /^ {2}let (\w+): (\S+)$/gm).flatMap(
    ([key, keyType]) =>
      findDecodingErrors(value?.[key], keyType, `${keyPath}.${key}`),
  );
}

test("the widget snapshot fits Swift's Decodable types", async () => {
  const snapshot = await createWidgetSnapshot([
    { card: buildPaymentCard(), display: 'last4' },
    { card: buildPaymentCard(), display: 'full' },
    ...buildBarcodeCards().map(card => ({ card, display: 'last4' })),
  ]);
  expect(findDecodingErrors(snapshot, 'WidgetSnapshot')).toEqual([]);
});

test("the AutoFill snapshot fits Swift's Decodable types", () => {
  const snapshot = createAutofillSnapshot([
    buildLogin(),
    buildLogin({ website: '', username: '' }),
  ]);
  expect(findDecodingErrors(snapshot, 'AutofillSnapshot')).toEqual([]);
});

test('the decoding check reports a missing nested key', () => {
  const snapshot = createAutofillSnapshot([buildLogin()]);
  snapshot.logins[0].rules = [{ host: 'example.com' }];
  expect(findDecodingErrors(snapshot, 'AutofillSnapshot')).toEqual([
    'AutofillSnapshot.logins.rules.includesSubdomains',
  ]);
});

test('Swift reads the snapshot version that TypeScript writes', () => {
  const [, version] = /SNAPSHOT_VERSION = (\d+)/.exec(
    readText('src/core/snapshots/envelope.ts'),
  );
  expect(extensionSource).toContain(`"clasp/snapshot/${version}/`);
});

test.each(
  findCaptures(
    extensionSource,
    /let (\w+) = Color\(light: "(.+)", dark: "(.+)"\)/g,
  ),
)("the Swift color %s equals the app's", (token, light, dark) => {
  expect([light, dark]).toEqual([
    THEME_COLORS.light[token],
    THEME_COLORS.dark[token],
  ]);
});

test.each(
  findCaptures(
    extensionSource,
    /let (\w+) = Palette\(start: "(.+)", end: "(.+)", text: "(.+)"\)/g,
  ),
)("the Swift palette %s equals the app's", (name, start, end, text) => {
  expect({ start, end, text }).toEqual(
    getSnapshotColors(getPaletteIndex(name)),
  );
});

test.each([
  ['clasp-device', 'DeviceModule'],
  ['clasp-extensions', 'ExtensionsModule'],
])('%s defines in Swift every function of %s', (moduleName, interfaceName) => {
  const [, body] = new RegExp(`interface ${interfaceName} {(.+?)\n}`, 's').exec(
    readText(`modules/${moduleName}/index.ts`),
  );
  const source = readSwift(`modules/${moduleName}/ios`);
  expect(findCaptures(source, /Function\("(\w+)"\)/g).sort()).toEqual(
    findCaptures(body, /^ {2}(\w+)\(/gm).sort(),
  );
});
