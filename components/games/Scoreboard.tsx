import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { applyAlpha, colors, radii, sizes, spacing } from '../../constants/theme';
import type { TeamLabel } from '../../hooks/useGameLabels';
import { useGameLayout } from '../../hooks/useGameLayout';
import { computeScores } from '../../rules/games/catalog';
import type { Game } from '../../types/games';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { Entrance } from '../ui/motion';
import { TeamAvatars } from './TeamAvatars';

/** The screen width that a team needs to show its name beside its avatar and score. */
const MIN_NAMED_TEAM_WIDTH = 175;

interface ScoreboardProps {
  game: Game;
  teams: readonly TeamLabel[];
  activeTeamIndex: number | null;
}

export function Scoreboard({ game, teams, activeTeamIndex }: ScoreboardProps): ReactElement {
  const { t } = useTranslation('games');
  const { width, gutter, isTablet, isShort, isLargeText, pieceScale } = useGameLayout();
  const scores = computeScores(game);
  const hasRoomForNames = !isShort && width / teams.length >= MIN_NAMED_TEAM_WIDTH * (isLargeText ? 1.5 : 1);
  const namedTeamWidth = (Math.min(width, sizes.wideContentWidth) - 2 * gutter) / teams.length - spacing.sm;
  const isCrowded = !isTablet && !isShort && teams.length > 3;
  const avatarSize = isCrowded ? 24 : 30 * pieceScale;
  return (
    <View style={[styles.scoreboard, isCrowded && styles.crowdedScoreboard]}>
      {teams.map(({ name, avatars }, teamIndex) => {
        const isActive = teamIndex === activeTeamIndex && teams.length > 1;
        const score = scores[teamIndex];
        const color = isActive ? colors.ink : colors.nightText;
        return (
          <View
            key={teamIndex}
            accessible
            role="group"
            aria-label={t(isActive ? 'play.activeTeamScore' : 'play.teamScore', { name, score })}
            style={[
              styles.team,
              isCrowded && styles.crowdedTeam,
              isActive && styles.activeTeam,
              hasRoomForNames && { maxWidth: namedTeamWidth },
            ]}
          >
            <TeamAvatars avatars={avatars} size={avatarSize} isOnNight={!isActive} />
            {hasRoomForNames && avatars.length === 1 && (
              <AppText
                variant={isTablet ? 'strong' : 'label'}
                color={color}
                maxScale={1.4}
                numberOfLines={1}
                style={styles.name}
              >
                {name}
              </AppText>
            )}
            <Entrance key={score} effect="zoom">
              <AppText variant={isTablet ? 'title' : 'heading'} color={color} maxScale={1.4} testID="team-score">
                {score}
              </AppText>
            </Entrance>
            {isActive && (
              <View style={styles.pointer}>
                <Icon name="caret-down" size={18} color={colors.nightText} />
              </View>
            )}
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  scoreboard: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: spacing.sm },
  team: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    maxWidth: '100%',
    padding: spacing.xs,
    paddingRight: spacing.lg,
    borderRadius: radii.full,
    backgroundColor: applyAlpha(colors.nightText, 0.12),
  },
  crowdedScoreboard: { columnGap: spacing.xs },
  crowdedTeam: { gap: spacing.xs, paddingRight: spacing.sm },
  activeTeam: { backgroundColor: colors.nightText },
  name: { flexShrink: 1, minWidth: 0 },
  pointer: { position: 'absolute', left: 0, right: 0, bottom: -12, alignItems: 'center' },
});
