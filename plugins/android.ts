import { X509Certificate } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import {
  AndroidConfig,
  withAndroidManifest,
  withAppBuildGradle,
  withDangerousMod,
  withGradleProperties,
  withPlugins,
  type ConfigPlugin,
} from 'expo/config-plugins';

const withResource: ConfigPlugin<{ name: string; text: string }> = (config, { name, text }) =>
  withDangerousMod(config, [
    'android',
    async (mod) => {
      const resources = await AndroidConfig.Paths.getResourceFolderAsync(
        mod.modRequest.projectRoot,
      );
      await mkdir(path.join(resources, path.dirname(name)), { recursive: true });
      await writeFile(path.join(resources, name), text);
      return mod;
    },
  ]);

/** Writes an XML resource, and names it in this attribute of the manifest's application. */
const withRules: ConfigPlugin<{ attribute: string; name: string; text: string }> = (
  config,
  { attribute, name, text },
) =>
  withAndroidManifest(withResource(config, { name: `xml/${name}.xml`, text }), (mod) => {
    AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults).$[attribute] = `@xml/${name}`;
    return mod;
  });

/** AsyncStorage stops at 6 MB, which a few weeks of records would fill. */
const withRoomyStorage: ConfigPlugin = (config) =>
  withGradleProperties(config, (mod) => {
    AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      mod.modResults,
      'AsyncStorage_db_size_in_MB',
      '1024',
    );
    return mod;
  });

const EXCLUDE_EVERYTHING = ['root', 'file', 'database', 'sharedpref', 'external']
  .map((domain) => `<exclude domain="${domain}" path="." />`)
  .join('');

/** From Android 12, `allowBackup` no longer stops a new phone from copying the old one's data. */
const withNoTransfer: ConfigPlugin = (config) =>
  withRules(config, {
    attribute: 'android:dataExtractionRules',
    name: 'data_extraction_rules',
    text: `<data-extraction-rules>
  <cloud-backup>${EXCLUDE_EVERYTHING}</cloud-backup>
  <device-transfer>${EXCLUDE_EVERYTHING}</device-transfer>
</data-extraction-rules>`,
  });

/** The camera needs this permission only up to Android 9. */
const withStorageOnOldPhonesOnly: ConfigPlugin = (config) =>
  withAndroidManifest(config, (mod) => {
    for (const { $ } of mod.modResults.manifest['uses-permission'] ?? []) {
      if ($['android:name'] === 'android.permission.WRITE_EXTERNAL_STORAGE')
        Object.assign($, { 'android:maxSdkVersion': '28' });
    }
    return mod;
  });

const RELEASE_SIGNING = `
android.buildTypes.release.signingConfig = null
if (findProperty('TOEBOARD_KEYSTORE')) {
    def key = android.signingConfigs.create('release')
    key.storeFile = file(findProperty('TOEBOARD_KEYSTORE'))
    key.storePassword = findProperty('TOEBOARD_KEYSTORE_PASSWORD')
    key.keyPassword = key.storePassword
    key.keyAlias = 'toeboard'
    android.buildTypes.release.signingConfig = key
}
`;

/** The template signs releases with a published key, with which anyone could sign an update. */
const withOwnKey: ConfigPlugin = (config) =>
  withAppBuildGradle(config, (mod) => {
    mod.modResults.contents =
      mod.modResults.contents.replace(RELEASE_SIGNING, '') + RELEASE_SIGNING;
    return mod;
  });

/** Android apps trust no authority that a phone's owner installs, so a private one is built in. */
const withAuthority: ConfigPlugin<string> = (config, file) => {
  // Parsing it leaves out a private key that shares the file.
  const text = new X509Certificate(readFileSync(file)).toString();
  return withRules(withResource(config, { name: 'raw/authority.pem', text }), {
    attribute: 'android:networkSecurityConfig',
    name: 'network_security_config',
    text: `<network-security-config>
  <base-config cleartextTrafficPermitted="false">
    <trust-anchors><certificates src="system" /><certificates src="@raw/authority" /></trust-anchors>
  </base-config>
</network-security-config>`,
  });
};

const withAndroid: ConfigPlugin<{ authority?: string }> = (config, { authority }) =>
  withPlugins(authority ? withAuthority(config, authority) : config, [
    withRoomyStorage,
    withNoTransfer,
    withOwnKey,
    withStorageOnOldPhonesOnly,
  ]);

export default withAndroid;
