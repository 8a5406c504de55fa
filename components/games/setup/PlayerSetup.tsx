import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, getMemberColor, radii, sizes, spacing } from '../../../constants/theme';
import { useGameLayout } from '../../../hooks/useGameLayout';
import { useActiveFamily } from '../../../providers/FamilyContext';
import { createSoloTeams } from '../../../rules/games/teams';
import type { Member } from '../../../types/records';
import { AppText } from '../../ui/AppText';
import { Avatar } from '../../ui/Avatar';
import { Button } from '../../ui/Button';
import { Icon } from '../../ui/Icon';
import { InlineError } from '../../ui/InlineError';
import { ChoicePill } from '../../ui/Pill';
import { Section } from '../../ui/Section';
import { Touchable } from '../../ui/Touchable';
import { SetupLayout, type SetupProps } from './SetupLayout';

function PlayerCheckbox({
  member,
  isChecked,
  onToggle,
}: {
  member: Member;
  isChecked: boolean;
  onToggle: () => void;
}): ReactElement {
  const { isTablet } = useGameLayout();
  const color = isChecked ? getMemberColor(member.color) : colors.outline;
  return (
    <Touchable
      role="checkbox"
      aria-label={member.name}
      aria-checked={isChecked}
      allowRepeat
      feedback="highlight"
      onPress={onToggle}
      style={[styles.player, isTablet && styles.halfWidth, isChecked && { borderColor: color }]}
    >
      <Avatar member={member} />
      <AppText variant="strong" style={styles.name}>
        {member.name}
      </AppText>
      <Icon name={isChecked ? 'checkmark-circle' : 'ellipse-outline'} color={color} />
    </Touchable>
  );
}

/** Chooses who plays the word game, Who said it? or Story order, and whether they take turns. */
export function PlayerSetup({ gameType, teamLimit, previousTeams, onStart }: SetupProps): ReactElement {
  const { t } = useTranslation('games');
  const { members } = useActiveFamily();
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
        <View style={styles.options}>
          {members.map((member) => (
            <PlayerCheckbox
              key={member.id}
              member={member}
              isChecked={playerIds.includes(member.id)}
              onToggle={() => togglePlayer(member.id)}
            />
          ))}
        </View>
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
  player: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minWidth: '45%',
    maxWidth: '100%',
    minHeight: sizes.touchTarget,
    padding: spacing.sm,
    borderWidth: 2,
    borderColor: colors.hairline,
    borderRadius: radii.md,
    backgroundColor: colors.card,
  },
  halfWidth: { minWidth: '48.5%', flexGrow: 0 },
  name: { flexGrow: 1, flexShrink: 1, minWidth: 40 },
});
