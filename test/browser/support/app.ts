import AxeBuilder from '@axe-core/playwright';
import { expect, test as baseTest, type Page } from '@playwright/test';
import type { SampleName, SampleReading } from '../../../dev/sampleFamilies/samples';
import type { ReadFault } from '../../../dev/standIns/faultyDatabase';

export { expect };

export const VIEWPORTS = {
  phone: { width: 390, height: 844 },
  smallPhone: { width: 360, height: 640 },
  phoneLandscape: { width: 844, height: 390 },
  tabletPortrait: { width: 820, height: 1180 },
  tabletLandscape: { width: 1180, height: 820 },
  tv: { width: 1920, height: 1080 },
};

/** Click options for pressing a control again without its guard taking the press for a double tap. */
export const AFTER_DOUBLE_TAP_INTERVAL = { delay: 400 };

/** Playwright's `test`, which also fails on an uncaught error in the page. */
export const test = baseTest.extend({
  page: async ({ page }, runTest) => {
    const errors: Error[] = [];
    page.on('pageerror', (error) => errors.push(error));
    await runTest(page);
    expect(errors).toEqual([]);
  },
});

export interface LaunchOptions {
  path?: string;
  /** Omit for a fresh install. */
  sample?: SampleName;
  /** Replaces the readings of `sample`. */
  readings?: SampleReading[];
  /** Book ids to install from the pack host before the app starts. */
  books?: string[];
  textScale?: number;
  readFault?: ReadFault;
}

export async function launchApp(
  page: Page,
  { path = '/', sample, readings, books, textScale, readFault }: LaunchOptions = {},
) {
  const [pathname, query] = path.split('?');
  const parameters = new URLSearchParams(query);
  const values = { sample, readings: JSON.stringify(readings), books, textScale, readFault: JSON.stringify(readFault) };
  for (const [name, value] of Object.entries(values)) {
    if (value !== undefined) parameters.set(name, String(value));
  }
  await page.goto(`${pathname}?${parameters}`);
  if (readFault?.outcome === 'pending') await expect(getSkeletons(page).first()).toBeVisible();
  else await expect(page.locator('#root')).not.toHaveText('', { timeout: 60_000 });
}

export function getSkeletons(page: Page) {
  return page.getByRole('progressbar', { name: 'Loading', exact: true });
}

export function getButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true });
}

export async function openTab(page: Page, name: string) {
  await page.getByRole('tab', { name, exact: true }).click();
}

export async function expectNoSeriousAxeViolations(page: Page) {
  // The default mode opens a second page for each scan, to support cross-origin frames. The app has no frames.
  const scanner = new AxeBuilder({ page }).setLegacyMode().options({ resultTypes: ['violations'] });
  const { violations } = await scanner.analyze();
  const seriousViolations = violations.filter(({ impact }) => impact === 'serious' || impact === 'critical');
  expect(seriousViolations.map(({ id, nodes }) => ({ id, html: nodes.map(({ html }) => html) }))).toEqual([]);
}
