const ENTRY_SOURCE = '/index.ts';
const TOOLING_SOURCE = /^\/(dev|test|e2e|bench|scripts)\//;
const COLOCATED_TEST_SOURCE = /^\/(src|modules)\/.*\.test\.tsx?$/;

/**
 * Returns the development and test files among a source map's `sources`, in
 * which the project root is `/`.
 */
export function findNonReleaseSources(sources: string[]): string[] {
  const posixSources = sources.map(source => source.replaceAll('\\', '/'));
  if (!posixSources.includes(ENTRY_SOURCE)) {
    throw new Error(
      `sources has no ${ENTRY_SOURCE}; expected paths relative to the project root`,
    );
  }
  return posixSources.filter(
    source => TOOLING_SOURCE.test(source) || COLOCATED_TEST_SOURCE.test(source),
  );
}
