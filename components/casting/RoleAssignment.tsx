import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { spacing } from '../../constants/theme';
import { useCastEditor } from '../../hooks/useCastEditor';
import type { CastingChapter } from '../../hooks/useCastingChapter';
import { useActiveFamily } from '../../providers/FamilyContext';
import { createUnassignedSetup } from '../../rules/defaultCast';
import type { ChapterScene } from '../../types/library';
import type { Role } from '../../types/pack';
import { LeaveGuard } from '../family/LeaveGuard';
import { Button } from '../ui/Button';
import { Sheet } from '../ui/Sheet';
import { Attendance } from './Attendance';
import { CastingLayout } from './CastingLayout';
import { ChapterHero } from './ChapterHero';
import { PassageNotice } from './PassageNotice';
import { ReaderPickerSheet } from './ReaderPickerSheet';
import { ReadingOptions } from './ReadingOptions';
import { RoleList } from './RoleList';
import { SceneSheet } from './SceneSheet';
import { ShareSummary } from './ShareSummary';
import { StartActions } from './StartActions';

type CastingSheet = { kind: 'picker'; role: Role } | { kind: 'attendance' | 'scenes' };

export function RoleAssignment({ text, history }: CastingChapter): ReactElement {
  const { t } = useTranslation(['casting', 'common']);
  const { family, members } = useActiveFamily();
  const editor = useCastEditor(text, history, { setup: createUnassignedSetup(members, family), pinnedCast: null });
  const [sheet, setSheet] = useState<CastingSheet | null>(null);
  const closeSheet = (): void => setSheet(null);
  const sceneIndex = text.scenes.findIndex((scene) => scene.lastLineIndex >= editor.setup.options.startLineIndex);

  function selectScene(scene: ChapterScene): void {
    editor.updateOptions({ startLineIndex: scene.firstLineIndex });
    closeSheet();
  }

  const attendanceButton = (
    <Button
      variant="text"
      icon="people"
      label={t('attendance.open')}
      onPress={() => setSheet({ kind: 'attendance' })}
      style={styles.attendanceButton}
    />
  );
  return (
    <>
      <CastingLayout
        hero={<ChapterHero text={text} scene={text.scenes[sceneIndex] ?? null} />}
        cast={
          <>
            <PassageNotice editor={editor} />
            <ShareSummary editor={editor} action={attendanceButton} />
            <RoleList editor={editor} onSelect={(role) => setSheet({ kind: 'picker', role })} />
          </>
        }
        options={
          <ReadingOptions
            editor={editor}
            scenes={text.scenes}
            sceneIndex={sceneIndex}
            onOpenScenes={() => setSheet({ kind: 'scenes' })}
          />
        }
        actions={<StartActions text={text} editor={editor} />}
      />
      {sheet?.kind === 'picker' && <ReaderPickerSheet role={sheet.role} editor={editor} onClose={closeSheet} />}
      {sheet?.kind === 'scenes' && (
        <SceneSheet text={text} selectedIndex={sceneIndex} onSelect={selectScene} onClose={closeSheet} />
      )}
      <Sheet
        isOpen={sheet?.kind === 'attendance'}
        title={t('attendance.title')}
        subtitle={t('attendance.hint')}
        onClose={closeSheet}
      >
        <Attendance editor={editor} />
        <Button size="large" label={t('common:done')} onPress={closeSheet} />
      </Sheet>
      <LeaveGuard isEnabled={editor.setup.guests.length > 0} />
    </>
  );
}

const styles = StyleSheet.create({ attendanceButton: { paddingHorizontal: 0, marginVertical: -spacing.md } });
