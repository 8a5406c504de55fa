import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { gameColors } from '../../../constants/gameTheme';
import { colors, radii } from '../../../constants/theme';
import { getCurrentRound } from '../../../rules/games/rounds';
import type { WordGame, WordPuzzle } from '../../../types/games';
import { useTvMetrics } from '../../tv/TvSurface';
import { TvText } from '../../tv/TvText';
import { GameTvFrame, type GameTvProps } from '../GameTvFrame';
import { TeamAvatars } from '../TeamAvatars';
import { AnswerSlots } from './AnswerSlots';
import { ClayTile, EmptySlot } from './ClayTile';
import type { IntermissionProps } from './Intermission';
import { SunTimer } from './SunTimer';

const TILE_SIZE = 128;

interface PuzzleTvProps extends GameTvProps<WordGame> {
  puzzle: WordPuzzle;
  placedText: string;
  placedIndexes: readonly number[];
}

export function PuzzleTv({ puzzle, placedText, placedIndexes, ...frameProps }: PuzzleTvProps): ReactElement {
  const { scale } = useTvMetrics();
  const round = getCurrentRound(frameProps.game);
  const letters = [...puzzle.scramble];
  const tileSize = TILE_SIZE * scale;
  return (
    <GameTvFrame {...frameProps}>
      <SunTimer round={round} scale={2.2 * scale} />
      <View style={[styles.clueCard, { gap: 16 * scale, padding: 32 * scale }]}>
        <TvText variant="display" fontSize={60} color={gameColors.clayText} align="center" numberOfLines={2}>
          {puzzle.hint}
        </TvText>
        <AnswerSlots text={placedText} hintCount={round.hintCount} slotCount={letters.length} slotSize={tileSize} />
      </View>
      <View style={[styles.tiles, { gap: 16 * scale }]}>
        {letters.map((letter, index) =>
          placedIndexes.includes(index) ? (
            <EmptySlot key={index} size={tileSize} />
          ) : (
            <ClayTile key={index} text={letter} height={tileSize} />
          ),
        )}
      </View>
    </GameTvFrame>
  );
}

export function IntermissionTv({
  intermission: { title, message, avatars, foundWords = [], missedWords = [] },
  ...frameProps
}: Omit<GameTvProps<WordGame>, 'prompt'> & { intermission: IntermissionProps }): ReactElement {
  const { t } = useTranslation('games');
  const { scale } = useTvMetrics();
  return (
    <GameTvFrame {...frameProps} prompt={message}>
      <SunTimer round={getCurrentRound(frameProps.game)} scale={2.2 * scale} />
      <TvText variant="display" fontSize={76} align="center" numberOfLines={2}>
        {title}
      </TvText>
      <View style={[styles.tiles, { gap: 16 * scale }]}>
        {avatars && <TeamAvatars avatars={avatars} size={180 * scale} isOnNight />}
        {foundWords.map((word, index) => (
          <ClayTile key={index} text={word} height={68 * scale} />
        ))}
      </View>
      {missedWords.length > 0 && (
        <TvText fontSize={32} align="center" numberOfLines={2}>
          {t('word.missed', { words: missedWords.join(', ') })}
        </TvText>
      )}
    </GameTvFrame>
  );
}

const styles = StyleSheet.create({
  clueCard: { borderRadius: radii.lg, backgroundColor: colors.scriptPage },
  tiles: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center' },
});
