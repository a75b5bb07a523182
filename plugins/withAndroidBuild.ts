import {
  AndroidConfig,
  withAppBuildGradle,
  withGradleProperties,
  type ConfigPlugin,
} from 'expo/config-plugins';

const DEBUG_KEY_IN_RELEASE = /(release \{[^}]*?)signingConfig signingConfigs\.debug/;
const UNSIGNED = 'signingConfig null';

const withAndroidBuild: ConfigPlugin = (config) => {
  config = withGradleProperties(config, (mod) => {
    // It would bring Google's ML Kit, and expo-camera's plugin has no option for it.
    mod.modResults = AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      mod.modResults,
      'expo.camera.document-scanner-enabled',
      'false',
    );
    return mod;
  });
  // The template signs releases with a public key, so anyone could sign an update that reads the wallets.
  return withAppBuildGradle(config, (mod) => {
    mod.modResults.contents = mod.modResults.contents.replace(
      DEBUG_KEY_IN_RELEASE,
      `$1${UNSIGNED}`,
    );
    if (!mod.modResults.contents.includes(UNSIGNED))
      throw new Error("Could not take the debug key out of Android's release build.");
    return mod;
  });
};

export default withAndroidBuild;
