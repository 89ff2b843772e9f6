import path from 'node:path';
import { execa } from 'execa';
import getPort from 'get-port';
import { afterOtherBuilds } from '../../../../dev/console';
import { throwawayDatabase } from '../../../../dev/database';
import { REPOSITORY } from '../../../../dev/expo';
import { startGateway } from '../../../../dev/gateway';
import { startMailCatcher } from '../../../../dev/mail-catcher';
import manifest from '../../../../package.json' with { type: 'json' };
import { thisRun } from '../../support/server';
import { createAuthority } from './authority';

/** Builds and starts Toeboard as its operator would: over TLS, on an empty database. */
export async function startProduction(folder: string) {
  await afterOtherBuilds(() => execa('npm', ['run', 'build'], { cwd: REPOSITORY }));
  const authority = await createAuthority(folder);
  const [database, mail] = await Promise.all([throwawayDatabase(), startMailCatcher()]);
  const port = await getPort({ host: '127.0.0.1' });
  const url = `https://127.0.0.1:${port}`;
  const run = execa({
    cwd: REPOSITORY,
    env: {
      DATABASE_URL: database.url,
      HOST: '127.0.0.1',
      PORT: String(port),
      PUBLIC_URL: url,
      FILES_DIR: path.join(folder, 'files'),
      SMTP_URL: mail.url,
      MAIL_FROM: 'toeboard@fenwick.example',
      TLS_CERT_FILE: authority.certFile,
      TLS_KEY_FILE: authority.keyFile,
    },
  });

  // This is `npm start` without npm's shell, which would not pass on the signal to stop.
  const [program, ...options] = manifest.scripts.start.split(' ');
  const running = run(program, options, { reject: false });
  const gateway = await startGateway({
    backend: { url, mail },
    webApp: thisRun().webApp,
    port: 0,
    ca: authority.root,
  });

  return {
    url,
    appUrl: gateway.url,
    mail,
    root: authority.root,
    listening: new Promise<void>((resolve, reject) => {
      running.stdout.on('data', (log) => String(log).includes('listening') && resolve());
      void running.then(({ stderr }) => reject(new Error(stderr)));
    }),
    operate: async (...words: string[]) =>
      (await run('npm', ['run', 'operate', '--', ...words])).stdout,
    async close() {
      await gateway.close();
      running.kill();
      await running;
      await Promise.all([database.drop(), mail.close()]);
    },
  };
}
