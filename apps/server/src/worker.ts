import { eraseAccount, forgetDeletedAccounts } from './accounts/accountDeletion';
import { forgetExpiredSessions } from './accounts/sessions';
import { forgetExpiredCodes } from './accounts/signInCodes';
import { cancelSubscription } from './billing/cancelSubscription';
import { unlessGone } from './platform/accountChange';
import type { Platform } from './platform/platform';
import type { PageReader } from './preparation/reading/pageReader';
import { giveUpArticle, readArticle } from './preparation/reading/readArticleJob';
import { takeSpeechJobs } from './preparation/speaking/speechJobs';
import type { SpeechService } from './speech/speechService';
import { speakPreview } from './voices/previews';

/** Starts taking jobs. */
export async function startWorker(platform: Platform, reader: PageReader, speech: SpeechService): Promise<void> {
  const { db, jobs, files, settings, clock } = platform;

  await jobs.work('read-article', (job, signal) => readArticle(platform, reader, job, signal).catch(unlessGone));
  await jobs.work('give-up-article', (job) => giveUpArticle(platform, job).catch(unlessGone));
  await takeSpeechJobs(platform, speech);
  await jobs.work('speak-preview', ({ voiceId }, signal) => speakPreview(platform, speech, voiceId, signal));
  await jobs.work('remove-files', ({ folder }) => files.removeFolder(folder));
  await jobs.work('erase-account', ({ userId }) => eraseAccount(platform, userId));
  await jobs.work('cancel-subscription', ({ userId }, signal) => cancelSubscription(settings, userId, signal));
  await jobs.work('forget-expired', async () => {
    await forgetExpiredSessions(db, clock());
    await forgetExpiredCodes(db, clock());
    await forgetDeletedAccounts(db, clock());
  });
  await jobs.schedule('forget-expired', '0 * * * *');
}
