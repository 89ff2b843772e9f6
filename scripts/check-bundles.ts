import assert from 'node:assert/strict';
import { mkdtemp, readdir, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { exportBundles, REPOSITORY } from '../dev/expo';

const PLATFORMS = ['ios', 'android'];
const TOOLING =
  /^\/((dev|scripts|bench|server|console)|(domain\/)?test)\/|\/(idb-keyval|react-native-web)\//;

async function sourcesOf(folder: string, platform: string) {
  const bundles = path.join(folder, '_expo', 'static', 'js', platform);
  const map = (await readdir(bundles)).find((name) => name.endsWith('.map'));
  assert(map, `The ${platform} export has no source map`);
  const text = await readFile(path.join(bundles, map), 'utf8');
  return (JSON.parse(text) as { sources: string[] }).sources.map((source) =>
    source.replaceAll('\\', '/'),
  );
}

const realServices = (await readdir(path.join(REPOSITORY, 'src', 'device')))
  .filter((name) => /\.tsx?$/.test(name) && name !== 'types.ts')
  .map((name) => `/src/device/${name}`);

const folder = await mkdtemp(path.join(tmpdir(), 'toeboard-bundles-'));
try {
  await exportBundles(REPOSITORY, folder, [
    ...PLATFORMS.flatMap((platform) => ['--platform', platform]),
    '--source-maps',
    // Hermes has no compiler for Linux on Arm.
    '--no-bytecode',
  ]);
  for (const platform of PLATFORMS) {
    const sources = await sourcesOf(folder, platform);
    const missing = realServices.filter((service) => !sources.includes(service));
    const strays = sources.filter((source) => TOOLING.test(source));
    assert.deepEqual(missing, [], `The ${platform} bundle lacks ${missing.join(', ')}`);
    assert.deepEqual(strays, [], `The ${platform} bundle holds ${strays.join(', ')}`);
    console.log(`${platform}: ${sources.length} modules, with the real services and no tooling`);
  }
} finally {
  await rm(folder, { recursive: true, force: true });
}
