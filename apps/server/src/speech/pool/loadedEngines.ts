import type { Engine, VoiceRecipe } from '../engines/engine';
import { MODELS_PER_PROCESS } from './messages';

interface Loaded {
  engine: Promise<Engine>;
  uses: Set<Promise<unknown>>;
}

/** The models that one process keeps loaded, least recently used first. */
export class LoadedEngines {
  private readonly loaded = new Map<string, Loaded>();

  constructor(private readonly load: (recipe: VoiceRecipe) => Promise<Engine>) {}

  get models(): string[] {
    return [...this.loaded.keys()];
  }

  async use<Result>(recipe: VoiceRecipe, work: (engine: Engine) => Promise<Result>): Promise<Result> {
    const entry = this.loaded.get(recipe.model) ?? { engine: this.makeRoomAndLoad(recipe), uses: new Set() };
    this.loaded.delete(recipe.model);
    this.loaded.set(recipe.model, entry);
    const use = entry.engine.then(work, (error: unknown) => {
      this.loaded.delete(recipe.model);
      throw error;
    });
    entry.uses.add(use);
    return use.finally(() => entry.uses.delete(use));
  }

  async unload(model: string): Promise<void> {
    const entry = this.loaded.get(model);
    if (!entry) return;
    this.loaded.delete(model);
    const [loading] = await Promise.allSettled([entry.engine, ...entry.uses]);
    if (loading.status === 'fulfilled') await loading.value.release();
  }

  private async makeRoomAndLoad(recipe: VoiceRecipe): Promise<Engine> {
    const unused = this.models.find((model) => this.loaded.get(model)?.uses.size === 0);
    if (unused && this.loaded.size >= MODELS_PER_PROCESS) await this.unload(unused);
    return this.load(recipe);
  }
}
