import { router } from 'expo-router';
import type { ChapterRef } from '../types/records';

export function returnHome(): void {
  router.dismissTo('/');
}

export function openCasting({ bookId, chapter }: ChapterRef): void {
  router.push({ pathname: '/cast/[bookId]/[chapter]', params: { bookId, chapter } });
}

export function openPerformance(sessionId: string): void {
  router.push({ pathname: '/perform', params: { sessionId } });
}

/** Replaces the current screen, so that leaving the reading does not return to it. */
export function replaceWithPerformance(sessionId: string): void {
  router.replace({ pathname: '/perform', params: { sessionId } });
}

/** Opens the Library at the chapter, or at Get when its book is not installed. */
export function openLibraryChapter({ bookId, chapter }: ChapterRef): void {
  router.navigate({ pathname: '/library', params: { bookId, chapter } });
}

export function openLibraryBook(bookId: string): void {
  router.navigate({ pathname: '/library', params: { bookId } });
}
