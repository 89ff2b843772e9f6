import { createRequire } from 'node:module';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { execaNode, type Options } from 'execa';
import getPort from 'get-port';

export const REPOSITORY = path.resolve(import.meta.dirname, '..');
/** A web command run from the repository's root would bundle the production entry instead. */
const WEB_ROOT = path.join(REPOSITORY, 'dev', 'web');

const EXPO_CLI = createRequire(import.meta.url).resolve('expo/bin/cli');
const EXPORT_TIME_LIMIT_MS = 15 * 60_000;

/** Runs Expo's CLI without letting it call outside hosts or advertise itself on the network. */
export function expo(args: string[], options: Options) {
  return execaNode(EXPO_CLI, args, {
    // It would otherwise inherit this process's TypeScript loader.
    nodeOptions: [],
    stdin: 'ignore',
    ...options,
    env: {
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_UNSTABLE_HEADLESS: '1',
      // A lazy bundle has no address when its file lies above the web root.
      EXPO_NO_METRO_LAZY: '1',
      ...options.env,
    },
  });
}

export async function exportBundles(root: string, folder: string, args: string[]) {
  await expo(['export', '--output-dir', folder, ...args], {
    cwd: root,
    timeout: EXPORT_TIME_LIMIT_MS,
  });
}

export const exportWebApp = (folder: string) =>
  exportBundles(WEB_ROOT, folder, ['--platform', 'web']);

/** The first bundle takes about a minute, during which a browser would show a blank page. */
async function untilBundled(url: string) {
  let page;
  while (!(page = await fetch(url).catch(() => null))) await sleep(250);
  console.log('Bundling the app…');
  const [, bundle = ''] = /<script src="([^"]+)"/.exec(await page.text()) ?? [];
  await fetch(url + bundle).then((response) => response.arrayBuffer(), console.warn);
}

// The app finds no API at Metro's own address, so nobody should be sent there.
function* withoutOwnAddress(line: unknown) {
  if (!String(line).includes('Waiting on')) yield line;
}

export async function startWebMetro() {
  const port = await getPort({ host: '127.0.0.1' });
  const url = `http://127.0.0.1:${port}`;
  return {
    url,
    process: expo(['start', '--localhost', '--port', String(port)], {
      cwd: WEB_ROOT,
      stdout: [withoutOwnAddress, 'inherit'],
      stderr: 'inherit',
    }),
    ready: untilBundled(url),
  };
}
