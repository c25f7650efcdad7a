import type { IncomingMessage, ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import path from 'node:path';

import { runServer } from 'metro';

import { buildBundles, type Bundles } from './buildBundles';
import { loadPreviewConfig } from './loadPreviewConfig';
import { createStaticMiddleware } from './staticFiles';

const HOST = '127.0.0.1';
const PROJECT_ROOT = path.resolve(__dirname, '../..');

/**
 * `watch` rebuilds after a change. The other two build once and serve the
 * result from memory: `development` with React's warnings, `production` without.
 */
export type PreviewMode = 'watch' | 'development' | 'production';

/** Resolves once the bundles are built. A `port` of 0 selects a free port. */
export async function startPreviewServer(mode: PreviewMode, port = 0) {
  let fixedBundles: Bundles = new Map();

  function serveFixedBundle(
    request: IncomingMessage,
    response: ServerResponse,
    next: () => void,
  ) {
    const script = fixedBundles.get(request.url ?? '');
    if (script) {
      response
        .setHeader('Content-Type', 'text/javascript; charset=utf-8')
        .end(script);
    } else {
      next();
    }
  }

  const { httpServer } = await runServer(
    await loadPreviewConfig(PROJECT_ROOT, port),
    {
      host: HOST,
      watch: mode === 'watch',
      unstable_extraMiddleware: [
        createStaticMiddleware(PROJECT_ROOT),
        serveFixedBundle,
      ],
    },
  );
  const address = httpServer.address() as AddressInfo;
  const serverUrl = `http://${HOST}:${address.port}`;
  const bundles = await buildBundles(serverUrl, {
    isProduction: mode === 'production',
  });
  if (mode !== 'watch') {
    fixedBundles = bundles;
  }
  return serverUrl;
}
