import { REPORT_LAPSE_SEC } from '@earmark/contract';
import { and, eq, gt, isNotNull, isNull, sql } from 'drizzle-orm';
import type { AudioJob } from '../../platform/jobs/jobKinds';
import type { Platform } from '../../platform/platform';
import { audios, sentenceClaims, users } from '../../platform/schema';
import { shifted } from '../../platform/time';

/**
 * Queues a job to look for the next run, unless one is waiting. Each that finds a run queues another, until every
 * worker is full. Call it after a commit, or the waiting job could come and go before it.
 */
export function queueBacklog({ db, jobs }: Platform, startAfter = 0): Promise<void> {
  return jobs.send(db, 'speak-backlog', {}, { startAfter, singletonKey: String(startAfter) });
}

/** Accounts take turns. Within one, the article being heard goes first, and then the rest in the order they came. */
export async function nextInBacklog(platform: Platform): Promise<AudioJob | undefined> {
  const { db } = platform;
  const now = new Date();
  const claimed = db.$count(sentenceClaims, eq(sentenceClaims.audioId, audios.id));
  const isPaused = gt(audios.backlogFrom, now).mapWith(Boolean);
  const isHeard = gt(audios.reportedAt, shifted(now, -REPORT_LAPSE_SEC * 1000));
  const [next] = await db
    .select({ userId: audios.userId, audioId: audios.id, isPaused })
    .from(audios)
    .innerJoin(users, and(eq(users.id, audios.userId), isNull(users.deletedAt)))
    .where(and(isNotNull(audios.backlogFrom), sql`${audios.spokenCount} + ${claimed} < ${audios.sentenceCount}`))
    .orderBy(isPaused, users.servedAtSec, sql`(${isHeard}) is not true`, audios.createdAt)
    .limit(1);
  if (next?.isPaused) await queueBacklog(platform, 1);
  return next && !next.isPaused ? { userId: next.userId, audioId: next.audioId } : undefined;
}
