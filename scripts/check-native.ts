import assert from 'node:assert/strict';
import { X509Certificate } from 'node:crypto';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { generate } from 'selfsigned';
import { checkAndroid } from './native/android';
import { checkBundles } from './native/bundles';
import { droppedClasses } from './native/classes';
import { checkIos } from './native/ios';
import { prebuild } from './native/projects';

const checks: Record<string, (folder: string) => Promise<void>> = {
  async classes() {
    const dropped = await droppedClasses();
    assert(dropped.length === 0, `NativeWind drops these on a phone:\n${dropped.join('\n')}`);
  },

  async projects(folder) {
    await prebuild(folder, { APP_CA_CERTIFICATE: '' });
    await checkAndroid(folder);
    await checkIos(folder);
  },

  async certificate(folder) {
    const { cert, private: key } = await generate([{ name: 'commonName', value: 'Example CA' }]);
    await writeFile(path.join(folder, 'ca.pem'), `${key}\n${cert}`);
    await prebuild(folder, { APP_CA_CERTIFICATE: 'ca.pem' });
    await checkAndroid(folder, new X509Certificate(cert).toString());
  },

  bundles: checkBundles,
};

const named = process.argv.slice(2);
for (const name of named.length > 0 ? named : Object.keys(checks)) {
  const check = checks[name];
  assert(check, `There is no check named ${name}. Choose from ${Object.keys(checks).join(', ')}.`);
  const folder = await mkdtemp(path.join(tmpdir(), 'toeboard-native-'));
  await check(folder).finally(() => rm(folder, { recursive: true, force: true }));
  console.log(`Passed: ${name}`);
}
