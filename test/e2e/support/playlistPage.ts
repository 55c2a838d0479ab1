import { expect, type Locator, type Page } from '@playwright/test';

export const button = (within: Page | Locator, name: string) => within.getByRole('button', { name, exact: true });

export const rows = (page: Page) => page.getByTestId('playlist-row').filter({ visible: true });

export const row = (page: Page, text: string) => rows(page).filter({ hasText: text });

/** The list reuses its elements, so only their places on the screen tell the order. */
export async function expectOrder(page: Page, texts: string[]) {
  const fromTheTop = () =>
    rows(page).evaluateAll((elements) =>
      elements
        .sort((first, second) => first.getBoundingClientRect().top - second.getBoundingClientRect().top)
        .map((element) => element.textContent),
    );
  await expect.poll(fromTheTop).toEqual(texts.map((text) => expect.stringContaining(text)));
}

export async function addUrl(page: Page, text: string) {
  await button(page, 'Add an article').click();
  await page.getByRole('textbox', { name: 'Web address' }).fill(text);
  await button(page, 'Save').click();
}

export const share = (page: Page, text: string) => page.goto(`/share?${new URLSearchParams({ text })}`);

export const openArticle = (page: Page, title: string) => row(page, title).getByText(title).click();

export async function swipe(target: Locator, direction: 'left' | 'right', distance = 150) {
  const { mouse } = target.page();
  await target.hover();
  const { x, y, width } = await target.boundingBox();
  await mouse.move(x + width / 2, y + 30);
  await mouse.down();
  await mouse.move(x + width / 2 + (direction === 'left' ? -distance : distance), y + 30, { steps: 10 });
  await mouse.up();
}

/** Downloads from the Player, and returns to a silent playlist. */
export async function download(page: Page, title: string) {
  await openArticle(page, title);
  await button(page, 'Pause').click();
  await button(page, 'Download').click();
  await expect(button(page, 'Remove download')).toBeVisible();
  await button(page, 'Back').click();
  await button(page, 'Stop and close').click();
  await expect(row(page, title)).toContainText('Downloaded');
}

export const downloadedFiles = (page: Page) =>
  page.evaluate(async () => (await (await caches.open('earmark.downloads')).keys()).map(({ url }) => url));
