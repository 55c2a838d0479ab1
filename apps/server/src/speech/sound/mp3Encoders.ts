import { Piscina } from 'piscina';
import { programPath } from '../../platform/programs';

/** One continuous encode. Await each call before the next, and always end it. */
export interface Mp3Encode {
  add(samples: Float32Array): Promise<Uint8Array>;
  end(): Promise<Uint8Array>;
}

/** Encodes MP3 off the main thread. An encode has state, so it stays on the thread where it began. */
export class Mp3Encoders {
  private readonly threads: Piscina[];
  private begun = 0;

  constructor(threadCount: number) {
    const options = {
      filename: programPath('mp3Thread'),
      execArgv: [],
      minThreads: 1,
      maxThreads: 1,
      idleTimeout: Infinity,
    };
    this.threads = Array.from({ length: threadCount }, () => new Piscina(options));
  }

  async begin(sampleRate: number): Promise<Mp3Encode> {
    const id = this.begun++;
    const thread = this.threads[id % this.threads.length] as Piscina<unknown, Uint8Array>;
    await thread.run({ id, sampleRate }, { name: 'begin' });
    return {
      add: (samples) => thread.run({ id, samples }),
      end: () => thread.run({ id }, { name: 'end' }),
    };
  }

  async close(): Promise<void> {
    await Promise.all(this.threads.map((thread) => thread.destroy()));
  }
}
