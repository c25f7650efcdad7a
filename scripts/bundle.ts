// Builds the release bundles as Xcode and Gradle do: Metro, then hermesc.
import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, rmSync, statSync } from 'node:fs';
import path from 'node:path';
import { findNonReleaseSources } from './releaseSources';

const PLATFORMS = ['ios', 'android'];

const HERMESC_BY_OS: Partial<Record<NodeJS.Platform, string>> = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

function getHermescPath(): string {
  const binaryPath = HERMESC_BY_OS[process.platform];
  if (!binaryPath) {
    throw new Error(`hermes-compiler has no binary for ${process.platform}`);
  }
  const manifestPath = require.resolve('hermes-compiler/package.json');
  return path.join(path.dirname(manifestPath), 'hermesc', binaryPath);
}

function exportBundle(platform: string, bundlePath: string) {
  execFileSync(
    process.execPath,
    [
      require.resolve('expo/bin/cli'),
      'export:embed',
      `--platform=${platform}`,
      '--entry-file=index.ts',
      '--dev=false',
      '--minify=false',
      `--bundle-output=${bundlePath}`,
      `--sourcemap-output=${bundlePath}.map`,
      `--assets-dest=${path.dirname(bundlePath)}`,
    ],
    {
      stdio: 'inherit',
      env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    },
  );
}

function checkSources(bundlePath: string) {
  const sourceMap: { sources: string[] } = JSON.parse(
    readFileSync(`${bundlePath}.map`, 'utf8'),
  );
  const sources = findNonReleaseSources(sourceMap.sources);
  if (sources.length > 0) {
    throw new Error(
      `${bundlePath} contains development or test code:\n${sources.join('\n')}`,
    );
  }
}

for (const platform of PLATFORMS) {
  const outputDirectory = path.join('build', 'bundle', platform);
  const bundlePath = path.join(outputDirectory, 'index.js');
  const bytecodePath = path.join(outputDirectory, 'index.hbc');

  rmSync(outputDirectory, { recursive: true, force: true });
  mkdirSync(outputDirectory, { recursive: true });
  exportBundle(platform, bundlePath);
  checkSources(bundlePath);
  execFileSync(
    getHermescPath(),
    ['-O', '-w', '-emit-binary', '-out', bytecodePath, bundlePath],
    { stdio: 'inherit' },
  );

  const megabytes = statSync(bytecodePath).size / 1e6;
  console.log(`${bytecodePath}: ${megabytes.toFixed(1)} MB`);
}
