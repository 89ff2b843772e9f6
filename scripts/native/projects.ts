import { cp, symlink } from 'node:fs/promises';
import path from 'node:path';
import { expo, REPOSITORY } from '../../dev/expo';

const INPUTS = ['app.config.ts', 'package.json', 'assets', 'plugins'];

export const BUILD = { APP_IDENTIFIER: 'example.builder.toeboard', APP_BUILD_NUMBER: '42' };

/** Writes both native projects into a scratch copy. That takes no SDK, and compiles nothing. */
export async function prebuild(folder: string, settings: Record<string, string>) {
  for (const name of INPUTS)
    await cp(path.join(REPOSITORY, name), path.join(folder, name), { recursive: true });
  await symlink(
    path.join(REPOSITORY, 'node_modules'),
    path.join(folder, 'node_modules'),
    'junction',
  );
  await expo(['prebuild', '--no-install'], { cwd: folder, env: { ...BUILD, ...settings } });
}
