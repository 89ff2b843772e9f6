import type { LogLevel } from 'fastify';
import type { Pool } from 'pg';
import type { FileStore } from './files/file-store';
import type { Mailer } from './mail/mailer';

export interface Time {
  /** Milliseconds since 1970. */
  now(): number;
}

export const systemTime: Time = { now: () => Date.now() };

export interface Settings {
  /** The address that links in mail start with. */
  publicUrl: string;
  logLevel: LogLevel;
  tls?: { cert: Buffer; key: Buffer };
  /** Addresses or ranges, joined by commas, of the proxies that end TLS for us. */
  trustedProxy?: string;
  /** The folder that holds the built console. Without it, only the API is served. */
  consoleDir?: string;
}

export interface Services {
  /** From `createPool`. */
  pool: Pool;
  mailer: Mailer;
  files: FileStore;
  time: Time;
  settings: Settings;
  /** Where log lines go instead of standard output. */
  logStream?: { write(line: string): void };
}

/** What an operation on the database needs. */
export type Backend = Pick<Services, 'pool' | 'time'>;
export type FileBackend = Backend & Pick<Services, 'files'>;
