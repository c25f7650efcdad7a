import { startPreviewServer } from './server/startPreviewServer';

const DEFAULT_PORT = 8081;

console.log('Building the preview. The first build takes about a minute.');
startPreviewServer('watch', Number(process.env.PORT ?? DEFAULT_PORT)).then(
  url => console.log(`Clasp is running at ${url}`),
  (error: unknown) => {
    console.error(error);
    process.exit(1);
  },
);
