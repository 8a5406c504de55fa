import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { illuminationColors, spacing } from '../../constants/theme';
import type { ResultLabel } from '../../hooks/useGameLabels';
import { useNameList } from '../../hooks/useNameList';
import type { GameType } from '../../types/records';
import { AppText } from '../ui/AppText';
import { Avatar } from '../ui/Avatar';
import { Icon } from '../ui/Icon';
import { IconBadge } from '../ui/IconBadge';

interface StandingsProps {
  gameType: GameType;
  teams: ResultLabel['teams'];
  isCompact?: boolean;
}

export function Standings({ gameType, teams, isCompact }: StandingsProps): ReactElement {
  const { t } = useTranslation('games');
  const { formatList } = useNameList();
  const avatarSize = isCompact ? 26 : 40;
  return (
    <View style={{ gap: isCompact ? spacing.xs : spacing.md }}>
      {teams.map(({ name, members, avatars, score, isWinner }, index) => {
        const names = formatList(members.map((member) => member.name));
        const label = gameType === 'jeopardy' ? t('hub.teamWithMembers', { team: name, names }) : names;
        const scoreLabel = t(gameType === 'storyOrder' ? 'scores.stars' : 'scores.points', { count: score });
        return (
          <View
            key={index}
            accessible
            role="group"
            aria-label={t('play.teamScore', { name: label, score: scoreLabel })}
            style={styles.team}
          >
            {avatars.length === 1 ? (
              <Avatar member={avatars[0]} size={avatarSize} />
            ) : (
              <IconBadge icon="people" size={avatarSize} />
            )}
            <AppText
              variant={isCompact ? 'caption' : 'strong'}
              maxScale={isCompact ? undefined : 1.5}
              style={styles.name}
            >
              {label}
            </AppText>
            {isWinner && <Icon name="trophy" size={isCompact ? 15 : 20} color={illuminationColors.darkGold} />}
            <AppText variant={isCompact ? 'label' : 'title'}>{score}</AppText>
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  team: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  name: { flex: 1, minWidth: 0 },
});
