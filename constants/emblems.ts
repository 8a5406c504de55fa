// Emblem ids and their icon names in game-icons.net (CC BY 3.0). `Member.avatar` stores an id, so ids never change.
const AVATAR_ICON_NAMES = {
  dove: 'dove',
  lion: 'lion',
  olive: 'olive',
  camel: 'camel',
  lamb: 'sheep',
  fish: 'tropical-fish',
  donkey: 'donkey',
  eagle: 'eagle-head',
  whale: 'sperm-whale',
  deer: 'deer',
  bee: 'bee',
  dog: 'sitting-dog',
  palm: 'palm-tree',
  grapes: 'grapes',
  wheat: 'wheat',
  harp: 'lyre',
  crown: 'crown',
  star: 'round-star',
} as const;

export const EMBLEM_ICON_NAMES = {
  ...AVATAR_ICON_NAMES,
  amphora: 'amphora',
  book: 'open-book',
  chest: 'open-treasure-chest',
  flame: 'flame',
  horn: 'hunting-horn',
  pyramid: 'great-pyramid',
  scroll: 'scroll-unfurled',
  sprout: 'sprout',
  sun: 'sun',
  tree: 'fruit-tree',
} as const;

export type AvatarId = keyof typeof AVATAR_ICON_NAMES;
export type EmblemId = keyof typeof EMBLEM_ICON_NAMES;

export const AVATAR_IDS = Object.keys(AVATAR_ICON_NAMES) as AvatarId[];
