import type { Page } from '@playwright/test';

/** Fails the next statement whose SQL or parameters contain `text`, on its way to SQLite's worker. */
export async function failNextStatement(page: Page, text: string) {
  await page.evaluate((searchedText) => {
    const { postMessage } = Worker.prototype;
    Worker.prototype.postMessage = function (message) {
      if (!JSON.stringify(message).includes(searchedText)) return postMessage.call(this, message);
      Worker.prototype.postMessage = postMessage;
      throw new Error('SQLITE_FULL');
    };
  }, text);
}

/** Drops every later message to SQLite's worker, so that no query settles. */
export async function stallDatabase(page: Page) {
  await page.evaluate(() => {
    Worker.prototype.postMessage = () => {};
  });
}
