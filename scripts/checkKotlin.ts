// Checks the syntax of every Kotlin file, then compiles the platform-free
// Kotlin and runs its tests on snapshots that the TypeScript wrote.
// Needs ktlint, kotlinc and java on PATH, and Gson at GSON_JAR.
import { spawnSync } from 'node:child_process';
import { rmSync } from 'node:fs';
import path from 'node:path';

const GSON_JAR = process.env.GSON_JAR ?? '/usr/share/java/gson.jar';
const OUTPUT_DIRECTORY = 'build/kotlin';
const FIXTURE_DIRECTORY = `${OUTPUT_DIRECTORY}/fixtures`;
const TEST_JAR = `${OUTPUT_DIRECTORY}/tests.jar`;
const SOURCE_DIRECTORIES = [
  'modules/clasp-extensions/android/src/main/java/com/claspvault/extensions/core',
  'test/native/kotlin',
];
// The version with which React Native's Gradle plugin compiles the app.
const KOTLIN_VERSION = '2.1';

function runCommand(command: string, commandArguments: string[]): void {
  const { error, status } = spawnSync(command, commandArguments, {
    stdio: 'inherit',
  });
  if (error) throw error;
  if (status !== 0) process.exit(status ?? 1);
}

rmSync(OUTPUT_DIRECTORY, { recursive: true, force: true });
runCommand('ktlint', [
  '--relative',
  '--editorconfig=scripts/ktlint.editorconfig',
  ...['android/**/*.kt', 'modules/**/*.kt', 'test/**/*.kt'],
  '!**/build/**',
]);
runCommand('tsx', ['test/support/writeSnapshotFixtures.ts', FIXTURE_DIRECTORY]);
runCommand('kotlinc', [
  ...SOURCE_DIRECTORIES,
  ...['-language-version', KOTLIN_VERSION, '-api-version', KOTLIN_VERSION],
  ...['-classpath', GSON_JAR, '-include-runtime', '-d', TEST_JAR],
]);
runCommand('java', [
  ...['-classpath', [TEST_JAR, GSON_JAR].join(path.delimiter)],
  'com.claspvault.extensions.core.TestRunnerKt',
  FIXTURE_DIRECTORY,
]);
