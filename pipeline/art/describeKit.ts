import { FLAGS, HOURS, NAMED_COLORS, PROPERTIES, ROWS, SHOTS, WEATHERS } from './composer/vocabulary';
import type { Part, PartTable } from './part';
import { PART_TABLES } from './partRegistry';
import { SETTINGS } from './settings';

/** An option that at least this many parts of a table share is printed once, below them. */
const MIN_SHARED_OPTION_COUNT = 6;

const formatOption = (name: string, values: readonly string[]): string => `${name}: ${[...values].sort().join(' ')}`;

const listOptions = (part: Part): [string, readonly string[]][] => Object.entries(part.options ?? {});

function describeTable(tableName: string, table: PartTable): string[] {
  const options = Object.values(table).flatMap((part) =>
    listOptions(part).map(([name, values]) => formatOption(name, values)),
  );
  const isShared = (option: string): boolean =>
    options.filter((other) => other === option).length >= MIN_SHARED_OPTION_COUNT;
  const namesBySharedOptions = new Map<string, string[]>();
  for (const [partName, part] of Object.entries(table)) {
    let sharedOptions = '';
    let label = partName;
    for (const [name, values] of listOptions(part)) {
      if (isShared(formatOption(name, values))) sharedOptions += `\n    ${formatOption(name, values)}`;
      else label += `[${values.join('|')}]`;
    }
    namesBySharedOptions.set(sharedOptions, [...(namesBySharedOptions.get(sharedOptions) ?? []), label]);
  }
  const groups = [...namesBySharedOptions].map(([sharedOptions, names]) => `  ${names.join(' ')}${sharedOptions}`);
  return groups.length > 0 ? ['', `${tableName}:`, ...groups] : [];
}

/** Lists every word of the picture language. */
export function describeKit(): string {
  const settings = [...SETTINGS].map(([name, setting]) => (setting.waterRows ? `${name}~` : name));
  return [
    `settings (~ has a water row): ${settings.join(' ')}`,
    `hours: ${HOURS.join(' ')}`,
    `weathers: ${WEATHERS.join(' ')}`,
    `shots: ${SHOTS.join(' ')}`,
    `rows: ${ROWS.join(' ')}`,
    `keywords: ${FLAGS.join(' ')} ${PROPERTIES.map((property) => `${property}:`).join(' ')}`,
    `colors: ${[...NAMED_COLORS.keys()].join(' ')} or rrggbb`,
    ...Object.entries(PART_TABLES).flatMap(([name, table]) => describeTable(name, table)),
  ].join('\n');
}
