import { readFileSync } from 'node:fs';
import { z } from 'zod';
import type { Bucket } from './files/s3-file-store';
import { CONSOLE_DIR } from './folders';
import { isLoopback } from './loopback';
import type { Settings } from './services';

const address = (protocol: RegExp, example: string) =>
  z.url({ protocol, error: `must be an address such as ${example}` });

const fileContent = z.string().transform((path, context) => {
  try {
    return readFileSync(path);
  } catch {
    context.addIssue(`names a file that cannot be read: ${path}`);
    return z.NEVER;
  }
});

const proxySchema = z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6(), z.literal('loopback')]);

const namesProxies = (list: string) =>
  list
    .split(',')
    .map((proxy) => proxy.trim())
    .every((proxy) => proxySchema.safeParse(proxy).success && !proxy.endsWith('/0'));

const DATABASE_HINT = 'must be an address such as postgres://toeboard@db.example.com/toeboard';

const environmentSchema = z.object({
  DATABASE_URL: z.string(DATABASE_HINT).regex(/^postgres(ql)?:\/\//, DATABASE_HINT),
  DATABASE_POOL_SIZE: z.coerce.number('must be a whole number, 4 or more').int().min(4).default(10),
  HOST: z.string().default('0.0.0.0'),
  PORT: z.coerce.number('must be a port number').int().min(0).max(65_535).default(8443),
  PUBLIC_URL: address(/^https$/, 'https://toeboard.example.com').regex(
    /^[^/]*\/\/[^/?#]+\/?$/,
    'must have no path',
  ),
  SMTP_URL: address(/^smtps?$/, 'smtp://user:password@mail.example.com:587'),
  MAIL_FROM: z.string('must be the address that mail is sent from').includes('@'),
  TLS_CERT_FILE: fileContent.optional(),
  TLS_KEY_FILE: fileContent.optional(),
  TRUSTED_PROXY: z
    .string()
    .refine(namesProxies, 'must list the proxy’s addresses or ranges, joined by commas')
    .optional(),
  LOG_LEVEL: z
    .enum(['error', 'warn', 'info', 'debug'], 'must be error, warn, info or debug')
    .default('info'),
});

const folderSchema = z
  .object({ FILES_DIR: z.string('must name the folder that holds photos and documents') })
  .transform(({ FILES_DIR }) => FILES_DIR);

const isEncryptedOrLocal = (url: string) =>
  !URL.canParse(url) || new URL(url).protocol === 'https:' || isLoopback(new URL(url).hostname);

const bucketSetting = z.string('must be set along with the other S3_ settings');

// None has a default, since the S3 client would otherwise look for one on this machine or network.
const bucketShape = {
  S3_ENDPOINT: address(/^https?$/, 'https://files.example.com').refine(
    isEncryptedOrLocal,
    'must start with https:// unless it is on loopback',
  ),
  S3_REGION: bucketSetting,
  S3_BUCKET: bucketSetting,
  S3_ACCESS_KEY_ID: bucketSetting,
  S3_SECRET_ACCESS_KEY: bucketSetting,
};

const bucketSchema = z
  .object({
    ...bucketShape,
    FILES_DIR: z.never('cannot be set along with S3_ settings').optional(),
  })
  .transform((given): Bucket => ({
    endpoint: given.S3_ENDPOINT,
    region: given.S3_REGION,
    name: given.S3_BUCKET,
    accessKeyId: given.S3_ACCESS_KEY_ID,
    secretAccessKey: given.S3_SECRET_ACCESS_KEY,
  }));

function tlsProblems({ TLS_CERT_FILE, TLS_KEY_FILE, TRUSTED_PROXY }: NodeJS.ProcessEnv) {
  if (Boolean(TLS_CERT_FILE) !== Boolean(TLS_KEY_FILE)) {
    return ['TLS_CERT_FILE and TLS_KEY_FILE must be set together'];
  }
  if (TLS_CERT_FILE || TRUSTED_PROXY) return [];
  return [
    'All traffic must use TLS: set TLS_CERT_FILE and TLS_KEY_FILE, or set TRUSTED_PROXY to the ' +
      'address of a proxy that ends TLS',
  ];
}

/** Throws an error that names every setting at fault, and repeats no secret. */
export function readEnvironment(environment: NodeJS.ProcessEnv) {
  const given = Object.fromEntries(Object.entries(environment).filter(([, value]) => value));
  const { data, error } = environmentSchema.safeParse(given);
  const usesBucket = Object.keys(bucketShape).some((name) => name in given);
  const files = (usesBucket ? bucketSchema : folderSchema).safeParse(given);
  const issues = [error, files.error].flatMap((each) => each?.issues ?? []);
  const problems = [
    ...issues.map(({ path, message }) => `${path.join()} ${message}`),
    ...tlsProblems(given),
  ];
  if (!data || !files.data || problems.length > 0) throw new Error(problems.join('\n'));

  const { TLS_CERT_FILE: cert, TLS_KEY_FILE: key } = data;
  const settings: Settings = {
    publicUrl: data.PUBLIC_URL,
    logLevel: data.LOG_LEVEL,
    tls: cert && key && { cert, key },
    trustedProxy: data.TRUSTED_PROXY,
    consoleDir: CONSOLE_DIR,
  };
  return {
    settings,
    database: { url: data.DATABASE_URL, poolSize: data.DATABASE_POOL_SIZE },
    listen: { host: data.HOST, port: data.PORT },
    smtp: { url: data.SMTP_URL, from: data.MAIL_FROM },
    filesAt: files.data,
  };
}
