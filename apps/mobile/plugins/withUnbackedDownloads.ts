import { CodeGenerator, type ConfigPlugin, withAppDelegate } from 'expo/config-plugins';

const newSrc = `    var downloads = FileManager.default.urls(for: .documentDirectory, in: .userDomainMask)[0]
      .appendingPathComponent("downloads", isDirectory: true)
    var unbacked = URLResourceValues()
    unbacked.isExcludedFromBackup = true
    try? FileManager.default.createDirectory(at: downloads, withIntermediateDirectories: true)
    try? downloads.setResourceValues(unbacked)`;

/** iCloud backs up the documents folder, and expo-file-system has no call that leaves a part of it out. */
const withUnbackedDownloads: ConfigPlugin = (config) =>
  withAppDelegate(config, (mod) => {
    mod.modResults.contents = CodeGenerator.mergeContents({
      src: mod.modResults.contents,
      newSrc,
      anchor: /let delegate = ReactNativeDelegate\(\)/,
      offset: 0,
      tag: 'unbacked-downloads',
      comment: '//',
    }).contents;
    return mod;
  });

export default withUnbackedDownloads;
