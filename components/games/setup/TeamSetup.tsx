import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { QUIZ_TEAMS } from '../../../constants/gameTheme';
import { colors, getMemberColor, radii, sizes, spacing } from '../../../constants/theme';
import { useHasScreenPainted } from '../../../hooks/afterPaint';
import { useActiveFamily } from '../../../providers/FamilyContext';
import { assignToTeam, balanceTeams } from '../../../rules/games/teams';
import type { Member } from '../../../types/records';
import { AppText } from '../../ui/AppText';
import { Avatar } from '../../ui/Avatar';
import { Button } from '../../ui/Button';
import { RowGroup } from '../../ui/Card';
import { Emblem } from '../../ui/Emblem';
import { Icon } from '../../ui/Icon';
import { InlineError } from '../../ui/InlineError';
import { ChoicePill } from '../../ui/Pill';
import { Section } from '../../ui/Section';
import { Touchable, type TouchableProps } from '../../ui/Touchable';
import { SetupLayout, type SetupProps } from './SetupLayout';

const TEAM_COUNTS = [2, 3, 4];
/** The rows that fill a screen. A larger class gets the rest after the first paint. */
const INITIAL_MEMBER_COUNT = 10;

function TeamRadio({
  isChecked,
  color,
  ...touchableProps
}: TouchableProps & { isChecked: boolean; color: string }): ReactElement {
  return (
    <Touchable
      role="radio"
      aria-checked={isChecked}
      allowRepeat
      feedback="highlight"
      {...touchableProps}
      style={[styles.radio, isChecked && { backgroundColor: color }]}
    />
  );
}

interface MemberRowProps {
  member: Member;
  teams: readonly string[][];
  onAssign: (teamIndex: number | null) => void;
}

function MemberRow({ member, teams, onAssign }: MemberRowProps): ReactElement {
  const { t } = useTranslation('games');
  const { name } = member;
  const currentIndex = teams.findIndex((team) => team.includes(member.id));
  const isSittingOut = currentIndex === -1;
  return (
    <View style={styles.member}>
      <View style={styles.identity}>
        <Avatar member={member} size={36} />
        <View style={styles.name}>
          <AppText variant="strong">{name}</AppText>
          <AppText variant="caption">
            {isSittingOut ? t('setup.sittingOut') : t(`teamNames.${QUIZ_TEAMS[currentIndex].avatar}`)}
          </AppText>
        </View>
      </View>
      <View role="radiogroup" aria-label={name} style={styles.radios}>
        {QUIZ_TEAMS.slice(0, teams.length).map(({ avatar, color }, teamIndex) => (
          <TeamRadio
            key={avatar}
            aria-label={t('setup.joinTeam', { name, team: t(`teamNames.${avatar}`) })}
            isChecked={teamIndex === currentIndex}
            color={getMemberColor(color)}
            onPress={() => onAssign(teamIndex)}
          >
            <Emblem id={avatar} size={28} color={teamIndex === currentIndex ? colors.onAccent : colors.outline} />
          </TeamRadio>
        ))}
        <TeamRadio
          aria-label={t('setup.sitOut', { name })}
          isChecked={isSittingOut}
          color={colors.secondaryText}
          onPress={() => onAssign(null)}
        >
          <Icon name="remove" color={isSittingOut ? colors.onAccent : colors.outline} />
        </TeamRadio>
      </View>
    </View>
  );
}

export function TeamSetup({ gameType, teamLimit, previousTeams, onStart }: SetupProps): ReactElement {
  const { t } = useTranslation('games');
  const { members } = useActiveFamily();
  const teamCounts = TEAM_COUNTS.filter((count) => count <= Math.min(teamLimit, members.length));
  const [teams, setTeams] = useState(
    () =>
      previousTeams?.map((team) => team.filter((id) => members.some((member) => member.id === id))) ??
      balanceTeams(members, teamCounts[0] ?? 1, Math.random),
  );
  const renderedMembers = useHasScreenPainted() ? members : members.slice(0, INITIAL_MEMBER_COUNT);
  const hasEmptyTeam = teams.some((team) => team.length === 0);

  function rebalanceTeams(teamCount: number): void {
    const players = members.filter(({ id }) => teams.flat().includes(id));
    setTeams(balanceTeams(players, teamCount, Math.random));
  }

  return (
    <SetupLayout gameType={gameType} canStart={!hasEmptyTeam} onStart={() => onStart(teams)}>
      <Section
        title={t('setup.teams')}
        trailing={
          teams.length > 1 && (
            <Button
              variant="text"
              icon="shuffle"
              label={t('setup.balance')}
              onPress={() => rebalanceTeams(teams.length)}
            />
          )
        }
      >
        {teamCounts.length > 1 && (
          <View role="radiogroup" aria-label={t('setup.teams')} style={styles.counts}>
            {teamCounts.map((count) => (
              <ChoicePill
                key={count}
                label={t('setup.teamCount', { count })}
                isSelected={count === teams.length}
                onPress={() => count !== teams.length && rebalanceTeams(count)}
                style={styles.count}
              />
            ))}
          </View>
        )}
        {hasEmptyTeam && <InlineError message={t('setup.emptyTeam')} />}
        <RowGroup>
          {renderedMembers.map((member) => (
            <MemberRow
              key={member.id}
              member={member}
              teams={teams}
              onAssign={(teamIndex) => setTeams(assignToTeam(teams, member.id, teamIndex))}
            />
          ))}
        </RowGroup>
      </Section>
    </SetupLayout>
  );
}

const styles = StyleSheet.create({
  counts: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  count: { flexGrow: 1, paddingHorizontal: spacing.sm },
  member: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm, padding: spacing.sm },
  identity: { flexGrow: 1, flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  name: { flexShrink: 1, minWidth: 72 },
  radios: { flexDirection: 'row', borderRadius: radii.full, backgroundColor: colors.page },
  radio: {
    alignItems: 'center',
    justifyContent: 'center',
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    borderRadius: radii.full,
  },
});
