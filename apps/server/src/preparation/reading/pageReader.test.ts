import { afterAll, describe, expect, it, onTestFinished } from 'vitest';
import { HEADLINE, page, paragraphs, refusal, story, URL_OF_PAGE } from '../../extraction/test/pages';
import { replying, startSite } from '../../extraction/test/site';
import { createPageReader } from './pageReader';

const reader = createPageReader({ allowedAddresses: ['127.0.0.0/8'] });
afterAll(() => reader.close());

describe('the page reader', () => {
  it('turns an address into an article that is ready to be spoken', async () => {
    const site = await startSite(replying(page()));
    expect(await reader.read({ url: site.url })).toEqual({
      finalUrl: site.url,
      canonicalLink: null,
      title: HEADLINE,
      siteName: null,
      language: 'en',
      blocks: story.map((text) => ({ kind: 'paragraph', text, bold: [] })),
      wordCount: story.join(' ').split(' ').length,
      ssml: expect.stringContaining('count the ducks'),
    });
  });

  it('reads posted HTML without fetching', async () => {
    const site = await startSite(replying('Sign in first'));
    expect((await reader.read({ url: site.url, html: page() })).title).toBe(HEADLINE);
    expect(site.connections).toBe(0);
  });

  it('gives each of many pages at once its own result or refusal', async () => {
    const pages = [page(), '<p>Too short', '<div>'.repeat(5000), page()];
    const outcomes = await Promise.all(
      pages.map((html) => reader.read({ url: URL_OF_PAGE, html }).catch((error) => error)),
    );
    expect(outcomes).toMatchObject([
      { title: HEADLINE },
      refusal('UNREADABLE_PAGE'),
      refusal('PAGE_TOO_COMPLEX'),
      { title: HEADLINE },
    ]);
  });

  it('stops reading at the deadline', async () => {
    const hasty = createPageReader({ allowedAddresses: [], readingDeadlineMs: 1 });
    onTestFinished(() => hasty.close());
    await expect(hasty.read({ url: URL_OF_PAGE, html: page(paragraphs().repeat(10_000)) })).rejects.toEqual(
      refusal('PAGE_TOO_COMPLEX'),
    );
  });
});
