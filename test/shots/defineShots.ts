import type { Page } from '@playwright/test';
import { SAMPLE_FAMILIES } from '../../dev/sampleFamilies/samples';
import { expect, getSkeletons, launchApp, test, VIEWPORTS, type LaunchOptions } from '../browser/support/app';

type SizeName = keyof typeof VIEWPORTS;

export interface Shot extends LaunchOptions {
  name: string;
  /** Defaults to every size but `tv`. */
  sizes?: SizeName[];
  /** Drives the app to the state to capture. It may return another page, such as the TV window, to capture that. */
  preparePage?: (page: Page) => Promise<Page | void>;
}

const DEVICE_SIZES: SizeName[] = ['phone', 'smallPhone', 'phoneLandscape', 'tabletPortrait', 'tabletLandscape'];
const RELAYOUT_DELAY_MS = 400;
const sizeFilter = process.env.SHOT_SIZES?.split(',');

async function captureShot(page: Page, size: SizeName, outputPath: string) {
  await page.setViewportSize(VIEWPORTS[size]);
  await page.waitForTimeout(RELAYOUT_DELAY_MS);
  const areImagesLoaded = () =>
    page.evaluate(() =>
      [...document.images].every((image) => {
        const { top, bottom, left, right } = image.getBoundingClientRect();
        return image.complete || bottom <= 0 || right <= 0 || top >= innerHeight || left >= innerWidth;
      }),
    );
  await expect.poll(areImagesLoaded).toBe(true);
  await page.screenshot({ path: outputPath });
}

/** Returns `shot`, and a copy at 200% text whose family, if any, has the longest names and the same readings. */
export function withLargeText(shot: Shot): Shot[] {
  const family = shot.sample && {
    sample: 'longNames',
    readings: shot.readings ?? SAMPLE_FAMILIES[shot.sample].readings,
  };
  return [shot, { ...shot, ...family, name: `${shot.name}-large-text`, textScale: 2 }];
}

/** Returns `withLargeText(shot)`, and a copy at 80% text. */
export function withEveryTextSize(shot: Shot): Shot[] {
  return [...withLargeText(shot), { ...shot, name: `${shot.name}-small-text`, textScale: 0.8 }];
}

/** Writes `build/shots/{feature}-{name}-{size}.png` for each shot and size. */
export function defineShots(feature: string, shots: Shot[]) {
  for (const { name, sizes = DEVICE_SIZES, preparePage, ...launchOptions } of shots) {
    const selectedSizes = sizes.filter((size) => !sizeFilter || sizeFilter.includes(size));
    if (selectedSizes.length === 0) continue;

    test(`${feature}-${name}`, async ({ page }) => {
      await page.setViewportSize(VIEWPORTS[selectedSizes[0]]);
      await launchApp(page, launchOptions);
      const isLoadingShot = launchOptions.readFault?.outcome === 'pending';
      if (!isLoadingShot) await expect(getSkeletons(page)).toHaveCount(0);
      const targetPage = (await preparePage?.(page)) ?? page;
      if (!isLoadingShot) await expect(getSkeletons(page)).toHaveCount(0);
      for (const size of selectedSizes)
        await captureShot(targetPage, size, `build/shots/${feature}-${name}-${size}.png`);
    });
  }
}
