import { estimateMinutes, minutesToFinish, type Revoicing, type RevoicingQuote } from '@earmark/contract';
import { and, eq, inArray } from 'drizzle-orm';
import { inPlaylistOf } from '../../articles/articleRows';
import { isComplete } from '../../audio/audioView';
import { loadPlan } from '../../billing/plan';
import { secondsUsed } from '../../billing/quota';
import { changeAccount, unlessGone, type AccountChange } from '../../platform/accountChange';
import type { Platform } from '../../platform/platform';
import { articles, audios, type ArticleRow, type AudioRow } from '../../platform/schema';
import { offeredVoices } from '../../voices/offeredVoices';
import { defaultVoice } from '../../voices/voiceChoice';
import { changeVoice } from './changeVoice';
import { audioInVoice, isFreeImprovement } from './orderAudio';

async function minutesFor(
  change: AccountChange,
  article: ArticleRow,
  current: AudioRow,
  voiceId: string,
): Promise<number> {
  const known = await audioInVoice(change, article.id, voiceId);
  if ((known && isComplete(known)) || (await isFreeImprovement(change, article.id, voiceId))) return 0;
  const wholeMinutes = Math.max(estimateMinutes(article.wordCount), Math.ceil(current.expectedSec / 60));
  return minutesToFinish(wholeMinutes, known?.chargedSec);
}

/** What it takes for their languages' default voices to read these articles, as far down the list as minutes reach. */
export async function quoteRevoicing(change: AccountChange, articleIds: string[]): Promise<RevoicingQuote> {
  const { tx, user, now } = change;
  const { limits, periodStart } = await loadPlan(tx, user.id, now);
  const minutesLeft = (limits.monthlyMinutes ?? Infinity) - (await secondsUsed(tx, user.id, periodStart)) / 60;
  const offered = await offeredVoices(tx);
  const rows = await tx
    .select({ article: articles, current: audios })
    .from(articles)
    .innerJoin(audios, eq(audios.id, articles.audioId))
    .where(and(inPlaylistOf(user.id), inArray(articles.id, articleIds)));
  rows.sort((a, b) => articleIds.indexOf(a.article.id) - articleIds.indexOf(b.article.id));

  const quote: RevoicingQuote = { orders: [], minutes: 0, unaffordable: 0 };
  for (const { article, current } of rows) {
    const voiceId = defaultVoice(offered, article.language, user, limits)?.id;
    if (!voiceId || voiceId === current.voiceId) continue;
    const minutes = await minutesFor(change, article, current, voiceId);
    if (minutes > 0 && quote.minutes + minutes > minutesLeft) {
      quote.unaffordable += 1;
    } else {
      quote.orders.push({ articleId: article.id, voiceId });
      quote.minutes += minutes;
    }
  }
  return quote;
}

/** Passes over articles that have been deleted, and stops at any other refusal. */
export async function revoice(platform: Platform, userId: string, { orders }: Revoicing): Promise<void> {
  for (const { articleId, voiceId } of orders) {
    const order = { voiceId, sentence: 0, makeDefault: false };
    await changeAccount(platform, userId, (change) => changeVoice(change, articleId, order)).catch(unlessGone);
  }
}
