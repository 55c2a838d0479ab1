import { MAX_ADDRESS_LENGTH, Refusal } from '@earmark/contract';
import { and, desc, eq, inArray, or } from 'drizzle-orm';
import type { Followed } from '../extraction/fetching/followLink';
import type { ReadPage } from '../extraction/readPage';
import type { AccountChange } from '../platform/accountChange';
import { articles, type ArticleRow } from '../platform/schema';
import { hostOf, isOwnAddress, plainAddress } from './addresses';
import { inPlaylistOf, loadText } from './articleRows';
import { textOf } from './articleView';
import { articlesKnownBy } from './knownAddresses';
import { isRevision, isSameOrGrown, overlapOf } from './sameText';

/** Some sites give every article one title or one canonical link. Only the latest of those are compared. */
const MAX_COMPARED = 20;

export function isRead({ wordCount }: ArticleRow): boolean {
  return wordCount > 0;
}

/** The address that a page goes by: the one it claims, or else the last one on the way to it that can be stored. */
export function canonicalUrlOf({ canonicalLink }: ReadPage, route: string[]): string {
  const addresses = canonicalLink ? [...route, canonicalLink] : route;
  return plainAddress(addresses.findLast(({ length }) => length <= MAX_ADDRESS_LENGTH) as string);
}

/**
 * The less the addresses prove, the more the texts must agree.
 * No address is enough alone, because sites point different articles at one home, section or login page.
 */
async function findByText(change: AccountChange, page: ReadPage, route: string[]): Promise<ArticleRow | undefined> {
  const canonicalUrl = canonicalUrlOf(page, route);
  const [atSamePage] = await articlesKnownBy(change, [page.finalUrl]);
  const knownIds = (await articlesKnownBy(change, [page.finalUrl, canonicalUrl])).map(({ id }) => id);
  const claims = [canonicalUrl, plainAddress(page.finalUrl)];
  const related = or(
    inArray(articles.id, knownIds),
    inArray(articles.canonicalUrl, claims),
    eq(articles.title, page.title),
  );
  const candidates = await change.tx
    .select()
    .from(articles)
    .where(and(inPlaylistOf(change.user.id), related))
    .orderBy(desc(articles.savedRevision))
    .limit(MAX_COMPARED);

  const text = textOf(page.blocks);
  function repeats(saved: ArticleRow, savedText: string): boolean {
    const sharesTitle = saved.title === page.title;
    if (saved.id === atSamePage?.id && isOwnAddress(canonicalUrl, saved.canonicalUrl)) {
      // Some sites, such as webmail, show different pages under one title and tell them apart by the fragment.
      const sharesFragment = new URL(saved.url).hash === new URL(page.finalUrl).hash;
      return (sharesTitle && sharesFragment) || overlapOf(text, savedText) > 0.6;
    }
    if (knownIds.includes(saved.id) || claims.includes(saved.canonicalUrl)) {
      return isSameOrGrown(text, savedText) || (sharesTitle && isRevision(text, savedText));
    }
    return hostOf(saved.canonicalUrl) === hostOf(canonicalUrl) && isSameOrGrown(text, savedText);
  }

  for (const saved of [atSamePage ?? [], candidates].flat().filter(isRead)) {
    if (repeats(saved, textOf((await loadText(change.tx, saved.id)).blocks))) return saved;
  }
  return undefined;
}

/** Finds the saved item that a link has proved to lead to, other than the one that was made for the link. */
export async function findOriginal(
  change: AccountChange,
  { outcome, route }: Followed,
  ownId?: string,
): Promise<ArticleRow | undefined> {
  const onTheWay = (await articlesKnownBy(change, route)).filter(({ id }) => id !== ownId);
  if (outcome instanceof Refusal) {
    // Different articles can fail at one address, so the link must have come by the item's own.
    return onTheWay.find(({ canonicalUrl }) => route.some((address) => isOwnAddress(address, canonicalUrl)));
  }
  return (await findByText(change, outcome, route)) ?? onTheWay.find((article) => !isRead(article));
}
