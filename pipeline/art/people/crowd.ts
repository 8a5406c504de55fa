import type { Part, PartContext } from '../part';
import { applyTransform } from '../svg';
import { drawFigure, measureFigure } from './figure';
import { applyAge, FEELING_KEYWORDS, resolveFeeling } from './person';
import { type PoseName, POSES } from './poses';
import { createPicker, UNNAMED_LOOKS } from './unnamedLooks';

const MEMBERS_BY_KIND: Record<string, (keyof typeof UNNAMED_LOOKS)[]> = {
  families: ['man', 'woman', 'elder', 'woman'],
  men: ['man'],
  women: ['woman'],
  children: ['boy', 'girl'],
  elders: ['elder'],
  brothers: ['man', 'man', 'shepherd'],
  shepherds: ['shepherd'],
  priests: ['priest'],
  levites: ['levite'],
  soldiers: ['soldier'],
  egyptians: ['egyptian-man', 'egyptian-woman'],
  'egyptian-guards': ['egyptian-guard'],
  philistines: ['philistine'],
  assyrians: ['assyrian'],
  kings: ['king'],
  workers: ['servant', 'poor-man', 'maid'],
  travelers: ['stranger', 'woman', 'shepherd', 'merchant'],
};

/** Members take these poses in turn, so that a shared action does not look like a drill. */
const POSES_BY_ACTION: Record<string, PoseName[]> = {
  ...Object.fromEntries(Object.keys(POSES).map((name) => [name, [name as PoseName]])),
  speaking: ['speaking', 'standing', 'shrugging', 'thinking'],
  praising: ['praising', 'waving', 'looking-up'],
  dancing: ['dancing', 'praising'],
  carrying: ['carrying', 'walking', 'balancing'],
  working: ['working', 'carrying', 'gleaning'],
  arguing: ['refusing', 'shrugging', 'pointing', 'speaking'],
};

/** Members in each row, from the front row backwards. */
const ROW_COUNTS_BY_SIZE: Record<string, number[]> = {
  several: [3, 4],
  few: [1, 2],
  many: [5, 6, 7],
  ten: [5, 5],
  twelve: [3, 4, 5],
};

const MEMBER_SPACING = 128;
const FRONT_ROW_SCALE = 0.92;
const ROW_RISE = 34;

function getCrowdSize({ kind, size, action }: PartContext['options']): { width: number; height: number } {
  const rowCounts = ROW_COUNTS_BY_SIZE[size];
  const look = UNNAMED_LOOKS[MEMBERS_BY_KIND[kind][0]](createPicker(() => 0));
  const member = measureFigure(look, POSES[POSES_BY_ACTION[action][0]]);
  return {
    width: (Math.max(...rowCounts) - 1) * MEMBER_SPACING + member.width,
    height: member.height * FRONT_ROW_SCALE + (rowCounts.length - 1) * ROW_RISE,
  };
}

function drawCrowd({ options, color, heldItem, getRandom }: PartContext): string {
  const pickItem = createPicker(getRandom);
  const poseNames = POSES_BY_ACTION[options.action];
  const rowCounts = ROW_COUNTS_BY_SIZE[options.size];
  const rows = rowCounts.map((count, rowIndex) => {
    const members = MEMBERS_BY_KIND[options.kind === 'families' && rowIndex === 0 ? 'children' : options.kind];
    // Rows of equal length are staggered, so that each face shows between two others.
    const stagger = rowCounts[0] === rowCounts[1] ? rowIndex / 2 - 0.25 : 0;
    return Array.from({ length: count }, (_, index) => {
      const look = UNNAMED_LOOKS[members[index % members.length]](pickItem);
      const pose = POSES[poseNames[(index + rowIndex) % poseNames.length]];
      const figure = drawFigure({
        look: { ...applyAge(look, look.age), robeColor: color ?? look.robeColor },
        pose,
        feeling: resolveFeeling(options.feeling, pose),
        heldItem,
      });
      const x = (index - (count - 1) / 2 + stagger) * MEMBER_SPACING + (getRandom() - 0.5) * 14;
      return applyTransform({ x, y: -rowIndex * ROW_RISE, scale: FRONT_ROW_SCALE - getRandom() * 0.04 }, figure);
    });
  });
  return rows.flat().reverse().join('');
}

export const CROWD: Part = {
  ...getCrowdSize({ kind: 'families', size: 'several', action: 'standing' }),
  options: {
    kind: Object.keys(MEMBERS_BY_KIND),
    size: Object.keys(ROW_COUNTS_BY_SIZE),
    action: Object.keys(POSES_BY_ACTION),
    feeling: FEELING_KEYWORDS,
  },
  getSize: getCrowdSize,
  draw: drawCrowd,
};
