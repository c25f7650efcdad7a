export interface Display {
  /** Returns the level that `setBrightness` needs to restore this state. */
  getBrightness(): Promise<number>;
  /** `level` is 0 to 1, or a value that `getBrightness` returned. */
  setBrightness(level: number): Promise<void>;
  setKeepAwake(isEnabled: boolean): Promise<void>;
  /** Themes the system's own views in this app: pickers, menus and dialogs. */
  setTheme(theme: 'light' | 'dark' | 'system'): void;
}
