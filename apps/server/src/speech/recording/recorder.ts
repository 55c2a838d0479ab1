import { setMaxListeners } from 'node:events';
import { MAX_SPEED, Refusal } from '@earmark/contract';
import type { SpeechPool } from '../pool/speechPool';
import type { Mp3Encoders } from '../sound/mp3Encoders';
import type { RecordedStretch, RecordingOrder } from '../speechService';
import type { CheckedVoices } from './checkedVoices';
import { encodePhrases } from './encodePhrases';
import { lookAhead } from './lookAhead';
import { planPhrases } from './phrases';
import { unlessAborted } from './unlessAborted';

/** Enough to keep every core busy behind one long sentence. It is all the sound that a recording holds in memory. */
const PHRASES_AHEAD_PER_PROCESS = 4;

interface OpenRecording extends RecordingOrder {
  /** When the quickest listener would reach the end of what has been spoken. */
  reachedSec: number;
}

/** Turns orders into MP3, speaking only as far ahead as their reader takes it. */
export class Recorder {
  private readonly open = new Set<OpenRecording>();

  constructor(
    private readonly pool: SpeechPool,
    private readonly voices: CheckedVoices,
    private readonly encoders: Mp3Encoders,
  ) {}

  async *record(order: RecordingOrder): AsyncGenerator<RecordedStretch> {
    const ended = new AbortController();
    const end = (): void => ended.abort();
    const ownOrder = { ...order, signal: ended.signal, reachedSec: Infinity };
    setMaxListeners(Infinity, ended.signal);
    order.signal.throwIfAborted();
    order.signal.addEventListener('abort', end);
    this.open.add(ownOrder);
    try {
      yield* this.speakAndEncode(ownOrder);
    } catch (error) {
      order.signal.throwIfAborted();
      throw error instanceof Refusal ? error : new Refusal('SPEECH_FAILED', { cause: error });
    } finally {
      this.open.delete(ownOrder);
      order.signal.removeEventListener('abort', end);
      end();
    }
  }

  private async *speakAndEncode(order: OpenRecording): AsyncGenerator<RecordedStretch> {
    const { voiceId, utterances, accountId, signal } = order;
    const voice = await unlessAborted(this.voices.open(voiceId), signal);
    const pace = (): number => this.pool.paceOf(voice.recipe.model) * this.shareOfCores(accountId);
    const openingSec = order.openingSec(pace());
    // A slow voice falls behind the clock. Starting level with it shares the cores, where starting now would wait.
    const startedSec = Math.min(
      performance.now() / 1000,
      ...this.openOf(accountId).map(({ reachedSec }) => reachedSec),
    );
    const phrases = planPhrases(utterances, openingSec);
    const spoken = lookAhead(phrases, this.pool.size * PHRASES_AHEAD_PER_PROCESS, signal, async (phrase) => {
      const request = { runs: phrase.runs, urgent: phrase.earliestSec < openingSec };
      const dueSec = startedSec + (request.urgent ? 0 : phrase.earliestSec / MAX_SPEED);
      const sound = await this.voices.speak(voice, request, { accountId, dueSec, signal });
      order.reachedSec = dueSec;
      return { phrase, ...sound };
    });
    for await (const stretch of encodePhrases(spoken, this.encoders)) {
      yield { ...stretch, pace: pace() };
    }
  }

  private shareOfCores(accountId: string): number {
    const accountIds = [...this.open].map((order) => order.accountId);
    return 1 / new Set(accountIds).size / this.openOf(accountId).length;
  }

  private openOf(accountId: string): OpenRecording[] {
    return [...this.open].filter((order) => order.accountId === accountId);
  }
}
