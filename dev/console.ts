import path from 'node:path';
import { setTimeout } from 'node:timers/promises';
import { CONSOLE_PATH } from '@toeboard/domain/admin';
import { execa } from 'execa';
import { createServer } from 'vite';
import { REPOSITORY } from './expo';

const root = path.join(REPOSITORY, 'console');

/** Serves the console from its source, and passes every other path to the server. */
export async function startConsole(serverUrl: string, port: number) {
  const host = '127.0.0.1';
  const vite = await createServer({
    root,
    logLevel: 'warn',
    server: { host, port, strictPort: true, proxy: { [`^(?!${CONSOLE_PATH})`]: serverUrl } },
  });
  await vite.listen();
  return `http://${host}:${port}${CONSOLE_PATH}`;
}

/** Vite refuses to build the console while another build of it runs, so this waits its turn. */
export async function afterOtherBuilds(build: () => Promise<unknown>, triesLeft = 60) {
  try {
    await build();
  } catch (error) {
    if (triesLeft === 0 || !String(error).includes('another Vite build')) throw error;
    await setTimeout(1_000);
    await afterOtherBuilds(build, triesLeft - 1);
  }
}

export const buildConsole = (folder: string) =>
  afterOtherBuilds(() =>
    execa('vite', ['build', '--outDir', folder], { cwd: root, preferLocal: true }),
  );
