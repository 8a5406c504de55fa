// Each export is one i18next namespace.
export { casting } from './casting';
export { common } from './common';
export { curtain } from './curtain';
export { family } from './family';
export { games } from './games';
export { home } from './home';
export { library } from './library';
export { map } from './map';
export { stage } from './stage';
export { treasures } from './treasures';
export { tv } from './tv';
export { achievements } from './achievements';
export { backup } from './backup';
export { leaderboard } from './leaderboard';
export { settings } from './settings';
