import { type ConfigPlugin, withAppDelegate, withInfoPlist } from 'expo/config-plugins';

import { replaceTemplateText, setSceneDelegate } from './nativeFileEdits';

const withFactoryProvider: ConfigPlugin = (config) =>
  withAppDelegate(config, (modConfig) => {
    replaceTemplateText(
      modConfig.modResults,
      /class AppDelegate: ExpoAppDelegate \{/,
      'class AppDelegate: ExpoAppDelegate, ExpoReactNativeFactoryProvider {',
    );
    replaceTemplateText(
      modConfig.modResults,
      /#if os\(iOS\) \|\| os\(tvOS\)\s+window = UIWindow\([^)]*\)\s+factory\.startReactNative\([^)]*\)\s+#endif/,
      '    // ExpoAppSceneDelegate creates the window and starts React Native.',
    );
    return modConfig;
  });

/** Adopts the UIKit scene life cycle. Without it, an app built with the iOS 27 SDK fails to launch. */
const withSceneLifecycle: ConfigPlugin = (config) =>
  withInfoPlist(withFactoryProvider(config), (modConfig) => {
    setSceneDelegate(modConfig.modResults, 'UIWindowSceneSessionRoleApplication', 'EXExpoAppSceneDelegate');
    return modConfig;
  });

export default withSceneLifecycle;
