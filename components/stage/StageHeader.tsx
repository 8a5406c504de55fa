import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/theme';
import { selectPaintedSceneIndex, useLiveReading } from '../../providers/liveReadingStore';
import { AppText } from '../ui/AppText';
import { ExitButton, MenuButton, TvModeButton } from './StageButtons';

const LONG_TITLE_LENGTH = 18;
/** Fits a title of two rows, so that the page does not move when the scene changes. */
const HEADER_HEIGHT = 64;

/** Subscribes to the scene by itself, so that a scene change does not render the header's buttons. */
function SceneTitle({ isTablet }: { isTablet: boolean }): ReactElement {
  const { t } = useTranslation(['stage', 'common']);
  const { chapter, scenes } = useLiveReading((state) => state.script);
  const scene = scenes[useLiveReading(selectPaintedSceneIndex)];
  const reference = t('common:chapterRef', { book: chapter.bookTitle, chapter: chapter.chapter });
  const title = scene?.title ?? chapter.title;
  const maxScale = isTablet ? 1.5 : 1.1;
  return (
    <View style={styles.titles}>
      <AppText
        variant={isTablet ? 'title' : 'heading'}
        role="heading"
        numberOfLines={2}
        maxScale={maxScale}
        style={!isTablet && title.length > LONG_TITLE_LENGTH && styles.longTitle}
      >
        {title}
      </AppText>
      <AppText variant="caption" maxScale={maxScale}>
        {scene
          ? t('sceneCount', { reference, number: chapter.scenes.indexOf(scene) + 1, total: chapter.scenes.length })
          : reference}
        {scene && isTablet && ` · ${t('common:minutes', { count: scene.minutes })}`}
      </AppText>
    </View>
  );
}

export function StageHeader({ isTablet }: { isTablet: boolean }): ReactElement {
  return (
    <View style={styles.header}>
      <ExitButton />
      <SceneTitle isTablet={isTablet} />
      <TvModeButton />
      <MenuButton />
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: HEADER_HEIGHT,
    paddingHorizontal: spacing.sm,
  },
  longTitle: { fontSize: 15, lineHeight: 17 },
  titles: { flex: 1, paddingHorizontal: spacing.xs },
});
