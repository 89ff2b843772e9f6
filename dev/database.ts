import { randomUUID } from 'node:crypto';
import { connectionOf } from '@toeboard/server';
import pg from 'pg';

export interface Database {
  url: string;
  drop(): Promise<void>;
}

const ALREADY_EXISTS = '42P04';

function serverUrl(): URL {
  const { DATABASE_URL, PGHOST, PGPORT, PGUSER, PGPASSWORD, PGDATABASE } = process.env;
  if (DATABASE_URL) return new URL(DATABASE_URL);
  const host = PGHOST?.includes(':') ? `[${PGHOST}]` : encodeURIComponent(PGHOST || '127.0.0.1');
  const url = new URL(`postgres://${host}:${PGPORT || 5432}/${PGDATABASE || 'postgres'}`);
  url.username = encodeURIComponent(PGUSER || 'postgres');
  url.password = encodeURIComponent(PGPASSWORD ?? '');
  return url;
}

/** Its message is one line that says what to set, so print it without a stack. */
export class DatabaseUnavailable extends Error {
  constructor(cause: NodeJS.ErrnoException) {
    const { host, username } = serverUrl();
    super(
      `Cannot use PostgreSQL at ${decodeURIComponent(host)} as "${username}" ` +
        `(${cause.message || cause.code}): start it, or set DATABASE_URL (or PGHOST, PGPORT, ` +
        'PGUSER and PGPASSWORD) to an account that may create databases.',
    );
  }
}

async function administer(sql: string) {
  const client = new pg.Client(connectionOf(serverUrl().href));
  try {
    await client.connect();
    await client.query(sql);
  } catch (error) {
    const cause = error as NodeJS.ErrnoException;
    if (cause.code !== ALREADY_EXISTS) throw new DatabaseUnavailable(cause);
  } finally {
    await client.end();
  }
}

/** Creates the database unless it is already there. */
export async function namedDatabase(name: string, template = 'template0'): Promise<Database> {
  const quoted = pg.escapeIdentifier(name);
  await administer(
    `create database ${quoted} template ${pg.escapeIdentifier(template)} encoding 'UTF8'`,
  );
  const url = serverUrl();
  url.pathname = name;
  return { url: url.href, drop: () => administer(`drop database if exists ${quoted} (force)`) };
}

/** An empty database, or a copy of the one at `copyOf`, which must have no open connections. */
export const throwawayDatabase = (copyOf?: string) =>
  namedDatabase(
    `toeboard_test_${randomUUID().replaceAll('-', '')}`,
    copyOf && new URL(copyOf).pathname.slice(1),
  );

/** The database that DATABASE_URL names or, without it, one of our own that lasts between runs. */
export async function developmentDatabaseUrl(): Promise<string> {
  if (!process.env.DATABASE_URL) return (await namedDatabase('toeboard_dev')).url;
  await administer('select 1');
  return process.env.DATABASE_URL;
}
