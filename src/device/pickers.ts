/** A temporary plaintext copy. The caller removes `path` after reading it. */
export interface PickedFile {
  path: string;
  /** As the provider reported it. Untrusted, and never part of a path. */
  name: string | null;
}

export interface Pickers {
  /** Returns the original bytes of each photo, or none when cancelled. */
  pickPhotos(options: { allowsMultiple: boolean }): Promise<PickedFile[]>;
  /** Offers files of every type. Returns none when cancelled. */
  pickFiles(options: { allowsMultiple: boolean }): Promise<PickedFile[]>;
  /** Hands the file at `path` to the system's save dialog. */
  saveFile(path: string, fileName: string): Promise<'saved' | 'cancelled'>;
}
