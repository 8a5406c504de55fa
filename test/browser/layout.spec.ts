import { expect, getButton, launchApp, test, VIEWPORTS } from './support/app';
import { autoAssignRoles } from './support/casting';

test('Setup shows its first field whole on a small phone at 200% text', async ({ page }) => {
  await page.setViewportSize(VIEWPORTS.smallPhone);
  await launchApp(page, { textScale: 2 });
  await expect(page.getByRole('textbox', { name: 'Family name' })).toBeInViewport({ ratio: 1 });
});

test('a question of Role Assignment stays open when the tablet rotates', async ({ page }) => {
  await page.setViewportSize(VIEWPORTS.tabletPortrait);
  await launchApp(page, { sample: 'siblings', path: '/cast/GEN/19' });
  await autoAssignRoles(page);
  await getButton(page, 'Start').click();
  const getActionsLeft = async () => (await page.getByText('Auto-assign', { exact: true }).boundingBox()).x;
  await page.setViewportSize(VIEWPORTS.tabletLandscape);
  await expect.poll(getActionsLeft).toBeGreaterThan(VIEWPORTS.tabletLandscape.width / 2);
  await expect(page.getByRole('heading', { name: 'Read or skip?' })).toBeInViewport();
});
