import type { ReadingLevel } from '../../types/casting';
import type { ChapterIndexEntry, QuotationRound } from '../../types/games';
import type { ChapterGameContent } from '../../types/library';
import type { Quotation, Role } from '../../types/pack';
import { removeDuplicates, sortBy } from '../collections';
import { shuffleItems, type Random } from '../random';
import {
  computeRoundCount,
  createItemKey,
  groupByStory,
  MAX_TURN_TAKERS,
  rankItems,
  rankStories,
  type DealContext,
  type Dealer,
} from './dealing';

const TARGET_ROUND_COUNT = 10;
const MIN_ROUND_COUNT = 3;
const MIN_CHOICE_COUNT = 3;
const STORY_COUNT = 8;
const CHOICE_COUNTS: Record<ReadingLevel, number> = { nonReader: 2, beginner: 3, confident: 4, adult: 4 };
/** Together they answer at most half of a game's rounds. */
const FREQUENT_SPEAKER_IDS = ['god', 'moses'];
/** The text often names one for the other, so neither is a wrong choice when the other speaks. */
const DIVINE_ROLE_IDS = ['god', 'angel-of-the-lord'];

type Choice = Pick<Role, 'id' | 'name'>;

interface Candidate {
  key: string;
  quotation: Quotation;
  speaker: Role;
  story: ChapterGameContent[];
}

function isFrequentSpeaker(roleId: string): boolean {
  return FREQUENT_SPEAKER_IDS.includes(roleId);
}

function countUsableQuotations(speakerIds: readonly string[]): number {
  return Math.min(speakerIds.length, 2 * speakerIds.filter((id) => !isFrequentSpeaker(id)).length);
}

function listCandidates(story: ChapterGameContent[]): Candidate[] {
  return story.flatMap((chapter) =>
    chapter.quotations.flatMap((quotation) => {
      const speaker = chapter.roles.find(({ id }) => id === quotation.roleId);
      return speaker ? { key: createItemKey(chapter, quotation.id), quotation, speaker, story } : [];
    }),
  );
}

/** The wrong answers for `speaker`. Quoted roles come first, because they are the better known. */
function listDistractors(chapters: readonly ChapterGameContent[], speaker: Role, random: Random): Choice[] {
  const labelsByQuotedId = new Map(
    chapters.flatMap(({ quotations }) => quotations.map(({ roleId, label }) => [roleId, label] as const)),
  );
  const excludedIds = DIVINE_ROLE_IDS.includes(speaker.id) ? DIVINE_ROLE_IDS : [speaker.id];
  const roles = removeDuplicates(
    chapters.flatMap((chapter) => chapter.roles),
    ({ id }) => id,
  ).filter(({ id, kind, name }) => kind !== 'narrator' && name !== speaker.name && !excludedIds.includes(id));
  return sortBy(shuffleItems(roles, random), ({ id }) => [labelsByQuotedId.has(id) ? 0 : 1]).map(({ id, name }) => ({
    id,
    name: labelsByQuotedId.get(id) ?? name,
  }));
}

function createRound(
  { key, quotation, speaker, story }: Candidate,
  chapters: readonly ChapterGameContent[],
  choiceCount: number,
  random: Random,
): QuotationRound {
  const answer = quotation.label ?? speaker.name;
  const storyDistractors = listDistractors(story, speaker, random);
  // Other stories lend names only when this one has too few speakers.
  const distractors = removeDuplicates(
    [...storyDistractors, ...listDistractors(chapters, speaker, random)],
    ({ id }) => id,
  );
  const maxChoiceCount = Math.max(MIN_CHOICE_COUNT, storyDistractors.length + 1);
  const names = new Set([answer, ...distractors.map(({ name }) => name)]);
  const choices = shuffleItems([...names].slice(0, Math.min(choiceCount, maxChoiceCount)), random);
  return {
    key,
    text: quotation.text,
    verseRef: quotation.verseRef,
    choices,
    answerIndex: choices.indexOf(answer),
    chosenIndex: null,
  };
}

function chooseCandidates(chapters: readonly ChapterGameContent[], context: DealContext): Candidate[] {
  const candidates = rankItems(groupByStory(chapters).flatMap(listCandidates), context);
  const usableCount = countUsableQuotations(candidates.map(({ speaker }) => speaker.id));
  const roundCount = computeRoundCount(TARGET_ROUND_COUNT, usableCount, context.teamLevels.length);
  const surplus = candidates.filter(({ speaker }) => isFrequentSpeaker(speaker.id)).slice(Math.floor(roundCount / 2));
  return candidates.filter((candidate) => !surplus.includes(candidate)).slice(0, roundCount);
}

function hasVariedSpeakers(story: readonly ChapterIndexEntry[]): boolean {
  return story.some(({ speakerIds }) => !speakerIds.every(isFrequentSpeaker));
}

export const quotationDealer: Dealer = {
  computeTeamLimit(entries) {
    const speakerIds = entries.flatMap((entry) => entry.speakerIds);
    const speakerCount = new Set(speakerIds.map((id) => (DIVINE_ROLE_IDS.includes(id) ? 'god' : id))).size;
    const usableCount = countUsableQuotations(speakerIds);
    return speakerCount > 1 && usableCount >= MIN_ROUND_COUNT ? Math.min(MAX_TURN_TAKERS, usableCount) : 0;
  },

  chooseChapters(entries, context) {
    const stories = rankStories(entries, context, ({ speakerIds }) => speakerIds.length, 1);
    return [
      ...stories.filter(hasVariedSpeakers).slice(0, STORY_COUNT),
      ...stories.filter((story) => !hasVariedSpeakers(story)).slice(0, MAX_TURN_TAKERS / 2),
    ].flat();
  },

  dealGame(chapters, context) {
    const { header, teamLevels, random } = context;
    const rounds = shuffleItems(chooseCandidates(chapters, context), random).map((candidate, index) => {
      const teamIndex = index % teamLevels.length;
      const isGroup = header.teams[teamIndex].length > 1;
      return createRound(candidate, chapters, CHOICE_COUNTS[isGroup ? 'adult' : teamLevels[teamIndex]], random);
    });
    return { ...header, gameType: 'whoSaid', rounds, roundIndex: 0 };
  },
};
