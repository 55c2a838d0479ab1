import type { TimedSentence, VoiceDetails } from '@earmark/contract';
import type { Utterance } from '../narration/utterance';

export interface RecordingOrder {
  voiceId: string;
  utterances: Utterance[];
  /** Cores are shared fairly between accounts. */
  accountId: string;
  /** This much of the beginning goes ahead of the remainder of all other recordings. */
  openingSec: (pace: number) => number;
  signal: AbortSignal;
}

/** The next stretch of one continuous constant-rate MP3 encode. It need not end on a frame. */
export interface RecordedStretch {
  mp3: Uint8Array;
  /** The sentences that ended in it, timed from the start of the decoded file. */
  sentences: TimedSentence[];
  /** Seconds of audio that this recording can expect per second, from the engine's measured speed. */
  pace: number;
}

export interface SpeechService {
  /** The voices that can be spoken here now, best first. Each language has one non-premium voice of each gender. */
  voices(): VoiceDetails[];
  /** Calls back when a voice is withdrawn or becomes obtainable. */
  onVoicesChanged(listener: () => void): void;
  /** Throws the signal's reason, or a Refusal: VOICE_UNAVAILABLE (the voice is then withdrawn) or SPEECH_FAILED. */
  record(order: RecordingOrder): AsyncIterable<RecordedStretch>;
  /** A sentence or two in the voice's language, as a whole MP3. */
  preview(voiceId: string): Promise<Uint8Array>;
  close(): Promise<void>;
}
