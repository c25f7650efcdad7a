import { cpSync } from 'node:fs';
import { join } from 'node:path';

import { createTemporaryDirectory } from './fakes/createTemporaryDirectory';
import fixture from './fixtures/vault-v1/expected.json';
import { mockNativeLibraries } from './support/mockNativeLibraries';

const KEYPAD_TITLE = 'Enter your passcode';
const HEAVY_LIBRARIES = [
  'bwip-js/browser',
  'fuse.js',
  'react-native-pdf',
  'react-native-vision-camera',
  'react-native-vision-camera-barcode-scanner',
  'tldts',
];

// Metro compiles the stylesheet.
jest.mock('../global.css', () => ({}));

let testingLibrary;

/** Evaluates index.ts as a launch does, and renders what it registers. */
function launchApp(platform, { hasVault }) {
  const rootDirectory = createTemporaryDirectory();
  if (hasVault) {
    const vaultDirectory = join(__dirname, 'fixtures/vault-v1/data');
    cpSync(vaultDirectory, `${rootDirectory}/clasp`, { recursive: true });
  }
  mockNativeLibraries({
    rootDirectory,
    deviceSecret: hasVault ? Buffer.from(fixture.deviceSecretHex, 'hex') : null,
  });
  jest.requireActual('react-native').Platform.OS = platform;
  jest.requireActual('../index');
  const [[Root]] = jest.requireMock('expo').registerRootComponent.mock.calls;
  testingLibrary.render(jest.requireActual('react').createElement(Root));
}

function findText(text) {
  return testingLibrary.screen.findByText(text, {}, { timeout: 30_000 });
}

/** Returns a list that receives each library evaluated before the keypad. */
function watchHeavyLibraries() {
  const earlyLibraries = [];
  for (const name of HEAVY_LIBRARIES) {
    jest.doMock(name, () => {
      const { screen } = testingLibrary;
      if (screen.isDetached || !screen.queryByText(KEYPAD_TITLE)) {
        earlyLibraries.push(name);
      }
      return {};
    });
  }
  return earlyLibraries;
}

beforeEach(() => {
  jest.resetModules();
  testingLibrary = jest.requireActual('@testing-library/react-native/pure');
});

afterEach(() => testingLibrary.cleanupAsync());

describe.each(['ios', 'android'])('on %s', platform => {
  test('the first launch reaches the welcome screen', async () => {
    launchApp(platform, { hasVault: false });
    expect(await findText('Create my vault')).toBeTruthy();
  });

  test('no heavy library is evaluated before the keypad shows', async () => {
    const earlyLibraries = watchHeavyLibraries();
    launchApp(platform, { hasVault: true });
    await findText(KEYPAD_TITLE);
    expect(earlyLibraries).toEqual([]);
  });
});
