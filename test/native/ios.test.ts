import { execFileSync } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';
import {
  appConfig,
  findFiles,
  packageManifest,
  projectRoot,
  readPlist,
  readText,
  readXml,
} from './projectFiles';
import { getXcodeTarget, xcodeTargets } from './xcodeTargets';

const bundleId = appConfig.ios.bundleIdentifier;
const appTarget = getXcodeTarget('Clasp');
const info = readPlist('ios/Clasp/Info.plist');

const isMissing = filePath => !existsSync(path.join(projectRoot, filePath));

describe.each(xcodeTargets)('target $name', target => {
  test('references only files that exist', () => {
    const filePaths = [...target.sourcePaths, ...target.resourcePaths];
    expect(filePaths.filter(isMissing)).toEqual([]);
  });

  describe.each(target.configurations)('$name', ({ settings }) => {
    test('has a bundle id under the app id', () => {
      const segments = settings.PRODUCT_BUNDLE_IDENTIFIER.split('.');
      expect(segments.slice(0, 3).join('.')).toBe(bundleId);
    });

    test('has the version of package.json', () => {
      expect(settings.MARKETING_VERSION).toBe(packageManifest.version);
    });

    test('requires iOS 17', () => {
      expect(Number(settings.IPHONEOS_DEPLOYMENT_TARGET)).toBe(17);
    });

    test('references an Info.plist and entitlements that exist', () => {
      const filePaths = [
        `ios/${settings.INFOPLIST_FILE}`,
        `ios/${settings.CODE_SIGN_ENTITLEMENTS}`,
      ];
      expect(filePaths.filter(isMissing)).toEqual([]);
    });
  });
});

describe.each(appTarget.configurations)('the app in $name', ({ settings }) => {
  test('has the bundle id of app.json', () => {
    expect(settings.PRODUCT_BUNDLE_IDENTIFIER).toBe(bundleId);
  });

  test('creates files with complete protection', () => {
    const entitlements = readPlist(`ios/${settings.CODE_SIGN_ENTITLEMENTS}`);
    expect(entitlements['com.apple.developer.default-data-protection']).toBe(
      'NSFileProtectionComplete',
    );
  });
});

test('every Swift file in ios/ belongs to a target', () => {
  const sourcePaths = xcodeTargets.flatMap(target => target.sourcePaths);
  expect(sourcePaths).toEqual(
    expect.arrayContaining(findFiles('ios/**/*.swift')),
  );
});

test('the scene manifest names a subclass of ExpoAppSceneDelegate', () => {
  const [scene] =
    info.UIApplicationSceneManifest.UISceneConfigurations
      .UIWindowSceneSessionRoleApplication;
  const className = scene.UISceneDelegateClassName.split('.').pop();
  expect(appTarget.sourcePaths.map(readText).join('\n')).toContain(
    `class ${className}: ExpoAppSceneDelegate`,
  );
});

test('registers the URL scheme of app.json', () => {
  const schemes = info.CFBundleURLTypes.flatMap(
    urlType => urlType.CFBundleURLSchemes,
  );
  expect(schemes).toEqual([appConfig.scheme]);
});

test('copies every text font into the app', () => {
  expect(appTarget.resourcePaths).toEqual(
    expect.arrayContaining(findFiles('assets/fonts/*')),
  );
});

test("registers the text fonts and the icon package's font", () => {
  const fontPaths = [
    ...findFiles('assets/fonts/*.ttf'),
    ...findFiles('node_modules/@react-native-vector-icons/*/fonts/*.ttf'),
  ];
  expect([...info.UIAppFonts].sort()).toEqual(
    fontPaths.map(fontPath => path.basename(fontPath)).sort(),
  );
});

test.each(['Camera', 'PhotoLibrary', 'FaceID'])(
  'explains the %s permission',
  permission => {
    expect(info[`NS${permission}UsageDescription`]).toMatch(/^Clasp .+\.$/);
  },
);

test('excludes settings from backups', () => {
  expect(info.RCTAsyncStorageExcludeFromBackup).toBe(true);
});

test('declares no tracking and no collected data', () => {
  expect(readPlist('ios/Clasp/PrivacyInfo.xcprivacy')).toMatchObject({
    NSPrivacyTracking: false,
    NSPrivacyCollectedDataTypes: [],
  });
});

test('the launch screen uses only assets in the catalog', () => {
  const storyboard = readXml(
    `ios/Clasp/${info.UILaunchStoryboardName}.storyboard`,
  );
  const getName = tagName =>
    storyboard.getElementsByTagName(tagName)[0].getAttribute('name');
  const assetPaths = [
    `ios/Clasp/Images.xcassets/${getName('image')}.imageset`,
    `ios/Clasp/Images.xcassets/${getName('namedColor')}.colorset`,
  ];
  expect(assetPaths.filter(isMissing)).toEqual([]);
});

test('the app icon is 1024 pixels square without an alpha channel', () => {
  const [iconPath] = findFiles('ios/Clasp/**/AppIcon.appiconset/*.png');
  const png = readFileSync(path.join(projectRoot, iconPath));
  const rgbColorType = 2;
  expect({
    width: png.readUInt32BE(16),
    height: png.readUInt32BE(20),
    colorType: png.readUInt8(25),
  }).toEqual({ width: 1024, height: 1024, colorType: rgbColorType });
});

test('links no pod that depends on ML Kit', () => {
  const output = execFileSync(
    process.execPath,
    [
      require.resolve('expo/bin/autolinking'),
      'react-native-config',
      '--platform=ios',
      '--json',
    ],
    { cwd: projectRoot, encoding: 'utf8' },
  );
  const podspecPaths = Object.values(JSON.parse(output).dependencies).map(
    dependency => dependency.platforms.ios.podspecPath,
  );
  expect(podspecPaths).not.toEqual([]);
  expect(podspecPaths.filter(file => /MLKit/.test(readText(file)))).toEqual([]);
});

test.each(findFiles('ios/**/*.{plist,entitlements,xcprivacy}'))(
  '%s is a property list',
  filePath => {
    expect(readXml(filePath).documentElement.tagName).toBe('plist');
  },
);
