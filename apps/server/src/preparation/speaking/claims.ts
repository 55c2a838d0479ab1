import { randomUUID } from 'node:crypto';
import { MAX_SPEED } from '@earmark/contract';
import { and, eq, inArray, isNotNull, isNull, ne, sql } from 'drizzle-orm';
import { ownArticle } from '../../articles/articleRows';
import { findAudio, updateAudio } from '../../audio/audioRows';
import { isComplete } from '../../audio/audioView';
import type { AccountChange } from '../../platform/accountChange';
import { CLAIMS_CHANGED, postBulletin } from '../../platform/bulletins';
import type { Database } from '../../platform/database/database';
import { articles, audios, sentenceClaims, users, type AudioRow } from '../../platform/schema';
import { isBeingHeard, loadOutlook, type Materials } from './outlook';
import {
  BACKLOG_DELAY_SEC,
  planBacklog,
  planForListener,
  planOpening,
  totalSec,
  type DueSentence,
  type Outlook,
  type RunPlan,
} from './runPlans';

/** The audio that an account may have ahead of others each second, however many articles it claims to be hearing. */
function priorityPace({ cores, corePace }: Outlook): number {
  return Math.min(1.5 * MAX_SPEED, 0.75 * cores * corePace);
}

/** A few sentences of one audio, which one job speaks. */
export interface Run extends RunPlan {
  id: string;
  audio: AudioRow;
}

export type Planner = (change: AccountChange, audio: AudioRow, outlook: Outlook) => Promise<RunPlan | undefined>;

/** Someone who is waiting for this audio has stopped listening to their others. */
async function putOffOtherAudios(tx: Database, { id, userId }: AudioRow, nowSec: number): Promise<void> {
  const heard = tx
    .select({ id: audios.id })
    .from(audios)
    .where(and(eq(audios.userId, userId), ne(audios.id, id), isNotNull(audios.reportedAt)));
  const putOff = await tx
    .update(sentenceClaims)
    .set({ dueSec: nowSec + BACKLOG_DELAY_SEC })
    .where(inArray(sentenceClaims.audioId, heard))
    .returning({ sentence: sentenceClaims.sentence });
  if (putOff.length > 0) await postBulletin(tx, CLAIMS_CHANGED);
}

async function moveClaims(tx: Database, { id }: AudioRow, moved: DueSentence[]): Promise<void> {
  const dues = JSON.stringify(Object.fromEntries(moved.map(({ index, dueSec }) => [index, dueSec])));
  const dueSec = sql`(${dues}::text::jsonb ->> ${sentenceClaims.sentence}::text)::float8`;
  await tx
    .update(sentenceClaims)
    .set({ dueSec })
    .where(and(eq(sentenceClaims.audioId, id), isNotNull(dueSec)));
  await postBulletin(tx, CLAIMS_CHANGED);
}

const debtSecOf = ({ user }: AccountChange, { nowSec }: Outlook): number => Math.max(0, user.priorityUntilSec - nowSec);

async function addToDebt(change: AccountChange, outlook: Outlook, run: RunPlan): Promise<void> {
  const runSec = totalSec(run.sentences.flatMap(({ index }) => outlook.sentences[index] ?? []));
  const priorityUntilSec = outlook.nowSec + debtSecOf(change, outlook) + runSec / priorityPace(outlook);
  await change.tx.update(users).set({ priorityUntilSec }).where(eq(users.id, change.user.id));
}

export const forListener: Planner = async (change, audio, outlook) => {
  if (!isBeingHeard(audio)) return undefined;
  const { tx } = change;
  const { run, moved } = planForListener(outlook, debtSecOf(change, outlook));
  if (moved.length > 0) await moveClaims(tx, audio, moved);
  if (!run) return undefined;
  if (run.sentences[0]?.index === outlook.from) await putOffOtherAudios(tx, audio, outlook.nowSec);
  await addToDebt(change, outlook, run);
  return run;
};

export const forOpening: Planner = async (change, audio, outlook) => {
  const { tx, user } = change;
  const others = await tx
    .select({ id: audios.id })
    .from(audios)
    .innerJoin(articles, and(eq(articles.id, audios.articleId), eq(articles.audioId, audios.id)))
    .where(
      and(eq(audios.userId, user.id), ne(audios.id, audio.id), isNull(audios.storagePath), isNull(audios.backlogFrom)),
    );
  if (audio.spokenCount === 0) return planOpening(outlook, others.length);
  // Further openings count as listening, or ordering one after another would pass everyone's backlog.
  const run = planOpening(outlook, others.length, debtSecOf(change, outlook));
  if (run) await addToDebt(change, outlook, run);
  return run;
};

export const forBacklog: Planner = async ({ tx, user }, _audio, outlook) => {
  await tx.update(users).set({ servedAtSec: outlook.nowSec }).where(eq(users.id, user.id));
  return planBacklog(outlook);
};

interface ClaimOrder {
  audioId: string;
  jobId: string;
  materials: Materials;
  planner: Planner;
}

/** Plans an audio's next run and keeps other jobs off its sentences. */
export async function claimRun(
  change: AccountChange,
  { audioId, jobId, materials, planner }: ClaimOrder,
): Promise<Run | undefined> {
  const { tx } = change;
  const before = await findAudio(tx, { id: audioId });
  if (isComplete(before) || (await ownArticle(change, before.articleId)).audioId !== audioId) {
    await updateAudio(tx, audioId, { backlogFrom: null });
    return undefined;
  }

  const outlook = await loadOutlook(change, before, materials);
  const audio = await updateAudio(tx, audioId, {
    reloadSec: outlook.reloadSec,
    pace: outlook.cores * outlook.corePace,
    expectedSec: totalSec(outlook.sentences),
    backlogFrom: before.backlogFrom ?? new Date(),
  });
  const plan = await planner(change, audio, outlook);
  if (!plan) return undefined;

  const run = { ...plan, id: randomUUID(), audio };
  const claim = { audioId, jobId, runId: run.id };
  await tx
    .insert(sentenceClaims)
    .values(plan.sentences.map(({ index, dueSec }) => ({ ...claim, sentence: index, dueSec })))
    .onConflictDoUpdate({
      target: [sentenceClaims.audioId, sentenceClaims.sentence],
      set: { ...claim, dueSec: sql`excluded.due_sec` },
    });
  return run;
}
