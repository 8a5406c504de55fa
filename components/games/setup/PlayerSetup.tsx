import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../../constants/theme';
import { useHasScreenPainted } from '../../../hooks/afterPaint';
import { useActiveFamily } from '../../../providers/FamilyContext';
import { createSoloTeams } from '../../../rules/games/teams';
import { ReaderGrid } from '../../casting/ReaderGrid';
import { AppText } from '../../ui/AppText';
import { Button } from '../../ui/Button';
import { InlineError } from '../../ui/InlineError';
import { ChoicePill } from '../../ui/Pill';
import { Section } from '../../ui/Section';
import { SetupLayout, type SetupProps } from './SetupLayout';

/** About a screenful. A larger class gets the rest after the first paint. */
const INITIAL_MEMBER_COUNT = 16;

/** Chooses who plays the word game, Who said it? or Story order, and whether they take turns. */
export function PlayerSetup({ gameType, teamLimit, previousTeams, onStart }: SetupProps): ReactElement {
  const { t } = useTranslation('games');
  const { members } = useActiveFamily();
  const hasPainted = useHasScreenPainted();
  const memberIds = members.map(({ id }) => id);
  const [selectedIds, setSelectedIds] = useState(previousTeams?.flat() ?? memberIds);
  // A child who cannot read cannot take a turn at unscrambling alone.
  const [prefersTurns, setPrefersTurns] = useState(previousTeams ? previousTeams.length > 1 : gameType !== 'word');

  const players = members.filter(({ id }) => selectedIds.includes(id));
  const playerIds = players.map(({ id }) => id);
  const isEveryoneSelected = playerIds.length === members.length;
  const canTakeTurns = playerIds.length <= teamLimit;
  const isTakingTurns = prefersTurns && canTakeTurns;

  function togglePlayer(memberId: string): void {
    setSelectedIds((ids) => (ids.includes(memberId) ? ids.filter((id) => id !== memberId) : [...ids, memberId]));
  }

  return (
    <SetupLayout
      gameType={gameType}
      canStart={playerIds.length > 0}
      onStart={() => onStart(isTakingTurns ? createSoloTeams(players) : [playerIds])}
    >
      <Section
        title={t('setup.players')}
        trailing={
          <Button
            variant="text"
            label={t(isEveryoneSelected ? 'setup.selectNone' : 'setup.selectAll')}
            onPress={() => setSelectedIds(isEveryoneSelected ? [] : memberIds)}
          />
        }
      >
        {playerIds.length === 0 && <InlineError message={t('setup.noPlayers')} />}
        <ReaderGrid
          people={members}
          maxCount={hasPainted ? undefined : INITIAL_MEMBER_COUNT}
          getOptionProps={({ id }) => ({
            role: 'checkbox',
            isSelected: playerIds.includes(id),
            onPress: () => togglePlayer(id),
          })}
        />
      </Section>
      {playerIds.length > 1 && (
        <Section title={t('setup.mode')}>
          <View role="radiogroup" aria-label={t('setup.mode')} style={styles.options}>
            {canTakeTurns && (
              <ChoicePill label={t('setup.turns')} isSelected={isTakingTurns} onPress={() => setPrefersTurns(true)} />
            )}
            <ChoicePill
              label={t('setup.together')}
              isSelected={!isTakingTurns}
              onPress={() => setPrefersTurns(false)}
            />
          </View>
          {!canTakeTurns && <AppText variant="caption">{t('setup.turnLimit', { count: teamLimit })}</AppText>}
        </Section>
      )}
    </SetupLayout>
  );
}

const styles = StyleSheet.create({
  options: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
