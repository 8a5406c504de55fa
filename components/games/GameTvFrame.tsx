import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { applyAlpha, colors, radii } from '../../constants/theme';
import type { TeamLabel } from '../../hooks/useGameLabels';
import { computeScores } from '../../rules/games/catalog';
import type { Game } from '../../types/games';
import { IlluminatedFrame } from '../stage/IlluminatedFrame';
import { useTvMetrics } from '../tv/TvSurface';
import { TvText } from '../tv/TvText';
import { GameBackdrop } from './art/GameBackdrop';
import { TeamAvatars } from './TeamAvatars';

export interface GameTvProps<State extends Game = Game> {
  game: State;
  teams: readonly TeamLabel[];
  activeTeamIndex: number | null;
  prompt: string;
}

function TvScoreboard({ game, teams, activeTeamIndex }: GameTvProps): ReactElement {
  const { scale } = useTvMetrics();
  const scores = computeScores(game);
  // An equal limit, so that a long name does not truncate a short one.
  const maxWidth = `${94 / teams.length}%` as const;
  const teamStyle = { maxWidth, gap: 12 * scale, padding: 8 * scale, paddingRight: 26 * scale };
  return (
    <View style={[styles.scoreboard, { gap: 16 * scale }]}>
      {teams.map(({ name, avatars }, teamIndex) => {
        const isActive = teamIndex === activeTeamIndex;
        const color = isActive ? colors.ink : colors.nightText;
        return (
          <View key={teamIndex} style={[styles.team, teamStyle, isActive && styles.activeTeam]}>
            <TeamAvatars avatars={avatars} size={64 * scale} />
            <TvText variant="strong" fontSize={28} color={color} numberOfLines={1} style={styles.name}>
              {name}
            </TvText>
            <TvText variant="display" fontSize={44} color={color} testID="team-score" style={styles.score}>
              {scores[teamIndex]}
            </TvText>
          </View>
        );
      })}
    </View>
  );
}

/** What the audience sees of any game: `children` above the prompt and the scores. */
export function GameTvFrame({ children, ...props }: PropsWithChildren<GameTvProps>): ReactElement {
  const { scale, frameThickness, paddingHorizontal, paddingVertical } = useTvMetrics();
  return (
    <IlluminatedFrame thickness={frameThickness} backgroundColor={colors.night}>
      <View style={[styles.fill, { gap: 16 * scale, paddingHorizontal, paddingVertical }]}>
        <GameBackdrop gameType={props.game.gameType} />
        <View style={[styles.fill, styles.main, { gap: 28 * scale }]}>{children}</View>
        <TvText variant="heading" fontSize={40} align="center" numberOfLines={1}>
          {props.prompt}
        </TvText>
        <TvScoreboard {...props} />
      </View>
    </IlluminatedFrame>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  main: { justifyContent: 'center' },
  scoreboard: { flexDirection: 'row', justifyContent: 'center' },
  team: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radii.full,
    backgroundColor: applyAlpha(colors.nightText, 0.12),
  },
  activeTeam: { backgroundColor: colors.nightText },
  name: { flexShrink: 1 },
  score: { flexShrink: 0 },
});
