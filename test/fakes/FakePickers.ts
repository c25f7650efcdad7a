import { randomUUID } from 'node:crypto';
import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';

import type {
  PickedFile,
  Pickers,
  PickFailure,
  PickOptions,
} from '../../src/device/pickers';

interface FakeFile {
  name: string | null;
  bytes: Uint8Array;
  /** Makes the copy of this file fail. */
  failure?: PickFailure;
}

export class FakePickers implements Pickers {
  /** What the user selects in the next picker. Empty means that they cancel. */
  nextFiles: FakeFile[] = [];
  /** Awaited while a picker or the save dialog is open. */
  onOpen: (() => void | Promise<void>) | null = null;
  saveResult: 'saved' | 'cancelled' = 'saved';
  isFailing = false;
  readonly savedFiles: FakeFile[] = [];
  private readonly cacheDirectory: string;

  constructor(cacheDirectory: string) {
    this.cacheDirectory = cacheDirectory;
  }

  pickPhotos(options: PickOptions) {
    return this.pickFiles(options);
  }

  async pickFiles({
    allowsMultiple,
    maxByteCount = Infinity,
  }: PickOptions): Promise<PickedFile[]> {
    await this.openDialog();
    const files = this.nextFiles.slice(0, allowsMultiple ? undefined : 1);
    this.nextFiles = [];
    mkdirSync(this.cacheDirectory, { recursive: true });
    return files.map(({ name, bytes, failure }) => {
      const path = `${this.cacheDirectory}/${randomUUID()}`;
      if (failure || bytes.length > maxByteCount) {
        return { path, name, failure: failure ?? 'tooLarge' };
      }
      writeFileSync(path, bytes);
      return { path, name };
    });
  }

  async saveFile(path: string, name: string) {
    await this.openDialog();
    if (this.saveResult === 'saved') {
      this.savedFiles.push({ name, bytes: new Uint8Array(readFileSync(path)) });
    }
    return this.saveResult;
  }

  private async openDialog() {
    if (this.isFailing) {
      throw new Error('picker failed to open: isFailing is set');
    }
    await this.onOpen?.();
  }
}
