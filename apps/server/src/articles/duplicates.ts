import { and, between, eq, inArray, ne, or } from 'drizzle-orm';
import type { ReadPage } from '../extraction/readPage';
import type { AccountChange } from '../platform/accountChange';
import { articleAddresses, articles, articleTexts, type ArticleRow } from '../platform/schema';
import { addressKey, plainAddress } from './addresses';
import { inPlaylistOf } from './articleRows';
import { textOf } from './articleView';
import { isSubstantiallySame } from './sameText';

/**
 * Finds the saved item that a freshly read page repeats.
 * A shared address is not enough, because sites point different articles at one home, section or login page.
 */
export async function findOriginal(
  { tx, user }: AccountChange,
  article: ArticleRow,
  page: ReadPage,
): Promise<string | undefined> {
  const addresses = [article.url, page.finalUrl, page.canonicalLink ?? page.finalUrl];
  const knownByAddress = tx
    .select({ id: articleAddresses.articleId })
    .from(articleAddresses)
    .where(and(eq(articleAddresses.userId, user.id), inArray(articleAddresses.addressKey, addresses.map(addressKey))));
  const sharesAddress = or(
    inArray(articles.id, knownByAddress),
    inArray(articles.canonicalUrl, addresses.map(plainAddress)),
  );
  const similarLength = between(
    articles.wordCount,
    Math.floor(page.wordCount * 0.75),
    Math.ceil(page.wordCount / 0.75),
  );

  const candidates = await tx
    .select({ id: articles.id, blocks: articleTexts.blocks })
    .from(articles)
    .innerJoin(articleTexts, eq(articleTexts.articleId, articles.id))
    .where(and(inPlaylistOf(user.id), ne(articles.id, article.id), sharesAddress, similarLength));
  return candidates.find(({ blocks }) => isSubstantiallySame(textOf(blocks), textOf(page.blocks)))?.id;
}
