// Expo loads config plugins as plain CommonJS.
const { withAppDelegate } = require('expo/config-plugins');

/** expo-sqlite keeps its databases in Documents/SQLite, which iCloud would back up. No Expo module sets this flag. */
const SWIFT = `
    var databases = FileManager.default.urls(for: .documentDirectory, in: .userDomainMask)[0]
      .appendingPathComponent("SQLite", isDirectory: true)
    var notBackedUp = URLResourceValues()
    notBackedUp.isExcludedFromBackup = true
    try? FileManager.default.createDirectory(at: databases, withIntermediateDirectories: true)
    try? databases.setResourceValues(notBackedUp)
`;
const LAUNCH = /didFinishLaunchingWithOptions[^{]*\{/;

module.exports = (config) =>
  withAppDelegate(config, (project) => {
    const { contents } = project.modResults;
    if (!LAUNCH.test(contents))
      throw new Error('AppDelegate has no launch method to exclude the database from backup in.');
    if (!contents.includes(SWIFT))
      project.modResults.contents = contents.replace(LAUNCH, (start) => start + SWIFT);
    return project;
  });
