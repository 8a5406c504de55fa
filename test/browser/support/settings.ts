import fs from 'node:fs';
import type { Page } from '@playwright/test';
import { AFTER_DOUBLE_TAP_INTERVAL, expect, getButton } from './app';

/** Presses Export in Settings, and returns the saved file's text. */
export async function exportFamily(page: Page) {
  const download = page.waitForEvent('download', { timeout: 60_000 });
  await getButton(page, 'Export').click();
  return fs.readFileSync(await (await download).path(), 'utf8');
}

export async function importFile(page: Page, content: string | Uint8Array, mimeType = 'application/json') {
  const fileChooser = page.waitForEvent('filechooser');
  await getButton(page, 'Import').click(AFTER_DOUBLE_TAP_INTERVAL);
  await (await fileChooser).setFiles({ name: 'family.json', mimeType, buffer: Buffer.from(content) });
}

export async function eraseAllData(page: Page, typedName: string) {
  await getButton(page, 'Erase all data').click();
  await page.getByLabel('Family name').fill(typedName);
  await getButton(page, 'Erase').click();
  await expect(getButton(page, 'Create family')).toBeVisible();
}

export async function removeMember(page: Page, name: string) {
  await getButton(page, `Edit ${name}`).click();
  await getButton(page, 'Remove member').click();
  await getButton(page, 'Remove').click();
  await expect(page.getByRole('dialog')).toHaveCount(0);
}
