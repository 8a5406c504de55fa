// Each game's winning picture, laid out on a canvas of 320 by 220 and multiplied by `scale`.
import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Ellipse, Path } from 'react-native-svg';
import { gameColors } from '../../../constants/gameTheme';
import { colors, illuminationColors, memberColors, radii } from '../../../constants/theme';
import type { ResultLabel, TeamLabel } from '../../../hooks/useGameLabels';
import { sortBy } from '../../../rules/collections';
import { listFoundWords } from '../../../rules/games/word';
import type { Game, WordGame } from '../../../types/games';
import { Entrance } from '../../ui/motion';
import { GAME_ART_ASPECT_RATIO, GameArt } from '../art/GameArt';
import { Ark, Cloud, EmblemShape, Lettering, Placed, RainbowBand, Trophy } from '../art/parts';
import { drawSparkles, drawStar } from '../art/shapes';
import { TeamAvatars } from '../TeamAvatars';

export const VICTORY_CANVAS = { width: 320, height: 220 };

const STEP_DELAY_MS = 160;
const MAX_BRICK_COUNT = 6;
const BRICK_HEIGHT = 25;

interface PictureProps {
  avatars: TeamLabel['avatars'];
  scale: number;
}

/** Appears after `step` earlier steps. */
function Layer({ step, children }: PropsWithChildren<{ step: number }>): ReactElement {
  return (
    <Entrance effect="zoom" delayMs={step * STEP_DELAY_MS} style={StyleSheet.absoluteFill}>
      <Svg width="100%" height="100%" viewBox={`0 0 ${VICTORY_CANVAS.width} ${VICTORY_CANVAS.height}`}>
        {children}
      </Svg>
    </Entrance>
  );
}

function Winners({
  avatars,
  scale,
  step,
  bottom,
  size,
}: PictureProps & { step: number; bottom: number; size: number }): ReactElement {
  const avatarSize = size * (avatars.length > 2 ? 0.66 : 1) * scale;
  return (
    <Entrance
      effect="zoom"
      delayMs={step * STEP_DELAY_MS}
      style={[styles.winners, { top: bottom * scale - avatarSize }]}
    >
      <TeamAvatars avatars={avatars} size={avatarSize} />
    </Entrance>
  );
}

function TrophyPicture(props: PictureProps): ReactElement {
  return (
    <>
      <Layer step={0}>
        <Path d={drawStar(160, 110, 110, { pointCount: 16, innerRatio: 0.78 })} fill={gameColors.boardCell} />
      </Layer>
      <Layer step={3}>
        <Path d={drawSparkles(300, 200, 22, 9)} transform="translate(10 10)" fill={colors.goldTint} />
      </Layer>
      <Layer step={1}>
        <Trophy x={160} y={196} scale={1.65} />
      </Layer>
      <Winners {...props} step={2} bottom={108} size={54} />
    </>
  );
}

function BrickTowerPicture({ game, ...props }: PictureProps & { game: WordGame }): ReactElement {
  const words = sortBy(game.rounds.flatMap(listFoundWords), (word) => [-word.length]).slice(0, MAX_BRICK_COUNT);
  return (
    <>
      <Layer step={0}>
        <Path d={drawStar(160, 110, 108, { pointCount: 18, innerRatio: 0.82 })} fill={gameColors.dune} />
        <Circle cx={160} cy={110} r={78} fill={gameColors.sunset} />
        <EmblemShape id="palm" x={34} y={208} size={66} color={illuminationColors.leaf} />
        <EmblemShape id="camel" x={290} y={208} size={44} color={gameColors.clay} />
        <Ellipse cx={160} cy={208} rx={160} ry={12} fill={gameColors.clayEdge} />
      </Layer>
      {words.map((word, index) => {
        const halfWidth = 104 - index * 10;
        return (
          <Layer key={index} step={index + 1}>
            <Placed x={160} y={208 - index * BRICK_HEIGHT}>
              <Path
                d={`M${-halfWidth} 0v${-BRICK_HEIGHT}H${halfWidth}V0Z`}
                fill={gameColors.clay}
                stroke={gameColors.clayText}
                strokeWidth={1.5}
                strokeLinejoin="round"
              />
              <Lettering y={-7} size={16} color={gameColors.clayText} text={word} />
            </Placed>
          </Layer>
        );
      })}
      <Winners {...props} step={words.length + 1} bottom={207 - words.length * BRICK_HEIGHT} size={54} />
    </>
  );
}

