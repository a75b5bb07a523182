import {
  AndroidConfig,
  withAndroidManifest,
  withMainActivity,
  type ConfigPlugin,
} from 'expo/config-plugins';
import { insertBefore } from './editSource';

// Only here is the saved state known: the template hands none on to Expo's listeners.
const DROP_OLD_LINK = `// Android hands a restored activity the link that first opened it.
    val fromRecents = (intent.flags and android.content.Intent.FLAG_ACTIVITY_LAUNCHED_FROM_HISTORY) != 0
    if (savedInstanceState != null || fromRecents) intent.data = null
    `;

const withGuardedActivity: ConfigPlugin = (config) => {
  config = withAndroidManifest(config, (mod) => {
    const { getMainActivityOrThrow, getMainApplicationOrThrow } = AndroidConfig.Manifest;
    // Before Android 11, another app can name our affinity and put its screen in our task.
    for (const find of [getMainApplicationOrThrow, getMainActivityOrThrow]) {
      find(mod.modResults).$['android:taskAffinity'] = '';
    }
    return mod;
  });
  return withMainActivity(config, (mod) => {
    const { contents } = mod.modResults;
    mod.modResults.contents = insertBefore(contents, /super\.onCreate\(/, DROP_OLD_LINK);
    return mod;
  });
};

export default withGuardedActivity;
