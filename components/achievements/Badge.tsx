import type { ReactElement } from 'react';
import Svg, { Circle, Path } from 'react-native-svg';
import { emblemPaths } from '../../build/app/emblemPaths';
import { applyAlpha, colors, illuminationColors, memberColors } from '../../constants/theme';
import type { AchievementRef } from '../../types/achievements';
import { BADGE_CENTER, getBadgeDesign } from './badgeDesigns';

const RIBBONS_PATH = 'M30 62L17 93L29 90L36 100L49 68ZM70 62L83 93L71 90L64 100L51 68Z';
const EMBLEM_SIZE = 38;
const EMBLEM_TRANSFORM = `translate(${BADGE_CENTER.x - EMBLEM_SIZE / 2} ${BADGE_CENTER.y - EMBLEM_SIZE / 2}) scale(${EMBLEM_SIZE / 512})`;

const UNLOCKED_PALETTE = {
  metal: colors.gold,
  shade: applyAlpha(illuminationColors.darkGold, 0.5),
  emblem: colors.nightText,
};
const LOCKED_PALETTE = { metal: colors.hairline, shade: applyAlpha(colors.outline, 0.16), emblem: colors.outline };

interface BadgeProps {
  achievement: AchievementRef;
  size: number;
  isLocked?: boolean;
}

/** Decorative: the achievement's title must be beside it. */
export function Badge({ achievement, size, isLocked }: BadgeProps): ReactElement {
  const { frame, emblem, color } = getBadgeDesign(achievement);
  const palette = isLocked ? LOCKED_PALETTE : UNLOCKED_PALETTE;
  const discColor = isLocked ? colors.track : memberColors[color];
  return (
    <Svg width={size} height={size} viewBox="0 0 100 100" aria-hidden>
      <Path d={RIBBONS_PATH} fill={discColor} />
      <Path d={frame.outline} fill={palette.metal} />
      <Path d={frame.facets} fill={palette.shade} />
      <Circle
        cx={BADGE_CENTER.x}
        cy={BADGE_CENTER.y}
        r={29}
        fill={discColor}
        stroke={colors.nightText}
        strokeWidth={2.5}
      />
      <Path d={emblemPaths[emblem]} fill={palette.emblem} transform={EMBLEM_TRANSFORM} />
    </Svg>
  );
}
