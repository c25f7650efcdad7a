export const SNAPSHOT_KINDS = ['widgets', 'autofill'] as const;
export type SnapshotKind = (typeof SNAPSHOT_KINDS)[number];

/** What the app shares with the widgets and AutoFill. Nothing here prompts. */
export interface Extensions {
  /** Decides which set-up steps the app shows. */
  readonly platform: 'ios' | 'android';
  /** Rejects for `autofill` when no strong biometric is enrolled. */
  storeKey(kind: SnapshotKind, key: Uint8Array): Promise<void>;
  /** False when the key is missing or a new enrolment invalidated it. */
  isKeyUsable(kind: SnapshotKind): Promise<boolean>;
  /** Replaces the snapshot atomically. Widgets redraw afterwards. */
  writeSnapshot(kind: SnapshotKind, sealed: Uint8Array): Promise<void>;
  /** Deletes the snapshot and its key, if they exist. */
  removeSnapshot(kind: SnapshotKind): Promise<void>;
  /** Works while the vault is locked, as `readWidgetSnapshot` does. */
  readWidgetKey(): Promise<Uint8Array | null>;
  readWidgetSnapshot(): Promise<Uint8Array | null>;
  /** Whether the system has Clasp selected as an AutoFill provider. */
  isAutofillProvider(): Promise<boolean>;
  openAutofillSettings(): Promise<void>;
}
