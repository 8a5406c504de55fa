import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { CastEditor } from '../../hooks/useCastEditor';
import { useLayout } from '../../hooks/useLayout';
import { useNameList } from '../../hooks/useNameList';
import { useActiveFamily } from '../../providers/FamilyContext';
import { useServices } from '../../providers/ServicesContext';
import type { CastingPreferences } from '../../types/casting';
import type { ChapterScene, ChapterText } from '../../types/library';
import { Button } from '../ui/Button';
import { RowGroup } from '../ui/Card';
import type { IconName } from '../ui/Icon';
import { Row } from '../ui/Row';
import { Section } from '../ui/Section';
import { Sheet } from '../ui/Sheet';
import { SwitchRow } from '../ui/SwitchRow';
import { Attendance } from './Attendance';
import { SceneSheet } from './SceneSheet';

export function ReadingOptions({ text, editor }: { text: ChapterText; editor: CastEditor }): ReactElement {
  const { t } = useTranslation(['casting', 'common']);
  const { families } = useServices();
  const { family, members } = useActiveFamily();
  const { isLargeText } = useLayout();
  const { formatNames } = useNameList();
  const [openSheet, setOpenSheet] = useState<'attendance' | 'scenes' | null>(null);
  const { memberIds, guests, options } = editor.setup;
  const sceneIndex = text.scenes.findIndex((scene) => scene.lastLineIndex >= options.startLineIndex);
  const closeSheet = (): void => setOpenSheet(null);
  const getRowIcon = (icon: IconName): IconName | undefined => (isLargeText ? undefined : icon);

  function describeAttendance(): string {
    const absentMembers = members.filter(({ id }) => !memberIds.includes(id));
    const summary =
      absentMembers.length === 0
        ? t('attendance.everyone')
        : t('attendance.away', { count: absentMembers.length, names: formatNames(absentMembers) });
    return guests.length === 0 ? summary : t('attendance.withGuests', { members: summary, names: formatNames(guests) });
  }

  function describeScenes(): string {
    if (sceneIndex <= 0) return t('scenes.fromStart', { count: text.scenes.length });
    return t('scenes.fromScene', { number: sceneIndex + 1, title: text.scenes[sceneIndex].title });
  }

  function selectScene(scene: ChapterScene): void {
    editor.updateOptions({ startLineIndex: scene.firstLineIndex });
    closeSheet();
  }

  function savePreferences(changes: Partial<CastingPreferences>): Promise<void> {
    editor.updateOptions(changes);
    return families.updateFamily(family.id, changes);
  }

  return (
    <Section title={t('options.title')}>
      <RowGroup>
        <Row
          icon={getRowIcon('people-outline')}
          title={t('attendance.title')}
          subtitle={describeAttendance()}
          onPress={() => setOpenSheet('attendance')}
        />
        <Row
          icon={getRowIcon('film-outline')}
          title={t('scenes.title')}
          subtitle={describeScenes()}
          onPress={() => setOpenSheet('scenes')}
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
      <Sheet
        isOpen={openSheet === 'attendance'}
        title={t('attendance.title')}
        subtitle={t('attendance.hint')}
        onClose={closeSheet}
      >
        <Attendance editor={editor} />
        <Button size="large" label={t('common:done')} onPress={closeSheet} />
      </Sheet>
      {openSheet === 'scenes' && (
        <SceneSheet text={text} selectedIndex={sceneIndex} onSelect={selectScene} onClose={closeSheet} />
      )}
    </Section>
  );
}
