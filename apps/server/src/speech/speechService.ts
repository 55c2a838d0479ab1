import type { VoiceDetails } from '@earmark/contract';
import type { Sentence } from '../narration/narratedSentences';
import type { Ticket } from './pool/speechPool';
import type { Clip } from './sound/clip';

/** A voice that is ready to speak. */
export interface Recorder {
  cores: number;
  /** Seconds of audio that one core makes in a second, as last measured. */
  corePace: number;
  /** Stops with the ticket's signal. A sentence that one core cannot speak `withinSec` is shared between several. */
  record(sentence: Sentence, ticket: Ticket, withinSec?: number): Promise<Clip>;
}

export interface SpeechService {
  /** The voices that can be spoken here now, best first. Each language has one non-premium voice of each gender. */
  voices(): VoiceDetails[];
  /** Calls back when a voice is withdrawn or becomes obtainable. */
  onVoicesChanged(listener: () => void): void;
  /** Fetches and checks the voice on its first use. A Refusal is final, and any other error a passing fault. */
  openRecorder(voiceId: string): Promise<Recorder>;
  /** A sentence or two in the voice's language, as a whole MP3. */
  preview(voiceId: string): Promise<Uint8Array>;
  close(): Promise<void>;
}
