export interface Clipboard {
  /**
   * Copies `text` as sensitive and local to this device. The system clears it
   * after `expirySeconds`, also while the app is suspended.
   */
  copySensitiveText(text: string, expirySeconds: number): Promise<void>;
  readText(): Promise<string>;
}
