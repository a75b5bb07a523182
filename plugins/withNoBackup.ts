import { AndroidConfig, withAndroidManifest, type ConfigPlugin } from 'expo/config-plugins';
import { withAndroidResource } from './withAndroidResource';

const everything = ['root', 'file', 'database', 'sharedpref', 'external']
  .map((domain) => `    <exclude domain="${domain}" path="." />`)
  .join('\n');

/** Since Android 12, `allowBackup: false` alone still lets a new phone copy the app's files. */
const withNoBackup: ConfigPlugin = (config) => {
  config = withAndroidResource(config, {
    path: 'xml/no_backup.xml',
    xml: `<data-extraction-rules>
  <cloud-backup>
${everything}
  </cloud-backup>
  <device-transfer>
${everything}
  </device-transfer>
</data-extraction-rules>
`,
  });
  return withAndroidManifest(config, (mod) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
    application.$['android:dataExtractionRules'] = '@xml/no_backup';
    return mod;
  });
};

export default withNoBackup;
