import { describe, expect, test } from 'vitest';
import { compileBookChapter } from '../../pipeline/chapter/compileBookChapter';
import { listBooks } from '../../pipeline/content/books';
import { loadRoles } from '../../pipeline/content/cast';
import { listAuthoredChapters } from '../../pipeline/content/chapterFile';
import { composePlaceDrawings } from '../../pipeline/map/placeDrawings';
import { projectLocation } from '../../pipeline/map/projection';
import { loadWaters } from '../../pipeline/map/waters';
import { assignPlaces, compilePlace } from '../../pipeline/places/assignPlaces';
import { compileJourneys } from '../../pipeline/places/journeys';
import { findMentionProblems, listLinePlaceIds } from '../../pipeline/places/mentions';
import { readPlaceEntries } from '../../pipeline/places/placeEntries';
import { loadBookVerses } from '../../pipeline/source/loadBookVerses';
import { getVerseText } from '../../pipeline/source/verse';
import { getDistance } from '../../rules/map/geometry';
import { getDeepestLevel, toMapPosition } from '../../rules/map/tiles';
import { parseVerseRef } from '../../rules/verseRef';
import { shouldSkipBook } from '../support/builtPacks';

const books = listBooks();
const entries = readPlaceEntries();
const places = entries.map((entry) => compilePlace(entry, books));
const listBookEntries = (bookId) => entries.filter((entry) => entry.mentionRefs.some((ref) => ref.startsWith(bookId)));

function listVersePlaceIds(verseRef) {
  const { bookId, chapter, firstVerse } = parseVerseRef(verseRef);
  const verses = loadBookVerses(books.find((book) => book.bookId === bookId));
  const verse = verses.find((candidate) => candidate.chapter === chapter && candidate.verse === firstVerse);
  return listLinePlaceIds({ verseRef, text: getVerseText(verse) }, entries);
}

describe('mentions', () => {
  test.for(books)('every occurrence of a spelling in $title is a mention or an exclusion', (book, { skip }) => {
    skip(shouldSkipBook(book.bookId));
    expect(findMentionProblems(entries, book.bookId, loadBookVerses(book))).toEqual([]);
  });

  test.for(books)(
    'every mention in $title survives the split of its verse into lines',
    { timeout: 60_000 },
    (book, { skip }) => {
      skip(shouldSkipBook(book.bookId));
      const chapters = listAuthoredChapters(book);
      const rolesById = loadRoles(books);
      const lines = chapters.flatMap((chapter) => compileBookChapter(book, chapter, rolesById).lines);
      assignPlaces(lines, books);

      const unlocks = new Set(
        lines.flatMap((line) => line.unlockIds.map((id) => `${line.verseRef.split('-')[0]} ${id}`)),
      );
      const isAuthored = ({ bookId, chapter }) => bookId === book.bookId && chapters.includes(chapter);
      const expectedUnlocks = entries.flatMap(({ id, mentionRefs }) =>
        mentionRefs.filter((verseRef) => isAuthored(parseVerseRef(verseRef))).map((verseRef) => `${verseRef} ${id}`),
      );
      expect(unlocks).toEqual(new Set(expectedUnlocks));
    },
  );

  test('the check reports an occurrence that is in neither list', () => {
    const dothan = { ...entries.find((entry) => entry.id === 'dothan'), mentionRefs: [] };
    expect(findMentionProblems([dothan], 'GEN', loadBookVerses(books[0]))).toEqual([
      expect.stringContaining('GEN 37:17'),
    ]);
  });

  test.each([
    ['GEN 34:2', 'shechem'],
    ['GEN 30:6', 'dan'],
    ['NUM 1:39', 'dan'],
    ['GEN 9:25', 'canaan'],
    ['GEN 11:26', 'haran'],
    ['GEN 19:37', 'moab'],
    ['GEN 5:3', 'adam'],
    ['JDG 3:17', 'eglon'],
    ['JDG 1:26', 'bethel'],
    ['JDG 2:13', 'ashtaroth'],
    ['JOS 15:51', 'goshen'],
  ])('%s does not unlock %s', (verseRef, placeId) => {
    expect(listVersePlaceIds(verseRef)).not.toContain(placeId);
  });

  test.each([
    ['GEN 48:3', ['bethel', 'canaan']],
    ['GEN 14:14', ['dan']],
    ['GEN 33:17', ['succoth']],
    ['EXO 12:37', ['rameses', 'succoth-egypt']],
    ['EXO 3:1', ['midian', 'mount-sinai']],
    ['JOS 19:15', ['shimron', 'bethlehem-zebulun']],
  ])('%s unlocks %j', (verseRef, expectedIds) => {
    expect(listVersePlaceIds(verseRef)).toEqual(expectedIds);
  });

  test('in a verse with both senses, only the line that names the place unlocks it', () => {
    const listIds = (text) => listLinePlaceIds({ verseRef: 'GEN 11:31', text }, entries);
    expect(['Lot the son of Haran', 'They came to Haran'].map(listIds)).toEqual([[], ['haran']]);
  });

  test('each book’s mentions are in reading order, on which firstRef relies', () => {
    const getSortKey = (verseRef) => {
      const { bookId, chapter, firstVerse } = parseVerseRef(verseRef);
      return books.findIndex((book) => book.bookId === bookId) * 1e6 + chapter * 1e3 + firstVerse;
    };
    const expectedRefs = entries.map(
      ({ mentionRefs }) => mentionRefs.toSorted((first, second) => getSortKey(first) - getSortKey(second))[0],
    );
    expect(places.map((place) => place.firstRef)).toEqual(expectedRefs);
  });
});

describe('places', () => {
  test('there are at least 280', () => {
    expect(places.length).toBeGreaterThanOrEqual(280);
  });

  test('at least 40 have a drawing', () => {
    expect(composePlaceDrawings(places).length).toBeGreaterThanOrEqual(40);
  });

  test.each(['name', 'note'])('no two have the same %s', (field) => {
    expect(new Set(places.map((place) => place[field])).size).toBe(places.length);
  });

  test('seas are on water and everything else is on land', () => {
    const { isOnLand } = loadWaters();
    const misplacedEntries = entries.filter(
      (entry) => isOnLand(projectLocation(entry.location)) === (entry.feature === 'sea'),
    );
    expect(misplacedEntries.map((entry) => entry.id)).toEqual([]);
  });

  test('pins are a touch target apart at the closest zoom', () => {
    const crowdedPairs = places.flatMap((place) => {
      const position = toMapPosition(place);
      const { maxScale } = getDeepestLevel(position);
      const neighbors = places.filter(
        (other) => other !== place && getDistance(position, toMapPosition(other)) * maxScale < 48,
      );
      return neighbors.map((neighbor) => `${place.id} ${neighbor.id}`);
    });
    expect(crowdedPairs).toEqual([]);
  });
});

test.each([
  ['GEN', ['abraham', 'jacob', 'joseph']],
  ['EXO', ['exodus']],
  ['NUM', ['wilderness']],
  ['RUT', ['ruth']],
  ['TOB', ['tobias']],
])('%s names every stop of its journeys', (bookId, expectedIds) => {
  expect(compileJourneys(bookId, listBookEntries(bookId)).map((journey) => journey.id)).toEqual(expectedIds);
});
