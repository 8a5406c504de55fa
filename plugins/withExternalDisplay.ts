import { type ConfigPlugin, withInfoPlist } from 'expo/config-plugins';

import { setSceneDelegate } from './nativeFileEdits';

/** Declares the external scene for iOS 26 and earlier. From iOS 27, the module registers it at run time. */
const withExternalDisplay: ConfigPlugin = (config) =>
  withInfoPlist(config, (modConfig) => {
    setSceneDelegate(
      modConfig.modResults,
      'UIWindowSceneSessionRoleExternalDisplayNonInteractive',
      'ExternalDisplaySceneDelegate',
    );
    return modConfig;
  });

export default withExternalDisplay;
