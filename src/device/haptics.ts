export type HapticKind = 'selection' | 'impact' | 'success' | 'error';

export interface Haptics {
  trigger(kind: HapticKind): void;
}
