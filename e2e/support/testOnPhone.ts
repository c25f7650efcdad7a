import { after, test } from 'node:test';

import { launchBrowser } from './browser';
import { createPhoneRunner, type PhoneOptions } from './createPhoneRunner';
import type { Phone } from './Phone';

const previewUrl = process.env.PREVIEW_URL;
if (!previewUrl) {
  throw new Error('PREVIEW_URL is not set. Run `npm run test:e2e`.');
}

const browserPromise = launchBrowser();
const runnerPromise = browserPromise.then(browser =>
  createPhoneRunner(browser, previewUrl),
);

after(async () => (await browserPromise).close());

/** Fails on any console error and on any request to another origin. */
export function testOnPhone(
  title: string,
  options: PhoneOptions,
  action: (phone: Phone) => Promise<void>,
): void {
  void test(title, async () => (await runnerPromise)(options, action));
}
