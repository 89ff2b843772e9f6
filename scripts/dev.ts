import { networkInterfaces } from 'node:os';
import path from 'node:path';
import getPort from 'get-port';
import { startBackend, type Backend } from '../dev/backend';
import { startConsole } from '../dev/console';
import { DatabaseUnavailable, developmentDatabaseUrl } from '../dev/database';
import { expo, REPOSITORY, startWebMetro } from '../dev/expo';
import { startGateway } from '../dev/gateway';
import logins from '../dev/logins.json' with { type: 'json' };
import { PANEL_PATH } from '../dev/web/addresses';

const LOOPBACK = '127.0.0.1';

function refuse(message: string): never {
  console.error(message);
  process.exit(1);
}

function checkLanAddress(given = '') {
  const own = Object.values(networkInterfaces())
    .flatMap((addresses) => addresses ?? [])
    .filter(({ family, internal }) => family === 'IPv4' && !internal)
    .map(({ address }) => address);
  if (own.includes(given)) return given;
  refuse(`Give this computer's LAN address: npm run dev:phone -- ${own.join(' or ')}`);
}

async function choosePort(variable: string, usual: number, host: string) {
  const wanted = Number(process.env[variable]);
  const port = await getPort({ port: wanted || usual, host });
  return wanted && port !== wanted ? refuse(`${variable} ${wanted} is already in use.`) : port;
}

async function startServer(host: string) {
  const databaseUrl = await developmentDatabaseUrl().catch((error: unknown) => {
    if (error instanceof DatabaseUnavailable) refuse(error.message);
    throw error;
  });
  return startBackend({
    databaseUrl,
    filesFolder: path.join(REPOSITORY, '.data', new URL(databaseUrl).pathname),
    url: `http://${host}:${await choosePort('PORT', 3000, host)}`,
    onMail: ({ to, subject, links }) => console.log(`Mail to ${to.join()}: ${subject}`, ...links),
  });
}

function stopWith(metro: Promise<unknown>) {
  metro.then(
    () => process.exit(),
    () => refuse('Metro stopped.'),
  );
}

/** Each front end starts, and gives the addresses to print. */
type FrontEnd = (backend: Backend) => Promise<Record<string, string>>;

const appInBrowser: FrontEnd = async (backend) => {
  const port = await choosePort('APP_PORT', 8080, LOOPBACK);
  const metro = await startWebMetro();
  stopWith(metro.process);
  await metro.ready;
  const { url } = await startGateway({ backend, webApp: metro.url, port });
  return {
    'Phone app with the dev panel': url + PANEL_PATH,
    'Phone app alone': url,
    'Caught mail': `${url}${PANEL_PATH}/mail`,
  };
};

const appOnPhone: FrontEnd = async (backend) => {
  const { hostname } = new URL(backend.url);
  const port = await choosePort('APP_PORT', 8081, hostname);
  stopWith(
    expo(['start', '--dev-client', '--lan', '--port', String(port)], {
      cwd: REPOSITORY,
      env: { EXPO_PUBLIC_SERVER_URL: backend.url, REACT_NATIVE_PACKAGER_HOSTNAME: hostname },
      stdout: 'inherit',
      stderr: 'inherit',
    }),
  );
  return { 'Enter in the development build': `http://${hostname}:${port}` };
};

const adminConsole: FrontEnd = async (backend) => ({
  'Admin console': await startConsole(
    backend.url,
    await choosePort('CONSOLE_PORT', 5173, LOOPBACK),
  ),
});

const FRONT_ENDS: Record<string, FrontEnd[]> = {
  browser: [appInBrowser, adminConsole],
  phone: [appOnPhone, adminConsole],
  server: [],
};

const [mode = 'browser', lanAddress] = process.argv.slice(2);
const backend = await startServer(mode === 'phone' ? checkLanAddress(lanAddress) : LOOPBACK);
const started = await Promise.all((FRONT_ENDS[mode] ?? []).map((start) => start(backend)));

console.table(logins);
for (const addresses of [...started, { Server: backend.url }]) {
  for (const [name, url] of Object.entries(addresses)) console.log(name.padEnd(32), url);
}
// The servers live in this process, and execa ends Metro when it exits.
console.log('Ctrl-C stops everything.');
