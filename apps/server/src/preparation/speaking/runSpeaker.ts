import { setTimeout as sleep } from 'node:timers/promises';
import { and, eq, isNotNull } from 'drizzle-orm';
import { LRUCache } from 'lru-cache';
import { loadText } from '../../articles/articleRows';
import { findAudio } from '../../audio/audioRows';
import { readSentences, type Sentence } from '../../narration/narratedSentences';
import { changeAccount, isGone, unlessGone } from '../../platform/accountChange';
import type { AudioJob } from '../../platform/jobs/jobKinds';
import type { Platform } from '../../platform/platform';
import { audios, sentenceClaims, type AudioRow } from '../../platform/schema';
import { shifted } from '../../platform/time';
import type { SpeechService } from '../../speech/speechService';
import { queueBacklog } from './backlog';
import { claimRun, type Planner, type Run } from './claims';
import { isBeingHeard, type Materials } from './outlook';
import { RunsInFlight } from './runsInFlight';
import { setBack } from './setbacks';

/** A job waits this long for a voice that is being fetched or loaded, and then makes room for other jobs. */
const VOICE_WAIT_MS = 2000;
/** For this long a first sound has every core. Starting other jobs would take one from it. */
const FIRST_SOUND_MS = 500;
const MOST_CACHED_SENTENCES = 50_000;

type RunOutcome = 'spoken' | 'set-back' | 'nothing-planned' | 'voice-not-ready';

/** What every speech job does: claim a run, speak it, and queue the jobs for what follows. */
export class RunSpeaker {
  private readonly inFlight: RunsInFlight;
  /** By audio id. */
  private readonly texts = new LRUCache<string, Sentence[], { articleId: string }>({
    maxSize: MOST_CACHED_SENTENCES,
    sizeCalculation: (sentences) => sentences.length + 1,
    fetchMethod: async (_id, _stale, { context }) =>
      readSentences((await loadText(this.platform.db, context.articleId)).ssml),
    ignoreFetchAbort: true,
  });

  constructor(
    private readonly platform: Platform,
    private readonly speech: SpeechService,
  ) {
    this.inFlight = new RunsInFlight(platform);
  }

  /** Speaks the run that the planner picks, if any. */
  async speakNext(job: AudioJob, planner: Planner, signal: AbortSignal, jobId: string): Promise<RunOutcome> {
    const { platform, inFlight } = this;
    try {
      const materials = await this.gatherMaterials(job);
      if (!materials) return 'voice-not-ready';
      const run = await changeAccount(platform, job.userId, (change) =>
        claimRun(change, { ...job, jobId, materials, planner }),
      );
      await inFlight.followClaims();
      if (!run) return 'nothing-planned';
      await this.speak(job, run, materials, signal);
      return 'spoken';
    } catch (error) {
      await this.releaseClaims(jobId);
      if (signal.aborted) throw error;
      if (!isGone(error)) await setBack(platform, job, error).catch(unlessGone);
      await queueBacklog(platform);
      return 'set-back';
    }
  }

  /** Also the first step of every job, which may be the retry of one whose worker died. */
  async releaseClaims(jobId: string): Promise<void> {
    await this.platform.db.delete(sentenceClaims).where(eq(sentenceClaims.jobId, jobId));
  }

  private async gatherMaterials({ audioId }: AudioJob): Promise<Materials | undefined> {
    const { db } = this.platform;
    const audio = await findAudio(db, { id: audioId });
    const recorder = await Promise.race([
      this.speech.openRecorder(audio.voiceId),
      sleep(VOICE_WAIT_MS, undefined, { ref: false }),
    ]);
    if (recorder) return { recorder, sentences: await this.texts.forceFetch(audioId, { context: audio }) };

    const inThisVoice = and(eq(audios.voiceId, audio.voiceId), isNotNull(audios.backlogFrom));
    await db
      .update(audios)
      .set({ backlogFrom: shifted(new Date(), 5 * VOICE_WAIT_MS) })
      .where(inThisVoice);
    return undefined;
  }

  private async speak(job: AudioJob, run: Run, materials: Materials, signal: AbortSignal): Promise<void> {
    const { platform, inFlight } = this;
    const kept = inFlight.speak(run, materials, signal);
    const queueMore = async (): Promise<void> => {
      if (run.sentences[0]?.index === run.audio.fromSentence) await Promise.race([kept, sleep(FIRST_SOUND_MS)]);
      if (!run.keepsAhead) await this.queueForListener(job, run.audio);
      await queueBacklog(platform);
    };
    // Another job may have moved its claims before it was in flight.
    await Promise.all([kept, inFlight.followClaims(), queueMore()]);
    await this.queueForListener(job, await findAudio(platform.db, { id: job.audioId }));
  }

  private async queueForListener(job: AudioJob, audio: AudioRow): Promise<void> {
    const { db, jobs } = this.platform;
    if (isBeingHeard(audio)) await jobs.send(db, 'speak-for-listener', job, { singletonKey: job.audioId });
  }
}
