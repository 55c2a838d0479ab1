import { resolve } from 'node:path';
import { setTimeout as pause } from 'node:timers/promises';
import { isDeepStrictEqual } from 'node:util';
import { Refusal, type Language, type VoiceDetails } from '@earmark/contract';
import type { SpeechSettings } from '../../platform/settings';
import { catalogue } from '../catalogue/catalogue';
import { offerVoices } from '../catalogue/offer';
import { cataloguePins, pinsOf, type Pins } from '../catalogue/pins';
import type { CatalogueVoice, ModelSource, Repository } from '../engines/catalogueVoice';
import type { VoiceRecipe } from '../engines/engine';
import { WrongFile } from './fingerprint';
import { RepositoryCopy, type ProgressListener } from './repositoryCopy';

export interface HubLog {
  warn(details: { err: unknown; repository: string }, message: string): void;
}

export const LONGEST_WAIT_FOR_HUB_MS = 3000;
export const REVIEW_MS = 30_000;
export const WITHDRAWAL_MS = 3_600_000;

const voicesById = new Map(catalogue.map((voice) => [voice.details.id, voice]));

/**
 * The voices that this machine has or can get, and their files. A passing fault, such as a failed download or a folder
 * that is away, leaves a voice on offer, so that its articles wait for it and no lesser voice takes them.
 */
export class VoiceLibrary {
  private readonly copies = new Map<Repository, RepositoryCopy>();
  private readonly listeners: (() => void)[] = [];
  /** When each gets another chance: a voice by its id, or a model by its place. */
  private readonly withdrawnUntil = new Map<string, number>();
  private readonly closing = new AbortController();
  private readonly reviewing = setInterval(() => this.review(), REVIEW_MS).unref();
  private offered: VoiceDetails[] = [];

  constructor(
    private readonly settings: SpeechSettings,
    private readonly log: HubLog,
    private readonly pins: Pins = cataloguePins,
  ) {
    this.review();
  }

  async recallHub(): Promise<void> {
    await Promise.all(Array.from(this.copies.values(), ({ hub }) => hub.recall()));
    this.review();
  }

  async consultHub(): Promise<void> {
    await Promise.all(Array.from(this.copies.values(), ({ hub }) => hub.consult()));
  }

  /** Standard voices first. */
  list(): VoiceDetails[] {
    return this.offered;
  }

  onChange(listener: () => void): void {
    this.listeners.push(listener);
  }

  languageOf(voiceId: string): Language {
    return this.find(voiceId).details.language;
  }

  isInstalled(voiceId: string): boolean {
    const { source } = this.find(voiceId);
    return !source || this.copyOf(source).holds(source);
  }

  /** Downloads the voice on first need. Refuses with VOICE_UNAVAILABLE; any other error is a passing fault. */
  async recipe(voiceId: string, onProgress?: ProgressListener): Promise<VoiceRecipe> {
    const voice = this.find(voiceId);
    const { source, details, speaker, dialect, rate } = voice;
    if (!this.isObtainable(voice)) throw new Refusal('VOICE_UNAVAILABLE');
    if (source) await this.fetch(voiceId, source, onProgress);
    const { engine, quality } = this.offered.find(({ id }) => id === voiceId) ?? details;
    return { engine, quality, model: this.modelOf(voice), speaker, dialect, rate };
  }

  /** For a voice that failed: reads its files again and replaces any that are damaged. Throws as `recipe` does. */
  async repair(voiceId: string): Promise<void> {
    const { source } = this.find(voiceId);
    if (source) this.copyOf(source).distrust(source);
    await this.recipe(voiceId);
  }

  /** Stops offering a voice for a time, with every voice of its model if that is at fault. Basic voices stay. */
  withdraw(voiceId: string, fault: 'model' | 'speaker'): void {
    const culprit = fault === 'model' ? this.modelOf(this.find(voiceId)) : voiceId;
    this.withdrawnUntil.set(culprit, Date.now() + WITHDRAWAL_MS);
    this.review();
  }

  close(): void {
    this.closing.abort();
    clearInterval(this.reviewing);
  }

  private find(voiceId: string): CatalogueVoice {
    const voice = voicesById.get(voiceId);
    if (!voice) throw new Refusal('VOICE_UNAVAILABLE');
    return voice;
  }

  private async fetch(voiceId: string, source: ModelSource, onProgress?: ProgressListener): Promise<void> {
    try {
      await this.copyOf(source).fetch(source, onProgress);
    } catch (err) {
      if (!(err instanceof WrongFile)) throw err;
      this.log.warn({ err, repository: source.repository.name }, `${voiceId} is withdrawn`);
      this.withdraw(voiceId, 'model');
      throw new Refusal('VOICE_UNAVAILABLE', { cause: err });
    }
  }

  private modelOf({ source, details }: CatalogueVoice): string {
    return source ? this.copyOf(source).locate(source.model) : details.engine;
  }

  private isObtainable(voice: CatalogueVoice): boolean {
    const { source, details } = voice;
    if (!source) return true;
    const isWithdrawn = [details.id, this.modelOf(voice)].some(
      (key) => Date.now() < (this.withdrawnUntil.get(key) ?? 0),
    );
    return !isWithdrawn && this.copyOf(source).canSupply(source);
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
        hubUrl: this.settings.MODEL_HUB_URL,
        repository,
        pins: pinsOf(this.pins, repository.name),
        folder: resolve(this.settings.MODELS_DIR, repository.name),
        signal: this.closing.signal,
        onHubFound: () => this.review(),
        onHubLost: (err) => this.log.warn({ err, repository: repository.name }, 'Voices cannot be downloaded for now'),
      });
    this.copies.set(repository, copy);
    return copy;
  }
}

/**
 * A first start waits for the hub, or its first articles would be spoken by eSpeak.
 * Later a slow hub holds up the start only briefly, and whatever it changes is announced when it answers.
 */
export async function openVoiceLibrary(settings: SpeechSettings, log: HubLog, pins?: Pins): Promise<VoiceLibrary> {
  const library = new VoiceLibrary(settings, log, pins);
  await library.recallHub();
  const knowsModels = library.list().some(({ engine }) => engine !== 'espeak');
  const consulted = library.consultHub();
  await (knowsModels
    ? Promise.race([consulted, pause(LONGEST_WAIT_FOR_HUB_MS, undefined, { ref: false })])
    : consulted);
  return library;
}
