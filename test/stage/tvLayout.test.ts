import { describe, expect, it } from 'vitest';
import { countTextRows, truncateStart } from '../../rules/stage/textFit';
import { computeTvScriptLayout } from '../../rules/stage/tvLayout';
import { computeTvMetrics } from '../../rules/stage/tvMetrics';
import { readBuiltPack, readPackIndex } from '../support/builtPacks';

const LONG_NAME = 'W'.repeat(24);
const WIDESCREEN = computeTvMetrics({ width: 1920, height: 1080 });
const FOUR_BY_THREE = computeTvMetrics({ width: 1440, height: 1080 });
const FONT = { family: 'lora', size: 20 };
const SHORT_TEXT = {
  sceneTitle: 'At the well',
  reference: 'Genesis 24:1',
  previousLine: 'She said,',
  cue: '',
  speaker: 'NARRATOR · Mom',
  note: '',
  line: 'Drink.',
  pronunciations: [],
  upNext: 'Up next · Dad, Narrator',
};

it('follows the text size while the line fits', () => {
  const fontSizes = [1, 2].map((textScale) => computeTvScriptLayout(SHORT_TEXT, WIDESCREEN, textScale).lineFontSize);
  expect(fontSizes).toEqual([76, 152]);
});

it('starts a row at each poetry break', () => {
  expect(countTextRows('One,\ntwo,\nthree.', FONT, 1000)).toBe(3);
});

it('keeps the end of a previous line that is too long', () => {
  expect(truncateStart('one two three four five six', FONT, 110, 1)).toBe('…five six');
});

describe.each(readPackIndex())('every line of $title', ({ bookId }) => {
  const pack = readBuiltPack(bookId);
  const getRoleName = (line) => line.label ?? pack.roles.find(({ id }) => id === line.roleId).name;
  const entriesByWord = new Map(pack.words.map((entry) => [entry.word, entry]));
  const texts = pack.lines.map((line, index) => ({
    sceneTitle: pack.scenes.find(({ id }) => id === line.illustrationId).title,
    reference: line.verseRef.replace(bookId, pack.title),
    previousLine: '',
    cue: pack.lines[index - 1]?.cue ? `[${pack.lines[index - 1].text}]` : '',
    speaker: `${getRoleName(line).toUpperCase()} · ${LONG_NAME}${line.withRoleIds ? ` & ${LONG_NAME}` : ''}`,
    note: line.direction ?? '',
    line: line.text,
    pronunciations: (line.words ?? []).map((word) => entriesByWord.get(word)).filter(({ say }) => say),
    upNext: `Up next · ${LONG_NAME}, ${getRoleName(pack.lines[index + 1] ?? line)}`,
  }));

  it.each([WIDESCREEN, FOUR_BY_THREE])('fits $width×$height at 48 px or more', (metrics) => {
    const undersizedTexts = texts.filter((text) => computeTvScriptLayout(text, metrics, 1).lineFontSize < 48);
    expect(undersizedTexts.map(({ reference }) => reference)).toEqual([]);
  });
});
