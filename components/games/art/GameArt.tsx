// Each drawing keeps its subject within x 0-240 and y 0-180, and its scenery reaches past both sides for wide cards.
import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import Svg, { Circle, Path, Rect } from 'react-native-svg';
import { gameColors, gameThemes } from '../../../constants/gameTheme';
import { colors, illuminationColors, memberColors } from '../../../constants/theme';
import type { GameType } from '../../../types/records';
import { Ark, Cloud, EmblemShape, Lettering, Placed, QuestionMedallion, RainbowBand, Speaker, Trophy } from './parts';
import { drawSparkles, drawStar } from './shapes';

/** The shape that shows a drawing's scenery without cutting any of it. */
export const GAME_ART_ASPECT_RATIO = 2.3;

const SPARKLES_PATH = drawSparkles(480, 130, 34, 4);

function Sky({ color, hasStars }: { color: string; hasStars?: boolean }): ReactElement {
  return (
    <Placed x={-120} y={0}>
      <Rect width={480} height={180} fill={color} />
      {hasStars && <Path d={SPARKLES_PATH} fill={colors.goldTint} opacity={0.7} />}
    </Placed>
  );
}

function QuizDrawing(): ReactElement {
  return (
    <>
      <Sky color={colors.lapis} hasStars />
      <Path
        d={drawStar(120, 96, 330, { pointCount: 14, innerRatio: 0.28 })}
        fill={gameColors.boardCell}
        opacity={0.45}
      />
      <Path d="M-120 150Q-30 128 60 156T360 140V180H-120Z" fill={colors.night} />
      <Path
        d="M62 140L54 176M178 140L186 176"
        stroke={illuminationColors.darkGold}
        strokeWidth={6}
        strokeLinecap="round"
      />
      <Rect
        x={32}
        y={22}
        width={176}
        height={126}
        rx={14}
        fill={colors.night}
        stroke={illuminationColors.darkGold}
        strokeWidth={10}
      />
      <Rect
        x={32}
        y={22}
        width={176}
        height={126}
        rx={14}
        fill="none"
        stroke={colors.nightText}
        strokeWidth={5}
        strokeLinecap="round"
        strokeDasharray="0.1 14.4"
      />
      {[0, 1, 2].flatMap((row) =>
        [0, 1, 2].map((column) => (
          <Placed key={`${row} ${column}`} x={68 + column * 52} y={49 + row * 36}>
            <Rect x={-24} y={-16} width={48} height={32} rx={6} fill={gameColors.boardCell} />
            <Lettering y={6} size={17} color={colors.gold} text={`${(row + 1) * 100}`} />
          </Placed>
        )),
      )}
      <Placed x={120} y={85} angle={-7}>
        <Rect x={-31} y={-23} width={62} height={46} rx={9} fill={colors.gold} />
        <Lettering y={13} size={38} color={colors.night} text="?" />
      </Placed>
      <Trophy x={256} y={166} scale={0.68} angle={5} />
      <Circle cx={-8} cy={92} r={24} fill={memberColors.river} />
      <EmblemShape id="dove" x={-8} y={107} size={30} color={colors.onAccent} />
      <Circle cx={-24} cy={136} r={28} fill={memberColors.pomegranate} />
      <EmblemShape id="lion" x={-24} y={154} size={36} color={colors.onAccent} />
    </>
  );
}

const TILES = [
  { letter: 'N', x: 39, y: 116, angle: -9 },
  { letter: 'O', x: 93, y: 122, angle: 4 },
  { letter: 'A', x: 146, y: 82, angle: -13 },
  { letter: 'H', x: 201, y: 120, angle: 8 },
];

function WordDrawing(): ReactElement {
  return (
    <>
      <Sky color={gameColors.sunset} />
      <Path d={drawStar(74, 56, 46, { pointCount: 14, innerRatio: 0.74 })} fill={gameColors.clay} opacity={0.55} />
      <Circle cx={74} cy={56} r={26} fill={colors.nightText} />
      <Path d="M168 100L212 46L256 100ZM236 100L268 62L300 100Z" fill={colors.ember} opacity={0.6} />
      <Path d="M-120 104Q-20 70 90 98T360 84V180H-120Z" fill={gameColors.dune} />
      <Path d="M-120 130Q0 158 130 130T360 138V180H-120Z" fill={memberColors.terracotta} />
      <EmblemShape id="palm" x={-42} y={146} size={86} color={gameColors.clayText} />
      <EmblemShape id="camel" x={272} y={140} size={56} color={gameColors.clayText} />
      <Rect
        x={125}
        y={112}
        width={44}
        height={40}
        rx={8}
        fill="none"
        stroke={gameColors.clay}
        strokeWidth={2}
        strokeDasharray="5 5"
      />
      {TILES.map(({ letter, ...placement }) => (
        <Placed key={letter} {...placement}>
          <Rect x={-24} y={-20} width={48} height={50} rx={9} fill={gameColors.clayText} />
          <Rect x={-24} y={-24} width={48} height={48} rx={9} fill={colors.nightText} />
          <Lettering y={11} size={32} color={gameColors.clayText} text={letter} />
        </Placed>
      ))}
    </>
  );
}

