import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { readdirSync } from 'node:fs';
import path from 'node:path';

import { runWithPreview } from './support/runWithPreview';

const filter = process.argv[2] ?? '';
const testPaths = readdirSync(__dirname)
  .filter(name => name.endsWith('.e2e.ts') && name.includes(filter))
  .map(name => path.join(__dirname, name));

if (testPaths.length === 0) {
  throw new Error(`No e2e/*.e2e.ts file matches filter "${filter}"`);
}

runWithPreview(async previewUrl => {
  const testProcess = spawn(
    process.execPath,
    [
      '--import=tsx',
      '--test-reporter=spec',
      path.join(__dirname, 'support/loadTests.ts'),
      ...testPaths,
    ],
    { stdio: 'inherit', env: { ...process.env, PREVIEW_URL: previewUrl } },
  );
  await once(testProcess, 'exit');
  return testProcess.exitCode ?? 1;
});
