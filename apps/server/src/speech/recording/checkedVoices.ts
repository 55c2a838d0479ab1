import { Refusal, type Language } from '@earmark/contract';
import type { Logger } from 'pino';
import { previewTexts } from '../catalogue/previews';
import type { VoiceRecipe } from '../engines/engine';
import type { VoiceLibrary } from '../models/voiceLibrary';
import type { SpeechRequest, Spoken } from '../pool/messages';
import { ModelNotLoaded } from '../pool/processHandle';
import { dueNow, type SpeechPool, type Ticket } from '../pool/speechPool';
import { shortestSpokenSec } from '../pool/spokenLength';
import { speechSecOf } from '../sound/clip';

/** How far the length of a sound voice's speech can be from our guess at it. */
const PLAUSIBLE_LENGTH = { least: 0.3, most: 5 };

export interface CheckedVoice {
  id: string;
  recipe: VoiceRecipe;
  language: Language;
}

/** One short sentence in the voice's language. */
export function trialRequest({ recipe, language }: CheckedVoice): SpeechRequest {
  const [first] = new Intl.Segmenter(language, { granularity: 'sentence' }).segment(previewTexts[language]);
  return { recipe, runs: [{ text: first?.segment ?? '', emphasised: false }], silences: { beforeSec: 0, afterSec: 0 } };
}

/** Hears each voice speak before its first use and after any failure, and has a faulty one repaired or withdrawn. */
export class CheckedVoices {
  private readonly checks = new Map<string, Promise<void>>();

  constructor(
    private readonly library: Pick<VoiceLibrary, 'languageOf' | 'recipe' | 'repair' | 'withdraw'>,
    private readonly pool: Pick<SpeechPool, 'speak' | 'unload' | 'closed'>,
    private readonly log: Pick<Logger, 'warn'>,
  ) {}

  async open(voiceId: string): Promise<CheckedVoice> {
    const voice = {
      id: voiceId,
      language: this.library.languageOf(voiceId),
      recipe: await this.library.recipe(voiceId),
    };
    await this.checked(voice);
    return voice;
  }

  async speak(voice: CheckedVoice, speech: Omit<SpeechRequest, 'recipe'>, ticket: Ticket): Promise<Spoken> {
    const { id, recipe } = voice;
    const trusted = this.checks.get(id);
    try {
      return await this.pool.speak({ ...speech, recipe }, ticket);
    } catch (error) {
      if (ticket.signal.aborted) throw error;
      if (this.checks.get(id) === trusted) this.checks.delete(id);
      await this.checked(voice);
      // The voice is sound, so a second failure is this text's own.
      return this.pool.speak({ ...speech, recipe }, ticket).catch((cause: unknown) => {
        throw new Refusal('SPEECH_FAILED', { cause });
      });
    }
  }

  private checked(voice: CheckedVoice): Promise<void> {
    const check =
      this.checks.get(voice.id) ??
      this.checkOrRepair(voice).catch((error: unknown) => {
        this.checks.delete(voice.id);
        throw error;
      });
    this.checks.set(voice.id, check);
    return check;
  }

  /** Only a failure with sound files before and after it is the voice's own. */
  private async checkOrRepair(voice: CheckedVoice, isRepaired = false): Promise<void> {
    try {
      await this.hear(trialRequest(voice));
    } catch (error) {
      if (this.pool.closed) throw error;
      this.log.warn({ voiceId: voice.id, err: error }, 'A voice failed its spoken check');
      await this.library.repair(voice.id);
      this.pool.unload(voice.recipe.model);
      if (!isRepaired) return this.checkOrRepair(voice, true);
      this.library.withdraw(voice.id, error instanceof ModelNotLoaded ? 'model' : 'speaker');
      throw new Refusal('VOICE_UNAVAILABLE', { cause: error });
    }
  }

  private async hear(request: SpeechRequest): Promise<void> {
    const seconds = speechSecOf(await this.pool.speak(request, { ...dueNow(), dueSec: 0 }));
    const ratio = seconds / shortestSpokenSec(request.runs);
    if (ratio < PLAUSIBLE_LENGTH.least || ratio > PLAUSIBLE_LENGTH.most) {
      throw new Error(`A short sentence gave ${seconds.toFixed(1)} s of sound`);
    }
  }
}
