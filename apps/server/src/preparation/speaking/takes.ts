import { eq } from 'drizzle-orm';
import { loadText, ownArticle } from '../../articles/articleRows';
import { partsFolder, takeFolder } from '../../audio/audioPaths';
import { findAudio } from '../../audio/audioRows';
import { isComplete, wholeSeconds } from '../../audio/audioView';
import { settleQuota } from '../../billing/quota';
import { changeAccount, isGone } from '../../platform/accountChange';
import type { AudioJob } from '../../platform/jobs/jobKinds';
import type { Platform } from '../../platform/platform';
import { audioParts, audios, type AudioPartRow, type AudioRow } from '../../platform/schema';
import { makeCurrent } from '../articleState';

/** Lets requests that have just looked up a part finish reading it. */
const PARTS_LINGER_SEC = 3;

const WATCH_INTERVAL_MS = 500;

export interface Take {
  audio: AudioRow;
  ssml: string;
  listenerSpeed: number;
}

/** Starts speaking from the top, disowning whatever an interrupted take left. Gives nothing for finished audio. */
export function beginTake(platform: Platform, { userId, audioId }: AudioJob): Promise<Take | undefined> {
  return changeAccount(platform, userId, async ({ tx, jobs, user }) => {
    const earlier = await findAudio(tx, { id: audioId });
    if (isComplete(earlier)) return undefined;
    if (earlier.take > 0) {
      await tx.delete(audioParts).where(eq(audioParts.audioId, audioId));
      await jobs.send(tx, 'remove-files', { folder: takeFolder(earlier) });
    }
    const fresh = { take: earlier.take + 1, playable: false, durationSec: 0, bytes: 0, segmentCount: 0 };
    await tx.update(audios).set(fresh).where(eq(audios.id, audioId));
    const { ssml } = await loadText(tx, earlier.articleId);
    return { audio: { ...earlier, ...fresh }, ssml, listenerSpeed: user.defaultSpeed };
  });
}

/** Aborts the work once its take is deleted or replaced. A slow voice would otherwise learn that only at its next part. */
export async function whileWanted(
  { db }: Platform,
  { audio }: Take,
  work: (unwanted: AbortSignal) => Promise<void>,
): Promise<void> {
  const unwanted = new AbortController();
  const watch = setInterval(() => {
    findAudio(db, audio).catch((error: unknown) => isGone(error) && unwanted.abort(error));
  }, WATCH_INTERVAL_MS);
  await work(unwanted.signal).finally(() => clearInterval(watch));
}

/** Records a stored part and the audio's state after it. Refused as not found once the take is deleted or replaced. */
export async function commitPart(platform: Platform, audio: AudioRow, part: AudioPartRow): Promise<void> {
  await changeAccount(platform, audio.userId, async (change) => {
    const { tx, jobs } = change;
    const before = await findAudio(tx, audio);
    const { id, userId, articleId, ...progress } = audio;
    await tx.insert(audioParts).values(part);

    if (isComplete(audio)) {
      progress.chargedSec = wholeSeconds(audio);
      await settleQuota(change, before, progress.chargedSec);
      await jobs.send(tx, 'remove-files', { folder: partsFolder(audio) }, { startAfter: PARTS_LINGER_SEC });
    }
    await tx.update(audios).set(progress).where(eq(audios.id, id));

    const isNewsForPlaylist = isComplete(audio) || audio.playable !== before.playable;
    if (isNewsForPlaylist && (await ownArticle(change, articleId)).audioId === id) await makeCurrent(change, audio);
  });
}
