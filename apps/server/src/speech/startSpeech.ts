import { Refusal } from '@earmark/contract';
import type { Logger } from 'pino';
import { readSsml } from '../narration/readSsml';
import { writeSsml } from '../narration/writeSsml';
import type { SpeechSettings } from '../platform/settings';
import { previewTexts } from './catalogue/previews';
import { openVoiceLibrary, type VoiceLibrary } from './models/voiceLibrary';
import { SpeechPool } from './pool/speechPool';
import { CheckedVoices, trialRequest, type CheckedVoice } from './recording/checkedVoices';
import { Recorder } from './recording/recorder';
import { Mp3Encoders } from './sound/mp3Encoders';
import type { SpeechService } from './speechService';

/** One thread encodes about as fast as this many processes speak with a standard voice. */
const PROCESSES_PER_ENCODER = 4;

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

async function recordPreview(recorder: Recorder, { id, language }: CheckedVoice): Promise<Uint8Array> {
  const ssml = writeSsml({
    title: '',
    blocks: [{ kind: 'paragraph', text: previewTexts[language], bold: [] }],
    language,
  });
  const stretches = recorder.record({
    voiceId: id,
    utterances: readSsml(ssml),
    accountId: 'previews',
    openingSec: () => Infinity,
    signal: new AbortController().signal,
  });
  const parts: Uint8Array[] = [];
  for await (const { mp3 } of stretches) parts.push(mp3);
  return Buffer.concat(parts);
}

/** Resolves once every process can speak with the default English voices at once. */
export async function startSpeech(options: { settings: SpeechSettings; log: Logger }): Promise<SpeechService> {
  const { settings, log } = options;
  const library = await openVoiceLibrary(settings, log);
  const pool = new SpeechPool(settings.SPEECH_PROCESSES, log);
  const encoders = new Mp3Encoders(Math.ceil(pool.size / PROCESSES_PER_ENCODER));
  const voices = new CheckedVoices(library, pool, log);
  const recorder = new Recorder(pool, voices, encoders);
  const service: SpeechService = {
    voices: () => library.list(),
    onVoicesChanged: (listener) => library.onChange(listener),
    record: (order) => recorder.record(order),
    preview: async (voiceId) => recordPreview(recorder, await voices.open(voiceId)),
    async close() {
      library.close();
      await Promise.all([pool.close(), encoders.close()]);
    },
  };
  try {
    const defaults = await openDefaultVoices(library, voices);
    await pool.keepWarm(defaults.map(trialRequest));
    // Runs the rest of the path once, so that the first listener does not wait for the encoder to compile.
    await Promise.all(defaults.slice(0, 1).map((voice) => recordPreview(recorder, voice)));
    return service;
  } catch (error) {
    await service.close();
    throw error;
  }
}
