export interface Links {
  /** Opens this app's page in the system settings. */
  openAppSettings(): Promise<void>;
  /** Opens the dialler with a `tel:` URL. Rejects if the device has none. */
  openDialler(telephoneUrl: string): Promise<void>;
  /** Returns the untrusted URL that launched the app, if any. */
  getLaunchUrl(): Promise<string | null>;
  /** Reports untrusted URLs. Returns the function that unsubscribes. */
  subscribe(listener: (url: string) => void): () => void;
}
