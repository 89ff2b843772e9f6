import assert from 'node:assert/strict';
import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';
import { exportBundles, REPOSITORY } from '../../dev/expo';

const PLATFORMS = ['ios', 'android'];
const TOOLING =
  /^\/((dev|scripts|bench|server|console)|(domain\/)?test)\/|\/(idb-keyval|react-native-web)\//;
const HAS_COMPILER = process.platform !== 'linux' || process.arch === 'x64';
const BYTECODE_MAGIC = 'c61fbc03c103191f';

async function readBundle(folder: string, platform: string) {
  const bundles = path.join(folder, '_expo', 'static', 'js', platform);
  const map = (await readdir(bundles)).find((name) => name.endsWith('.map'));
  assert(map, `The ${platform} export has no source map`);
  const { sources } = JSON.parse(await readFile(path.join(bundles, map), 'utf8')) as {
    sources: string[];
  };
  return {
    code: await readFile(path.join(bundles, path.basename(map, '.map'))),
    sources: sources.map((source) => source.replaceAll('\\', '/')),
  };
}

/** Exports the bundles that a release build embeds. Hermes's compiler refuses syntax that it lacks. */
export async function checkBundles(folder: string) {
  await exportBundles(REPOSITORY, folder, [
    ...PLATFORMS.flatMap((platform) => ['--platform', platform]),
    '--source-maps',
    ...(HAS_COMPILER ? [] : ['--no-bytecode']),
  ]);
  if (!HAS_COMPILER) console.warn('SKIPPED: bytecode, as Hermes has no compiler for Linux on Arm.');

  const realServices = (await readdir(path.join(REPOSITORY, 'src', 'device')))
    .filter((name) => /\.tsx?$/.test(name) && name !== 'types.ts')
    .map((name) => `/src/device/${name}`);

  for (const platform of PLATFORMS) {
    const { code, sources } = await readBundle(folder, platform);
    const missing = realServices.filter((service) => !sources.includes(service));
    const strays = sources.filter((source) => TOOLING.test(source));
    assert.deepEqual(missing, [], `The ${platform} bundle lacks ${missing.join(', ')}`);
    assert.deepEqual(strays, [], `The ${platform} bundle holds ${strays.join(', ')}`);
    assert.equal(code.toString('hex', 0, 8) === BYTECODE_MAGIC, HAS_COMPILER);
    const size = `${(code.length / 1e6).toFixed(1)} MB of ${HAS_COMPILER ? 'bytecode' : 'script'}`;
    console.log(`${platform}: ${sources.length} modules in ${size}, with no tooling`);
  }
}
