import { useState, type PropsWithChildren, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { colors, radii, spacing } from '../../constants/theme';
import { useLayout } from '../../hooks/useLayout';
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

interface PicturePaneProps {
  isPromptBook: boolean;
  style: StyleProp<ViewStyle>;
}

function PicturePane({ isPromptBook, style, children }: PropsWithChildren<PicturePaneProps>): ReactElement {
  const { t } = useTranslation('tv');
  return (
    <TapArea style={[styles.picturePane, style]}>
      <ScenePicture />
      {isPromptBook && (
        <View style={styles.status}>
          <Pill tone="night" icon="tv" label={t('showing')} />
        </View>
      )}
      {children}
    </TapArea>
  );
}

interface FramedPageProps {
  thickness: number;
  isPromptBook: boolean;
  hasSmallPicture: boolean;
}

/** The toast sits on the picture's lower edge: below the faces, and above the line however far the picture shrinks. */
function PortraitPage({ thickness, isPromptBook, hasSmallPicture }: FramedPageProps): ReactElement {
  const { height } = useLayout();
  const pictureHeight = Math.max(MIN_PICTURE_HEIGHT, (height - RESERVED_HEIGHT) * (hasSmallPicture ? 0.28 : 0.5));
  const [visibleHeight, setVisibleHeight] = useState(pictureHeight);
  const isPictureTooShort = visibleHeight < MIN_PICTURE_HEIGHT / 2;
  const picture = (
    <View
      style={[styles.shrinkingPicture, { height: pictureHeight, opacity: isPictureTooShort ? 0 : 1 }]}
      onLayout={({ nativeEvent }) => setVisibleHeight(nativeEvent.layout.height)}
    >
      <PicturePane isPromptBook={isPromptBook} style={styles.topPicture} />
    </View>
  );
  return (
    <>
      <IlluminatedFrame thickness={thickness} backgroundColor={colors.scriptPage}>
        <ScriptPage hasPastLines={!isPromptBook} picture={picture} pictureHeight={pictureHeight} />
      </IlluminatedFrame>
      <View style={[styles.toastArea, { top: thickness + visibleHeight - MIN_PICTURE_HEIGHT }]}>
        <UnlockToast isCompact={isPictureTooShort} />
      </View>
    </>
  );
}

/** A phone shows its picture in the sidebar instead. */
function LandscapePage({ thickness, isPromptBook, hasSmallPicture }: FramedPageProps): ReactElement {
  const { isShort } = useLayout();
  return (
    <IlluminatedFrame thickness={thickness} backgroundColor={colors.scriptPage}>
      <View style={styles.panes}>
        <ScriptPage hasPastLines={!isPromptBook} />
        {!isShort && (
          <PicturePane
            isPromptBook={isPromptBook}
            style={[styles.sidePicture, { width: hasSmallPicture ? '32%' : '48%' }]}
          >
            <UnlockToast />
          </PicturePane>
        )}
      </View>
    </IlluminatedFrame>
  );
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
  const FramedPage = isLandscape ? LandscapePage : PortraitPage;
  const framedPage = (
    <LineGestures>
      <FramedPage
        thickness={isTablet ? 28 : 18}
        isPromptBook={isPromptBook}
        hasSmallPicture={isPromptBook || layout.isLargeText || (summary !== null && !isTablet)}
      />
    </LineGestures>
  );

  if (isPhoneLandscape) {
    return (
      <SafeAreaView style={[styles.screen, styles.phoneLandscape]}>
        {framedPage}
        <View style={styles.sidebar}>
          {header}
          <LineGestures>
            <PicturePane isPromptBook={isPromptBook} style={styles.sidebarPicture}>
              <UnlockToast />
            </PicturePane>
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
  screen: { flex: 1, padding: spacing.xs, backgroundColor: colors.page },
  tablet: { paddingHorizontal: spacing.lg },
  phoneLandscape: { flexDirection: 'row' },
  sidebar: { width: '42%', minWidth: 300 },
  sidebarPicture: { flex: 1, marginHorizontal: spacing.sm, borderRadius: radii.md },
  panes: { flex: 1, flexDirection: 'row' },
  sidePicture: { borderLeftWidth: 2 },
  shrinkingPicture: { flexShrink: 1, overflow: 'hidden' },
  topPicture: { flex: 1, borderBottomWidth: 2 },
  toastArea: {
    position: 'absolute',
    left: spacing.xl,
    right: spacing.xl,
    height: MIN_PICTURE_HEIGHT,
    justifyContent: 'flex-end',
    paddingBottom: spacing.xs,
    pointerEvents: 'none',
  },
  picturePane: { padding: spacing.sm, borderColor: colors.gold, overflow: 'hidden' },
  status: { position: 'absolute', left: spacing.md, bottom: spacing.sm },
});
