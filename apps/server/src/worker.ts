import { eraseAccount } from './accounts/accountDeletion';
import { forgetExpiredSessions } from './accounts/sessions';
import { forgetExpiredCodes } from './accounts/signInCodes';
import { unlessGone } from './platform/accountChange';
import type { Platform } from './platform/platform';
import type { PageReader } from './preparation/reading/pageReader';
import { giveUpArticle, readArticle } from './preparation/reading/readArticleJob';
import { takeSpeechJobs } from './preparation/speaking/speechJobs';
import type { SpeechService } from './speech/speechService';
import { publishVoices } from './voices/offeredVoices';
import { speakPreview } from './voices/previews';

/** Offers this process's voices and starts taking jobs. */
export async function startWorker(platform: Platform, reader: PageReader, speech: SpeechService): Promise<void> {
  const { db, jobs, files, log, clock } = platform;

  speech.onVoicesChanged(() => {
    publishVoices(db, speech.voices()).catch((err: unknown) => log.error({ err }, 'voices not published'));
  });
  await publishVoices(db, speech.voices());

  await jobs.work('read-article', (job, signal) => readArticle(platform, reader, job, signal).catch(unlessGone));
  await jobs.work('give-up-article', (job) => giveUpArticle(platform, job).catch(unlessGone));
  await takeSpeechJobs(platform, speech);
  await jobs.work('speak-preview', ({ voiceId }, signal) => speakPreview(platform, speech, voiceId, signal));
  await jobs.work('remove-files', ({ folder }) => files.removeFolder(folder));
  await jobs.work('erase-account', ({ userId }) => eraseAccount(platform, userId));
  await jobs.work('forget-expired', async () => {
    await forgetExpiredSessions(db, clock());
    await forgetExpiredCodes(db, clock());
  });
  await jobs.schedule('forget-expired', '0 * * * *');
}
