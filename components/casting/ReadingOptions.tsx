import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { CastEditor } from '../../hooks/useCastEditor';
import { useLayout } from '../../hooks/useLayout';
import { useActiveFamily } from '../../providers/FamilyContext';
import { useServices } from '../../providers/ServicesContext';
import type { CastingPreferences } from '../../types/casting';
import type { ChapterScene } from '../../types/library';
import { RowGroup } from '../ui/Card';
import type { IconName } from '../ui/Icon';
import { Row } from '../ui/Row';
import { Section } from '../ui/Section';
import { SwitchRow } from '../ui/SwitchRow';

interface ReadingOptionsProps {
  editor: CastEditor;
  scenes: ChapterScene[];
  sceneIndex: number;
  onOpenScenes: () => void;
}

export function ReadingOptions({ editor, scenes, sceneIndex, onOpenScenes }: ReadingOptionsProps): ReactElement {
  const { t } = useTranslation('casting');
  const { families } = useServices();
  const { family } = useActiveFamily();
  const { isLargeText } = useLayout();
  const { options } = editor.setup;
  const getRowIcon = (icon: IconName): IconName | undefined => (isLargeText ? undefined : icon);

  function describeScenes(): string {
    if (sceneIndex <= 0) return t('scenes.fromStart', { count: scenes.length });
    return t('scenes.fromScene', { number: sceneIndex + 1, title: scenes[sceneIndex].title });
  }

  function savePreferences(changes: Partial<CastingPreferences>): Promise<void> {
    editor.updateOptions(changes);
    return families.updateFamily(family.id, changes);
  }

  return (
    <Section title={t('options.title')}>
      <RowGroup>
        <Row
          icon={getRowIcon('film-outline')}
          title={t('scenes.title')}
          subtitle={describeScenes()}
          onPress={onOpenScenes}
        />
        <SwitchRow
          icon={getRowIcon('swap-horizontal')}
          title={t('options.sharing')}
          subtitle={t(options.shareLongParts ? 'options.sharingOn' : 'options.sharingOff')}
          value={options.shareLongParts}
          onValueChange={(shareLongParts) => savePreferences({ shareLongParts })}
        />
        <SwitchRow
          icon={getRowIcon('chatbox-ellipses-outline')}
          title={t('options.cues')}
          subtitle={t(options.speakCues ? 'options.cuesOff' : 'options.cuesOn')}
          value={!options.speakCues}
          onValueChange={(areCuesUnspoken) => savePreferences({ speakCues: !areCuesUnspoken })}
        />
      </RowGroup>
    </Section>
  );
}
