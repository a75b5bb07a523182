import { withAppDelegate, withInfoPlist, type ConfigPlugin } from 'expo/config-plugins';
import { insertBefore } from './editSource';

// It waits for the launch to finish, so that Expo's task service is there before any JavaScript.
const START_WITHOUT_SCENE = `#if !DEBUG
    // A launch for the periodic task connects no scene. One that comes later joins this host.
    DispatchQueue.main.async {
      factory.rootViewFactory.initializeReactHost(
        launchOptions: nil,
        bundleConfiguration: factory.bundleConfiguration,
        devMenuConfiguration: factory.devMenuConfiguration ?? RCTDevMenuConfiguration.default())
    }
    #endif
    `;

const REFUSE_KEYBOARDS = `// A keyboard of another maker would see every seed word.
  @objc(application:shouldAllowExtensionPointIdentifier:)
  func application(
    _ application: UIApplication,
    shouldAllowExtensionPointIdentifier identifier: UIApplication.ExtensionPointIdentifier
  ) -> Bool {
    identifier != .keyboard
  }

  `;

const withIosLaunch: ConfigPlugin = (config) => {
  config = withInfoPlist(config, (mod) => {
    // expo-task-manager adds `fetch`, which the app never uses.
    mod.modResults.UIBackgroundModes = ['processing'];
    return mod;
  });
  return withAppDelegate(config, (mod) => {
    let { contents } = mod.modResults;
    contents = insertBefore(contents, /\/\/ The window is created/, START_WITHOUT_SCENE);
    contents = insertBefore(contents, /public override func application\(/, REFUSE_KEYBOARDS);
    mod.modResults.contents = contents;
    return mod;
  });
};

export default withIosLaunch;
