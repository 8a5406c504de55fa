import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { getCurrentRound } from '../../../rules/games/rounds';
import type { WordGame, WordPuzzle } from '../../../types/games';
import { useTvMetrics } from '../../tv/TvSurface';
import { TvText } from '../../tv/TvText';
import { GameTvFrame, type GameTvProps } from '../GameTvFrame';
import { ClayTile } from './ClayTile';
import { SunTimer } from './SunTimer';

interface WordTvProps extends GameTvProps<WordGame> {
  /** Null while the timer is stopped, when `title` is shown instead. */
  puzzle: WordPuzzle | null;
  title: string;
}

export function WordTv({ puzzle, title, ...props }: WordTvProps): ReactElement {
  const { scale } = useTvMetrics();
  return (
    <GameTvFrame {...props}>
      <SunTimer round={getCurrentRound(props.game)} scale={2.8 * scale} />
      <TvText variant="display" fontSize={76} align="center" numberOfLines={2}>
        {puzzle?.hint ?? title}
      </TvText>
      <View style={[styles.tiles, { gap: 16 * scale }]}>
        {[...(puzzle?.scramble ?? '')].map((letter, index) => (
          <ClayTile key={index} text={letter} height={160 * scale} />
        ))}
      </View>
    </GameTvFrame>
  );
}

const styles = StyleSheet.create({ tiles: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center' } });
