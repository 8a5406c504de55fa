import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { radii, spacing } from '../../../constants/theme';
import { useGameLayout } from '../../../hooks/useGameLayout';
import { useGameOverview, type GameOverview } from '../../../hooks/useGameQueries';
import { GAME_TYPES } from '../../../rules/games/catalog';
import type { GameType } from '../../../types/records';
import { Card } from '../../ui/Card';
import { Screen } from '../../ui/Screen';
import { Skeleton } from '../../ui/Skeleton';
import { ErrorMessage } from '../../ui/StatusMessage';
import { TitleBar } from '../../ui/TitleBar';
import { TwoPane } from '../../ui/TwoPane';
import { UnavailableMessage } from '../UnavailableMessage';
import { GameCard, HeroGameCard, type GameStatus } from './GameCard';
import { ResultList } from './ResultList';

const CARD_PANE_FRACTION = 0.62;

function getGameStatus({ availability, gamesInProgress }: GameOverview, gameType: GameType): GameStatus {
  if (gamesInProgress.some((game) => game.gameType === gameType)) return 'resume';
  return availability.teamLimits[gameType] > 0 ? 'play' : 'locked';
}

function Hub({ overview }: { overview: GameOverview }): ReactElement {
  const { isTwoPane, isWide, isShort, isLargeText } = useGameLayout();
  const [heroType, ...otherTypes] = GAME_TYPES;
  const isLocked = GAME_TYPES.every((gameType) => getGameStatus(overview, gameType) === 'locked');
  const areCardsInRow = isTwoPane && !isLargeText;
  // On a phone in landscape, a hero card would push the other games off the screen.
  const hasHero = !(isShort && areCardsInRow);
  const hasSidePane = isWide && hasHero;

  const lockedMessage = isLocked && (
    <Card style={styles.lockedMessage}>
      <UnavailableMessage availability={overview.availability} gameType={heroType} />
    </Card>
  );
  const cards = (
    <View style={styles.cards}>
      {hasHero && <HeroGameCard gameType={heroType} status={getGameStatus(overview, heroType)} />}
      <View style={[styles.cards, areCardsInRow && styles.row]}>
        {(hasHero ? otherTypes : GAME_TYPES).map((gameType) => (
          <GameCard
            key={gameType}
            gameType={gameType}
            status={getGameStatus(overview, gameType)}
            isInRow={areCardsInRow}
          />
        ))}
      </View>
    </View>
  );

  return (
    <TwoPane
      isStacked={!hasSidePane}
      startFraction={CARD_PANE_FRACTION}
      start={
        <>
          {!hasSidePane && lockedMessage}
          {cards}
        </>
      }
      end={
        <>
          {hasSidePane && lockedMessage}
          <ResultList members={overview.members} />
        </>
      }
    />
  );
}

function HubSkeleton(): ReactElement {
  const { isWide, isTablet } = useGameLayout();
  return (
    <TwoPane
      isStacked={!(isWide && isTablet)}
      startFraction={CARD_PANE_FRACTION}
      start={<Skeleton shape="card" height={isTablet ? 310 : 240} count={2} radius={radii.lg} />}
      end={<Skeleton shape="row" height={56} count={4} />}
    />
  );
}

export function GamesScreen(): ReactElement {
  const { t } = useTranslation(['games', 'common']);
  const { data: overview, hasError, reload } = useGameOverview({ isRefreshedByGames: true });
  return (
    <Screen hasTabBar>
      <TitleBar overline={t('hub.overline')} title={t('common:screens.games')} />
      {hasError && <ErrorMessage onRetry={reload} />}
      {!hasError && !overview && <HubSkeleton />}
      {overview && <Hub overview={overview} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  cards: { gap: spacing.md },
  row: { flexDirection: 'row' },
  lockedMessage: { paddingVertical: 0 },
});
