import type { Page } from '@playwright/test';
import { getButton } from './app';

export async function fillSetupForm(page: Page, familyName: string, memberNames: string[]) {
  await page.getByLabel('Family name').fill(familyName);
  for (const name of memberNames) {
    await page.getByLabel('Member name').fill(name);
    await getButton(page, 'Add member').click();
  }
}
