import type { HapticKind, Haptics } from '../../src/device/haptics';

export class FakeHaptics implements Haptics {
  readonly triggeredKinds: HapticKind[] = [];

  trigger(kind: HapticKind) {
    this.triggeredKinds.push(kind);
  }
}
