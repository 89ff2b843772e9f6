import path from 'node:path';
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

export const buildConsole = (folder: string) =>
  execa('vite', ['build', '--outDir', folder], { cwd: root, preferLocal: true });
