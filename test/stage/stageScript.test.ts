import { expect, it } from 'vitest';
import { buildStageScript, concealSensitiveLine } from '../../rules/stage/stageScript';
import { getStopOutcome } from '../../rules/stage/stopOutcome';
import { ALL_WEEKDAYS } from '../../rules/streak';
import { createReadingFixture } from '../reading/readingFixture';

async function buildLines(readingOptions) {
  const { started } = await createReadingFixture(readingOptions);
  return buildStageScript(started).lines;
}

it('attaches an unspoken cue to the line that it announces', async () => {
  const lines = await buildLines({ options: { speakCues: false } });
  expect(lines[2]).toMatchObject({ lineIndex: 3, cue: 'At the well she said,', text: 'Let us rest here tonight.' });
});

it('gives a crowd line to everyone present', async () => {
  const lines = await buildLines();
  expect(lines[5]).toMatchObject({ kind: 'everyone', readers: [{ name: 'Mira' }, { name: 'Sam' }] });
});

it('replaces a skipped passage with one summary of its verse range', async () => {
  const lines = await buildLines({ chapter: 2, options: { passagePolicy: { mode: 'skip' } } });
  expect(lines.slice(6, 8)).toMatchObject([
    { kind: 'summary', text: 'There was a fight.', verse: '2:6-7' },
    { verse: '2:8' },
  ]);
});

it('conceals the text of sensitive lines only', async () => {
  const lines = await buildLines({ chapter: 2 });
  const texts = lines.slice(5, 9).map((line) => concealSensitiveLine(line).text);
  expect(texts).toEqual(['Bring out the lamp!', '', '', 'Now there is peace.']);
});

it('leaves a role that speaks only in a sensitive passage out of the cast list', async () => {
  const { started } = await createReadingFixture({ chapter: 2 });
  const lines = started.text.lines.map((line) => (line.index === 6 ? { ...line, label: 'The attacker' } : line));
  const { cast } = buildStageScript({ ...started, text: { ...started.text, lines } });
  expect(cast[0].roleNames).toEqual(['Narrator']);
});

it.each([
  ['alreadyCounted', { lastReadDate: '2026-03-04' }],
  ['sceneCounts', { lastReadDate: '2026-03-04', sceneCountsForDay: true }],
  ['streakAtRisk', { lastReadDate: '2026-03-03' }],
  ['noStreak', { lastReadDate: '2026-03-01' }],
  ['dayOff', { lastReadDate: '2026-03-01', meetingDays: [0] }],
])('the outcome of stopping on a Wednesday is %s for %o', (expectedOutcome, overrides) => {
  const family = {
    streakCurrent: 3,
    streakLongest: 3,
    meetingDays: ALL_WEEKDAYS,
    sceneCountsForDay: false,
    ...overrides,
  };
  expect(getStopOutcome(family, '2026-03-04')).toBe(expectedOutcome);
});