function QuotationDrawing(): ReactElement {
  return (
    <>
      <Sky color={gameThemes.whoSaid.sky[1]} hasStars />
      <Circle cx={120} cy={150} r={118} fill={memberColors.violet} opacity={0.55} />
      <Speaker x={-46} y={188} scale={0.9} robeColor={memberColors.ochre} headclothColor={gameColors.sea} />
      <Speaker x={286} y={188} scale={0.9} robeColor={memberColors.cedar} headclothColor={gameColors.dune} hasBeard />
      <Speaker x={36} y={186} angle={5} robeColor={memberColors.river} headclothColor={colors.nightText} hasBeard />
      <Speaker x={204} y={186} angle={-5} robeColor={memberColors.teal} headclothColor={illuminationColors.vermilion} />
      <QuestionMedallion x={120} y={126} />
      <Path d="M88 14H152A22 22 0 0 1 152 58H132L116 74L114 58H88A22 22 0 0 1 88 14Z" fill={colors.scriptPage} />
      {[100, 120, 140].map((x) => (
        <Circle key={x} cx={x} cy={36} r={6} fill={memberColors.violet} />
      ))}
    </>
  );
}

function PeggedPicture({
  number,
  x,
  y,
  angle,
  skyColor,
  children,
}: PropsWithChildren<{ number: number; x: number; y: number; angle: number; skyColor: string }>): ReactElement {
  return (
    <Placed x={x} y={y} angle={angle}>
      <Rect x={-35} width={70} height={84} rx={7} fill={colors.scriptPage} />
      <Rect x={-30} y={5} width={60} height={64} rx={3} fill={skyColor} />
      {children}
      <Rect x={-3} y={-9} width={6} height={17} rx={2} fill={gameColors.clayEdge} />
      <Circle cy={82} r={13} fill={colors.gold} />
      <Lettering y={88} size={18} color={colors.night} text={`${number}`} />
    </Placed>
  );
}

function StoryDrawing(): ReactElement {
  const hill = <Path d="M-30 58Q0 46 30 58V69H-30Z" fill={illuminationColors.leaf} />;
  return (
    <>
      <Sky color={memberColors.teal} />
      <Cloud x={-44} y={84} scale={1.3} />
      <Cloud x={282} y={100} />
      <Path d="M-120 140Q-30 108 70 146T360 126V180H-120Z" fill={illuminationColors.leaf} />
      <Path d="M-120 170Q40 146 160 166T360 156V180H-120Z" fill={memberColors.cedar} />
      <Path d="M-120 0Q120 80 360 0" fill="none" stroke={gameColors.clay} strokeWidth={2} />
      <PeggedPicture number={1} x={47} y={38} angle={5} skyColor={gameColors.clay}>
        <Circle cx={17} cy={17} r={7} fill={gameColors.sunset} />
        {hill}
        <Ark x={0} y={57} scale={0.85} />
      </PeggedPicture>
      <PeggedPicture number={2} x={120} y={43} angle={0} skyColor={colors.lapis}>
        <Cloud x={-8} y={27} scale={0.65} color={colors.nightSecondaryText} />
        <Path
          d="M-22 31l-2 6M14 16l-2 6M23 22l-2 6M-13 30l-1 4"
          stroke={gameColors.daylight}
          strokeWidth={1.5}
          strokeLinecap="round"
        />
        <Ark x={3} y={57} scale={0.72} angle={-10} />
        <Path d="M-30 54q7.5 7 15 0q7.5 7 15 0q7.5 7 15 0q7.5 7 15 0V69H-30Z" fill={gameColors.sea} />
      </PeggedPicture>
      <PeggedPicture number={3} x={193} y={38} angle={-5} skyColor={gameColors.daylight}>
        <Placed x={0} y={57} scale={0.29}>
          {gameColors.rainbow.map((color, bandIndex) => (
            <RainbowBand key={color} bandIndex={bandIndex} />
          ))}
        </Placed>
        <EmblemShape id="dove" x={16} y={28} size={19} color={colors.onAccent} />
        {hill}
      </PeggedPicture>
    </>
  );
}

const DRAWINGS: Record<GameType, ReactElement> = {
  jeopardy: <QuizDrawing />,
  word: <WordDrawing />,
  whoSaid: <QuotationDrawing />,
  storyOrder: <StoryDrawing />,
};

export function GameArt({ gameType, style }: { gameType: GameType; style: StyleProp<ViewStyle> }): ReactElement {
  return (
    <View aria-hidden style={[styles.frame, style]}>
      <Svg
        width="100%"
        height="100%"
        viewBox="-120 0 480 180"
        preserveAspectRatio="xMidYMid slice"
        style={StyleSheet.absoluteFill}
      >
        {DRAWINGS[gameType]}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({ frame: { overflow: 'hidden', pointerEvents: 'none' } });
