import { zipSync } from 'fflate';
import { expect, expectNoSeriousAxeViolations, getButton, launchApp, openTab, test } from './support/app';
import { eraseAllData, exportFamily, importFile, removeMember } from './support/settings';
import { fillSetupForm } from './support/setupForm';
import { failNextStatement } from './support/sqlFaults';
import { getCurrentLine } from './support/stage';

const pausedFamily = { path: '/settings', sample: 'paused' } as const;

const omitExportTime = (text) => ({ ...JSON.parse(text), exportedAt: null });

/** Searches the bytes of the browser's SQLite files, and the settings. */
function isTextStored(page, text) {
  return page.evaluate(async (searchedText) => {
    async function readFiles(directory) {
      let content = '';
      for await (const handle of directory.values()) {
        content += handle.kind === 'file' ? await (await handle.getFile()).text() : await readFiles(handle);
      }
      return content;
    }
    return ((await readFiles(await navigator.storage.getDirectory())) + JSON.stringify(localStorage)).includes(
      searchedText,
    );
  }, text);
}

test('acceptance 12: erasing returns to setup, and installed books remain', async ({ page }) => {
  await launchApp(page, { ...pausedFamily, books: ['JDG'] });
  await eraseAllData(page, 'tannous ');
  await fillSetupForm(page, 'Haddad', ['Mira']);
  await getButton(page, 'Create family').click();
  await expect(page.getByTestId('streak')).toHaveText('0');
  await openTab(page, 'Library');
  await getButton(page, /^Judges/).click();
  await expect(getButton(page, /^Chapter 1\b/)).toBeVisible();
});

test('erasing leaves the family name in no stored byte', async ({ page }) => {
  await launchApp(page, pausedFamily);
  expect(await isTextStored(page, 'Tannous')).toBe(true);
  await eraseAllData(page, 'Tannous');
  await expect.poll(() => isTextStored(page, 'Tannous')).toBe(false);
});

test('Erase stays disabled for a wrong name', async ({ page }) => {
  await launchApp(page, { path: '/settings', sample: 'new' });
  await getButton(page, 'Erase all data').click();
  await page.getByLabel('Family name').fill('Tanous');
  await expect(getButton(page, 'Erase')).toBeDisabled();
});

test('an export typed as application/octet-stream imports at first launch and resumes its reading', async ({
  page,
}) => {
  await launchApp(page, { path: '/perform', sample: 'paused' });
  const expectedLine = await getCurrentLine(page).textContent();
  await launchApp(page, { path: '/settings' });
  const text = await exportFamily(page);
  await eraseAllData(page, 'Tannous');

  await importFile(page, text, 'application/octet-stream');

  await expect(page.getByTestId('streak')).toHaveText('1');
  await getButton(page, 'Continue').click();
  await expect(getCurrentLine(page)).toHaveText(expectedLine);
});

test('the same family is replaced only after both versions are shown', async ({ page }) => {
  await launchApp(page, pausedFamily);
  const text = await exportFamily(page);
  await removeMember(page, 'Sam');
  await importFile(page, text);
  await expect(page.getByTestId('family-overview')).toContainText(['3 members', '4 members']);
  await expectNoSeriousAxeViolations(page);
  await getButton(page, 'Replace').click();
  await expect(getButton(page, 'Edit Sam')).toBeVisible();
  await expect(getButton(page, 'Import')).toBeEnabled();
  await page.keyboard.press('Tab');
  await expect(getButton(page, 'Import')).toBeFocused();
});

test('an import that fails midway shows an error and no success, and changes nothing', async ({ page }) => {
  await launchApp(page, pausedFamily);
  const text = await exportFamily(page);
  await importFile(page, text);
  await failNextStatement(page, 'INSERT INTO sessions');
  await getButton(page, 'Replace').click();
  await expect(page.getByRole('alert')).toContainText('The family couldn’t be saved');
  await expect(page.getByText('was imported')).toHaveCount(0);
  await page.reload();
  expect(omitExportTime(await exportFamily(page))).toEqual(omitExportTime(text));
});

test('a wrong file is refused with the file that is needed, and nothing changes', async ({ page }) => {
  await launchApp(page, pausedFamily);
  const text = await exportFamily(page);
  for (const [content, expectedCause] of [
    [zipSync({ 'family.json': Buffer.from(text) }), 'That isn’t a family’s file.'],
    ['', 'That file is empty.'],
    ['{}', 'That isn’t a family’s file.'],
    [text.slice(0, text.length / 2), 'That file is cut short or garbled.'],
  ]) {
    await importFile(page, content);
    await expect(page.getByRole('alert')).toContainText(`${expectedCause} Choose a Tentlight export`);
  }
  expect(omitExportTime(await exportFamily(page))).toEqual(omitExportTime(text));
});
