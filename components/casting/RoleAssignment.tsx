import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/theme';
import { useCastEditor } from '../../hooks/useCastEditor';
import type { CastingChapter } from '../../hooks/useCastingChapter';
import { useLayout } from '../../hooks/useLayout';
import { useActiveFamily } from '../../providers/FamilyContext';
import { createUnassignedSetup } from '../../rules/defaultCast';
import { Screen } from '../ui/Screen';
import { TwoPane } from '../ui/TwoPane';
import { ChapterHero } from './ChapterHero';
import { PassageNotice } from './PassageNotice';
import { ReadingOptions } from './ReadingOptions';
import { RoleList } from './RoleList';
import { ShareSummary } from './ShareSummary';
import { StartActions } from './StartActions';

export function RoleAssignment({ text, history }: CastingChapter): ReactElement {
  const { family, members } = useActiveFamily();
  const { isTwoPane, isShort, width, height } = useLayout();
  const editor = useCastEditor(text, history, { setup: createUnassignedSetup(members, family), pinnedCast: null });

  const hero = <ChapterHero text={text} startLineIndex={editor.setup.options.startLineIndex} />;
  const options = <ReadingOptions text={text} editor={editor} />;
  const actions = <StartActions text={text} editor={editor} />;
  const cast = (
    <>
      <PassageNotice editor={editor} />
      <ShareSummary editor={editor} />
      <RoleList editor={editor} />
    </>
  );

  if (!isTwoPane || height > width) {
    return (
      <Screen footer={actions}>
        {hero}
        <TwoPane startFraction={0.58} start={cast} end={options} />
      </Screen>
    );
  }
  return (
    <Screen isScrollable={false}>
      <TwoPane
        style={[styles.fill, { paddingBottom: isShort ? spacing.sm : spacing.xl }]}
        startFraction={isShort ? 0.42 : 0.5}
        start={
          <ScrollView contentContainerStyle={styles.pane}>
            {hero}
            {options}
          </ScrollView>
        }
        end={
          <View style={styles.castPane}>
            <ScrollView contentContainerStyle={styles.pane}>{cast}</ScrollView>
            {actions}
          </View>
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  pane: { flexGrow: 1, gap: spacing.lg },
  castPane: { flex: 1, gap: spacing.sm },
});
