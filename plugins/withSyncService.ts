import { AndroidConfig, withAndroidManifest, type ConfigPlugin } from 'expo/config-plugins';
import { MARK_PATH } from './mark';
import { withAndroidResource } from './withAndroidResource';

const SERVICE = 'app.notifee.core.ForegroundService';

/** Notifee declares its service as a short one, which Android ends after three minutes. */
const withSyncService: ConfigPlugin = (config) => {
  config = withAndroidResource(config, {
    path: 'drawable/notification_icon.xml',
    xml: `<vector xmlns:android="http://schemas.android.com/apk/res/android"
  android:width="24dp" android:height="24dp" android:viewportWidth="100" android:viewportHeight="100">
  <path android:fillColor="#FFFFFF" android:fillType="evenOdd" android:pathData="${MARK_PATH}" />
</vector>
`,
  });
  return withAndroidManifest(config, (mod) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
    const others = (application.service ?? []).filter(({ $ }) => $['android:name'] !== SERVICE);
    const attributes = {
      'android:name': SERVICE,
      'android:foregroundServiceType': 'dataSync',
      'tools:replace': 'android:foregroundServiceType',
    };
    application.service = [...others, { $: attributes }];
    return mod;
  });
};

export default withSyncService;
