import { type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, radii, sizes, spacing } from '../../../constants/theme';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { useAudienceView } from '../../../hooks/useAudienceView';
import type { ResultLabel } from '../../../hooks/useGameLabels';
import { useGameLayout } from '../../../hooks/useGameLayout';
import { useNameList } from '../../../hooks/useNameList';
import { POINTS_PER_QUIZ_WIN } from '../../../rules/points';
import { useTvMetrics } from '../../tv/TvSurface';
import { TvText } from '../../tv/TvText';
import { AppText } from '../../ui/AppText';
import { Card } from '../../ui/Card';
import { GameButton } from '../GameButton';
import { GameFrame, returnToHub } from '../GameFrame';
import { GameTvFrame, type GameTvProps } from '../GameTvFrame';
import { Prompt } from '../Prompt';
import { Standings } from '../Standings';
import { Confetti } from './Confetti';
import { VICTORY_CANVAS, VictoryArt } from './VictoryArt';

interface VictoryProps extends Pick<GameTvProps, 'game' | 'teams'> {
  result: ResultLabel;
}

function VictoryTv({ game, teams, result, award }: VictoryProps & { award: string | null }): ReactElement {
  const { scale } = useTvMetrics();
  return (
    <GameTvFrame game={game} teams={teams} activeTeamIndex={null} prompt={award ?? ''}>
      <View style={styles.panes}>
        <VictoryArt game={game} result={result} scale={2.5 * scale} />
        <TvText variant="display" fontSize={80} align="center" numberOfLines={2} role="heading">
          {result.headline}
        </TvText>
      </View>
    </GameTvFrame>
  );
}

export function VictoryScreen({
  game,
  teams,
  result,
  onPlayAgain,
}: VictoryProps & { onPlayAgain: () => void }): ReactElement {
  const { t } = useTranslation(['games', 'common']);
  const { formatNames } = useNameList();
  const { width, height, gutter, isWide, isShort, pieceScale } = useGameLayout();
  const winners = result.teams.filter(({ isWinner }) => isWinner).flatMap(({ members }) => members);
  const artScale = Math.min(
    ((isWide ? Math.min(width, sizes.wideContentWidth) / 2 : width) - 2 * gutter) / VICTORY_CANVAS.width,
    (height * (isWide ? 0.6 : 0.32)) / VICTORY_CANVAS.height,
  );
  const hasAward = game.gameType === 'jeopardy' && winners.length > 0;
  const award = hasAward ? t('victory.award', { points: POINTS_PER_QUIZ_WIN, names: formatNames(winners) }) : null;
  useAnnouncement(result.headline);
  useAudienceView(<VictoryTv game={game} teams={teams} result={result} award={award} />);

  return (
    <>
      <GameFrame
        gameType={game.gameType}
        phaseKey="victory"
        actions={
          <>
            <GameButton tone="quiet" label={t('common:done')} onPress={returnToHub} />
            <GameButton icon="refresh" label={t('victory.again')} onPress={onPlayAgain} />
          </>
        }
      >
        <View
          testID="victory"
          style={[styles.panes, { gap: gutter }, isWide && styles.row, isShort && styles.topAligned]}
        >
          <VictoryArt game={game} result={result} scale={artScale} />
          <View style={[styles.summary, isWide && styles.sideSummary]}>
            <AppText
              variant="display"
              color={colors.nightText}
              align="center"
              role="heading"
              aria-level={2}
              style={{ fontSize: 30 * pieceScale }}
            >
              {result.headline}
            </AppText>
            {award && <Prompt color={colors.gold} text={award} />}
            <Card style={styles.standings}>
              <Standings gameType={game.gameType} teams={result.teams} />
            </Card>
          </View>
        </View>
      </GameFrame>
      {winners.length > 0 && <Confetti pieceCount={56} durationMs={2600} />}
    </>
  );
}

const styles = StyleSheet.create({
  panes: { flexGrow: 1, alignItems: 'center', justifyContent: 'center' },
  row: { flexDirection: 'row' },
  topAligned: { alignItems: 'flex-start' },
  summary: { gap: spacing.md, width: '100%', maxWidth: sizes.narrowContentWidth },
  sideSummary: { flex: 1, maxWidth: sizes.sheetWidth },
  standings: { borderRadius: radii.lg, backgroundColor: colors.scriptPage },
});
