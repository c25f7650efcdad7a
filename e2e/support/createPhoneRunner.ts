import type {
  Browser,
  BrowserContext,
  BrowserContextOptions,
} from 'playwright-core';

import type { DeviceState } from '../../dev/device/deviceState';
import type { LaunchOptions } from '../../dev/device/launchOptions';
import { LAUNCH_TIMEOUT_MS, Phone } from './Phone';

export const REGULAR_VIEWPORT = { width: 390, height: 844 };
export const SMALL_VIEWPORT = { width: 320, height: 568 };

const ACTION_TIMEOUT_MS = 30_000;
const MAX_REPORTED_TEXT_LENGTH = 2_000;

const STORAGE_ACTIONS = {
  sample: 'loadSampleVault',
  empty: 'loadEmptyVault',
} as const;

export interface PhoneOptions extends Pick<
  LaunchOptions,
  'addedRecords' | 'mixedRecordCount'
> {
  /** `none` starts in onboarding. The default is `sample`. */
  vault?: 'sample' | 'empty' | 'none';
  /** Stays on the lock screen instead of unlocking the vault. */
  isLocked?: boolean;
  /** Applied before the app launches. */
  deviceState?: Partial<DeviceState>;
  viewport?: { width: number; height: number };
  colorScheme?: 'light' | 'dark';
}

/** Returns an array that receives each console error and external request. */
async function collectFailures(context: BrowserContext, origin: string) {
  const failures: string[] = [];
  context.on('console', message => {
    if (message.type() === 'error') {
      failures.push(`console.error: ${message.text()}`);
    }
  });
  context.on('weberror', webError => {
    failures.push(`uncaught error: ${webError.error().stack}`);
  });
  await context.route(
    url => url.origin !== origin,
    route => {
      failures.push(`request outside ${origin}: ${route.request().url()}`);
      return route.abort();
    },
  );
  return failures;
}

/** Returns a function that runs `action` on a new phone, then discards it. */
export function createPhoneRunner(browser: Browser, previewUrl: string) {
  const { origin } = new URL(previewUrl);

  async function runInContext<T>(
    contextOptions: BrowserContextOptions,
    action: (phone: Phone) => Promise<T>,
  ): Promise<T> {
    const context = await browser.newContext(contextOptions);
    context.setDefaultTimeout(ACTION_TIMEOUT_MS);
    const failures = await collectFailures(context, origin);
    const phone = new Phone(await context.newPage());
    try {
      await phone.page.goto(`${origin}/phone.html`, {
        timeout: LAUNCH_TIMEOUT_MS,
      });
      await phone.waitForLaunch();
      const result = await action(phone);
      if (failures.length === 0) {
        return result;
      }
    } catch (error) {
      // A page that hangs must not replace the error with one of its own.
      const screenText = await phone.page
        .locator('body')
        .innerText()
        .catch(() => '(unavailable)');
      failures.push(
        error instanceof Error ? String(error.stack) : String(error),
        `Text on screen: ${screenText.slice(0, MAX_REPORTED_TEXT_LENGTH).replaceAll('\n', ' | ')}`,
      );
    } finally {
      await context.close();
    }
    throw new Error(failures.join('\n'));
  }

  // Each vault is built once. Later phones start from a copy of its storage.
  const vaultOrigins = new Map<string, ReturnType<typeof buildVault>>();

  function buildVault(vault: keyof typeof STORAGE_ACTIONS) {
    return runInContext({}, async phone => {
      await phone.restartApp({ storageAction: STORAGE_ACTIONS[vault] });
      const state = await phone.page
        .context()
        .storageState({ indexedDB: true });
      return state.origins[0];
    });
  }

  function getVaultStorage(vault: keyof typeof STORAGE_ACTIONS) {
    const storage = vaultOrigins.get(vault) ?? buildVault(vault);
    vaultOrigins.set(vault, storage);
    return storage;
  }

  return async function runOnPhone(
    options: PhoneOptions,
    action: (phone: Phone) => Promise<void>,
  ): Promise<void> {
    const {
      vault = 'sample',
      deviceState = {},
      addedRecords,
      mixedRecordCount,
    } = options;
    const vaultStorage = vault === 'none' ? {} : await getVaultStorage(vault);
    const localStorage = [
      { name: 'deviceState', value: JSON.stringify(deviceState) },
    ];
    const contextOptions = {
      viewport: options.viewport ?? REGULAR_VIEWPORT,
      deviceScaleFactor: 2,
      colorScheme: options.colorScheme ?? 'light',
      locale: 'en-GB',
      storageState: {
        cookies: [],
        origins: [{ ...vaultStorage, origin, localStorage }],
      },
    };
    await runInContext(contextOptions, async phone => {
      if (addedRecords || mixedRecordCount) {
        await phone.restartApp({ addedRecords, mixedRecordCount });
      }
      if (vault !== 'none' && !options.isLocked) {
        await phone.unlock();
      }
      await action(phone);
    });
  };
}
