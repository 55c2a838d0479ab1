import { writeArticle } from '../support/site';
import { expectSound } from './support/audioClock';
import { expect, test } from './support/fixtures';
import { listenTo } from './support/player';
import { button, openArticle } from './support/playlistPage';

/** Its paragraphs vary widely in length, which misleads the list's guesses at their heights. */
function publishLongRead(site) {
  const { paragraphs } = writeArticle({ words: 8000 });
  const body = paragraphs.map((text, index) => {
    if (index % 20 === 10) return `<h2>Chapter ${Math.ceil(index / 20)} of the coast</h2><p>${text}`;
    return index % 50 < 25 || index % 5 === 0 ? `<p>${text}` : text;
  });
  return site.servePage(`<title>The long coast</title><article><h1>The long coast</h1>${body.join(' ')}</article>`);
}

test('far into a long article the text opens at the spoken sentence, and a tap follows it again', async ({
  page,
  signIn,
  site,
}) => {
  const listener = await signIn({ tier: 'unlimited' });
  const { id } = await listener.api.post('/articles', { url: publishLongRead(site) });
  const readText = page.getByRole('switch', { name: 'Read text' });
  const spoken = page.getByTestId('spoken-sentence');
  await listenTo(page, 'The long coast');
  await readText.click();
  await button(page, 'Contents').click();
  await button(page, 'Chapter 7 of the coast').click();
  await button(page, 'Pause').click();

  for (const size of ['Larger text', 'Larger text', 'Smaller text', 'Smaller text']) {
    await button(page, size).click();
    await expect(spoken).toBeInViewport();
    await readText.click();
    await expect(page.getByTestId('cover-sentence')).toBeVisible();
    await readText.click();
    await expect(spoken).toBeInViewport();
  }

  await page.getByTestId('article-text').hover();
  await expect(async () => {
    await page.mouse.wheel(0, -100_000);
    await page.getByRole('heading', { name: 'The long coast' }).getByText('The long coast').click({ timeout: 2000 });
  }).toPass();
  await expect(button(page, 'Follow the voice')).toBeHidden();
  await page.getByRole('slider', { name: 'Position' }).click();
  await expect(page.getByRole('heading', { name: 'The long coast' })).not.toBeInViewport();
  await expect(spoken).toBeInViewport();

  await listener.api.delete(`/articles/${id}`);
});

test('an article refused for minutes can be read while another goes on playing', async ({ page, signIn, site }) => {
  const listener = await signIn();
  await listener.save(publishLongRead(site));
  const { title } = await listener.save(site.publish({ words: 300 }).url);
  await page.goto('/');
  await button(page, `Play ${title}`).click();

  await openArticle(page, 'The long coast');
  await button(page, 'Contents').click();
  await button(page, 'Chapter 6 of the coast').click();

  await expect(page.getByRole('heading', { name: 'Chapter 6 of the coast' })).toBeInViewport();
  await expect(button(page, 'Upgrade')).toBeVisible();
  await expectSound(page, title);
});
