import { AndroidConfig, withAndroidManifest, XML, type ConfigPlugin } from 'expo/config-plugins';
import { withAndroidFiles } from './androidFiles';

/** The newest marks may be in the write-ahead log alone. */
const DATABASE = ['SQLite/habits.db', 'SQLite/habits.db-wal'];

/** Android leaves out all that is not named, such as the preferences that hold the session. */
const only = (paths: string[]) => ({
  include: paths.map((path) => ({ $: { domain: 'file', path } })),
});

// Past 25 MB Android backs up nothing at all. A transfer from phone to phone has room for more.
const cloud = only(DATABASE);
const transfer = only([...DATABASE, 'snapshots', 'unsent-photos']);

export const withBackupRules: ConfigPlugin = (config) => {
  const withRules = withAndroidFiles(config, {
    // Android reads the first up to version 11, and the second from 12 on.
    'res/xml/backup_rules.xml': XML.format({ 'full-backup-content': cloud }),
    'res/xml/data_extraction_rules.xml': XML.format({
      'data-extraction-rules': { 'cloud-backup': cloud, 'device-transfer': transfer },
    }),
  });
  return withAndroidManifest(withRules, (mod) => {
    Object.assign(AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults).$, {
      'android:fullBackupContent': '@xml/backup_rules',
      'android:dataExtractionRules': '@xml/data_extraction_rules',
    });
    return mod;
  });
};
