import { pressBackButton } from './support/accessibility';
import { expect, getButton, launchApp, test } from './support/app';
import { buildGameLaunch, endGameEarly, listStoryCardNames, pressButtons } from './support/games';

// These tests also exercise the games' animations, which the others skip.
test.use({ contextOptions: { reducedMotion: 'no-preference' } });

test('keyboard focus follows the phases of the quiz, and returns to its card', async ({ page }) => {
  await launchApp(page, { ...buildGameLaunch('jeopardy'), path: '/games' });
  await getButton(page, /^Bible Jeopardy/).press('Enter');
  await getButton(page, 'Start').press('Enter');
  await expect(page.getByText('Lions, pick a question')).toBeVisible();
  await page.keyboard.press('Tab');
  await expect(getButton(page, / for 100$/).first()).toBeFocused();

  await page.keyboard.press('Enter');
  await page.keyboard.press('Tab');
  await expect(getButton(page, 'Show choices')).toBeFocused();

  await getButton(page, 'Right').press('Enter');
  await expect(getButton(page, 'Next question')).toBeFocused();

  await endGameEarly(page);
  await page.keyboard.press('Tab');
  await expect(getButton(page, 'Done')).toBeFocused();

  await page.keyboard.press('Enter');
  await expect(getButton(page, /^Bible Jeopardy/)).toBeFocused();
});

test('keyboard focus follows the rounds of Who said it?', async ({ page }) => {
  await launchApp(page, buildGameLaunch('whoSaid'));
  await pressButtons(page, 'Start');
  const firstChoice = page.getByTestId('speaker-choice').first();
  await firstChoice.press('Enter');
  await expect(getButton(page, 'Next')).toBeFocused();

  await page.keyboard.press('Enter');
  await page.keyboard.press('Tab');
  await expect(firstChoice).toBeFocused();
});

test('the word game focuses Go!, its answer field, and Resume once the back button pauses it', async ({ page }) => {
  await launchApp(page, buildGameLaunch('word'));
  await getButton(page, 'Start').press('Enter');
  await expect(getButton(page, 'Go!')).toBeFocused();

  await page.keyboard.press('Enter');
  await expect(page.getByLabel('Your answer')).toBeFocused();

  await pressBackButton(page);
  await expect(getButton(page, 'Resume')).toBeFocused();
});

test('a picture of Story order keeps the keyboard focus when it is placed', async ({ page }) => {
  await launchApp(page, buildGameLaunch('storyOrder'));
  await pressButtons(page, 'Start');
  const [firstName] = await listStoryCardNames(page);
  await getButton(page, firstName).press('Enter');
  const placedCard = getButton(page, /^Picture 1:/);
  await expect(placedCard).toBeEnabled();
  await expect(placedCard).toBeFocused();
});
