import {
  findClassSource,
  findResourceIds,
  getElements,
  getKotlinReferences,
  getXmlReferences,
} from './androidResources';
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

function readManifest(sourceSet) {
  return readXml(`${SOURCE_SETS}/${sourceSet}/AndroidManifest.xml`);
}

function getPermissions(manifests, { isRemoved }) {
  return manifests
    .flatMap(document => getElements(document, 'uses-permission'))
    .filter(
      node => (node.getAttribute('tools:node') === 'remove') === isRemoved,
    )
    .map(node => node.getAttribute('android:name'));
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

const projects = findFiles('{android/app,modules/*/android}/build.gradle').map(
  gradlePath => gradlePath.replace('/build.gradle', ''),
);

// Each project's R class holds only its own resources.
describe.each(projects)('references in %s', project => {
  const gradle = readText(`${project}/build.gradle`);
  const [, namespace] = /namespace ["'](.+)["']/.exec(gradle);
  const kotlinPaths = findFiles(`${project}/src/main/java/**/*.kt`);
  const resourceIds = findResourceIds(project);

  test('each class in the manifest exists', () => {
    const projectManifest = readXml(`${project}/src/main/AndroidManifest.xml`);
    const classNames = ['application', 'activity', 'service', 'receiver']
      .flatMap(tagName => getElements(projectManifest, tagName))
      .map(node => node.getAttribute('android:name'))
      .filter(Boolean)
      .map(name => (name.startsWith('.') ? namespace + name : name));
    expect(classNames.filter(name => !findClassSource(name))).toEqual([]);
  });

  test('XML uses only defined resources', () => {
    const references = findFiles(`${project}/src/**/*.xml`).flatMap(
      getXmlReferences,
    );
    expect(references.filter(id => !resourceIds.includes(id))).toEqual([]);
  });

  test('Kotlin uses only defined resources', () => {
    const references = kotlinPaths.flatMap(getKotlinReferences);
    expect(references.filter(id => !resourceIds.includes(id))).toEqual([]);
  });

  test('a file outside the namespace imports the R that it uses', () => {
    const sources = kotlinPaths
      .filter(filePath => getKotlinReferences(filePath).length > 0)
      .map(readText)
      .filter(source => !source.startsWith(`package ${namespace}\n`));
    expect(
      sources.filter(source => !source.includes(`import ${namespace}.R\n`)),
    ).toEqual([]);
  });

  test("each file's package is its directory", () => {
    const directoryPackages = kotlinPaths.map(filePath =>
      /java\/(.+)\//.exec(filePath)[1].replaceAll('/', '.'),
    );
    const declaredPackages = kotlinPaths.map(
      filePath => /^package (.+)/.exec(readText(filePath))[1],
    );
    expect(declaredPackages).toEqual(directoryPackages);
  });
});

describe('assets', () => {
  test('defines the small icon of reminders', () => {
    expect(findResourceIds('android/app')).toContain(
      'drawable/ic_notification',
    );
  });

  test('packages assets/fonts', () => {
    expect(appGradle).toContain(
      'assets.srcDir new File(projectRoot, "assets")',
    );
  });
});
