import { setMaxListeners } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import { eq, inArray, isNotNull, max, sql } from 'drizzle-orm';
import { unlessGone } from '../../platform/accountChange';
import { CLAIMS_CHANGED } from '../../platform/bulletins';
import type { Platform } from '../../platform/platform';
import { audios, sentenceClaims } from '../../platform/schema';
import type { Ticket } from '../../speech/pool/speechPool';
import type { Run } from './claims';
import { keepSentences, type SpokenSentence } from './keepSentences';
import type { Materials } from './outlook';
import { currentDueSec } from './runPlans';

/** A run that is not due for this long keeps its sentences once a second, since a transaction for each is dear. */
const UNHURRIED_SEC = 5;
const KEEPING_INTERVAL_MS = 1000;

interface Recording {
  ticket: Ticket;
  cancel(): void;
  /** Never rejects. */
  ended: Promise<unknown>;
}

/** The runs that this worker is speaking. */
export class RunsInFlight {
  /** Each run's unspoken sentences. */
  private readonly runs = new Map<Run, Map<number, Recording>>();

  constructor(private readonly platform: Platform) {
    platform.bulletins.follow(CLAIMS_CHANGED, () => {
      this.followClaims().catch((err: unknown) => platform.log.warn({ err }, 'could not follow changed claims'));
    });
  }

  /** Speaks and keeps those of a run's sentences that stay its own. The first fault stops the rest, and is thrown. */
  async speak(run: Run, { sentences, recorder }: Materials, jobSignal: AbortSignal): Promise<void> {
    const fault = new AbortController();
    const unspoken = new Map<number, Recording>();
    const unkept: SpokenSentence[] = [];
    for (const { index: sentence, dueSec: claimedSec, withinSec } of run.sentences) {
      const canceller = new AbortController();
      const dueSec = currentDueSec(run, { dueSec: claimedSec, isHeard: false }, Date.now() / 1000);
      const ticket = { dueSec, signal: AbortSignal.any([jobSignal, fault.signal, canceller.signal]) };
      setMaxListeners(Infinity, ticket.signal);
      const ended = recorder
        .record(sentences[sentence] ?? [], ticket, withinSec)
        .then((clip) => unkept.push({ sentence, ...clip }))
        .catch((error: unknown) => canceller.signal.aborted || fault.abort(error))
        .finally(() => unspoken.delete(sentence));
      unspoken.set(sentence, { ticket, ended, cancel: () => canceller.abort() });
    }

    this.runs.set(run, unspoken);
    try {
      while (unspoken.size + unkept.length > 0) {
        await timeToKeep(run, [...unspoken.values()], unkept.length > 0);
        if (unkept.length > 0) await this.keep(run, unkept.splice(0));
      }
      fault.signal.throwIfAborted();
    } finally {
      fault.abort();
      this.runs.delete(run);
    }
  }

  /** Follows what any process has done to their claims: a listener may have moved, changed voice or deleted. */
  async followClaims(): Promise<void> {
    const runs = [...this.runs];
    if (runs.length === 0) return;
    const { runId, sentence, dueSec } = sentenceClaims;
    const runIds = runs.map(([run]) => run.id);
    const claims = await this.platform.db
      .select({
        runId,
        dues: sql<Record<number, number>>`json_object_agg(${sentence}, ${dueSec})`,
        isHeard: isNotNull(max(audios.reportedAt)).mapWith(Boolean),
      })
      .from(sentenceClaims)
      .innerJoin(audios, eq(audios.id, sentenceClaims.audioId))
      .where(inArray(runId, runIds))
      .groupBy(runId);
    const nowSec = Date.now() / 1000;
    for (const [run, unspoken] of runs) {
      const { dues, isHeard = false } = claims.find((found) => found.runId === run.id) ?? {};
      for (const [index, recording] of unspoken) {
        const claimedSec = dues?.[index];
        if (claimedSec) recording.ticket.dueSec = currentDueSec(run, { dueSec: claimedSec, isHeard }, nowSec);
        else recording.cancel();
      }
    }
  }

  private async keep(run: Run, sentences: SpokenSentence[]): Promise<void> {
    try {
      await keepSentences(this.platform, run, sentences);
    } catch (error) {
      unlessGone(error);
      await this.followClaims();
    }
  }
}

async function timeToKeep({ slackSec }: Run, unspoken: Recording[], hasSome: boolean): Promise<void> {
  const interval = sleep(KEEPING_INTERVAL_MS, undefined, { ref: false });
  const endings = unspoken.map(({ ended }) => ended);
  if (!hasSome) await Promise.race(endings);
  const canWait = !slackSec && unspoken.every(({ ticket }) => ticket.dueSec > Date.now() / 1000 + UNHURRIED_SEC);
  if (canWait) await Promise.race([Promise.all(endings), interval]);
}
