import { mkdirSync, readdirSync, rmSync } from 'node:fs';
import path from 'node:path';
import { pathToFileURL } from 'node:url';
import { parseArgs } from 'node:util';

import type { Browser } from 'playwright-core';

import { launchBrowser } from './support/browser';
import { writeContactSheets, type Screenshot } from './support/contactSheets';
import {
  createPhoneRunner,
  REGULAR_VIEWPORT,
  SMALL_VIEWPORT,
} from './support/createPhoneRunner';
import type { Phone } from './support/Phone';
import { runWithPreview } from './support/runWithPreview';
import type { Scene } from './support/scene';

const COLOR_SCHEMES = ['light', 'dark'] as const;
const ANIMATION_SETTLE_MS = 600;
const THEME_SETTLE_MS = 150;
const SCENES_DIRECTORY = path.join(__dirname, 'scenes');

const { values, positionals } = parseArgs({
  options: { small: { type: 'boolean' }, 'large-text': { type: 'boolean' } },
  allowPositionals: true,
});
// The filter is `feature` or `feature/scene`; each part matches a substring.
const [featureFilter = '', sceneFilter = ''] = positionals[0]?.split('/') ?? [];
const viewport = values.small ? SMALL_VIEWPORT : REGULAR_VIEWPORT;
const fontScale = values['large-text'] ? 2 : 1;
const directorySuffix = Object.keys(values)
  .sort()
  .map(option => `-${option}`)
  .join('');

async function loadScenes(feature: string): Promise<Scene[]> {
  const url = pathToFileURL(path.join(SCENES_DIRECTORY, `${feature}.ts`));
  const { scenes } = (await import(url.href)) as { scenes: Scene[] };
  return scenes.filter(scene => scene.name.includes(sceneFilter));
}

/** Returns the number of scenes that failed. */
async function captureFeature(
  browser: Browser,
  runOnPhone: ReturnType<typeof createPhoneRunner>,
  feature: string,
): Promise<number> {
  const directory = `screenshots/${feature}${directorySuffix}`;
  rmSync(directory, { recursive: true, force: true });
  mkdirSync(directory, { recursive: true });
  const screenshots = { light: [] as Screenshot[], dark: [] as Screenshot[] };

  async function captureScreen(phone: Phone, name: string) {
    const { page } = phone;
    await page.waitForTimeout(ANIMATION_SETTLE_MS);
    for (const finding of await phone.auditScreen()) {
      console.log(`⚠ ${feature}/${name}: ${finding}`);
    }
    for (const colorScheme of COLOR_SCHEMES) {
      await page.emulateMedia({ colorScheme });
      await page.waitForTimeout(THEME_SETTLE_MS);
      const png = await page.screenshot({
        path: `${directory}/${name}-${colorScheme}.png`,
      });
      screenshots[colorScheme].push({ name, png });
    }
    await page.emulateMedia({ colorScheme: 'light' });
  }

  let failureCount = 0;
  for (const scene of await loadScenes(feature)) {
    const deviceState = { ...scene.deviceState, fontScale };
    try {
      await runOnPhone({ ...scene, viewport, deviceState }, phone =>
        scene.run(phone, name => captureScreen(phone, name)),
      );
      console.log(`✔ ${feature}/${scene.name}`);
    } catch (error) {
      failureCount += 1;
      console.error(`✖ ${feature}/${scene.name}\n${String(error)}`);
    }
  }
  for (const colorScheme of COLOR_SCHEMES) {
    const paths = await writeContactSheets(browser, screenshots[colorScheme], {
      pathPrefix: `${directory}/sheet-${colorScheme}`,
      screenWidth: viewport.width,
    });
    paths.forEach(sheetPath => console.log(`  ${sheetPath}`));
  }
  return failureCount;
}

const features = readdirSync(SCENES_DIRECTORY)
  .map(name => path.basename(name, '.ts'))
  .filter(feature => feature.includes(featureFilter));

if (features.length === 0) {
  throw new Error(`No file in e2e/scenes matches filter "${featureFilter}"`);
}

runWithPreview(async previewUrl => {
  const browser = await launchBrowser();
  const runOnPhone = createPhoneRunner(browser, previewUrl);
  let failureCount = 0;
  for (const feature of features) {
    failureCount += await captureFeature(browser, runOnPhone, feature);
  }
  await browser.close();
  return failureCount === 0 ? 0 : 1;
});
