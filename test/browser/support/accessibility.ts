import type { Page } from '@playwright/test';
import { expect } from './app';

/** Asserts everything that a device's screen reader was told since the previous call. */
export async function expectAnnouncements(page: Page, messages: unknown[]) {
  await expect.poll(() => page.evaluate(() => window.announcements)).toEqual(messages);
  await page.evaluate((count) => window.announcements.splice(0, count), messages.length);
}

/** Resolves to false when Android would leave the app. */
export function pressBackButton(page: Page) {
  return page.evaluate(() => window.pressBackButton());
}
