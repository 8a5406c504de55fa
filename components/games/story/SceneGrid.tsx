import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../../constants/theme';
import { useMeasuredSize } from '../../../hooks/useMeasuredSize';
import { fitCardGrid } from '../../../rules/games/cardGrid';
import { isStoryComplete, sortCards } from '../../../rules/games/story';
import type { StoryCard, StoryRound } from '../../../types/games';

const CARD_GAP = spacing.md;

/** Fills the free space with the round's cards: shuffled, and then in order once the story is complete. */
export function SceneGrid({
  round,
  renderCard,
}: {
  round: StoryRound;
  renderCard: (card: StoryCard) => ReactElement;
}): ReactElement {
  const [area, handleLayout] = useMeasuredSize();
  const grid = area && fitCardGrid(area, round.cards.length, CARD_GAP);
  const cards = isStoryComplete(round) ? sortCards(round) : round.cards;
  return (
    <View style={styles.area} onLayout={handleLayout}>
      {grid && (
        <View style={[styles.cards, { width: grid.rowWidth }]}>
          {cards.map((card) => (
            <View key={card.key} style={grid.cardSize}>
              {renderCard(card)}
            </View>
          ))}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  area: { flexGrow: 1, minHeight: 260, alignItems: 'center', justifyContent: 'center' },
  // Absolute, so that the cards do not affect the area that sizes them.
  cards: {
    position: 'absolute',
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    gap: CARD_GAP,
  },
});
