import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, spacing } from '../../constants/theme';
import type { ChapterScene } from '../../types/library';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { useLineTabIndex } from './LineBuffer';
import { useOpenOverlay } from './overlayContext';

export function SceneBreak({ nextScene }: { nextScene?: ChapterScene }): ReactElement {
  const { t } = useTranslation('stage');
  const openOverlay = useOpenOverlay();
  const tabIndex = useLineTabIndex();
  return (
    <View style={styles.row}>
      <View style={styles.text}>
        <AppText variant="overline" color={colors.goldText} maxScale={1.4}>
          {t('sceneBreak.title')}
        </AppText>
        {nextScene && (
          <AppText variant="caption" maxScale={1.4}>
            {t('sceneBreak.nextScene', { title: nextScene.title, count: nextScene.minutes })}
          </AppText>
        )}
      </View>
      <Button
        variant="text"
        icon="moon"
        label={t('sceneBreak.stop')}
        tabIndex={tabIndex}
        onPress={() => openOverlay({ kind: 'stop' })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    marginHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderBottomWidth: 1,
    borderBottomColor: colors.gold,
  },
  text: { flexGrow: 1, flexShrink: 1, flexBasis: 140 },
});
