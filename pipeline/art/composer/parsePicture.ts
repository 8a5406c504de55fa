import type { Part } from '../part';
import { PARTS } from '../partRegistry';
import { SETTINGS } from '../settings';
import type { Setting } from '../settings/setting';
import {
  createUnknownWordError,
  FLAGS,
  HOURS,
  isOneOf,
  NAMED_COLORS,
  PROPERTIES,
  ROWS,
  SHOTS,
  WEATHERS,
} from './vocabulary';
import type { Hour, Row, Shot, Weather } from './vocabulary';

export interface PartVariant {
  name: string;
  part: Part;
  options: Record<string, string>;
  color?: string;
}

export interface PartLine extends PartVariant {
  lineNumber: number;
  xPercent?: number;
  yPercent?: number;
  spreadPercent?: number;
  row?: Row;
  isFlipped?: boolean;
  isFocus?: boolean;
  isFlying?: boolean;
  size: number;
  rotation: number;
  count: number;
  heldItem?: PartVariant;
  support?: PartLine;
  container?: PartLine;
}

export interface PictureHeader {
  setting: Setting;
  hour: Hour;
  weather: Weather;
  shot: Shot;
  waterColor?: string;
}

export interface Picture extends PictureHeader {
  lines: PartLine[];
}

const FLAG_VALUES: Record<(typeof FLAGS)[number], Partial<PartLine>> = {
  left: { isFlipped: true },
  right: { isFlipped: false },
  focus: { isFocus: true },
  flying: { isFlying: true },
};

function parseNumber(name: string, text: string, minimum: number, maximum: number): number {
  const value = Number(text);
  if (text !== '' && value >= minimum && value <= maximum) return value;
  throw new Error(`${name} must be a number from ${minimum} to ${maximum}, got "${text}"`);
}

function parseColorWord(word: string): string {
  const color = /^#?[0-9a-f]{6}$/.test(word) ? `#${word.slice(-6)}` : NAMED_COLORS.get(word);
  if (!color) throw createUnknownWordError('color', word, NAMED_COLORS.keys());
  return color;
}

function parseHeader([settingName, ...words]: string[]): PictureHeader {
  const setting = SETTINGS.get(settingName);
  if (!setting) throw createUnknownWordError('setting', settingName, SETTINGS.keys());
  const hour = words.includes('starry') ? 'night' : 'morning';
  const header: PictureHeader = { setting, hour, weather: 'clear', shot: 'medium' };
  for (const word of words) {
    if (isOneOf(HOURS, word)) header.hour = word;
    else if (isOneOf(WEATHERS, word)) header.weather = word;
    else if (isOneOf(SHOTS, word)) header.shot = word;
    else if (word.startsWith('water:')) header.waterColor = parseColorWord(word.slice('water:'.length));
    else throw createUnknownWordError('hour, weather or shot', word, [...HOURS, ...WEATHERS, ...SHOTS]);
  }
  return header;
}

function createVariant(name: string): PartVariant {
  const part = PARTS.get(name);
  if (!part) throw createUnknownWordError('part', name, PARTS.keys());
  const defaults = Object.entries(part.options ?? {}).map(([optionName, values]) => [optionName, values[0]]);
  return { name, part, options: Object.fromEntries(defaults) };
}

const listOptionValues = (part: Part): string[] => Object.values(part.options ?? {}).flat();

const findOptionName = (part: Part, value: string): string | undefined =>
  Object.entries(part.options ?? {}).find(([, values]) => values.includes(value))?.[0];

/** Parses a part name followed by `+keyword` for each option or color. */
export function parseVariant(text: string): PartVariant {
  const [name, ...words] = text.split('+');
  const item = createVariant(name);
  for (const word of words) {
    const optionName = findOptionName(item.part, word);
    if (optionName) item.options[optionName] = word;
    else if (NAMED_COLORS.has(word)) item.color = NAMED_COLORS.get(word);
    else throw createUnknownWordError(`keyword of ${name}`, word, listOptionValues(item.part));
  }
  return item;
}

function findEarlierLine(name: string, earlierLines: PartLine[]): PartLine {
  const line = earlierLines.findLast((candidate) => candidate.name === name);
  if (line) return line;
  throw createUnknownWordError(
    'earlier part',
    name,
    earlierLines.map((candidate) => candidate.name),
  );
}

function parseProperty(key: string, value: string, earlierLines: PartLine[]): Partial<PartLine> {
  switch (key) {
    case 'size':
      return { size: parseNumber(key, value, 0.05, 20) };
    case 'y':
      return { yPercent: parseNumber(key, value, -20, 160) };
    case 'rotate':
      return { rotation: parseNumber(key, value, -360, 360) };
    case 'count':
      return { count: Math.round(parseNumber(key, value, 1, 80)) };
    case 'spread':
      return { spreadPercent: parseNumber(key, value, 0, 140) };
    case 'color':
      return { color: parseColorWord(value) };
    case 'holding':
      return { heldItem: parseVariant(value) };
    case 'on':
      return { support: findEarlierLine(value, earlierLines) };
    case 'in': {
      const container = findEarlierLine(value, earlierLines);
      if (!container.part.interior) throw new Error(`"${value}" is not a bubble; use on:${value}`);
      return { container };
    }
    default:
      throw createUnknownWordError('property', key, PROPERTIES);
  }
}

function parseWord(word: string, line: PartLine, earlierLines: PartLine[]): Partial<PartLine> {
  const [key, value] = word.split(':');
  if (value !== undefined) {
    const optionValues = new Map(Object.entries(line.part.options ?? {})).get(key);
    if (optionValues?.includes(value)) return { options: { ...line.options, [key]: value } };
    if (optionValues && !isOneOf(PROPERTIES, key)) throw createUnknownWordError(key, value, optionValues);
    return parseProperty(key, value, earlierLines);
  }
  if (/^-?[\d.]+$/.test(word) && line.xPercent === undefined) return { xPercent: parseNumber('x', word, -20, 120) };
  const optionName = findOptionName(line.part, word);
  if (optionName) return { options: { ...line.options, [optionName]: word } };
  if (isOneOf(ROWS, word)) return { row: word };
  if (isOneOf(FLAGS, word)) return FLAG_VALUES[word];
  throw createUnknownWordError(`keyword of ${line.name}`, word, [...listOptionValues(line.part), ...ROWS, ...FLAGS]);
}

function parsePartLine([name, ...words]: string[], lineNumber: number, earlierLines: PartLine[]): PartLine {
  const line: PartLine = { ...createVariant(name), lineNumber, size: 1, rotation: 0, count: 1 };
  for (const word of words) Object.assign(line, parseWord(word, line, earlierLines));
  return line;
}

export function parsePicture(source: string): Picture {
  let header: PictureHeader | undefined;
  const lines: PartLine[] = [];
  for (const [index, text] of source.split('\n').entries()) {
    const words = text.toLowerCase().match(/\S+/g);
    if (!words) continue;
    try {
      if (header) lines.push(parsePartLine(words, index + 1, lines));
      else header = parseHeader(words);
    } catch (error) {
      throw new Error(`Picture line ${index + 1} "${text.trim()}": ${(error as Error).message}`, { cause: error });
    }
  }
  if (!header) throw new Error('Picture source is empty; its first line must name a setting.');
  return { ...header, lines };
}
