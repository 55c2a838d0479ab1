// Takes the README's pictures of the app that `npm start` is serving.
import { join } from 'node:path';
import { chromium } from '@playwright/test';
import { launchOptions } from '../test/e2e/support/chromium';
import { storeSession } from '../test/e2e/support/fixtures';
import { stillness } from '../test/e2e/support/tour';
import { createListener } from '../test/support/listener';

const origin = `http://127.0.0.1:${process.env.PORT ?? 4700}`;

const listener = await createListener(origin, { tier: 'premium' });
for (const sample of ['arabic', 'japanese', 'long', 'german']) await listener.save(`${origin}/samples/${sample}`);
const { title } = await listener.save(`${origin}/samples/short`);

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
await page.getByText(title).click();
await press('Add to favourites');
await press('Download');
await press('Forward 15 seconds');
await page.getByRole('switch', { name: 'Read text' }).click();
await photograph('player');

await page.emulateMedia({ colorScheme: 'dark' });
await press(/^Speed, /);
await page.getByLabel('Speed value').fill('1.37');
await page.getByLabel('Speed value').blur();
await photograph('speed');
await press('Close');

await press(/^Voice, /);
await photograph('voices');
await press('Close');

await page.emulateMedia({ colorScheme: 'light' });
await press('Back');
await photograph('playlist');
await browser.close();
