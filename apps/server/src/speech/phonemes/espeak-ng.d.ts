declare module '@echogarden/espeak-ng-emscripten' {
  export interface EspeakWorker {
    /** Zero on success. */
    set_voice(name: string): number;
    set_rate(wordsPerMinute: number): void;
    convert_to_phonemes(text: string, ipa: boolean): { ptr: number };
    /** The listener returns true to stop. */
    synthesize(ssml: string, listener: (samples: Int16Array) => boolean): void;
  }

  export interface EspeakModule {
    eSpeakNGWorker: new () => EspeakWorker;
    HEAPU8: Uint8Array;
    _free(pointer: number): void;
  }

  export default function createModule(): Promise<EspeakModule>;
}
