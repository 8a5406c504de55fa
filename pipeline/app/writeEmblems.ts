import path from 'node:path';
import { icons as iconSet } from '@iconify-json/game-icons';
import { EMBLEM_ICON_NAMES } from '../../constants/emblems';
import { APP_BUILD_DIRECTORY } from '../paths';
import { writeFileIfChanged } from '../writeOutput';

function extractPathData(iconName: string): string {
  const matches = [...(iconSet.icons[iconName]?.body ?? '').matchAll(/ d="([^"]+)"/g)];
  if (matches.length !== 1)
    throw new Error(`Expected 1 path in game-icons icon "${iconName}", found ${matches.length}`);
  return matches[0][1];
}

/** Writes the SVG path data of the emblems that the app uses to `build/app/emblemPaths.ts`. */
export function writeEmblems(): void {
  const entries = Object.entries(EMBLEM_ICON_NAMES).map(([id, iconName]) => [id, extractPathData(iconName)]);
  writeFileIfChanged(
    path.join(APP_BUILD_DIRECTORY, 'emblemPaths.ts'),
    `// Generated from game-icons.net (CC BY 3.0).\nexport const emblemPaths = ${JSON.stringify(Object.fromEntries(entries), null, 2)};\n`,
  );
}
