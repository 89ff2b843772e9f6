import {
  CodeGenerator,
  withAppDelegate,
  withInfoPlist,
  withPlugins,
  type ConfigPlugin,
} from 'expo/config-plugins';

/** iCloud would otherwise copy every photo, document and unsent record. No library sets this flag. */
const withNoBackup: ConfigPlugin = (config) =>
  withAppDelegate(config, (mod) => {
    mod.modResults.contents = CodeGenerator.mergeContents({
      src: mod.modResults.contents,
      tag: 'no-backup',
      comment: '//',
      anchor: /let delegate = ReactNativeDelegate\(\)/,
      offset: 0,
      newSrc: `    var documents = URL.documentsDirectory
    var noBackup = URLResourceValues()
    noBackup.isExcludedFromBackup = true
    try? documents.setResourceValues(noBackup)`,
    }).contents;
    return mod;
  });

/** expo-task-manager adds `fetch`, and App Review refuses a mode that goes unused. */
const withProcessingOnly: ConfigPlugin = (config) =>
  withInfoPlist(config, (mod) => {
    mod.modResults.UIBackgroundModes = ['processing'];
    return mod;
  });

const withIos: ConfigPlugin = (config) => withPlugins(config, [withNoBackup, withProcessingOnly]);

export default withIos;
