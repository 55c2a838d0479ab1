import { setMaxListeners } from 'node:events';
import { Refusal } from '@earmark/contract';
import { eq, inArray, isNotNull, max, min } from 'drizzle-orm';
import { unlessGone } from '../../platform/accountChange';
import type { Platform } from '../../platform/platform';
import { audios, sentenceClaims } from '../../platform/schema';
import type { Ticket } from '../../speech/pool/speechPool';
import type { Run } from './claims';
import { keepSentence } from './keepSentence';
import type { Materials } from './outlook';
import { currentDueSec } from './runPlans';

interface RunProgress {
  firstKept: Promise<void>;
  allKept: Promise<void>;
}

/** The runs that this worker is speaking. */
export class RunsInFlight {
  private readonly runs = new Map<string, { run: Run; ticket: Ticket; stopper: AbortController }>();

  constructor(private readonly platform: Platform) {}

  /** Keeps each sentence as soon as it is spoken, if it is still this run's. The first fault stops the rest, and is thrown. */
  speak(run: Run, { sentences, recorder }: Materials, signal: AbortSignal): RunProgress {
    const stopper = new AbortController();
    const stop = (reason: unknown): void => stopper.abort(reason);
    const ticket = { dueSec: run.dueSec, signal: AbortSignal.any([signal, stopper.signal]) };
    setMaxListeners(Infinity, ticket.signal);
    this.runs.set(run.id, { run, ticket, stopper });
    const keeping = run.indexes.map((index) =>
      recorder
        .record(sentences[index] ?? [], ticket, run)
        .then((clip) => keepSentence(this.platform, run, index, clip))
        .catch(unlessGone)
        .catch(stop),
    );
    const allKept = Promise.all(keeping).then(() => {
      this.runs.delete(run.id);
      stopper.signal.throwIfAborted();
    });
    return { firstKept: Promise.race(keeping), allKept };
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
    for (const [id, { run, ticket, stopper }] of runs) {
      const claim = claims.find((found) => found.runId === id);
      if (claim) ticket.dueSec = currentDueSec(run, claim, Date.now() / 1000);
      else stopper.abort(new Refusal('NOT_FOUND'));
    }
  }
}
