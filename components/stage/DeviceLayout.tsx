import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { colors, radii, spacing } from '../../constants/theme';
import { useLayout, type Layout } from '../../hooks/useLayout';
import { CompactSummary, useCompactSummary } from '../curtain/CompactSummary';
import { Pill } from '../ui/Pill';
import { IlluminatedFrame } from './IlluminatedFrame';
import { LineGestures, TapArea } from './LineGestures';
import { ScenePicture } from './ScenePicture';
import { ScriptPage } from './ScriptPage';
import { StageControls } from './StageControls';
import { StageHeader } from './StageHeader';
import { UnlockToast } from './UnlockToast';

/** Tall enough for a toast. */
const MIN_PICTURE_HEIGHT = 92;
/** The height that the script and the controls need before the picture may grow. */
const RESERVED_HEIGHT = 440;

function PicturePane({ isPromptBook, style }: { isPromptBook: boolean; style: ViewStyle }): ReactElement {
  const { t } = useTranslation('tv');
  return (
    <TapArea style={[styles.picturePane, style]}>
      <ScenePicture />
      {isPromptBook && (
        <View style={styles.status}>
          <Pill tone="night" icon="tv" label={t('showing')} />
        </View>
      )}
      <UnlockToast />
    </TapArea>
  );
}

function getPictureStyle({ width, height, isLargeText }: Layout, isCompact: boolean): ViewStyle {
  if (width > height) return { width: isCompact || isLargeText ? '32%' : '46%', borderLeftWidth: 2 };
  const fraction = isCompact || isLargeText ? 0.28 : 0.46;
  return { height: Math.max(MIN_PICTURE_HEIGHT, (height - RESERVED_HEIGHT) * fraction), borderBottomWidth: 2 };
}

/** The reading on the device itself. As the prompt book for a TV, it favors the coming lines and the controls. */
export function DeviceLayout({ isPromptBook }: { isPromptBook: boolean }): ReactElement {
  const layout = useLayout();
  const summary = useCompactSummary();
  const { isTablet } = layout;
  const isLandscape = layout.width > layout.height;
  const isPhoneLandscape = layout.isShort && isLandscape;

  const header = <StageHeader isTablet={isTablet} />;
  const footer = (
    <>
      {summary && <CompactSummary summary={summary} />}
      <StageControls isTablet={isTablet} isLarge={isPromptBook} />
    </>
  );
  const pictureStyle = getPictureStyle(layout, isPromptBook || (summary !== null && !isTablet));
  const framedPage = (
    <LineGestures>
      <IlluminatedFrame thickness={isTablet ? 28 : 18} backgroundColor={colors.scriptPage}>
        <View style={[styles.fill, isLandscape && styles.pictureOnRight]}>
          {!isPhoneLandscape && <PicturePane isPromptBook={isPromptBook} style={pictureStyle} />}
          <ScriptPage hasPastLines={!isPromptBook} />
        </View>
      </IlluminatedFrame>
    </LineGestures>
  );

  if (isPhoneLandscape) {
    return (
      <SafeAreaView style={[styles.screen, styles.phoneLandscape]}>
        {framedPage}
        <View style={styles.sidebar}>
          {header}
          <LineGestures>
            <PicturePane isPromptBook={isPromptBook} style={styles.sidebarPicture} />
          </LineGestures>
          {footer}
        </View>
      </SafeAreaView>
    );
  }
  return (
    <SafeAreaView style={[styles.screen, isTablet && styles.tablet]}>
      {header}
      {framedPage}
      {footer}
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  screen: { flex: 1, padding: spacing.xs, backgroundColor: colors.page },
  tablet: { paddingHorizontal: spacing.lg },
  phoneLandscape: { flexDirection: 'row' },
  sidebar: { width: '42%', minWidth: 300 },
  sidebarPicture: { flex: 1, marginHorizontal: spacing.sm, borderRadius: radii.md },
  pictureOnRight: { flexDirection: 'row-reverse' },
  picturePane: { padding: spacing.sm, borderColor: colors.gold, overflow: 'hidden' },
  status: { position: 'absolute', left: spacing.md, bottom: spacing.sm },
});
