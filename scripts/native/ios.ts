import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import path from 'node:path';
import { languageSchema } from '@toeboard/domain';
import { assertLooksLike } from './icons';
import { BUILD } from './projects';

const plist = createRequire(import.meta.url)('@expo/plist') as typeof import('@expo/plist');

const NEEDED_PERMISSIONS = [
  'NSCameraUsageDescription',
  'NSLocalNetworkUsageDescription',
  'NSLocationWhenInUseUsageDescription',
  'NSPhotoLibraryUsageDescription',
];

export async function checkIos(folder: string) {
  const app = path.join(folder, 'ios/Toeboard');
  const read = (name: string) => readFile(path.join(app, name), 'utf8');
  const readPlist = async (name: string) =>
    structuredClone(plist.default.parse(await read(name))) as Record<string, unknown>;
  const info = await readPlist('Info.plist');
  const project = await read('../Toeboard.xcodeproj/project.pbxproj');

  assert(
    RegExp(`PRODUCT_BUNDLE_IDENTIFIER = "?${BUILD.APP_IDENTIFIER}`).test(project),
    'Wrong bundle identifier',
  );
  assert.equal(info.CFBundleVersion, BUILD.APP_BUILD_NUMBER);
  await assertLooksLike(
    path.join(app, 'Images.xcassets/AppIcon.appiconset/App-Icon-1024x1024@1x.png'),
    'icon.png',
  );

  const asked = Object.keys(info).filter((key) => key.endsWith('UsageDescription'));
  assert.deepEqual(asked.sort(), NEEDED_PERMISSIONS);
  assert.deepEqual(info.CFBundleLocalizations, languageSchema.options);
  const reasons = [];
  for (const language of languageSchema.options) {
    const file = `${language}.lproj/InfoPlist.strings`;
    assert(project.includes(file), `The project leaves out ${file}`);
    const lines = [
      ...(await read(`Supporting/${file}`)).matchAll(/^(\w+) = "(Toeboard [^"]+)";$/gm),
    ];
    assert.deepEqual(lines.map(([, key]) => key).sort(), NEEDED_PERMISSIONS);
    reasons.push(...lines.map(([, , reason]) => reason));
  }
  assert.deepEqual(reasons, [...new Set(reasons)], 'A permission’s text is not translated');

  // A development build needs local networking. A release's own code refuses every http:// address.
  assert.deepEqual(info.NSAppTransportSecurity, {
    NSAllowsArbitraryLoads: false,
    NSAllowsLocalNetworking: true,
  });

  assert.match(
    await read('AppDelegate.swift'),
    /didFinishLaunching.*documentsDirectory.*isExcludedFromBackup = true.*startReactNative/s,
  );
  assert(!info.UIFileSharingEnabled, 'The Files app would show the app’s documents');
  assert.notEqual(info.RCTAsyncStorageExcludeFromBackup, false);

  assert.deepEqual(info.UIBackgroundModes, ['processing']);
  assert.deepEqual(info.BGTaskSchedulerPermittedIdentifiers, [
    'com.expo.modules.backgroundtask.processing',
  ]);
  // Stricter data protection, which is an entitlement, would stop a locked phone from syncing.
  assert.deepEqual(await readPlist('Toeboard.entitlements'), {});
  assert.equal(info.UIUserInterfaceStyle, 'Automatic');
}
