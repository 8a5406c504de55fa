import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/theme';
import { useLiveReading } from '../../providers/liveReadingStore';
import { AppText } from '../ui/AppText';
import { ExitButton, MenuButton, TvModeButton } from './StageButtons';

export function StageHeader({ isTablet }: { isTablet: boolean }): ReactElement {
  const { t } = useTranslation(['stage', 'common']);
  const { chapter, scenes } = useLiveReading((state) => state.script);
  const scene = useLiveReading(({ script, position }) => scenes[script.lines[position].sceneIndex]);
  const reference = t('common:chapterRef', { book: chapter.bookTitle, chapter: chapter.chapter });
  const maxScale = isTablet ? 1.5 : 1.1;
  return (
    <View style={styles.header}>
      <ExitButton />
      <View style={styles.titles}>
        <AppText variant={isTablet ? 'title' : 'heading'} role="heading" numberOfLines={1} maxScale={maxScale}>
          {scene?.title ?? chapter.title}
        </AppText>
        <AppText variant="caption" maxScale={maxScale}>
          {scene
            ? t('sceneCount', { reference, number: chapter.scenes.indexOf(scene) + 1, total: chapter.scenes.length })
            : reference}
          {scene && isTablet && ` · ${t('common:minutes', { count: scene.minutes })}`}
        </AppText>
      </View>
      <TvModeButton />
      <MenuButton />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs, padding: spacing.sm },
  titles: { flex: 1, paddingHorizontal: spacing.xs },
});
