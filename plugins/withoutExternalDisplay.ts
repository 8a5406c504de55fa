import { type ConfigPlugin, withPodfile, withSettingsGradle } from 'expo/config-plugins';

import { replaceTemplateText } from './nativeFileEdits';

const MODULE_NAME = 'external-display';

const withPodExcluded: ConfigPlugin = (config) =>
  withPodfile(config, (modConfig) => {
    replaceTemplateText(modConfig.modResults, /use_expo_modules!$/m, `use_expo_modules!(exclude: ['${MODULE_NAME}'])`);
    return modConfig;
  });

const withGradleProjectExcluded: ConfigPlugin = (config) =>
  withSettingsGradle(config, (modConfig) => {
    replaceTemplateText(
      modConfig.modResults,
      /expoAutolinking\.useExpoModules\(\)/,
      `expoAutolinking.exclude = ['${MODULE_NAME}']\nexpoAutolinking.useExpoModules()`,
    );
    return modConfig;
  });

/** Excludes the external display from autolinking, which otherwise links everything in modules/. */
const withoutExternalDisplay: ConfigPlugin = (config) => withGradleProjectExcluded(withPodExcluded(config));

export default withoutExternalDisplay;
