const { CodeGenerator, withAppDelegate } = require('expo/config-plugins');

// "alcove" holds the media (src/devices/files.js) and "SQLite" the databases. The flag covers all
// that is later put inside a folder, and is set at each launch because a restore can clear it.
const EXCLUDE_FOLDERS = `    for name in ["alcove", "SQLite"] {
      do {
        let documents = FileManager.default.urls(for: .documentDirectory, in: .userDomainMask)[0]
        var folder = documents.appendingPathComponent(name, isDirectory: true)
        try FileManager.default.createDirectory(at: folder, withIntermediateDirectories: true)
        var values = URLResourceValues()
        values.isExcludedFromBackup = true
        try folder.setResourceValues(values)
      } catch {
        NSLog("Could not exclude %@ from backups: %@", name, error.localizedDescription)
      }
    }`;

/** Keeps posts out of iCloud and computer backups. The build fails if the anchor line is gone. */
module.exports = (config) =>
  withAppDelegate(config, (mod) => {
    mod.modResults.contents = CodeGenerator.mergeContents({
      src: mod.modResults.contents,
      newSrc: EXCLUDE_FOLDERS,
      tag: 'alcove-backups',
      anchor: /let delegate = ReactNativeDelegate\(\)/,
      offset: 0,
      comment: '//',
    }).contents;
    return mod;
  });
