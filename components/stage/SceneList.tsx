import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { colors, radii } from '../../constants/theme';
import { selectPaintedSceneIndex, useLiveReading } from '../../providers/liveReadingStore';
import { RowGroup } from '../ui/Card';
import { Row } from '../ui/Row';
import { SceneImage } from '../ui/SceneImage';
import { Section } from '../ui/Section';

export function SceneList(): ReactElement {
  const { t } = useTranslation(['stage', 'common']);
  const { chapter, scenes } = useLiveReading((state) => state.script);
  const currentIndex = useLiveReading(selectPaintedSceneIndex);

  function formatStatus(sceneIndex: number, count: number): string {
    if (sceneIndex === currentIndex) return t('menu.sceneNow', { count });
    return sceneIndex < currentIndex ? t('menu.sceneDone', { count }) : t('common:minutes', { count });
  }

  return (
    <Section title={t('menu.scenes')}>
      <RowGroup>
        {scenes.map((scene, sceneIndex) => (
          <Row
            key={scene.firstLineIndex}
            title={scene.title}
            titleColor={sceneIndex === currentIndex ? colors.accent : undefined}
            subtitle={formatStatus(sceneIndex, scene.minutes)}
            leading={<SceneImage bookId={chapter.bookId} scene={scene} variant="small" style={styles.thumbnail} />}
          />
        ))}
      </RowGroup>
    </Section>
  );
}

const styles = StyleSheet.create({ thumbnail: { width: 56, height: 44, borderRadius: radii.sm } });
