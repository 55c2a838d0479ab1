import { minimumLeadSec, Refusal, reloadIntervalSec, SEGMENT_SEC } from '@earmark/contract';
import { audioFolder, takeFolder } from '../../audio/audioPaths';
import { readSsml } from '../../narration/readSsml';
import { isGone } from '../../platform/accountChange';
import type { AudioJob } from '../../platform/jobs/jobKinds';
import type { Platform } from '../../platform/platform';
import type { SpeechService } from '../../speech/speechService';
import { GrowingAudio } from './growingAudio';
import { LengthForecast } from './lengthForecast';
import { failAudio } from './orderAudio';
import { beginTake, whileWanted, type Take } from './takes';

/** Segments run a little over their length, and the encoder holds back a few frames. */
const OPENING_MARGIN_SEC = 0.3;

async function record(platform: Platform, speech: SpeechService, take: Take, signal: AbortSignal): Promise<void> {
  const { voiceId, userId: accountId, expectedSec } = take.audio;
  const utterances = readSsml(take.ssml);
  const openingSec = (pace: number): number => {
    const segments = Math.ceil(minimumLeadSec(reloadIntervalSec(pace), take.listenerSpeed) / SEGMENT_SEC);
    return segments * SEGMENT_SEC + OPENING_MARGIN_SEC;
  };
  const places = utterances.map(({ place }) => place);

  const growing = new GrowingAudio(platform, take, new LengthForecast(places, expectedSec));
  await whileWanted(platform, take, async (unwanted) => {
    const order = { voiceId, utterances, accountId, openingSec, signal: AbortSignal.any([signal, unwanted]) };
    for await (const stretch of speech.record(order)) await growing.add(stretch);
  });
  await growing.finish();
}

export async function speakAudio(
  platform: Platform,
  speech: SpeechService,
  job: AudioJob,
  signal: AbortSignal,
): Promise<void> {
  let take: Take | undefined;
  try {
    take = await beginTake(platform, job);
    if (!take) return;
    await record(platform, speech, take, signal).catch((error: unknown) => {
      if (signal.aborted || isGone(error) || !(error instanceof Refusal)) throw error;
      platform.log.error({ ...job, code: error.code, err: error }, 'audio failed');
      return failAudio(platform, { ...job, take: take?.audio.take }, error.code);
    });
  } catch (error) {
    if (!isGone(error)) throw error;
    // A file may have been written after the deletion's own clean-up.
    await platform.files.removeFolder(take ? takeFolder(take.audio) : audioFolder({ ...job, id: job.audioId }));
  }
}
