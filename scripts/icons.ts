// Generates the icons and launch marks of both projects from assets/icon.svg.
import { DOMParser } from '@xmldom/xmldom';
import { readFileSync, writeFileSync } from 'node:fs';
import { launchBrowser } from '../e2e/support/browser';

const SOURCE_PATH = 'assets/icon.svg';
const IOS_CATALOG = 'ios/Clasp/Images.xcassets';
const ANDROID_DRAWABLES = 'android/app/src/main/res/drawable';
const APP_ICON_PIXELS = 1024;
const LAUNCH_MARK_POINTS = 96;
const TILE_SIZE = 64;
const ROUNDED_TILE_PATH =
  'M18 0H46A18 18 0 0 1 64 18V46A18 18 0 0 1 46 64H18A18 18 0 0 1 0 46V18A18 18 0 0 1 18 0Z';

interface Shape {
  color: string;
  pathData: string;
}

const sourceSvg = readFileSync(SOURCE_PATH, 'utf8');
const sourceDocument = new DOMParser().parseFromString(sourceSvg, 'text/xml');

function getAttribute(tagName: string, name: string): string {
  const element = sourceDocument.getElementsByTagName(tagName).item(0);
  const value = element?.getAttribute(name);
  if (!value) throw new Error(`${SOURCE_PATH} has no <${tagName} ${name}>`);
  return value;
}

/** `viewportSize` is in the source's units; the tile is centered in it. */
function writeVectorDrawable(
  name: string,
  shapes: Shape[],
  { sizeDp, viewportSize }: { sizeDp: number; viewportSize: number },
) {
  const offset = (viewportSize - TILE_SIZE) / 2;
  const paths = shapes.map(
    ({ color, pathData }) =>
      `<path android:fillColor="${color}" android:pathData="${pathData}" />`,
  );
  writeFileSync(
    `${ANDROID_DRAWABLES}/${name}.xml`,
    `<!-- Generated from ${SOURCE_PATH} by scripts/icons.ts. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
  android:width="${sizeDp}dp"
  android:height="${sizeDp}dp"
  android:viewportWidth="${viewportSize}"
  android:viewportHeight="${viewportSize}">
  <group android:translateX="${offset}" android:translateY="${offset}">
    ${paths.join('\n    ')}
  </group>
</vector>
`,
  );
}

function writeIosLaunchMark(shapes: Shape[]) {
  const paths = shapes.map(
    ({ color, pathData }) => `<path fill="${color}" d="${pathData}"/>`,
  );
  writeFileSync(
    `${IOS_CATALOG}/LaunchMark.imageset/LaunchMark.svg`,
    `<svg xmlns="http://www.w3.org/2000/svg" width="${LAUNCH_MARK_POINTS}" height="${LAUNCH_MARK_POINTS}" viewBox="0 0 ${TILE_SIZE} ${TILE_SIZE}">
  ${paths.join('\n  ')}
</svg>
`,
  );
}

async function writeIosAppIcon() {
  const browser = await launchBrowser();
  try {
    const page = await browser.newPage({
      viewport: { width: APP_ICON_PIXELS, height: APP_ICON_PIXELS },
    });
    await page.goto(`data:image/svg+xml,${encodeURIComponent(sourceSvg)}`);
    await page.screenshot({
      path: `${IOS_CATALOG}/AppIcon.appiconset/AppIcon.png`,
    });
  } finally {
    await browser.close();
  }
}

const wallet = {
  color: getAttribute('path', 'fill'),
  pathData: getAttribute('path', 'd'),
};
const tile = {
  color: getAttribute('rect', 'fill'),
  pathData: ROUNDED_TILE_PATH,
};

// A launcher shows the central 72 dp of an adaptive icon's 108 dp.
writeVectorDrawable('ic_launcher_foreground', [wallet], {
  sizeDp: 108,
  viewportSize: 108,
});
writeVectorDrawable('ic_notification', [{ ...wallet, color: '#FFFFFF' }], {
  sizeDp: 24,
  viewportSize: 48,
});
writeVectorDrawable('launch_mark', [tile, wallet], {
  sizeDp: LAUNCH_MARK_POINTS,
  viewportSize: TILE_SIZE,
});
writeIosLaunchMark([tile, wallet]);
void writeIosAppIcon();
