import { setTimeout as pause } from 'node:timers/promises';
import { isDeepStrictEqual } from 'node:util';
import { Refusal, type VoiceDetails } from '@earmark/contract';
import type { SpeechSettings } from '../../platform/settings';
import { catalogue } from '../catalogue/catalogue';
import { offerVoices } from '../catalogue/offer';
import type { CatalogueVoice, ModelSource, Repository } from '../engines/catalogueVoice';
import type { VoiceRecipe } from '../engines/engine';
import { RepositoryCopy, type Fault, type ProgressListener } from './repositoryCopy';

export interface HubLog {
  warn(details: { err: unknown; repository: string }, message: string): void;
}

export const LONGEST_WAIT_FOR_HUB_MS = 3000;
const voicesById = new Map(catalogue.map((voice) => [voice.details.id, voice]));
const sources = catalogue.flatMap((voice) => voice.source ?? []);

/** The voices that this machine has or can get, and their files. */
export class VoiceLibrary {
  private readonly copies = new Map<Repository, RepositoryCopy>();
  private readonly listeners: (() => void)[] = [];
  private offered: VoiceDetails[] = [];

  constructor(
    private readonly settings: SpeechSettings,
    private readonly log: HubLog,
  ) {
    this.review();
  }

  async consultHub(): Promise<void> {
    await Promise.all(Array.from(this.copies.values(), (copy) => copy.consultHub()));
  }

  /** Standard voices first. */
  list(): VoiceDetails[] {
    return this.offered;
  }

  onChange(listener: () => void): void {
    this.listeners.push(listener);
  }

  isInstalled(voiceId: string): boolean {
    const { source } = this.find(voiceId);
    return !source || this.copyOf(source).holds(source);
  }

  /** Downloads the voice on first need. Refuses with VOICE_UNAVAILABLE if that fails, and stops offering it. */
  async recipe(voiceId: string, onProgress?: ProgressListener): Promise<VoiceRecipe> {
    const voice = this.find(voiceId);
    const { source, details, speaker, dialect, rate } = voice;
    if (source && this.isObtainable(voice)) await this.copyOf(source).fetch(source, onProgress);
    if (!this.isObtainable(voice)) {
      this.review();
      throw new Refusal('VOICE_UNAVAILABLE');
    }
    const model = source ? this.copyOf(source).locate(source.model) : details.engine;
    const { engine, quality } = this.offered.find(({ id }) => id === voiceId) ?? details;
    return { engine, quality, model, speaker, dialect, rate };
  }

  /**
   * For a voice that failed. True means that a damaged file was fetched again, so it deserves another try.
   * Otherwise it is withdrawn, with every voice of its model if the model is at fault.
   */
  async repair(voiceId: string, fault: Fault): Promise<boolean> {
    const { source } = this.find(voiceId);
    const repaired = source ? await this.copyOf(source).repair(source, fault) : false;
    this.review();
    return repaired;
  }

  close(): void {
    for (const copy of this.copies.values()) copy.close();
  }

  private find(voiceId: string): CatalogueVoice {
    const voice = voicesById.get(voiceId);
    if (!voice) throw new Refusal('VOICE_UNAVAILABLE');
    return voice;
  }

  private isObtainable({ source }: CatalogueVoice): boolean {
    return !source || this.copyOf(source).canSupply(source);
  }

  private review(): void {
    const offered = offerVoices(catalogue.filter((voice) => this.isObtainable(voice)));
    if (isDeepStrictEqual(offered, this.offered)) return;
    this.offered = offered;
    for (const listener of this.listeners) listener();
  }

  private copyOf({ repository }: ModelSource): RepositoryCopy {
    const copy =
      this.copies.get(repository) ??
      new RepositoryCopy({
        repository,
        cards: sources.flatMap((source) => source.retrained?.card ?? []),
        settings: this.settings,
        onHubFound: () => this.review(),
        onHubLost: (err) => {
          this.log.warn({ err, repository: repository.name }, 'Voices cannot be downloaded for now');
          this.review();
        },
      });
    this.copies.set(repository, copy);
    return copy;
  }
}

/**
 * A first start waits for the hub, or its first articles would be spoken by eSpeak.
 * Later a slow hub holds up the start only briefly, and its voices are announced as a change when it answers.
 */
export async function openVoiceLibrary(settings: SpeechSettings, log: HubLog): Promise<VoiceLibrary> {
  const library = new VoiceLibrary(settings, log);
  const hasModels = library.list().some(({ engine }) => engine !== 'espeak');
  const consulted = library.consultHub();
  await (hasModels ? Promise.race([consulted, pause(LONGEST_WAIT_FOR_HUB_MS, undefined, { ref: false })]) : consulted);
  return library;
}
