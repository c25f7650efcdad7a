import { once } from 'node:events';
import { get, type IncomingMessage } from 'node:http';
import { text } from 'node:stream/consumers';

import { ARGON2_WORKER_URL, MAIN_BUNDLE_URL } from '../bundleUrls';

/** The script of each bundle URL. */
export type Bundles = Map<string, string>;

/** What Expo's serializer returns for `serializer.output=static`. */
interface StaticOutput {
  artifacts: { type: string; source: string }[];
}

// Unlike fetch, http.get has no timeout for a cold build to exceed.
async function requestBundle(url: URL): Promise<string> {
  const [response] = (await once(get(url), 'response')) as [IncomingMessage];
  const body = await text(response);
  if (response.statusCode !== 200) {
    const { message } = JSON.parse(body) as { message: string };
    throw new Error(`Metro failed to build ${url.pathname}: ${message}`);
  }
  return body;
}

/** A production build emits its CSS apart, so the script adds it to the page. */
async function requestProductionBundle(url: URL): Promise<string> {
  url.searchParams.set('dev', 'false');
  url.searchParams.set('serializer.output', 'static');
  const { artifacts } = JSON.parse(await requestBundle(url)) as StaticOutput;
  const getSources = (type: string) =>
    artifacts.filter(item => item.type === type).map(item => item.source);
  const styleScripts = getSources('css').map(
    css =>
      `document.head.appendChild(document.createElement('style')).append(${JSON.stringify(css)});`,
  );
  return [...styleScripts, ...getSources('js')].join('\n');
}

export async function buildBundles(
  serverUrl: string,
  { isProduction = false } = {},
): Promise<Bundles> {
  const request = isProduction ? requestProductionBundle : requestBundle;
  const bundles: Bundles = new Map();
  for (const bundleUrl of [MAIN_BUNDLE_URL, ARGON2_WORKER_URL]) {
    bundles.set(bundleUrl, await request(new URL(bundleUrl, serverUrl)));
  }
  return bundles;
}
