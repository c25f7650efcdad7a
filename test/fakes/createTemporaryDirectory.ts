import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

const directories: string[] = [];

function removeDirectories() {
  for (const directory of directories.splice(0)) {
    rmSync(directory, { recursive: true, force: true });
  }
}

// Jest gives each test file a copy of `process` that never emits `exit`.
const { afterAll } = globalThis as { afterAll?: (hook: () => void) => void };
if (afterAll) {
  afterAll(removeDirectories);
} else {
  process.on('exit', removeDirectories);
}

/** The directory is removed when the test file or the script ends. */
export function createTemporaryDirectory(): string {
  const directory = mkdtempSync(join(tmpdir(), 'clasp-'));
  directories.push(directory);
  return directory;
}
