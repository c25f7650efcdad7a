import path from 'node:path';
import { appConfig, findFiles, readPlist, readText } from './projectFiles';
import { getXcodeTarget } from './xcodeTargets';

const APP_GROUPS = 'com.apple.security.application-groups';
const CREDENTIAL_PROVIDER =
  'com.apple.developer.authentication-services.autofill-credential-provider';
const DATA_PROTECTION = 'com.apple.developer.default-data-protection';
const SNAPSHOT_DIRECTORY = 'modules/clasp-extensions/ios/Snapshots';

const bundleId = appConfig.ios.bundleIdentifier;

function loadTarget(name) {
  const target = getXcodeTarget(name);
  const { settings } = target.configurations[0];
  return {
    ...target,
    info: readPlist(`ios/${settings.INFOPLIST_FILE}`),
    entitlements: readPlist(`ios/${settings.CODE_SIGN_ENTITLEMENTS}`),
    source: target.sourcePaths.map(readText).join('\n'),
  };
}

function getAppGroupId(kind) {
  const source = readText(`${SNAPSHOT_DIRECTORY}/SnapshotKind.swift`);
  return new RegExp(`case \\.${kind}:\\s+return "(.+)"`).exec(source)[1];
}

const getSettingValues = (target, key) =>
  target.configurations.map(({ settings }) => settings[key]);

const app = loadTarget('Clasp');
const widgets = loadTarget('ClaspWidgets');
const autofill = loadTarget('ClaspAutoFill');

describe.each([
  ['widgets', widgets, 'com.apple.widgetkit-extension'],
  [
    'autofill',
    autofill,
    'com.apple.authentication-services-credential-provider-ui',
  ],
])('the %s extension', (kind, target, extensionPoint) => {
  test('is built with the app', () => {
    expect(app.dependencyNames).toContain(target.name);
  });

  test('is embedded in the app', () => {
    expect(app.embeddedProducts).toContain(`${target.name}.appex`);
  });

  test('has its own bundle id', () => {
    const expectedId = `${bundleId}.${kind}`;
    expect(getSettingValues(target, 'PRODUCT_BUNDLE_IDENTIFIER')).toEqual([
      expectedId,
      expectedId,
    ]);
  });

  test("has the app's build number", () => {
    expect(getSettingValues(target, 'CURRENT_PROJECT_VERSION')).toEqual(
      getSettingValues(app, 'CURRENT_PROJECT_VERSION'),
    );
  });

  test('has the same entitlements in Debug and Release', () => {
    const [debug, release] = getSettingValues(target, 'CODE_SIGN_ENTITLEMENTS');
    expect(release).toBe(debug);
  });

  test('declares its extension point', () => {
    expect(target.info.NSExtension.NSExtensionPointIdentifier).toBe(
      extensionPoint,
    );
  });

  test('belongs only to the app group of its snapshot', () => {
    expect(target.entitlements[APP_GROUPS]).toEqual([getAppGroupId(kind)]);
  });

  test('belongs to no other keychain group', () => {
    expect(target.entitlements['keychain-access-groups']).toBeUndefined();
  });

  test('compiles exactly its own and the shared sources', () => {
    const expectedPaths = findFiles(
      `{ios/${target.name},ios/ExtensionSupport,${SNAPSHOT_DIRECTORY}}/*.swift`,
    );
    expect([...target.sourcePaths].sort()).toEqual(expectedPaths);
  });

  test('imports no pod', () => {
    expect(target.source).not.toMatch(/import (Expo|React)/);
  });

  test('registers the fonts that it uses', () => {
    const usedFonts = [...target.source.matchAll(/FontName\.(\w+)/g)].map(
      ([, name]) => new RegExp(`let ${name} = "(.+)"`).exec(target.source)[1],
    );
    expect(new Set(target.info.UIAppFonts)).toEqual(
      new Set(usedFonts.map(font => `${font}.ttf`)),
    );
  });

  test('copies its fonts and a privacy manifest', () => {
    const fileNames = target.resourcePaths.map(file => path.basename(file));
    expect(new Set(fileNames)).toEqual(
      new Set([...target.info.UIAppFonts, 'PrivacyInfo.xcprivacy']),
    );
  });
});

test('the app belongs to both app groups', () => {
  expect(app.entitlements[APP_GROUPS]).toEqual(
    ['widgets', 'autofill'].map(getAppGroupId),
  );
});

test('the widgets cannot reach the AutoFill key', () => {
  expect(widgets.entitlements[APP_GROUPS]).not.toContain(
    getAppGroupId('autofill'),
  );
});

// The first group is the default, which holds the device secret.
test("the app's first keychain group is its own", () => {
  expect(app.entitlements['keychain-access-groups'][0]).toBe(
    `$(AppIdentifierPrefix)${bundleId}`,
  );
});

// The opposite order makes Xcode report a dependency cycle.
test('extensions are embedded before the JavaScript is bundled', () => {
  const phaseNames = app.buildPhaseNames.filter(name =>
    /^(Embed|Bundle) /.test(name),
  );
  expect(phaseNames).toEqual([
    'Embed Foundation Extensions',
    'Bundle React Native code and images',
  ]);
});

// With this entitlement, WidgetKit hides every widget while the phone is locked.
test('the widgets have no data protection entitlement', () => {
  expect(widgets.entitlements[DATA_PROTECTION]).toBeUndefined();
});

test.each([app, autofill])('$name is a credential provider', target => {
  expect(target.entitlements[CREDENTIAL_PROVIDER]).toBe(true);
});

test("AutoFill's principal class is a credential provider controller", () => {
  const principalClass = autofill.info.NSExtension.NSExtensionPrincipalClass;
  expect(autofill.source).toContain(
    `class ${principalClass.split('.').pop()}: ASCredentialProviderViewController`,
  );
});

test("AutoFill explains Face ID in the app's words", () => {
  expect(autofill.info.NSFaceIDUsageDescription).toBe(
    app.info.NSFaceIDUsageDescription,
  );
});
