import { MAX_WAIT_SEC, type ListenerReport, type SoundSource } from '@earmark/contract';
import type { Platform } from '../platform/platform';
import type { AudioRow } from '../platform/schema';
import { findAudio } from './audioRows';
import { isComplete, streamAddress, toAudio } from './audioView';
import { canStartAt, loadLengths, locateSentence, toMillisecond } from './spokenSentences';

/** Where a sentence can be heard, as soon as it can. A voice that was left has no more to come, so it is not waited for. */
export async function findSoundSource(
  platform: Platform,
  audioId: string,
  report: ListenerReport,
): Promise<SoundSource> {
  const { db, bulletins } = platform;
  const { sentence } = report;
  async function look(): Promise<{ row: AudioRow; settled: boolean }> {
    const row = await findAudio(db, { id: audioId });
    return { row, settled: isComplete(row) || !row.reportedAt || (await canStartAt(db, row, report)) };
  }
  const { row, settled } = await bulletins.waitUntil(audioId, look, (found) => found.settled, MAX_WAIT_SEC);

  const audio = toAudio(platform, row);
  const lengthsSec = (await loadLengths(db, row)).map((seconds) => seconds && toMillisecond(seconds));
  if (!settled || !lengthsSec[sentence]) return { url: null, startSec: 0, lengthsSec, audio };

  const { streamSec, speechFromSec } = await locateSentence(db, row, sentence, audio.complete ? 0 : sentence);
  const url = audio.fileUrl ?? streamAddress(platform, audioId, sentence);
  return { url, startSec: toMillisecond(streamSec + speechFromSec), lengthsSec, audio };
}
