import {
  AndroidConfig,
  withAppBuildGradle,
  withGradleProperties,
  withProjectBuildGradle,
  type ConfigPlugin,
} from 'expo/config-plugins';
import { editSource, insertBefore } from './editSource';

const PROPERTIES = {
  // It would bring Google's ML Kit, and expo-camera's plugin has no option for it.
  'expo.camera.document-scanner-enabled': 'false',
  // Anyone can publish there.
  'react.includeJitpackRepository': 'false',
};

const RELEASE_KEY = /(release \{[^}]*?)signingConfig (signingConfigs\.debug|null)/;

// Notifee asks any repository for the newest version of its core, of which it ships a copy.
const NOTIFEE_FROM_ITS_PACKAGE = `allprojects {
  repositories {
    exclusiveContent {
      forRepository {
        maven { url = uri("\${rootDir}/../node_modules/@notifee/react-native/android/libs") }
      }
      filter { includeGroup 'app.notifee' }
    }
  }
  configurations.configureEach {
    resolutionStrategy.force 'app.notifee:core:202108261754'
  }
}

`;

const withAndroidBuild: ConfigPlugin = (config) => {
  config = withGradleProperties(config, (mod) => {
    for (const [name, value] of Object.entries(PROPERTIES)) {
      AndroidConfig.BuildProperties.updateAndroidBuildProperty(mod.modResults, name, value);
    }
    return mod;
  });
  config = withProjectBuildGradle(config, (mod) => {
    const contents = mod.modResults.contents.replace(/^.*jitpack\.io.*\n/m, '');
    mod.modResults.contents = insertBefore(contents, /^apply plugin/m, NOTIFEE_FROM_ITS_PACKAGE);
    return mod;
  });
  // The template signs releases with a public key, so anyone could sign an update that reads the wallets.
  return withAppBuildGradle(config, (mod) => {
    const { contents } = mod.modResults;
    mod.modResults.contents = editSource(contents, RELEASE_KEY, '$1signingConfig null');
    return mod;
  });
};

export default withAndroidBuild;
