import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { colors, radii } from '../../constants/theme';
import { useLayout } from '../../hooks/useLayout';
import { parseVerseRef } from '../../rules/verseRef';
import type { ChapterScene, ChapterText } from '../../types/library';
import { RowGroup } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { Row } from '../ui/Row';
import { SceneImage } from '../ui/SceneImage';
import { Sheet } from '../ui/Sheet';

interface SceneSheetProps {
  text: ChapterText;
  selectedIndex: number;
  onSelect: (scene: ChapterScene) => void;
  onClose: () => void;
}

/** Chooses the scene that the reading starts at. Mount it to open it. */
export function SceneSheet({ text, selectedIndex, onSelect, onClose }: SceneSheetProps): ReactElement {
  const { t } = useTranslation('casting');
  const { isLargeText, isTwoPane } = useLayout();
  const hasThumbnails = isTwoPane || !isLargeText;
  return (
    <Sheet isOpen title={t('scenes.title')} subtitle={t('scenes.hint')} onClose={onClose}>
      <RowGroup role="radiogroup" aria-label={t('scenes.title')}>
        {text.scenes.map((scene, index) => {
          const isSelected = index === selectedIndex;
          const verse = parseVerseRef(text.lines[scene.firstLineIndex].verseRef).firstVerse;
          return (
            <Row
              key={scene.id}
              role="radio"
              aria-checked={isSelected}
              aria-label={t('scenes.label', { number: index + 1, title: scene.title })}
              title={scene.title}
              subtitle={t('scenes.detail', { number: index + 1, verse, count: scene.minutes })}
              leading={
                hasThumbnails && (
                  <SceneImage bookId={text.bookId} scene={scene} variant="small" style={styles.thumbnail} />
                )
              }
              trailing={
                <Icon
                  name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
                  color={isSelected ? colors.ink : colors.outline}
                />
              }
              onPress={() => onSelect(scene)}
            />
          );
        })}
      </RowGroup>
    </Sheet>
  );
}

const styles = StyleSheet.create({ thumbnail: { width: 76, height: 60, borderRadius: radii.sm } });