const CHEERS = [
  { id: 'first', x: 56, y: 76, angle: -10, tailPath: 'M8 14L30 32L28 14Z' },
  { id: 'second', x: 262, y: 52, angle: 8, tailPath: 'M-8 14L-30 32L-28 14Z' },
  { id: 'third', x: 268, y: 112, angle: -5, tailPath: 'M-8 14L-30 32L-28 14Z' },
] as const;

function SpotlightPicture(props: PictureProps): ReactElement {
  const { t } = useTranslation('games');
  return (
    <>
      <Layer step={0}>
        <Path d="M146 4H174L254 190H66Z" fill={colors.gold} opacity={0.28} />
        <Ellipse cx={160} cy={6} rx={18} ry={6} fill={colors.goldTint} />
        <Path d="M66 190V204A94 15 0 0 0 254 204V190Z" fill={illuminationColors.velvetHighlight} />
        <Ellipse cx={160} cy={190} rx={94} ry={15} fill={colors.gold} />
      </Layer>
      <Winners {...props} step={1} bottom={192} size={74} />
      {CHEERS.map(({ id, tailPath, ...placement }, index) => (
        <Layer key={id} step={2 * index + 2}>
          <Placed {...placement}>
            <Path d="M-30-18H30A18 18 0 0 1 30 18H-30A18 18 0 0 1-30-18Z" fill={colors.scriptPage} />
            <Path d={tailPath} fill={colors.scriptPage} />
            <Lettering y={6} size={16} color={memberColors.violet} text={t(`victory.cheers.${id}`)} />
          </Placed>
        </Layer>
      ))}
    </>
  );
}

function RainbowPicture(props: PictureProps): ReactElement {
  return (
    <>
      {gameColors.rainbow.map((color, bandIndex) => (
        <Layer key={color} step={bandIndex + 1}>
          <Placed x={160} y={164} scale={1.45}>
            <RainbowBand bandIndex={bandIndex} />
          </Placed>
        </Layer>
      ))}
      <Layer step={0}>
        <Cloud x={44} y={186} scale={1.65} />
        <Cloud x={276} y={186} scale={1.65} />
        <Ark x={160} y={208} scale={2.3} />
        <Path
          d="M70 204q15 12 30 0q15 12 30 0q15 12 30 0q15 12 30 0q15 12 30 0q15 12 30 0"
          fill="none"
          stroke={gameColors.sea}
          strokeWidth={12}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
        <EmblemShape id="dove" x={286} y={56} size={44} color={colors.nightText} />
      </Layer>
      <Winners {...props} step={gameColors.rainbow.length + 1} bottom={138} size={54} />
    </>
  );
}

export function VictoryArt({ game, result, scale }: { game: Game; result: ResultLabel; scale: number }): ReactElement {
  const pictureProps = {
    scale,
    avatars: result.teams.filter(({ isWinner }) => isWinner).flatMap(({ avatars }) => avatars),
  };
  const size = { width: VICTORY_CANVAS.width * scale, height: VICTORY_CANVAS.height * scale };
  if (pictureProps.avatars.length === 0) {
    return <GameArt gameType={game.gameType} style={[styles.noWinner, { width: size.width }]} />;
  }
  return (
    <View aria-hidden style={size}>
      {game.gameType === 'jeopardy' && <TrophyPicture {...pictureProps} />}
      {game.gameType === 'word' && <BrickTowerPicture {...pictureProps} game={game} />}
      {game.gameType === 'whoSaid' && <SpotlightPicture {...pictureProps} />}
      {game.gameType === 'storyOrder' && <RainbowPicture {...pictureProps} />}
    </View>
  );
}

const styles = StyleSheet.create({
  noWinner: { aspectRatio: GAME_ART_ASPECT_RATIO, borderRadius: radii.lg },
  winners: { position: 'absolute', left: 0, right: 0, alignItems: 'center' },
});
