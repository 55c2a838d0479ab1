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

/** eSpeak would obey control characters as commands, and read what follows `[[` as phonemes. */
function withoutCommands(text: string): string {
  return text.replace(/[\p{Cc}\p{Cs}\p{Co}]|\[(?=\[)/gu, ' ');
}

async function startEspeak(): Promise<Espeak> {
  const { default: createModule } = await import('@echogarden/espeak-ng-emscripten');
  const module = await createModule();
  const worker = new module.eSpeakNGWorker();
  let currentVoice = '';

  function choose(voice: string): void {
    if (voice === currentVoice) return;
    if (worker.set_voice(voice) !== 0) throw new Error(`eSpeak has no voice "${voice}"`);
    currentVoice = voice;
  }

  return {
    transcribe(text, voice) {
      choose(voice);
      const { ptr } = worker.convert_to_phonemes(withoutCommands(text), true);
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
      worker.synthesize(withoutCommands(text).replaceAll('&', '&amp;').replaceAll('<', '&lt;'), (samples) => {
        pieces.push(samples);
        return false;
      });
      return pieces;
    },
  };
}
