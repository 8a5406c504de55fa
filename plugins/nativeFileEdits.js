// JavaScript, because Expo transpiles a TypeScript plugin but not the files that it imports.

/**
 * Applies one edit to a generated native file. Applying it again changes nothing.
 *
 * @param {{ path: string, contents: string }} file
 * @param {RegExp} pattern
 * @param {string} replacement
 * @returns {void}
 */
function replaceTemplateText(file, pattern, replacement) {
  if (file.contents.includes(replacement)) return;
  if (!pattern.test(file.contents)) {
    throw new Error(`${file.path} has no match for ${pattern}. Update plugins/ for this Expo template.`);
  }
  file.contents = file.contents.replace(pattern, replacement);
}

/**
 * Declares `delegateClassName` for the scene `role`, and keeps the other roles of the manifest.
 *
 * @param {Record<string, any>} infoPlist
 * @param {string} role
 * @param {string} delegateClassName
 * @returns {void}
 */
function setSceneDelegate(infoPlist, role, delegateClassName) {
  infoPlist.UIApplicationSceneManifest = {
    // A second interactive window would mount the whole app twice.
    UIApplicationSupportsMultipleScenes: false,
    UISceneConfigurations: {
      ...infoPlist.UIApplicationSceneManifest?.UISceneConfigurations,
      [role]: [{ UISceneConfigurationName: delegateClassName, UISceneDelegateClassName: delegateClassName }],
    },
  };
}

module.exports = { replaceTemplateText, setSceneDelegate };
