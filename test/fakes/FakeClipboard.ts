import type { Clipboard } from '../../src/device/clipboard';
import type { Clock } from '../../src/device/clock';

/** Expires its text by `clock`, as the system does. */
export class FakeClipboard implements Clipboard {
  isFailing = false;
  private content = { text: '', expiresAtMs: Infinity };
  private readonly clock: Clock;

  constructor(clock: Clock) {
    this.clock = clock;
  }

  get text() {
    const { text, expiresAtMs } = this.content;
    return this.clock.getTimeMs() < expiresAtMs ? text : '';
  }

  /** Stands for a copy in another app, which never expires. */
  set text(text: string) {
    this.content = { text, expiresAtMs: Infinity };
  }

  async copySensitiveText(text: string, expirySeconds: number) {
    this.assertAvailable();
    const expiresAtMs = this.clock.getTimeMs() + expirySeconds * 1000;
    this.content = { text, expiresAtMs };
  }

  async readText() {
    this.assertAvailable();
    return this.text;
  }

  private assertAvailable() {
    if (this.isFailing) {
      throw new Error('clipboard refused access: isFailing is set');
    }
  }
}
