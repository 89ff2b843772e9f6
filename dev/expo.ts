import { createRequire } from 'node:module';
import path from 'node:path';
import { execaNode, type Options } from 'execa';

export const REPOSITORY = path.resolve(import.meta.dirname, '..');
/** A web command run from the repository's root would bundle the production entry instead. */
export const WEB_ROOT = path.join(REPOSITORY, 'dev', 'web');

const EXPO_CLI = createRequire(import.meta.url).resolve('expo/bin/cli');
const EXPORT_TIME_LIMIT_MS = 15 * 60_000;

/** Runs Expo's CLI without letting it call outside hosts or advertise itself on the network. */
export function expo(args: string[], options: Options) {
  return execaNode(EXPO_CLI, args, {
    nodeOptions: ['--dns-result-order=ipv4first'],
    stdin: 'ignore',
    ...options,
    env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_UNSTABLE_HEADLESS: '1', ...options.env },
  });
}

export async function exportBundles(root: string, folder: string, args: string[]) {
  await expo(['export', '--output-dir', folder, ...args], {
    cwd: root,
    timeout: EXPORT_TIME_LIMIT_MS,
  });
}
