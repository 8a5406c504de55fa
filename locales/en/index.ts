// Each export is one i18next namespace.
export { casting } from './casting';
export { common } from './common';
export { family } from './family';
export { home } from './home';
export { library } from './library';
export { treasures } from './treasures';
export { tv } from './tv';
export { map } from './map';
