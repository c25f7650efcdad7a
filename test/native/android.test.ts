import path from 'node:path';
import {
  appConfig,
  findFiles,
  packageManifest,
  readText,
  readXml,
} from './projectFiles';

const SOURCE_SETS = 'android/app/src';
const USED_PERMISSIONS = [
  'CAMERA',
  'POST_NOTIFICATIONS',
  'RECEIVE_BOOT_COMPLETED',
  'USE_BIOMETRIC',
  'USE_FINGERPRINT',
  'VIBRATE',
  'WAKE_LOCK',
].map(name => `android.permission.${name}`);

const applicationId = appConfig.android.package;
const appGradle = readText('android/app/build.gradle');
const manifest = readManifest('main');
const [application] = getElements(manifest, 'application');
const ownXmlPaths = findFiles('{android/app,modules/*/android}/src/**/*.xml');

function readManifest(sourceSet) {
  return readXml(`${SOURCE_SETS}/${sourceSet}/AndroidManifest.xml`);
}

function getElements(parent, tagName) {
  return Array.from(parent.getElementsByTagName(tagName));
}

function getPermissions(manifests, { isRemoved }) {
  return manifests
    .flatMap(document => getElements(document, 'uses-permission'))
    .filter(
      node => (node.getAttribute('tools:node') === 'remove') === isRemoved,
    )
    .map(node => node.getAttribute('android:name'));
}

/** Returns `type/name` for each resource that the XML file defines. */
function getResourceIds(filePath) {
  const [type] = path.basename(path.dirname(filePath)).split('-');
  if (type !== 'values') return [`${type}/${path.parse(filePath).name}`];
  return getElements(readXml(filePath).documentElement, '*').map(
    node => `${node.tagName}/${node.getAttribute('name')}`,
  );
}

describe('identity', () => {
  test.each(['namespace', 'applicationId'])('%s agrees with app.json', key => {
    expect(appGradle).toContain(`${key} "${applicationId}"`);
  });

  test('the version agrees with package.json', () => {
    expect(appGradle).toContain(`versionName "${packageManifest.version}"`);
  });

  test('the URL scheme agrees with app.json', () => {
    const schemes = getElements(application, 'data').map(node =>
      node.getAttribute('android:scheme'),
    );
    expect(schemes).toEqual([appConfig.scheme]);
  });

  test('requires API 28', () => {
    expect(readText('android/gradle.properties')).toMatch(
      /^android\.minSdkVersion=28$/m,
    );
  });
});

describe('permissions', () => {
  const releaseManifests = [manifest, readManifest('release')];

  test('release has only the permissions that the app uses', () => {
    const libraryManifests = findFiles(
      '{modules,node_modules,node_modules/expo/node_modules}/{*,@*/*}/android/src/main/AndroidManifest.xml',
    ).map(readXml);
    const declared = getPermissions(
      [...releaseManifests, ...libraryManifests],
      {
        isRemoved: false,
      },
    );
    const removed = getPermissions(releaseManifests, { isRemoved: true });

    const merged = declared.filter(name => !removed.includes(name));

    expect(new Set(merged)).toEqual(new Set(USED_PERMISSIONS));
  });

  test('release removes INTERNET whichever library declares it', () => {
    expect(getPermissions(releaseManifests, { isRemoved: true })).toContain(
      'android.permission.INTERNET',
    );
  });

  test('debug keeps INTERNET for Metro', () => {
    expect(
      getPermissions([readManifest('debug')], { isRemoved: false }),
    ).toContain('android.permission.INTERNET');
  });
});

describe('privacy', () => {
  const mainActivity = readText(
    findFiles(`${SOURCE_SETS}/main/**/MainActivity.kt`)[0],
  );

  test('turns backup off', () => {
    expect(application.getAttribute('android:allowBackup')).toBe('false');
  });

  test.each(['cloud-backup', 'device-transfer'])(
    'excludes all app storage from %s',
    tagName => {
      const rulesId = application.getAttribute('android:dataExtractionRules');
      const rules = readXml(`${SOURCE_SETS}/main/res/${rulesId.slice(1)}.xml`);
      const [section] = getElements(rules, tagName);
      const domains = getElements(section, 'exclude').map(node =>
        node.getAttribute('domain'),
      );
      expect(domains).toEqual(
        expect.arrayContaining(['root', 'file', 'database', 'sharedpref']),
      );
    },
  );

  test('sets FLAG_SECURE before the activity has content', () => {
    expect(mainActivity).toMatch(/FLAG_SECURE\)[^}]*super\.onCreate/);
  });

  test("excludes the app's fields from system autofill", () => {
    expect(mainActivity).toContain(
      'importantForAutofill = View.IMPORTANT_FOR_AUTOFILL_NO_EXCLUDE_DESCENDANTS',
    );
  });

  test('does not sign release with the debug key', () => {
    expect(appGradle).not.toContain('signingConfigs.debug');
  });
});

describe('references', () => {
  const resourceIds = findFiles(
    '{android/app,modules/*/android}/src/main/res/*/*',
  ).flatMap(getResourceIds);

  const classNames = ['application', 'activity', 'service', 'receiver']
    .flatMap(tagName => getElements(manifest, tagName))
    .map(node => node.getAttribute('android:name'))
    .map(name => (name.startsWith('.') ? applicationId + name : name));

  test.each(classNames)('manifest class %s exists', className => {
    const [sourcePath] = findFiles(
      `{android/app,modules/*/android}/src/main/java/${className.replaceAll('.', '/')}.kt`,
    );
    expect(readText(sourcePath)).toContain(
      `class ${className.split('.').pop()}`,
    );
  });

  test.each(ownXmlPaths)('%s uses only defined resources', filePath => {
    const xml = readXml(filePath).toString();
    // Names that start with abc_ belong to AppCompat.
    const references =
      xml.match(/(?<=[">]@)(?!id\/)\w+\/(?!abc_)[\w.]+/g) ?? [];
    expect(references.filter(id => !resourceIds.includes(id))).toEqual([]);
  });

  test('defines the small icon of reminders', () => {
    expect(resourceIds).toContain('drawable/ic_notification');
  });

  test('packages assets/fonts', () => {
    expect(appGradle).toContain(
      'assets.srcDir new File(projectRoot, "assets")',
    );
  });
});
