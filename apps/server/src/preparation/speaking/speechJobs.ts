import { unlessGone } from '../../platform/accountChange';
import type { Platform } from '../../platform/platform';
import { sentenceClaims } from '../../platform/schema';
import type { SpeechService } from '../../speech/speechService';
import { nextInBacklog, queueBacklog } from './backlog';
import { forBacklog, forListener, forOpening } from './claims';
import { joinAudio } from './joinAudioJob';
import { RunSpeaker } from './runSpeaker';

const CORES_PER_RUN = 2;
/** Runs that stand ready, so that no core waits while another run is stored. */
const SPARE_RUNS = 2;

/** Starts taking the jobs that speak. Each speaks one short run, and has its own kind's slots to do it in. */
export async function takeSpeechJobs(platform: Platform, speech: SpeechService): Promise<void> {
  const { db, jobs, settings } = platform;
  const speaker = new RunSpeaker(platform, speech);
  // The embedded database has one worker, so there is no need to wait until the queue gives its last one up for dead.
  if (!settings.DATABASE_URL) await db.delete(sentenceClaims);

  for (const { name, planner } of [
    { name: 'speak-for-listener', planner: forListener },
    { name: 'speak-opening', planner: forOpening },
  ] as const) {
    await jobs.work(name, async (job, signal, jobId) => {
      await speaker.releaseClaims(jobId);
      const outcome = await speaker.speakNext(job, planner, signal, jobId);
      if (outcome === 'voice-not-ready') await jobs.send(db, name, job, { singletonKey: job.audioId });
      // An earlier attempt may have left sentences unclaimed. The delay leaves the cores to a first sound.
      if (outcome === 'nothing-planned') await queueBacklog(platform, 1);
    });
  }
  await jobs.work(
    'speak-backlog',
    async (_job, signal, jobId) => {
      await speaker.releaseClaims(jobId);
      const next = await nextInBacklog(platform);
      if (!next) return;
      const outcome = await speaker.speakNext(next, forBacklog, signal, jobId);
      if (outcome === 'voice-not-ready' || outcome === 'nothing-planned') await queueBacklog(platform);
    },
    Math.ceil(settings.SPEECH_PROCESSES / CORES_PER_RUN) + SPARE_RUNS,
  );
  await jobs.work('join-audio', (job) => joinAudio(platform, job).catch(unlessGone));
  await queueBacklog(platform);
}
