import { buildBundles } from '../../dev/server/buildBundles';
import {
  startPreviewServer,
  type PreviewMode,
} from '../../dev/server/startPreviewServer';

async function getPreviewUrl(mode: PreviewMode): Promise<string> {
  const runningUrl = process.env.PREVIEW_URL;
  if (!runningUrl) {
    return startPreviewServer(mode);
  }
  await buildBundles(runningUrl);
  return runningUrl;
}

/**
 * Runs `task` against PREVIEW_URL, or else a new server. Then exits, which
 * stops that server, with the code that `task` returns.
 */
export function runWithPreview(
  task: (previewUrl: string) => Promise<number>,
  mode: PreviewMode = 'development',
) {
  getPreviewUrl(mode)
    .then(task)
    .then(process.exit, (error: unknown) => {
      console.error(error);
      process.exit(1);
    });
}
