export type PickFailure = 'tooLarge' | 'storageFull' | 'unreadable';

/**
 * The only plaintext copy of a selected file, in `temporaryDirectory`. The
 * caller removes `path` after reading it.
 */
export interface PickedFile {
  path: string;
  /** As the provider reported it. Untrusted, and never part of a path. */
  name: string | null;
  /** Why this file was not copied. When it is set, `path` does not exist. */
  failure?: PickFailure;
}

export interface PickOptions {
  allowsMultiple: boolean;
  /** A file that is reported to be larger is not copied. */
  maxByteCount?: number;
}

export interface Pickers {
  /** Returns the original bytes of each photo, or none when cancelled. */
  pickPhotos(options: PickOptions): Promise<PickedFile[]>;
  /** Offers files of every type. Returns none when cancelled. */
  pickFiles(options: PickOptions): Promise<PickedFile[]>;
  /**
   * Hands the file at `path` to the system's save dialog. `path` must end in
   * `fileName`, because iOS proposes the name of the source file.
   */
  saveFile(path: string, fileName: string): Promise<'saved' | 'cancelled'>;
}
