import type { SettingsStorage } from '../../src/device/settingsStorage';
import { WriteFaults } from './WriteFaults';

export class FakeSettingsStorage implements SettingsStorage {
  readonly items = new Map<string, string>();
  private readonly faults: WriteFaults;

  constructor(faults = new WriteFaults()) {
    this.faults = faults;
  }

  async getItem(key: string) {
    return this.items.get(key) ?? null;
  }

  async setItem(key: string, value: string) {
    this.faults.checkWrite('database or disk is full');
    this.items.set(key, value);
  }

  async removeItem(key: string) {
    this.faults.checkWrite();
    this.items.delete(key);
  }
}
