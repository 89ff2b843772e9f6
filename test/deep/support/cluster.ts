import { chown, mkdtemp, readdir, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { delimiter, join } from 'node:path';
import { execa } from 'execa';
import getPort from 'get-port';
import pg from 'pg';
import { onTestFinished, vi } from 'vitest';

// Debian keeps the server's programs off PATH.
const DEBIAN = '/usr/lib/postgresql';
const NOBODY = 65_534;

async function searchPath() {
  const versions = await readdir(DEBIAN).catch(() => []);
  const newestFirst = versions.sort((a, b) => Number(b) - Number(a));
  return [...newestFirst.map((each) => join(DEBIAN, each, 'bin')), process.env.PATH].join(
    delimiter,
  );
}

/** A PostgreSQL server of this test's own, on a free port of 127.0.0.1. */
export async function startCluster(settings = {}) {
  const folder = await mkdtemp(join(tmpdir(), 'toeboard-cluster-'));
  // PostgreSQL refuses to run as root.
  const owner = process.getuid?.() === 0 && { uid: NOBODY, gid: NOBODY };
  if (owner) await chown(folder, owner.uid, owner.gid);
  const run = execa({ ...owner, cwd: folder, env: { PATH: await searchPath(), PGDATA: folder } });

  const port = await getPort({ host: '127.0.0.1' });
  const url = `postgres://toeboard@127.0.0.1:${port}/postgres`;
  const all = { listen_addresses: '127.0.0.1', port, unix_socket_directories: '', ...settings };
  let postmaster;

  async function query(sql: string) {
    const client = new pg.Client(url).on('error', () => undefined);
    await client.connect();
    return (await client.query(sql).finally(() => client.end())).rows;
  }

  async function start() {
    const flags = Object.entries(all).map(([name, value]) => `--${name}=${value}`);
    postmaster = run('postgres', flags, { reject: false });
    await vi.waitFor(() => query('select'), { timeout: 60_000 });
  }

  /** Ends every process at once, with no checkpoint, so that the next start has to recover. */
  async function crash() {
    await run('pg_ctl', ['stop', '--mode=immediate', '--no-wait'], { reject: false });
    await postmaster;
  }

  onTestFinished(() => crash().then(() => rm(folder, { recursive: true })));
  await run`initdb --username=toeboard --auth=trust --encoding=UTF8 --no-locale --no-sync`;
  await start();

  return {
    url,
    port,
    start,
    crash,
    /** As the kernel does when memory runs out. PostgreSQL then restarts all its processes itself. */
    async killWalWriter() {
      const [{ pid }] = await query(
        `select pid from pg_stat_activity where backend_type = 'walwriter'`,
      );
      process.kill(pid, 'SIGKILL');
    },
  };
}
