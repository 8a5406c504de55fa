import { describe, expect, it } from 'vitest';
import {
  autoAssignCast,
  buildReadingPlan,
  listUnassignedRoleIds,
  measureFairness,
  updateCastingHistory,
} from '../../rules/casting';
import { summarizeFairness } from '../../rules/casting/fairnessSummary';
import { buildAutoPlan, createEqualReaders, createInput, createReaders, createScript, repeatRows } from './fixtures';

const story = createScript(repeatRows(4, ['narrator', 10], ['god', 10], ['eve', 10]));
const monologue = createScript([['narrator', 5], ...repeatRows(24, ['god', 20])]);

function readDaily(script, readers, dayCount) {
  let history = {};
  return Array.from({ length: dayCount }, (_, day) => {
    const input = createInput(script, readers, {}, history);
    const cast = autoAssignCast(input);
    const plan = buildReadingPlan(input, cast);
    history = updateCastingHistory(history, script, plan, `2027-01-0${day + 1}T19:00:00.000Z`);
    return { cast, plan };
  });
}

describe('autoAssignCast', () => {
  it('gives every role, crowds included, to a person reading alone', () => {
    const script = createScript([
      ['narrator', 5],
      ['crowd', 5],
    ]);
    expect(autoAssignCast(createInput(script, createEqualReaders(1)))).toEqual({ narrator: ['r0'], crowd: ['r0'] });
  });

  it('gives a crowd to everyone', () => {
    const script = createScript([
      ['narrator', 5],
      ['crowd', 5],
    ]);
    expect(autoAssignCast(createInput(script, createEqualReaders(3))).crowd).toBe('everyone');
  });

  it('shares a monologue among all readers', () => {
    expect(autoAssignCast(createInput(monologue, createEqualReaders(4))).god).toHaveLength(4);
  });

  it('gives each role one reader when sharing is off', () => {
    const input = createInput(monologue, createEqualReaders(4), { shareLongParts: false });
    expect(autoAssignCast(input)).toEqual({ narrator: ['r0'], god: ['r1'] });
  });

  it('keeps ordinary characters in one voice', () => {
    const script = createScript(repeatRows(6, ['narrator', 30], ['ruth', 8], ['boaz', 8]));
    expect(autoAssignCast(createInput(script, createEqualReaders(4)))).toMatchObject({ ruth: ['r1'], boaz: ['r2'] });
  });

  it('gives the two sides of a dialogue to different readers', () => {
    const script = createScript([...repeatRows(4, ['narrator', 10]), ...repeatRows(3, ['ruth', 10], ['boaz', 4])]);
    const cast = autoAssignCast(createInput(script, createEqualReaders(2)));
    expect(cast).toMatchObject({ ruth: ['r1'], boaz: ['r0'] });
  });

  it('splits a character when whole parts cannot meet the fairness bound', () => {
    const script = createScript(repeatRows(4, ['ruth', 10], ['boaz', 10], ['naomi', 10]));
    const plan = buildAutoPlan(createInput(script, createEqualReaders(4)));
    expect(measureFairness(script, plan).minShareRatio).toBeGreaterThanOrEqual(0.4);
  });

  it('gives a beginner a character whose lines are all easy', () => {
    const script = createScript(repeatRows(3, ['narrator', 30], ['isaac', 6]));
    expect(autoAssignCast(createInput(script, createReaders({ mom: 'adult', sam: 'beginner' }))).isaac).toEqual([
      'sam',
    ]);
  });

  it('gives a beginner a character whose lines are easy on average', () => {
    const script = createScript([
      ['narrator', 30],
      ['isaac', 2],
      ['narrator', 30],
      ['isaac', 16],
    ]);
    const cast = autoAssignCast(createInput(script, createReaders({ mom: 'adult', sam: 'beginner' })));
    expect(cast.isaac).toEqual(['sam']);
  });

  it('keeps a beginner out of a long character when the narration has enough easy lines', () => {
    const script = createScript(repeatRows(8, ['narrator', 30], ['narrator', 5], ['god', 35], ['god', 5]));
    const cast = autoAssignCast(createInput(script, createReaders({ mom: 'adult', dad: 'adult', sam: 'beginner' })));
    expect(Object.keys(cast).filter((roleId) => cast[roleId].includes('sam'))).toEqual(['narrator']);
  });

  it('rejects an empty list of readers', () => {
    expect(() => autoAssignCast(createInput(story, []))).toThrow('readers is empty');
  });

  it('rejects a startLineIndex past the last line', () => {
    expect(() => autoAssignCast(createInput(story, createEqualReaders(2), { startLineIndex: 12 }))).toThrow(
      'startLineIndex 12',
    );
  });
});

describe('rotation', () => {
  it('gives Narrator to whoever held it least recently', () => {
    const history = {
      r0: { lastNarratorAt: '2027-01-03T19:00:00.000Z' },
      r1: { lastNarratorAt: '2027-01-01T19:00:00.000Z' },
      r2: { lastNarratorAt: '2027-01-02T19:00:00.000Z' },
    };
    expect(autoAssignCast(createInput(story, createEqualReaders(3), {}, history)).narrator).toEqual(['r1']);
  });

  describe.each([2, 3, 4, 5, 6])('with %i readers', (readerCount) => {
    it.each(['narrator', 'god', 'eve'])('gives %s to each of them in as many readings', (roleId) => {
      const principalIds = readDaily(story, createEqualReaders(readerCount), readerCount).map(
        ({ cast }) => cast[roleId][0],
      );
      expect(new Set(principalIds).size).toBe(readerCount);
    });
  });

  it('rotates a Narrator that all readers share', () => {
    const readings = readDaily(createScript(repeatRows(12, ['narrator', 20])), createEqualReaders(3), 3);
    expect(readings.map(({ plan }) => plan.lines[0].readerIds[0])).toEqual(['r0', 'r1', 'r2']);
  });

  it('does not put a guest first in the Narrator rotation', () => {
    const readers = [{ id: 'guest', level: 'adult', isGuest: true }, ...createEqualReaders(1)];
    const history = { r0: { lastNarratorAt: '2027-01-01T19:00:00.000Z' } };
    expect(autoAssignCast(createInput(story, readers, {}, history)).narrator[0]).toBe('r0');
  });

  it('gives all of a class of 40 a line within four readings of 12 lines', () => {
    const speakerIds = readDaily(story, createEqualReaders(40), 4).flatMap(({ plan }) =>
      plan.lines.flatMap((line) => line.readerIds),
    );
    expect(new Set(speakerIds).size).toBe(40);
  });
});

describe('listUnassignedRoleIds', () => {
  it('lists roles that are missing, empty or held only by an absent reader', () => {
    const input = createInput(story, createEqualReaders(2));
    expect(listUnassignedRoleIds(input, { god: [], eve: ['absent'] })).toEqual(['narrator', 'god', 'eve']);
  });

  it('ignores roles that speak only before startLineIndex', () => {
    expect(listUnassignedRoleIds(createInput(story, createEqualReaders(2), { startLineIndex: 11 }), {})).toEqual([
      'eve',
    ]);
  });
});

describe('summarizeFairness', () => {
  it('reports the silent readers of one member per role', () => {
    expect(summarizeFairness([monologue], 4, { shareLongParts: false })).toEqual({
      chapterCount: 1,
      silentChapterCount: 1,
      outOfBoundsChapterCount: 1,
      medianLargestFraction: 480 / 485,
    });
  });
});
