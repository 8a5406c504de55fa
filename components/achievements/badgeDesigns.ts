// Badges are drawn in a 100 by 100 box.
import type { EmblemId } from '../../constants/emblems';
import type { MemberColorId } from '../../constants/theme';
import type { AchievementKind, AchievementRef } from '../../types/achievements';

export const BADGE_CENTER = { x: 50, y: 45 };

function formatPolarPoint(radius: number, turns: number): string {
  const angle = 2 * Math.PI * turns;
  return `${(BADGE_CENTER.x + radius * Math.sin(angle)).toFixed(1)} ${(BADGE_CENTER.y - radius * Math.cos(angle)).toFixed(1)}`;
}

export interface BadgeFrame {
  outline: string;
  /** One half of each point, which is shaded. */
  facets: string;
}

/** A star of `pointCount` points. The path command `L` gives sharp points, and `Q` round ones. */
function buildFrame(pointCount: number, innerRadius: number, outerRadius: number, command: 'L' | 'Q'): BadgeFrame {
  let outline = `M${formatPolarPoint(innerRadius, -0.5 / pointCount)}`;
  let facets = '';
  for (let index = 0; index < pointCount; index++) {
    const start = formatPolarPoint(innerRadius, (index - 0.5) / pointCount);
    const tip = formatPolarPoint(outerRadius, index / pointCount);
    const end = formatPolarPoint(innerRadius, (index + 0.5) / pointCount);
    outline += `${command}${tip} ${end}`;
    if (command === 'L') facets += `M${formatPolarPoint(0, 0)}L${tip} ${end}Z`;
    else if (index % 2 === 1) facets += `M${formatPolarPoint(0, 0)}L${start}Q${tip} ${end}Z`;
  }
  return { outline: `${outline}Z`, facets };
}

const ROSETTE = buildFrame(16, 36, 47, 'Q');
const SUNBURST = buildFrame(16, 34, 43, 'L');
const COMPASS = buildFrame(8, 33, 44, 'L');
const BLOSSOM = buildFrame(8, 34, 50, 'Q');

interface BadgeDesign {
  frame: BadgeFrame;
  emblem: EmblemId;
  color: MemberColorId;
}

const KIND_DESIGNS: Record<AchievementKind, BadgeDesign> = {
  firstChapter: { frame: ROSETTE, emblem: 'book', color: 'pomegranate' },
  streak7: { frame: SUNBURST, emblem: 'flame', color: 'terracotta' },
  streak30: { frame: SUNBURST, emblem: 'sun', color: 'violet' },
  allTreasures: { frame: COMPASS, emblem: 'chest', color: 'lapis' },
  bookFinished: { frame: ROSETTE, emblem: 'book', color: 'slate' },
  bookPlaces: { frame: COMPASS, emblem: 'camel', color: 'slate' },
  firstLine: { frame: BLOSSOM, emblem: 'sprout', color: 'cedar' },
  firstNarrator: { frame: BLOSSOM, emblem: 'scroll', color: 'teal' },
  lines100: { frame: BLOSSOM, emblem: 'harp', color: 'river' },
  lines1000: { frame: BLOSSOM, emblem: 'crown', color: 'fig' },
};

/** A book that is not listed keeps the design of the kind. */
const BOOK_DESIGNS: Partial<Record<string, { color: MemberColorId; finished: EmblemId; places: EmblemId }>> = {
  GEN: { color: 'cedar', finished: 'tree', places: 'camel' },
  EXO: { color: 'pomegranate', finished: 'flame', places: 'pyramid' },
  LEV: { color: 'violet', finished: 'lamb', places: 'dove' },
  NUM: { color: 'fig', finished: 'donkey', places: 'grapes' },
  DEU: { color: 'lapis', finished: 'eagle', places: 'bee' },
  JOS: { color: 'teal', finished: 'horn', places: 'palm' },
  JDG: { color: 'date', finished: 'lion', places: 'amphora' },
  RUT: { color: 'olive', finished: 'wheat', places: 'star' },
  TOB: { color: 'river', finished: 'fish', places: 'dog' },
};

export function getBadgeDesign({ kind, book }: AchievementRef): BadgeDesign {
  const bookDesign = book && BOOK_DESIGNS[book.bookId];
  if (!bookDesign) return KIND_DESIGNS[kind];
  const emblem = kind === 'bookFinished' ? bookDesign.finished : bookDesign.places;
  return { frame: KIND_DESIGNS[kind].frame, color: bookDesign.color, emblem };
}
