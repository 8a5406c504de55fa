import type { Page } from '@playwright/test';
import { expect, getButton } from './app';
import { getCurrentLine } from './stage';

/** The topmost sheet or dialog. */
export function getTopDialog(page: Page) {
  return page.getByRole('dialog').last();
}

export function getRoleRow(page: Page, roleName: string) {
  return getButton(page, new RegExp(`^${roleName}, `));
}

export async function assignRole(page: Page, roleName: string, readerName: string) {
  await getRoleRow(page, roleName).click();
  await getButton(page, readerName).click();
}

export async function autoAssignRoles(page: Page) {
  await getButton(page, 'Auto-assign').click();
}

export async function startReading(page: Page) {
  await getButton(page, 'Start').click();
  await expect(getCurrentLine(page)).toBeVisible();
}

/** Requires the attendance or recast sheet to be open. */
export async function addGuest(page: Page, name: string, levelLabel: string) {
  await getButton(page, 'Add a guest').click();
  await page.getByRole('textbox', { name: 'Guest name' }).fill(name);
  await page.getByRole('radio', { name: levelLabel }).click();
  await getButton(page, 'Add guest').click();
}

export async function openRecastSheet(page: Page) {
  await getButton(page, 'Reading menu').click();
  await getButton(page, 'Change readers').click();
}
