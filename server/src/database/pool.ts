import pg from 'pg';
import { parseIntoClientConfig } from 'pg-connection-string';
import { isLoopback } from '../loopback';

/** Traffic that leaves this machine uses verified TLS, unless the address sets its own `sslmode`. */
export function connectionOf(url: string): pg.ClientConfig {
  const config = parseIntoClientConfig(url);
  const host = config.host || process.env.PGHOST || 'localhost';
  const local = host.startsWith('/') || isLoopback(host);
  const probing = { keepAlive: true, keepAliveInitialDelayMillis: 15_000 };
  return { ssl: !local, connectionTimeoutMillis: 15_000, ...probing, ...config };
}

// pg discards a broken connection and fails the query that was using it, which is reported then.
// Without a listener it would also end the process.
const survive = () => undefined;

/** Queries started together on one connection share a round trip, and run in that order. */
export function createPool(url: string, size = 10): pg.Pool {
  return new pg.Pool({ ...connectionOf(url), max: size, pipeline: true, idleTimeoutMillis: 60_000 })
    .on('error', survive)
    .on('connect', (client) => client.on('error', survive));
}
