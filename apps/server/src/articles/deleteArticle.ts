import { eq } from 'drizzle-orm';
import { wholeSeconds } from '../audio/audioView';
import { discardAudio } from '../audio/discardAudio';
import type { AccountChange } from '../platform/accountChange';
import { articleAddresses, articleTexts, audios } from '../platform/schema';
import { updateArticle } from './articleRows';

/** What has been spoken stays charged. */
export async function discardAllAudio(change: AccountChange, articleId: string): Promise<void> {
  for (const audio of await change.tx.select().from(audios).where(eq(audios.articleId, articleId))) {
    await discardAudio(change, audio, wholeSeconds(audio));
  }
}

/** Leaves only a blank row, which tells the account's other devices of the deletion. */
export async function deleteArticle(change: AccountChange, articleId: string, mergedInto?: string): Promise<void> {
  const { tx, now } = change;
  const blank = { url: '', canonicalUrl: '', title: '', siteName: null, author: null, audioId: null };
  await updateArticle(change, articleId, { ...blank, deletedAt: now, mergedInto });
  await tx.delete(articleTexts).where(eq(articleTexts.articleId, articleId));
  await tx.delete(articleAddresses).where(eq(articleAddresses.articleId, articleId));
  await discardAllAudio(change, articleId);
}
