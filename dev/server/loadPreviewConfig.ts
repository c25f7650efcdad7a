import { loadConfig, type MetroConfig } from 'metro';

/**
 * Without Watchman, Metro's watcher compiles some fifty globs for each file
 * that it cannot bundle. On a slow machine that outlasts its start-up timeout.
 */
const UNBUNDLED_FILE_PATTERN =
  /\.(d\.[cm]?ts|cts|mts|map|md|flow|txt|h|hpp|c|cc|cpp|m|mm|swift|kt|kts|java|gradle|podspec|snap)$/;

/** The phone's Metro configuration with the `web` platform added. */
export async function loadPreviewConfig(projectRoot: string, port: number) {
  const config = await loadConfig({ cwd: projectRoot });
  const { blockList, platforms, resolveRequest } = config.resolver;
  if (!resolveRequest) {
    throw new Error("metro.config.js lacks NativeWind's resolveRequest");
  }
  return {
    ...config,
    server: { ...config.server, port },
    resolver: {
      ...config.resolver,
      blockList: [blockList, UNBUNDLED_FILE_PATTERN].flat(),
      platforms: [...platforms, 'web'],
      resolverMainFields: ['browser', 'module', 'main'],
      resolveRequest: (context, moduleName, platform) =>
        resolveRequest(
          { ...context, preferNativePlatform: false },
          moduleName === 'react-native' ? 'react-native-web' : moduleName,
          platform,
        ),
    },
  } satisfies MetroConfig;
}
