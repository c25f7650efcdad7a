import type { Extensions, SnapshotKind } from '../../src/device/extensions';

export class FakeExtensions implements Extensions {
  platform: Extensions['platform'] = 'ios';
  readonly keys = new Map<SnapshotKind, Uint8Array>();
  readonly snapshots = new Map<SnapshotKind, Uint8Array>();
  /** Fails every change to a key or a snapshot. */
  isFailing = false;
  isProvider = false;
  settingsOpenCount = 0;

  /** What a new biometric enrolment does. */
  invalidateAutofillKey() {
    this.keys.delete('autofill');
  }

  async storeKey(kind: SnapshotKind, key: Uint8Array) {
    this.assertWritable();
    this.keys.set(kind, Uint8Array.from(key));
  }

  async isKeyUsable(kind: SnapshotKind) {
    return this.keys.has(kind);
  }

  async writeSnapshot(kind: SnapshotKind, sealed: Uint8Array) {
    this.assertWritable();
    this.snapshots.set(kind, sealed);
  }

  async removeSnapshot(kind: SnapshotKind) {
    this.assertWritable();
    this.snapshots.delete(kind);
    this.keys.delete(kind);
  }

  async readWidgetKey() {
    return this.keys.get('widgets') ?? null;
  }

  async readWidgetSnapshot() {
    return this.snapshots.get('widgets') ?? null;
  }

  async isAutofillProvider() {
    return this.isProvider;
  }

  async openAutofillSettings() {
    this.settingsOpenCount += 1;
  }

  private assertWritable() {
    if (this.isFailing) {
      throw new Error('extensions refused a write: isFailing is set');
    }
  }
}
