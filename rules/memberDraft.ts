import { AVATAR_IDS } from '../constants/emblems';
import { MEMBER_COLOR_IDS } from '../constants/theme';
import type { MemberInput } from '../types/records';

// The palette is in hue order. A stride that is coprime with its length keeps consecutive colors far apart.
const COLOR_STRIDE = 5;
const SUGGESTED_COLOR_IDS = MEMBER_COLOR_IDS.map(
  (_, index) => MEMBER_COLOR_IDS[((index + 1) * COLOR_STRIDE) % MEMBER_COLOR_IDS.length],
);

function findLeastUsed(options: readonly string[], usedValues: readonly string[]): string {
  const useCounts = options.map((option) => usedValues.filter((value) => value === option).length);
  return options[useCounts.indexOf(Math.min(...useCounts))];
}

/** A blank member, with the color and the avatar that `members` use least. */
export function createMemberDraft(members: readonly MemberInput[]): MemberInput {
  const usedColors = members.map(({ color }) => color);
  const usedAvatars = members.map(({ avatar }) => avatar);
  return {
    name: '',
    color: findLeastUsed(SUGGESTED_COLOR_IDS, usedColors),
    avatar: findLeastUsed(AVATAR_IDS, usedAvatars),
    level: 'confident',
  };
}
