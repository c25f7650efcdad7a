import { readFile } from 'node:fs/promises';

import type { Locator, Page } from 'playwright-core';

import type { DeviceControls } from '../../dev/device/deviceControls';
import type { DeviceState } from '../../dev/device/deviceState';
import type { LaunchOptions } from '../../dev/device/launchOptions';
import { MAIN_PASSCODE } from '../../dev/sampleVault/passcodes';

export const TAB_NAMES = [
  'Wallet',
  'Logins',
  'Documents',
  'Notes',
  'Settings',
] as const;

type TabName = (typeof TAB_NAMES)[number];
type Role = Parameters<Page['getByRole']>[0];
type Name = string | RegExp;

const LOCK_HEADING = 'Enter your passcode';
export const LAUNCH_TIMEOUT_MS = 120_000;

/** Drives the app by role and label, and the simulated device around it. */
export class Phone {
  readonly page: Page;

  constructor(page: Page) {
    this.page = page;
  }

  /** The last match, because a sheet follows the screen that it covers. */
  getByRole(role: Role, name: Name): Locator {
    return this.page.getByRole(role, { name, exact: true }).last();
  }

  getByText(text: Name): Locator {
    return this.page
      .getByText(text, { exact: true })
      .filter({ visible: true })
      .last();
  }

  press(role: Role, name: Name): Promise<void> {
    return this.getByRole(role, name).click();
  }

  pressButton(name: Name): Promise<void> {
    return this.press('button', name);
  }

  openTab(name: TabName): Promise<void> {
    return this.press('tab', name);
  }

  /** Replaces the text of the input that has `label`, then leaves the input. */
  async fillField(label: Name, text: string): Promise<void> {
    const input = this.getByRole('textbox', label);
    await input.fill(text);
    await input.blur();
  }

  waitForText(text: Name): Promise<void> {
    return this.getByText(text).waitFor();
  }

  async enterPasscode(passcode: string): Promise<void> {
    for (const digit of passcode) {
      await this.pressButton(digit);
    }
  }

  async unlock(passcode = MAIN_PASSCODE): Promise<void> {
    await this.waitForText(LOCK_HEADING);
    await this.enterPasscode(passcode);
    await this.getByText(LOCK_HEADING).waitFor({ state: 'hidden' });
  }

  async lock(): Promise<void> {
    await this.pressButton('Lock');
    await this.waitForText(LOCK_HEADING);
  }

  /** Answers the photo or file picker that `openPicker` opens. */
  async pickFiles(
    files: { name: string; bytes: Uint8Array }[],
    openPicker: () => Promise<void>,
  ): Promise<void> {
    const [chooser] = await Promise.all([
      this.page.waitForEvent('filechooser'),
      openPicker(),
    ]);
    await chooser.setFiles(
      files.map(({ name, bytes }) => ({
        name,
        mimeType: 'application/octet-stream',
        buffer: Buffer.from(bytes),
      })),
    );
  }

  /** Returns the file that `openSaveDialog` hands to the save dialog. */
  async receiveSavedFile(openSaveDialog: () => Promise<void>) {
    const [download] = await Promise.all([
      this.page.waitForEvent('download'),
      openSaveDialog(),
    ]);
    const bytes: Uint8Array = await readFile(await download.path());
    return { name: download.suggestedFilename(), bytes };
  }

  /** Describes each inaccessible control and each text that overflows. */
  auditScreen(): Promise<string[]> {
    return this.page.evaluate(() => window.device.auditScreen());
  }

  getDeviceState(): Promise<DeviceState> {
    return this.page.evaluate(() => window.device.getState());
  }

  setDeviceState(changes: Partial<DeviceState>): Promise<void> {
    return this.controlDevice('setState', changes);
  }

  /** Calls one of `deviceControls`, such as `advanceClock` or `openLink`. */
  async controlDevice<Method extends keyof DeviceControls>(
    method: Method,
    ...parameters: Parameters<DeviceControls[Method]>
  ): Promise<void> {
    await this.page.evaluate(
      ([name, values]) => Reflect.apply(window.device[name], null, values),
      [method as keyof DeviceControls, parameters as unknown[]] as const,
    );
  }

  /** Sends the app to the background for `durationMs`, then brings it back. */
  async suspendApp(durationMs: number): Promise<void> {
    await this.controlDevice('sendToBackground');
    await this.controlDevice('advanceClock', durationMs);
    await this.controlDevice('bringToForeground');
  }

  /** Reloads the page, which ends the app and launches it again. */
  async restartApp(options: LaunchOptions = {}): Promise<void> {
    await Promise.all([
      this.page.waitForEvent('load', { timeout: LAUNCH_TIMEOUT_MS }),
      this.controlDevice('restartApp', options),
    ]);
    await this.waitForLaunch();
  }

  async waitForLaunch(): Promise<void> {
    await this.page.waitForFunction(() => 'device' in window, null, {
      timeout: LAUNCH_TIMEOUT_MS,
    });
  }
}
