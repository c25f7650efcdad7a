import type { Links } from '../../src/device/links';
import { FakeEventSource } from './FakeEventSource';

export class FakeLinks extends FakeEventSource<string> implements Links {
  launchUrl: string | null = null;
  hasDialler = true;
  appSettingsOpenCount = 0;
  readonly dialledUrls: string[] = [];

  /** Delivers a deep link to the running app. */
  openUrl(url: string) {
    this.emit(url);
  }

  async openAppSettings() {
    this.appSettingsOpenCount += 1;
  }

  async openDialler(telephoneUrl: string) {
    if (!this.hasDialler) {
      throw new Error('no app handles telephoneUrl: hasDialler is false');
    }
    this.dialledUrls.push(telephoneUrl);
  }

  async getLaunchUrl() {
    return this.launchUrl;
  }
}
