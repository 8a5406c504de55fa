import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import tentPicture from '../../build/app/identity/welcome.webp';
import { colors, gradients, radii, spacing } from '../../constants/theme';
import { useLayout } from '../../hooks/useLayout';
import { AppText } from '../ui/AppText';
import { FocusedImage } from '../ui/SceneImage';

function WelcomeStrip(): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={[styles.panel, styles.strip]}>
      <FocusedImage source={null} style={styles.stripPicture} />
      <AppText variant="display" color={colors.nightText} role="heading" maxScale={1.15}>
        {t('appName')}
      </AppText>
    </View>
  );
}

export function WelcomePanel({ isSidePane }: { isSidePane: boolean }): ReactElement {
  const { t } = useTranslation(['family', 'common']);
  const { isTablet, isTwoPane, isLargeText } = useLayout();
  // With large text on a phone, the whole picture would push the first field off the screen.
  if (!isTwoPane && isLargeText) return <WelcomeStrip />;
  return (
    <View
      style={[
        styles.panel,
        isTwoPane ? styles.pane : styles.banner,
        isTablet && styles.tabletPanel,
        isTablet && isSidePane && styles.tallPane,
      ]}
    >
      <FocusedImage source={tentPicture} focus={[0.5, isTwoPane ? 0.76 : 0.95]} style={StyleSheet.absoluteFill} />
      <LinearGradient colors={gradients.pictureShade} style={styles.shade} />
      <View>
        {isTwoPane && (
          <AppText variant="overline" color={colors.gold} align="center" maxScale={1.3}>
            {t('setup.overline')}
          </AppText>
        )}
        <AppText
          variant="display"
          color={colors.nightText}
          align="center"
          role="heading"
          maxScale={isTablet ? 1 : 1.15}
          style={isTablet && styles.tallTitle}
        >
          {t('common:appName')}
        </AppText>
      </View>
      <AppText
        color={colors.nightText}
        align="center"
        maxScale={isTablet && isSidePane ? 1.5 : 1.15}
        style={!isTablet && styles.shortTagline}
      >
        {t('setup.tagline')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    justifyContent: 'space-between',
    padding: spacing.lg,
    borderRadius: radii.lg,
    overflow: 'hidden',
    backgroundColor: colors.night,
  },
  strip: { flexDirection: 'row', alignItems: 'center', justifyContent: 'flex-start', gap: spacing.lg, padding: 0 },
  stripPicture: { width: 96, height: 88 },
  shade: { position: 'absolute', left: 0, right: 0, bottom: 0, height: '26%' },
  banner: { aspectRatio: 1.38 },
  pane: { flexGrow: 1 },
  tabletPanel: { minHeight: 440, padding: spacing.xl },
  tallPane: { paddingTop: 2 * spacing.xxl, paddingBottom: spacing.xxl },
  tallTitle: { fontSize: 52 },
  shortTagline: { fontSize: 14 },
});
