import type { Page } from '@playwright/test';
import type { SampleReading } from '../../../dev/sampleFamilies/samples';
import { expect, getButton, type LaunchOptions } from './app';

/** Launch options that open the Performance screen at `lineIndex` of a chapter. */
export function buildStageLaunch(bookId: string, chapter: number, lineIndex = 0, options?: SampleReading['options']) {
  const readings = [{ bookId, chapter, daysAgo: 0, pauseAtLine: lineIndex, options }];
  return { path: '/perform', sample: 'new', readings } satisfies LaunchOptions;
}

/** Excludes the copy of an element in the next line, which is rendered ahead. */
const IN_SHOWN_LINE = ':not([style*="translateX(-101%)"] *)';
export const CURRENT_LINE_SELECTOR = `[data-testid="current-line"]${IN_SHOWN_LINE}`;
export const CURRENT_CARD_SELECTOR = `[data-testid="current-card"]${IN_SHOWN_LINE}`;

export function getCurrentLine(page: Page) {
  return page.locator(CURRENT_LINE_SELECTOR);
}

export function getCurrentCard(page: Page) {
  return page.locator(CURRENT_CARD_SELECTOR);
}

export function getUpNext(page: Page) {
  return page.locator(`[data-testid="up-next"]${IN_SHOWN_LINE}`);
}

/** Advances to the last line, where the compact summary appears. */
export async function advanceToLastLine(page: Page) {
  await expect(getButton(page, 'Next')).toBeVisible();
  const lastLineMarker = getUpNext(page).filter({ hasText: 'The curtain' });
  while (!(await lastLineMarker.isVisible())) await page.keyboard.press('ArrowRight');
  await expect(page.getByTestId('curtain')).toBeVisible();
}

export async function closeCurtain(page: Page) {
  await expect(page.getByTestId('curtain')).toBeVisible();
  await getButton(page, 'Next').click();
  await expect(page.getByRole('heading', { name: 'Talk about it' })).toBeVisible();
}

/** Connects the external display, and returns its window. */
export async function openTvWindow(page: Page) {
  await getButton(page, 'Reading menu').click();
  await getButton(page, 'Show it on a TV').click();
  const popup = page.waitForEvent('popup');
  await getButton(page, 'Open the TV window').click();
  const tvPage = await popup;
  await expect(tvPage.getByTestId('tv-script')).toBeVisible();
  return tvPage;
}
