import { setMaxListeners } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import { Refusal } from '@earmark/contract';
import { eq, inArray, isNotNull, max, min } from 'drizzle-orm';
import { unlessGone } from '../../platform/accountChange';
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

/** The runs that this worker is speaking. */
export class RunsInFlight {
  private readonly runs = new Map<string, { run: Run; ticket: Ticket; stopper: AbortController }>();

  constructor(private readonly platform: Platform) {}

  /** Speaks and keeps a run's sentences. The first fault stops the rest, and is thrown. */
  async speak(run: Run, { sentences, recorder }: Materials, signal: AbortSignal): Promise<void> {
    const stopper = new AbortController();
    const dueSec = currentDueSec(run, { ...run, isHeard: false }, Date.now() / 1000);
    const ticket = { dueSec, signal: AbortSignal.any([signal, stopper.signal]) };
    setMaxListeners(Infinity, ticket.signal);
    this.runs.set(run.id, { run, ticket, stopper });

    const unkept: SpokenSentence[] = [];
    const unspoken = new Set<Promise<unknown>>();
    for (const [at, sentence] of run.indexes.entries()) {
      const recording = recorder
        .record(sentences[sentence] ?? [], ticket, run.withinSec[at])
        .then(
          (clip) => unkept.push({ sentence, ...clip }),
          (fault: unknown) => stopper.abort(fault),
        )
        .finally(() => unspoken.delete(recording));
      unspoken.add(recording);
    }
    try {
      while (unspoken.size + unkept.length > 0) {
        const interval = sleep(KEEPING_INTERVAL_MS, undefined, { ref: false });
        if (unkept.length === 0) await Promise.race(unspoken);
        const canWait = !run.slackSec && ticket.dueSec > Date.now() / 1000 + UNHURRIED_SEC;
        if (canWait) await Promise.race([Promise.all(unspoken), interval]);
        if (unkept.length > 0) await this.keep(run, unkept.splice(0));
      }
      stopper.signal.throwIfAborted();
    } finally {
      stopper.abort();
      this.runs.delete(run.id);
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

  /** Follows what any process has done to their claims: a listener may have moved, changed voice or deleted. */
  async followClaims(): Promise<void> {
    const runs = [...this.runs];
    if (runs.length === 0) return;
    const { runId, dueSec } = sentenceClaims;
    const claims = await this.platform.db
      .select({
        runId,
        dueSec: min(dueSec).mapWith(Number),
        isHeard: isNotNull(max(audios.reportedAt)).mapWith(Boolean),
      })
      .from(sentenceClaims)
      .innerJoin(audios, eq(audios.id, sentenceClaims.audioId))
      .where(inArray(runId, [...this.runs.keys()]))
      .groupBy(runId);
    const nowSec = Date.now() / 1000;
    for (const [id, { run, ticket, stopper }] of runs) {
      const claim = claims.find((found) => found.runId === id);
      if (claim) ticket.dueSec = currentDueSec(run, claim, nowSec);
      else stopper.abort(new Refusal('NOT_FOUND'));
    }
  }
}
