import { writeFile } from 'node:fs/promises';

import type { Browser } from 'playwright-core';

const SCREENS_PER_SHEET = 5;

export interface Screenshot {
  name: string;
  png: Buffer;
}

function createSheetHtml(screenshots: Screenshot[], width: number): string {
  const figures = screenshots.map(
    ({ name, png }) => `
      <figure style="margin: 0; width: ${width}px">
        <img src="data:image/png;base64,${png.toString('base64')}"
          style="width: 100%; border-radius: ${width > 320 ? 44 : 8}px">
        <figcaption style="margin-top: 8px">${name}</figcaption>
      </figure>`,
  );
  return `
    <main style="display: inline-flex; gap: 24px; padding: 24px 24px 16px;
      background: #6f7680; color: white; font: bold 16px sans-serif;
      text-align: center">${figures.join('')}</main>`;
}

/** Writes `${pathPrefix}-1.png` and so on, and returns their paths. */
export async function writeContactSheets(
  browser: Browser,
  screenshots: Screenshot[],
  options: { pathPrefix: string; screenWidth: number },
): Promise<string[]> {
  const page = await browser.newPage({
    viewport: { width: 2200, height: 1000 },
  });
  const sheetPaths: string[] = [];
  for (let index = 0; index < screenshots.length; index += SCREENS_PER_SHEET) {
    const sheetPath = `${options.pathPrefix}-${sheetPaths.length + 1}.png`;
    await page.setContent(
      createSheetHtml(
        screenshots.slice(index, index + SCREENS_PER_SHEET),
        options.screenWidth,
      ),
    );
    await writeFile(sheetPath, await page.locator('main').screenshot());
    sheetPaths.push(sheetPath);
  }
  await page.close();
  return sheetPaths;
}
