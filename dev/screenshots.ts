// Takes the README's pictures of the app that `npm start` is serving.
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { chromium } from '@playwright/test';
import { launchOptions } from '../test/e2e/support/chromium';
import { storeSession } from '../test/e2e/support/fixtures';
import { stillness } from '../test/e2e/support/tour';
import { createListener } from '../test/support/listener';
import { startSite, writeArticle, type ArticleOptions } from '../test/support/site';

const origin = `http://127.0.0.1:${process.env.PORT ?? 4700}`;

// Made-up sites, saved in this order.
const shelf: ArticleOptions[] = [
  { title: 'What the owl hears', siteName: 'Night Garden', words: 200 },
  { title: 'お茶の味と湯の温度', siteName: '茶房', language: 'ja' },
  { title: 'Warum der Wald nach Regen duftet', siteName: 'Waldpost', language: 'de' },
  { title: 'Why bread goes stale', siteName: 'Crumb & Crust', words: 450 },
  { title: 'The night train is back, and it is fully booked', siteName: 'The Slow Line', words: 750 },
];
const title = 'How lighthouses learned to speak';

const site = await startSite();
const listener = await createListener(origin, { tier: 'premium' });
for (const article of shelf) await listener.save(site.publish(article).url);
const body = readFileSync(join(import.meta.dirname, 'samples/long.html'), 'utf8');
const html = writeArticle({ title, siteName: 'Tide Tables', paragraphs: [] }).html.replace('</h1>', `</h1>${body}`);
await listener.save(site.servePage(html));
site.close();

// Phones draw text without hinting.
const browser = await chromium.launch({
  ...launchOptions,
  args: [...launchOptions.args, '--font-render-hinting=none'],
});
const page = await browser.newPage({ baseURL: origin, viewport: { width: 390, height: 844 }, deviceScaleFactor: 2 });

function press(name: string | RegExp): Promise<void> {
  return page.getByRole('button', { name, exact: true }).click();
}

async function photograph(name: string): Promise<void> {
  await stillness(page);
  await page.screenshot({ path: join(import.meta.dirname, `../docs/images/${name}.png`) });
}

await storeSession(page, listener);
await page.goto('/');
await press(`More for ${shelf[3]?.title}`);
await press('Download');
await page.getByText(title).click();
await press('Add to favourites');
await press('Download');
await press(/^Speed, /);
await page.getByLabel('Speed value').fill('1.37');
await press('Close');
await page.getByRole('slider', { name: 'Position' }).click({ position: { x: 150, y: 24 } });
await photograph('player');

await page.emulateMedia({ colorScheme: 'dark' });
await page.getByRole('switch', { name: 'Read text' }).click();
await press(/^Speed, /);
await photograph('speed');
await press('Close');

await press(/^Voice, /);
await photograph('voices');
await press('Close');

await page.emulateMedia({ colorScheme: 'light' });
await press('Back');
await photograph('playlist');
await browser.close();
