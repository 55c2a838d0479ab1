import { eraseAccount } from './accounts/accountDeletion';
import { forgetExpiredSessions } from './accounts/sessions';
import { forgetExpiredCodes } from './accounts/signInCodes';
import { giveUpArticle, readArticle } from './articles/readArticleJob';
import { failAudio } from './audio/discardAudio';
import { speakAudio } from './audio/recording/speakAudioJob';
import type { PageReader } from './extraction/pageReading';
import { unlessGone } from './platform/accountChange';
import type { Services } from './platform/services';
import type { SpeechService } from './speech/speechService';
import { publishVoices } from './voices/offeredVoices';
import { speakPreview } from './voices/previews';

/** Offers this process's voices and starts taking jobs. */
export async function startWorker(services: Services, reader: PageReader, speech: SpeechService): Promise<void> {
  const { db, jobs, files, log, clock } = services;

  speech.onVoicesChanged(() => {
    publishVoices(db, speech.voices()).catch((err: unknown) => log.error({ err }, 'voices not published'));
  });
  await publishVoices(db, speech.voices());

  await jobs.work('read-article', (job, signal) => readArticle(services, reader, job, signal).catch(unlessGone));
  await jobs.work('give-up-article', (job) => giveUpArticle(services, job).catch(unlessGone));
  await jobs.work('speak-audio', (job, signal) => speakAudio(services, speech, job, signal).catch(unlessGone));
  await jobs.work('give-up-audio', (job) => failAudio(services, job, 'INTERRUPTED').catch(unlessGone));
  await jobs.work('speak-preview', ({ voiceId }, signal) => speakPreview(services, speech, voiceId, signal));
  await jobs.work('remove-files', ({ folder }) => files.removeFolder(folder));
  await jobs.work('erase-account', ({ userId }) => eraseAccount(services, userId));
  await jobs.work('forget-expired', async () => {
    await forgetExpiredSessions(db, clock());
    await forgetExpiredCodes(db, clock());
  });
  await jobs.schedule('forget-expired', '0 * * * *');
}
