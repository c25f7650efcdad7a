import type { AddressInfo } from 'node:net';
import path from 'node:path';

import { loadConfig, runServer, type MetroConfig } from 'metro';

import { ARGON2_WORKER_URL, MAIN_BUNDLE_URL } from '../bundleUrls';
import { createStaticMiddleware } from './staticFiles';

const HOST = '127.0.0.1';
const PROJECT_ROOT = path.resolve(__dirname, '../..');

/** The phone's Metro configuration with the `web` platform added. */
async function loadPreviewConfig(port: number) {
  const config = await loadConfig({ cwd: PROJECT_ROOT });
  const resolveRequest = config.resolver.resolveRequest;
  if (!resolveRequest) {
    throw new Error("metro.config.js lacks NativeWind's resolveRequest");
  }
  return {
    ...config,
    server: { ...config.server, port },
    resolver: {
      ...config.resolver,
      platforms: [...config.resolver.platforms, 'web'],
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

/** Requests each bundle once, so that a page never waits for a first build. */
export async function buildBundles(serverUrl: string): Promise<void> {
  for (const bundleUrl of [MAIN_BUNDLE_URL, ARGON2_WORKER_URL]) {
    const response = await fetch(new URL(bundleUrl, serverUrl));
    const body = await response.text();
    if (!response.ok) {
      const { message } = JSON.parse(body) as { message: string };
      throw new Error(`Metro failed to build ${bundleUrl}: ${message}`);
    }
  }
}

/** Serves until the process exits. A `port` of 0 selects a free port. */
export async function startPreviewServer(options: {
  port: number;
  watchesFiles: boolean;
}): Promise<string> {
  const { httpServer } = await runServer(
    await loadPreviewConfig(options.port),
    {
      host: HOST,
      watch: options.watchesFiles,
      unstable_extraMiddleware: [createStaticMiddleware(PROJECT_ROOT)],
    },
  );
  const { port } = httpServer.address() as AddressInfo;
  const serverUrl = `http://${HOST}:${port}`;
  await buildBundles(serverUrl);
  return serverUrl;
}
