import { and, eq, inArray } from 'drizzle-orm';
import type { AccountChange } from '../platform/accountChange';
import { articleAddresses, articles, type ArticleRow } from '../platform/schema';
import { addressKey } from './addresses';

/** The saved articles that any of the addresses last led to. */
export async function articlesKnownBy({ tx, user }: AccountChange, addresses: string[]): Promise<ArticleRow[]> {
  const ids = tx
    .select({ id: articleAddresses.articleId })
    .from(articleAddresses)
    .where(and(eq(articleAddresses.userId, user.id), inArray(articleAddresses.addressKey, addresses.map(addressKey))));
  return tx.select().from(articles).where(inArray(articles.id, ids));
}

/** For an address that was saved, which now leads to this article whatever it led to before. */
export async function assignAddress({ tx, user }: AccountChange, address: string, articleId: string): Promise<void> {
  await tx
    .insert(articleAddresses)
    .values({ userId: user.id, addressKey: addressKey(address), articleId })
    .onConflictDoUpdate({ target: [articleAddresses.userId, articleAddresses.addressKey], set: { articleId } });
}

/** For an address that a redirect led to, which stays with any article that already has it. */
export async function learnAddress({ tx, user }: AccountChange, address: string, articleId: string): Promise<void> {
  await tx
    .insert(articleAddresses)
    .values({ userId: user.id, addressKey: addressKey(address), articleId })
    .onConflictDoNothing();
}

export async function moveAddresses({ tx }: AccountChange, fromId: string, articleId: string): Promise<void> {
  await tx.update(articleAddresses).set({ articleId }).where(eq(articleAddresses.articleId, fromId));
}
