import { expect, type Page } from '@playwright/test';
import { expectSound } from './audioClock';
import { button, openArticle } from './playlistPage';

/** Opens the app and plays an article from the playlist. */
export async function listenTo(page: Page, title: string) {
  await page.goto('/');
  await openArticle(page, title);
  await expectSound(page, title);
}

export async function closeSheet(page: Page) {
  await button(page, 'Close').click();
  await expect(page.getByRole('dialog')).toBeHidden();
}

/** Types into the open speed sheet, key by key and without confirming. */
export async function typeSpeed(page: Page, text: string) {
  const field = page.getByLabel('Speed value');
  await field.clear();
  await field.pressSequentially(text);
}
