import type { Display } from '../../src/device/display';

export class FakeDisplay implements Display {
  brightness = 0.4;
  isKeptAwake = false;
  theme = 'system';
  isFailing = false;

  async getBrightness() {
    this.assertAvailable();
    return this.brightness;
  }

  async setBrightness(level: number) {
    this.assertAvailable();
    this.brightness = level;
  }

  async setKeepAwake(isEnabled: boolean) {
    this.assertAvailable();
    this.isKeptAwake = isEnabled;
  }

  setTheme(theme: string) {
    this.theme = theme;
  }

  private assertAvailable() {
    if (this.isFailing) {
      throw new Error('display refused access: isFailing is set');
    }
  }
}
