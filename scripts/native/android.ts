import assert from 'node:assert/strict';
import { existsSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import path from 'node:path';
import { execaNode } from 'execa';
import plugins from 'expo/config-plugins.js';
import { REPOSITORY } from '../../dev/expo';
import { assertLooksLike } from './icons';
import { BUILD } from './projects';

const { Manifest } = plugins.AndroidConfig;
const AUTOLINKING = createRequire(import.meta.url).resolve('expo/bin/autolinking');

const NEEDED_PERMISSIONS = [
  'ACCESS_COARSE_LOCATION',
  'ACCESS_FINE_LOCATION',
  'ACCESS_NETWORK_STATE',
  'CAMERA',
  'INTERNET',
  'WRITE_EXTERNAL_STORAGE up to API 28',
];

async function autolinked<Listing>(command: string) {
  const args = [command, '--platform', 'android', '--json'];
  const { stdout } = await execaNode(AUTOLINKING, args, { cwd: REPOSITORY, nodeOptions: [] });
  return JSON.parse(stdout) as Listing;
}

/** Of the libraries from npm. Those that Gradle fetches from Maven can't be seen without it. */
async function libraryManifests() {
  type Project = { sourceDir: string };
  const [{ modules }, { dependencies }] = await Promise.all([
    autolinked<{ modules: { projects: Project[] }[] }>('resolve'),
    autolinked<{ dependencies: Record<string, { platforms: { android: Project } }> }>(
      'react-native-config',
    ),
  ]);
  const files = [
    ...modules.flatMap(({ projects }) => projects),
    ...Object.values(dependencies).map(({ platforms }) => platforms.android),
  ].flatMap(({ sourceDir }) =>
    ['main', 'release'].map((set) => path.join(sourceDir, 'src', set, 'AndroidManifest.xml')),
  );
  return Promise.all(files.filter(existsSync).map((path) => plugins.XML.readXMLAsync({ path })));
}

/** As Gradle merges them: the first manifest to name a permission decides its terms. */
function mergedPermissions(manifests: unknown[]) {
  type Listing = { manifest: { 'uses-permission'?: { $: Record<string, string> }[] } };
  const asked = (manifests as Listing[]).flatMap(
    ({ manifest }) => manifest['uses-permission'] ?? [],
  );
  return [...new Map(asked.reverse().map(({ $ }) => [$['android:name'] ?? '', $]))]
    .filter(([, terms]) => terms['tools:node'] !== 'remove')
    .map(
      ([name, { 'android:maxSdkVersion': last }]) =>
        name.replace('android.permission.', '') + (last ? ` up to API ${last}` : ''),
    )
    .sort();
}

export async function checkAndroid(folder: string, authority?: string) {
  const main = path.join(folder, 'android/app/src/main');
  const read = (name: string) => readFile(path.join(main, name), 'utf8');
  const manifest = await Manifest.readAndroidManifestAsync(path.join(main, 'AndroidManifest.xml'));
  const manifests = [manifest, ...(await libraryManifests())];
  const application = Manifest.getMainApplicationOrThrow(manifest).$;
  const rules = (attribute: string) => read(`res/${application[attribute]?.slice(1)}.xml`);

  const gradle = await read('../../build.gradle');
  assert(gradle.includes(`applicationId '${BUILD.APP_IDENTIFIER}'`), 'Wrong application id');
  assert(gradle.includes(`versionCode ${BUILD.APP_BUILD_NUMBER}\n`), 'Wrong version code');
  assert(gradle.includes('release.signingConfig = null'), 'A release would have the debug key');
  await assertLooksLike(
    path.join(main, 'res/mipmap-xxxhdpi/ic_launcher_foreground.webp'),
    'adaptive-icon.png',
  );

  assert.deepEqual(mergedPermissions(manifests), NEEDED_PERMISSIONS);
  assert.doesNotMatch(JSON.stringify(manifests), /usesCleartextTraffic/);
  assert.equal('android:networkSecurityConfig' in application, authority !== undefined);
  if (authority) {
    assert.match(
      await rules('android:networkSecurityConfig'),
      /cleartextTrafficPermitted="false".*"system".*"@raw\/authority"/s,
    );
    assert.equal(await read('res/raw/authority.pem'), authority);
  }

  assert.equal(application['android:allowBackup'], 'false', 'Android would back the app up');
  const extraction = await rules('android:dataExtractionRules');
  for (const way of ['cloud-backup', 'device-transfer']) {
    for (const domain of ['root', 'file', 'database', 'sharedpref'])
      assert.match(
        extraction,
        RegExp(`<${way}>.*<exclude domain="${domain}" path="\\.".*</${way}>`, 's'),
      );
  }

  const properties = await read('../../../gradle.properties');
  assert.match(properties, /^AsyncStorage_db_size_in_MB=1024$/m);
  assert.match(properties, /^hermesEnabled=true$/m);
  assert.match(await rules('android:localeConfig'), /"en".*"es"/s);
  assert.match(await read('res/values/strings.xml'), /ExpoLocalization_supportsRTL[^>]*>false/);
}
