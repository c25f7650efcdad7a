import { readFileSync } from 'node:fs';
import path from 'node:path';
import { THEME_COLORS } from '../../src/styles/colors';
import {
  findClassSource,
  findResourceIds,
  getElements,
  getKotlinReferences,
  getXmlReferences,
} from './androidResources';
import { findFiles, projectRoot, readText, readXml } from './projectFiles';

const MODULE = 'modules/clasp-extensions';
const SOURCE_SET = `${MODULE}/android/src/main`;
const NAMESPACE = 'com.claspvault.extensions';
// A subset of the classes that RemoteViews can inflate on API 28.
const REMOTE_VIEW_CLASSES = [
  'FrameLayout',
  'ImageView',
  'LinearLayout',
  'TextView',
];

const manifest = readXml(`${SOURCE_SET}/AndroidManifest.xml`);
const kotlinPaths = findFiles(`${SOURCE_SET}/java/**/*.kt`);
const kotlinSource = kotlinPaths.map(readText).join('\n');

function findComponents(tagName, action) {
  return getElements(manifest, tagName).filter(component =>
    getElements(component, 'action').some(
      node => node.getAttribute('android:name') === action,
    ),
  );
}

function getClassName(component) {
  return NAMESPACE + component.getAttribute('android:name');
}

function readResource(resourceId) {
  return readXml(`${SOURCE_SET}/res/${resourceId.replace('@', '')}.xml`);
}

function readMetaData(component, name) {
  const metaData = getElements(component, 'meta-data').find(
    node => node.getAttribute('android:name') === name,
  );
  return readResource(metaData.getAttribute('android:resource'))
    .documentElement;
}

function matchAll(text, pattern) {
  return Array.from(text.matchAll(pattern), match => match[1]);
}

describe('the Expo module', () => {
  const config = JSON.parse(readText(`${MODULE}/expo-module.config.json`));

  test('defines exactly the functions that TypeScript calls', () => {
    const source = findClassSource(config.android.modules[0]);
    const defined = matchAll(source, /AsyncFunction(?:<.+>)?\("(\w+)"/g);
    const declared = matchAll(
      readText(`${MODULE}/index.ts`),
      /^ {2}(\w+)\(.*\): Promise/gm,
    );
    expect(defined.sort()).toEqual(declared.sort());
  });

  test('never refers to React Native, so an extension starts no JavaScript', () => {
    expect(kotlinSource).not.toMatch(/com\.facebook|reactHost/);
  });

  test("does not use Gson's reflection, which R8 would break", () => {
    expect(kotlinSource).not.toMatch(/\bGson(Builder)?\(|fromJson/);
  });
});

describe('widgets', () => {
  const providers = findComponents(
    'receiver',
    'android.appwidget.action.APPWIDGET_UPDATE',
  );
  const [chooser] = findComponents(
    'activity',
    'android.appwidget.action.APPWIDGET_CONFIGURE',
  );

  test('the manifest declares each provider that the code updates', () => {
    const declared = providers.map(provider =>
      getClassName(provider).split('.').pop(),
    );
    expect(declared).toEqual(
      matchAll(kotlinSource, /(\w+WidgetProvider)::class/g),
    );
  });

  describe.each(providers.map(provider => [getClassName(provider), provider]))(
    '%s',
    (_name, provider) => {
      const info = readMetaData(provider, 'android.appwidget.provider');

      test('is configured by the card chooser', () => {
        expect(info.getAttribute('android:configure')).toBe(
          getClassName(chooser),
        );
      });

      test('resizes in both directions', () => {
        expect(info.getAttribute('android:resizeMode')).toBe(
          'horizontal|vertical',
        );
      });

      test('starts with the layout that the code updates', () => {
        expect(info.getAttribute('android:initialLayout')).toBe(
          '@layout/clasp_widget',
        );
      });
    },
  );
});

describe('AutoFill', () => {
  const [service] = findComponents(
    'service',
    'android.service.autofill.AutofillService',
  );

  test('only the system can bind the service', () => {
    expect(service.getAttribute('android:permission')).toBe(
      'android.permission.BIND_AUTOFILL_SERVICE',
    );
  });

  test("the service's settings activity exists", () => {
    const className = readMetaData(service, 'android.autofill').getAttribute(
      'android:settingsActivity',
    );
    expect(findClassSource(className)).toBeDefined();
  });

  test('no other app can start the activity that returns logins', () => {
    const activity = getElements(manifest, 'activity').find(node =>
      getClassName(node).endsWith('.AutofillActivity'),
    );
    expect(activity.getAttribute('android:exported')).toBe('false');
  });
});

describe('screens', () => {
  test.each(getElements(manifest, 'activity').map(getClassName))(
    '%s is a ScreenActivity',
    className => {
      expect(findClassSource(className)).toContain(': ScreenActivity()');
    },
  );

  test('ScreenActivity sets FLAG_SECURE before it has content', () => {
    const [sourcePath] = findFiles(`${SOURCE_SET}/**/ScreenActivity.kt`);
    expect(readText(sourcePath)).toMatch(/FLAG_SECURE\)[^}]*super\.onCreate/);
  });
});

describe('resources', () => {
  const remoteLayouts = matchAll(
    kotlinSource,
    /RemoteViews\([\w.]+, R\.layout\.(\w+)\)/g,
  );

  test.each(remoteLayouts)(
    '%s holds only views that RemoteViews allows',
    name => {
      const tagNames = getElements(readResource(`layout/${name}`), '*').map(
        node => node.tagName,
      );
      expect(REMOTE_VIEW_CLASSES).toEqual(expect.arrayContaining(tagNames));
    },
  );

  test('each custom view in a layout exists', () => {
    const classNames = findFiles(`${SOURCE_SET}/res/layout/*`)
      .flatMap(filePath => getElements(readXml(filePath), '*'))
      .map(node => node.tagName)
      .filter(tagName => tagName.includes('.'));
    expect(classNames.filter(name => !findClassSource(name))).toEqual([]);
  });

  test('every resource is used', () => {
    const references = [
      ...kotlinPaths.flatMap(getKotlinReferences),
      ...findFiles(`${SOURCE_SET}/**/*.xml`).flatMap(getXmlReferences),
    ];
    const resourceIds = findResourceIds(`${MODULE}/android`).filter(
      id => !id.startsWith('item/'),
    );
    expect(resourceIds.filter(id => !references.includes(id))).toEqual([]);
  });

  test.each([
    ['light', 'values'],
    ['dark', 'values-night'],
  ])("the %s colours are the app's", (scheme, directory) => {
    const colors = getElements(
      readResource(`${directory}/colors`),
      'color',
    ).map(node => [
      node
        .getAttribute('name')
        .replace('clasp_', '')
        .replace(/_(.)/g, (_match, letter) => letter.toUpperCase()),
      node.textContent,
    ]);
    expect(THEME_COLORS[scheme]).toMatchObject(Object.fromEntries(colors));
  });

  test.each(findFiles(`${SOURCE_SET}/res/font/*`))(
    '%s is a copy of an app font',
    fontPath => {
      const readBytes = filePath =>
        readFileSync(path.join(projectRoot, filePath));
      const font = readBytes(fontPath);
      expect(
        findFiles('assets/fonts/*.ttf').some(appFontPath =>
          readBytes(appFontPath).equals(font),
        ),
      ).toBe(true);
    },
  );
});
