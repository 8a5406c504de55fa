import type { ConfigContext, ExpoConfig } from 'expo/config';

/**
 * Expo CLI sets NODE_ENV to production whenever it bundles for release: `expo export`, and the bundling
 * step of Xcode, Gradle and EAS. The EAS profile and the Xcode configuration identify a release earlier.
 */
function isReleaseBuild(): boolean {
  return (
    process.env.NODE_ENV === 'production' ||
    process.env.EAS_BUILD_PROFILE === 'production' ||
    process.env.CONFIGURATION === 'Release'
  );
}

/** Returns TENTLIGHT_PACK_HOST without a trailing slash. */
function readPackHostUrl(): string | undefined {
  const setting = process.env.TENTLIGHT_PACK_HOST?.trim() ?? '';
  if (setting === '' && !isReleaseBuild()) return undefined;

  const url = URL.canParse(setting) ? new URL(setting) : null;
  if (isReleaseBuild() && url?.protocol !== 'https:') {
    throw new Error(`A release build requires TENTLIGHT_PACK_HOST to be an https:// URL; received "${setting}".`);
  }
  if (!url || !['http:', 'https:'].includes(url.protocol) || url.href !== url.origin + url.pathname) {
    throw new Error('TENTLIGHT_PACK_HOST must be an HTTP(S) URL with no credentials, query or fragment.');
  }
  return url.href.replace(/\/+$/, '');
}

function isExternalDisplayEnabled(): boolean {
  const setting = process.env.TENTLIGHT_EXTERNAL_DISPLAY?.trim().toLowerCase() || 'on';
  if (setting !== 'on' && setting !== 'off') {
    throw new Error(`TENTLIGHT_EXTERNAL_DISPLAY must be "on" or "off"; received "${setting}".`);
  }
  return setting === 'on';
}

/** Applies the build settings to app.json. */
export default function createConfig({ config }: ConfigContext): Partial<ExpoConfig> {
  return {
    ...config,
    plugins: [
      ...(config.plugins ?? []),
      './plugins/withSceneLifecycle',
      isExternalDisplayEnabled() ? './plugins/withExternalDisplay' : './plugins/withoutExternalDisplay',
    ],
    extra: { ...config.extra, packHostUrl: readPackHostUrl() },
  };
}
