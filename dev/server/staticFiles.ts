import { createReadStream, readdirSync } from 'node:fs';
import type { IncomingMessage, ServerResponse } from 'node:http';
import path from 'node:path';

/** Each URL prefix and the directory whose files it serves. */
const MOUNTS = [
  ['/', 'dev/public'],
  ['/fonts/', 'assets/fonts'],
  [
    '/fonts/',
    'node_modules/@react-native-vector-icons/material-design-icons/fonts',
  ],
  ['/sql.js/', 'node_modules/sql.js/dist'],
  ['/pdfjs/', 'node_modules/pdfjs-dist/build'],
  ['/pdfjs/fonts/', 'node_modules/pdfjs-dist/standard_fonts'],
] as const;

const CONTENT_TYPES: Record<string, string> = {
  '.css': 'text/css',
  '.html': 'text/html; charset=utf-8',
  '.mjs': 'text/javascript',
  '.svg': 'image/svg+xml',
  '.ttf': 'font/ttf',
  '.wasm': 'application/wasm',
};

/** Names each font family after its file, as both phone projects do. */
function createFontStylesheet(urlPaths: string[]): string {
  return urlPaths
    .filter(urlPath => path.posix.dirname(urlPath) === '/fonts')
    .filter(urlPath => urlPath.endsWith('.ttf'))
    .map(urlPath => {
      const family = path.posix.basename(urlPath, '.ttf');
      return `@font-face { font-family: '${family}'; src: url('${urlPath}'); }`;
    })
    .join('\n');
}

export function createStaticMiddleware(projectRoot: string) {
  const filePaths = new Map<string, string>();
  for (const [urlPrefix, directory] of MOUNTS) {
    for (const name of readdirSync(path.join(projectRoot, directory))) {
      filePaths.set(urlPrefix + name, path.join(projectRoot, directory, name));
    }
  }
  const fontStylesheet = createFontStylesheet([...filePaths.keys()]);

  return (
    request: IncomingMessage,
    response: ServerResponse,
    next: () => void,
  ) => {
    const [urlPath = '/'] = (request.url ?? '/').split('?');
    const filePath = filePaths.get(urlPath === '/' ? '/index.html' : urlPath);
    if (urlPath === '/fonts.css') {
      response.setHeader('Content-Type', 'text/css').end(fontStylesheet);
    } else if (filePath) {
      response.setHeader(
        'Content-Type',
        CONTENT_TYPES[path.extname(filePath)] ?? 'application/octet-stream',
      );
      createReadStream(filePath).on('error', next).pipe(response);
    } else {
      next();
    }
  };
}
