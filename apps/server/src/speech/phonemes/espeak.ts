import { replaceAnnotated } from './annotations';
import { phonemeCommand } from './espeakPhonemes';

/** eSpeak NG, which both transcribes text for the neural voices and speaks as the basic ones. */
export interface Espeak {
  /** IPA with "_" between phonemes, a space between words and no punctuation. */
  transcribe(text: string, voice: string): string;
  synthesize(text: string, voice: string, wordsPerMinute: number): Int16Array[];
}

let loading: Promise<Espeak> | undefined;

export function loadEspeak(): Promise<Espeak> {
  return (loading ??= startEspeak());
}

/** eSpeak obeys control characters, and reads what follows `[[` as phonemes. Only an annotation may command it. */
function toInput(text: string, voice: string): string {
  const plain = text.replace(/[\p{Cc}\p{Cs}\p{Co}]|\[(?=\[)|-(?=\ufff9)|(?<=\ufffb)-/gu, ' ');
  return replaceAnnotated(plain, (_, phonemes) => ` ${phonemeCommand(phonemes, voice)}`);
}

async function startEspeak(): Promise<Espeak> {
  const { default: createModule } = await import('@echogarden/espeak-ng-emscripten');
  const module = await createModule();
  const worker = new module.eSpeakNGWorker();
  let currentVoice = 'en';
  // Transcription obeys phoneme commands only once synthesis has switched them on.
  worker.set_voice(currentVoice);
  worker.synthesize('', () => false);

  function choose(voice: string): void {
    if (voice === currentVoice) return;
    if (worker.set_voice(voice) !== 0) throw new Error(`eSpeak has no voice "${voice}"`);
    currentVoice = voice;
  }

  return {
    transcribe(text, voice) {
      choose(voice);
      const { ptr } = worker.convert_to_phonemes(toInput(text, voice), true);
      const transcript = new TextDecoder().decode(module.HEAPU8.subarray(ptr, module.HEAPU8.indexOf(0, ptr)));
      module._free(ptr);
      // "(en)" marks a change of language and "|" the end of a clause.
      return transcript
        .replace(/\([^)]*\)/g, '')
        .replace(/[\s|](?:_*[\s|])*/g, ' ')
        .trim();
    },

    synthesize(text, voice, wordsPerMinute) {
      choose(voice);
      worker.set_rate(Math.round(wordsPerMinute));
      const pieces: Int16Array[] = [];
      worker.synthesize(toInput(text, voice).replaceAll('&', '&amp;').replaceAll('<', '&lt;'), (samples) => {
        pieces.push(samples);
        return false;
      });
      return pieces;
    },
  };
}
