import { Refusal, type Language } from '@earmark/contract';
import type { Logger } from 'pino';
import { readSentences } from '../narration/narratedSentences';
import { writeSsml } from '../narration/writeSsml';
import type { SpeechSettings } from '../platform/settings';
import { previewTexts } from './catalogue/previews';
import { openVoiceLibrary, type VoiceLibrary } from './models/voiceLibrary';
import { dueNow, SpeechPool } from './pool/speechPool';
import { CheckedVoices, trialRequest, type CheckedVoice } from './recording/checkedVoices';
import { createRecorder } from './recording/recorder';
import { joinClips } from './sound/clip';
import type { Recorder, SpeechService } from './speechService';

/** A sample is kept for everyone and should show the voice at its best, so it is seldom cut. */
const PREVIEW_WITHIN_SEC = 4;

/** The next best takes the place of a voice that is withdrawn. After a passing fault, the first article opens it. */
async function openDefaultVoices(library: VoiceLibrary, voices: CheckedVoices): Promise<CheckedVoice[]> {
  const defaults = library.list().filter(({ language, premium }) => language === 'en' && !premium);
  try {
    return await Promise.all(defaults.map(({ id }) => voices.open(id)));
  } catch (error) {
    if (defaults.every(({ engine }) => engine === 'espeak')) throw error;
    return error instanceof Refusal ? openDefaultVoices(library, voices) : [];
  }
}

async function recordPreview(recorder: Recorder, language: Language): Promise<Uint8Array> {
  const blocks = [{ kind: 'paragraph' as const, text: previewTexts[language], bold: [] }];
  const sentences = readSentences(writeSsml({ title: '', blocks, language }));
  const ticket = dueNow();
  return joinClips(await Promise.all(sentences.map((one) => recorder.record(one, ticket, PREVIEW_WITHIN_SEC)))).mp3;
}

/** Resolves once every process can speak with the default English voices at once. */
export async function startSpeech(options: { settings: SpeechSettings; log: Logger }): Promise<SpeechService> {
  const { settings, log } = options;
  const library = await openVoiceLibrary(settings, log);
  const pool = new SpeechPool(settings.SPEECH_PROCESSES, log);
  const voices = new CheckedVoices(library, pool, log);
  const service: SpeechService = {
    voices: () => library.list(),
    onVoicesChanged: (listener) => library.onChange(listener),
    openRecorder: async (voiceId) => createRecorder(pool, voices, await voices.open(voiceId)),
    async preview(voiceId) {
      const voice = await voices.open(voiceId);
      return recordPreview(createRecorder(pool, voices, voice), voice.language);
    },
    async close() {
      library.close();
      await pool.close();
    },
  };
  try {
    const defaults = await openDefaultVoices(library, voices);
    await pool.keepWarm(defaults.map(trialRequest));
    return service;
  } catch (error) {
    await service.close();
    throw error;
  }
}
