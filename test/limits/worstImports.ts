import { MAX_PLANNED_GUESTS } from '../../rules/backup/exportIntegrity';
import { MAX_IMPORT_MEGABYTES } from '../../services/backup/parseExport';
import { FamilyExportSchema } from '../../types/exportSchema';
import { GUEST, readFixtureExport } from '../backup/backupActions';
import {
  buildList,
  CONTAINER_COUNT,
  createWorstValueBuilders,
  joinBytes,
  joinItems,
  KEY_COUNT,
  mapBuilders,
  repeatText,
} from './worstJson';

// The margin leaves room for the rest of the fixture.
const BYTE_COUNT = MAX_IMPORT_MEGABYTES * 1e6 - 1e6;
const PLACEHOLDER = 'PLACEHOLDER';
/** Descending combining classes are the worst case of Unicode normalization. */
const STACKED_MARKS = '\u0301'.repeat(185) + '\u0316'.repeat(185);

const fixture = JSON.parse(readFixtureExport());
const [openPlan] = fixture.sessionPlans;
const memberId = fixture.members[0].id;
const formatId = (index) => index.toString(16).padStart(16, '0');

/** The fixture with `json` in place of the placeholder in `fields`. If nothing else refuses it, the last check does. */
function buildFile(fields, json) {
  const uncountedRead = [openPlan.sessionId, 0, 9, memberId];
  const data = { ...fixture, ...fields, lineReads: [...(fields.lineReads ?? []), uncountedRead] };
  const [prefix, suffix] = JSON.stringify(data).split(`"${PLACEHOLDER}"`);
  return joinBytes(prefix, json, suffix);
}

function buildFileWithPlans(planCount, planFields) {
  const sessions = buildList(planCount, (index) => ({
    ...fixture.sessions.at(-1),
    id: formatId(index),
    state: 'abandoned',
  }));
  return buildFile(
    { sessions: [...fixture.sessions, ...sessions], sessionPlans: [openPlan, PLACEHOLDER] },
    joinItems(planCount, (index) => JSON.stringify({ ...openPlan, ...planFields, sessionId: formatId(index) })),
  );
}

function buildFileWithGuests(planCount, nameSuffix) {
  const guests = buildList(199, (index) => ({ ...GUEST, id: formatId(index), name: `Guest ${index}${nameSuffix}` }));
  return buildFileWithPlans(planCount, { setup: { ...openPlan.setup, guests: [GUEST, ...guests] } });
}

const valueBuilders = {
  ...createWorstValueBuilders(BYTE_COUNT),
  'spaces after the app key': () => joinBytes('{"app"', repeatText(' ', BYTE_COUNT), ':0}'),
  'local timestamps': () =>
    joinBytes(
      '{',
      joinItems(KEY_COUNT, (index) => `"${index}At":"2026-03-01 19:00+01:00"`),
      '}',
    ),
};

export const WORST_IMPORTS = {
  ...mapBuilders(valueBuilders, (json) => buildFile({ padding: PLACEHOLDER }, json)),
  'distinct line reads': () =>
    buildFile(
      { lineReads: [PLACEHOLDER] },
      joinItems(CONTAINER_COUNT, (index) =>
        `["${fixture.sessions[0].id}",${index >> 16},${index % 2 ** 16},"${memberId}"]`.padEnd(
          BYTE_COUNT / CONTAINER_COUNT - 1,
        ),
      ),
    ),
  'dangling line reads': () =>
    buildFile(
      { lineReads: [PLACEHOLDER] },
      joinItems(CONTAINER_COUNT, (index) => `["${formatId(index)}",0,0,"${formatId(index)}"]`),
    ),
  'duplicate line reads': () =>
    buildFile(
      { lineReads: [PLACEHOLDER] },
      joinItems(CONTAINER_COUNT, () => JSON.stringify(fixture.lineReads[0])),
    ),
  'members with stacked marks': () =>
    buildFile(
      { members: [...fixture.members, PLACEHOLDER] },
      joinItems(FamilyExportSchema.properties.members.maxItems - fixture.members.length, (index) =>
        JSON.stringify({ ...fixture.members[0], id: formatId(index), archived: true, name: `a${STACKED_MARKS}` }),
      ),
    ),
  'guests with stacked marks': () => buildFileWithGuests(MAX_PLANNED_GUESTS / 200 - 1, STACKED_MARKS),
  'too many guests': () => buildFileWithGuests(MAX_PLANNED_GUESTS / 100, ''),
  'crowd lines for 1,000 readers': () =>
    buildFileWithPlans(1, {
      plan: {
        ...openPlan.plan,
        readerIds: Array(1000).fill(GUEST.id),
        lines: Array(200_000).fill({ kind: 'everyone' }),
      },
    }),
};
