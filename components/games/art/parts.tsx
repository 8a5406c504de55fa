// Cut-paper parts for the games' drawings. `x` and `y` locate the middle of a part's base.
import type { PropsWithChildren, ReactElement } from 'react';
import { Circle, Ellipse, G, Path, Rect, Text } from 'react-native-svg';
import { emblemPaths } from '../../../build/app/emblemPaths';
import type { EmblemId } from '../../../constants/emblems';
import { gameColors } from '../../../constants/gameTheme';
import { colors, fonts, illuminationColors, memberColors } from '../../../constants/theme';
import { drawStar } from './shapes';

interface Placement {
  x: number;
  y: number;
  scale?: number;
  /** Degrees, clockwise. */
  angle?: number;
}

export function Placed({ x, y, scale = 1, angle = 0, children }: PropsWithChildren<Placement>): ReactElement {
  return <G transform={`translate(${x} ${y}) rotate(${angle}) scale(${scale})`}>{children}</G>;
}

export function Lettering({
  x = 0,
  y,
  size,
  color,
  text,
}: {
  x?: number;
  y: number;
  size: number;
  color: string;
  text: string;
}): ReactElement {
  return (
    <Text x={x} y={y} fontFamily={fonts.title} fontSize={size} fill={color} textAnchor="middle">
      {text}
    </Text>
  );
}

export function EmblemShape({
  id,
  x,
  y,
  size,
  color,
}: {
  id: EmblemId;
  x: number;
  y: number;
  size: number;
  color: string;
}): ReactElement {
  return (
    <Placed x={x - size / 2} y={y - size} scale={size / 512}>
      <Path d={emblemPaths[id]} fill={color} />
    </Placed>
  );
}

/** Stands for an unknown speaker. It is not a figure, because the speaker can be God. `y` locates its center. */
export function QuestionMedallion(placement: Placement): ReactElement {
  return (
    <Placed {...placement}>
      <Path d={drawStar(0, 0, 48, { pointCount: 16, innerRatio: 0.84 })} fill={colors.gold} />
      <Circle r={33} fill={colors.goldTint} />
      <Lettering y={18} size={52} color={memberColors.violet} text="?" />
    </Placed>
  );
}

export function Speaker({
  robeColor,
  headclothColor,
  hasBeard,
  ...placement
}: Placement & { robeColor: string; headclothColor: string; hasBeard?: boolean }): ReactElement {
  return (
    <Placed {...placement}>
      <Path d="M-38 0C-38-22-24-34 0-34S38-22 38 0Z" fill={robeColor} />
      <Path d="M-23-58C-23-92 23-92 23-58L28-22Q0-12-28-22Z" fill={headclothColor} />
      <Ellipse cy={-53} rx={16} ry={19} fill={gameColors.skin} />
      {hasBeard && <Path d="M-16-52Q-8-44 0-47Q8-44 16-52C18-20-18-20-16-52Z" fill={gameColors.hair} />}
      <Path d="M-21-66Q0-76 21-66" fill="none" stroke={colors.gold} strokeWidth={6} strokeLinecap="round" />
      <Circle cx={-6} cy={-56} r={2} fill={gameColors.hair} />
      <Circle cx={6} cy={-56} r={2} fill={gameColors.hair} />
      <Path
        d="M-5-44Q0-39 5-44"
        fill="none"
        stroke={hasBeard ? gameColors.clay : gameColors.hair}
        strokeWidth={1.8}
        strokeLinecap="round"
      />
    </Placed>
  );
}

export function Ark(placement: Placement): ReactElement {
  return (
    <Placed {...placement}>
      <Rect x={-14} y={-24} width={28} height={13} fill={gameColors.clayEdge} />
      <Path d="M-19-23L-11-31H11L19-23Z" fill={colors.accent} />
      <Path d="M-9-20h4v5h-4zM-2-20h4v5h-4zM5-20h4v5h-4z" fill={gameColors.hair} />
      <Path d="M-29-17Q0-9 29-17Q26 0 15 0H-15Q-26 0-29-17Z" fill={gameColors.timber} />
      <Path d="M-25-9Q0-3 25-9" fill="none" stroke={gameColors.hair} strokeWidth={0.7} opacity={0.5} />
    </Placed>
  );
}

export function Cloud({ color = colors.nightText, ...placement }: Placement & { color?: string }): ReactElement {
  return (
    <Placed {...placement}>
      <Path d="M-18 0A8 8 0 0 1-17-16A12 12 0 0 1 5-20A9 9 0 0 1 17-14A7 7 0 0 1 18 0Z" fill={color} />
    </Placed>
  );
}

/** One band of a rainbow of radius 100; `bandIndex` 0 is the outermost. */
export function RainbowBand({ bandIndex }: { bandIndex: number }): ReactElement {
  const radius = 96 - bandIndex * 8;
  return (
    <Path
      d={`M${-radius} 0A${radius} ${radius} 0 0 1 ${radius} 0`}
      fill="none"
      stroke={gameColors.rainbow[bandIndex]}
      strokeWidth={8.4}
    />
  );
}

export function Trophy(placement: Placement): ReactElement {
  const { darkGold } = illuminationColors;
  return (
    <Placed {...placement}>
      <Path
        d="M-30-88H-46C-46-64-36-56-20-54M30-88H46C46-64 36-56 20-54"
        fill="none"
        stroke={darkGold}
        strokeWidth={7}
        strokeLinejoin="round"
      />
      <Path d="M-6-40H6C6-24 10-18 18-14H-18C-10-18-6-24-6-40Z" fill={darkGold} />
      <Path d="M-33-96H33C33-54 20-36 0-36S-33-54-33-96Z" fill={colors.gold} />
      <Rect x={-37} y={-101} width={74} height={8} rx={4} fill={colors.goldTint} />
      <Rect x={-28} y={-15} width={56} height={15} rx={4} fill={colors.accent} />
      <Rect x={-13} y={-10} width={26} height={5} rx={2} fill={colors.gold} />
    </Placed>
  );
}
