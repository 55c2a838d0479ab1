import { expect, type Page } from '@playwright/test';
import type { Listener } from '../../support/listener';
import { writeArticle, type Site } from '../../support/site';

const TITLE = 'The keeper of the northern light';

/** Saves what the tour needs: one article that failed, and one that plays. */
export async function stockPlaylist(listener: Listener, site: Site) {
  await listener.save(site.publish({ language: 'sw' }).url);
  const html = writeArticle({ title: TITLE, words: 160 }).html.replace('</p>', '</p><h2>The lamp</h2>');
  await listener.save(site.servePage(html));
}

/** Waits until every element has stood still for a few frames, spinners aside. */
export function stillness(page: Page) {
  return page.evaluate(async () => {
    for (let last = '', calm = 0; calm < 6;) {
      await new Promise(requestAnimationFrame);
      const now = [...document.querySelectorAll('div:not([role=progressbar] *)')]
        .map((element) => `${element.getBoundingClientRect().top} ${getComputedStyle(element).opacity}`)
        .join();
      calm = now === last ? calm + 1 : 0;
      last = now;
    }
  });
}

/** Walks from the Playlist through every screen, sheet and dialog without a reload, and ends signed out. */
export async function tourApp(page: Page, inspect: (place: string) => Promise<void>) {
  const button = (name: string | RegExp) => page.getByRole('button', { name, exact: true });
  const heading = (name: string) => page.getByRole('heading', { name, exact: true });
  const dialog = page.getByRole('dialog');

  async function stopAt(place: string, landmark = heading(place)) {
    await expect(landmark).toBeVisible();
    await stillness(page);
    await inspect(place);
  }

  async function stopAtOverlay(place: string, landmark = dialog) {
    await stopAt(place, landmark);
    await page.keyboard.press('Escape');
    await expect(dialog).toBeHidden();
  }

  const article = button(new RegExp(`^${TITLE}`));
  const firstPreview = button(/^Hear /).first();

  await stopAt('Playlist', article);
  await button('Add an article').click();
  await button('Save').click();
  await stopAtOverlay('Add URL sheet', dialog.getByRole('alert'));
  await article.hover();
  await page.mouse.down();
  await expect(dialog).toBeVisible();
  await page.mouse.up();
  await stopAtOverlay('Article menu');

  await button(/^Sort, /).click();
  await stopAtOverlay('Sort sheet');
  await button('Search').click();
  await page.keyboard.type('zebra');
  await stopAt('Search', heading('No match for “zebra”'));
  await button('Close search').click();

  await article.click();
  await button('Pause').click();
  await stopAt('Player', button('Play'));
  await page.getByRole('switch', { name: 'Read text' }).click();
  await stopAt('Player with text', page.getByRole('switch', { name: 'Read text', checked: true }));
  await button('Contents').click();
  await stopAtOverlay('Contents sheet');
  await button(/^Speed, /).click();
  await stopAtOverlay('Speed sheet');
  await button(/^Voice, /).click();
  await stopAtOverlay('Voice sheet', firstPreview);
  await button(/^Sleep timer/).click();
  await stopAtOverlay('Sleep sheet');
  await button('Back').click();
  await stopAt('Floating player', button(/^Open player/));

  await page.context().setOffline(true);
  await stopAt('Offline playlist', page.getByText('Needs connection').first());
  await page.context().setOffline(false);
  await expect(page.getByText('Needs connection')).toHaveCount(0);

  await button('Settings').click();
  await stopAt('Settings');
  await button(/^Default voices/).click();
  await stopAt('Default voices', button(/^English/));
  await button(/^English/).click();
  await stopAtOverlay('Default voice sheet', firstPreview);
  await button('Back').click();
  for (const [place, landmark] of Object.entries({
    Subscription: 'Premium',
    Privacy: 'Payments',
    Licences: 'Voices',
  })) {
    await button(new RegExp(`^${place}`)).click();
    await stopAt(place, heading(landmark));
    await button('Back').click();
  }
  await button('Delete account').click();
  await stopAtOverlay('Delete account dialog');
  await button('Clear downloads').click();
  await stopAt('Toast', page.getByText('There are no downloads to clear'));

  await button('Sign out').click();
  await dialog.getByRole('button', { name: 'Sign out' }).click();
  await stopAt('Sign-in', button('Continue with Google'));
}
