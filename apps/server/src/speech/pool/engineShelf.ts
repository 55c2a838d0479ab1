import type { Engine, VoiceRecipe } from '../engines/engine';
import { MODELS_PER_PROCESS } from './messages';

interface Shelved {
  engine: Promise<Engine>;
  uses: Set<Promise<unknown>>;
}

/** The models that one process keeps loaded, least recently used first. */
export class EngineShelf {
  private readonly shelved = new Map<string, Shelved>();

  constructor(private readonly load: (recipe: VoiceRecipe) => Promise<Engine>) {}

  get models(): string[] {
    return [...this.shelved.keys()];
  }

  async use<Result>(recipe: VoiceRecipe, work: (engine: Engine) => Promise<Result>): Promise<Result> {
    const entry = this.shelved.get(recipe.model) ?? { engine: this.makeRoomAndLoad(recipe), uses: new Set() };
    this.shelved.delete(recipe.model);
    this.shelved.set(recipe.model, entry);
    const use = entry.engine.then(work, (error: unknown) => {
      this.shelved.delete(recipe.model);
      throw error;
    });
    entry.uses.add(use);
    return use.finally(() => entry.uses.delete(use));
  }

  async unload(model: string): Promise<void> {
    const entry = this.shelved.get(model);
    if (!entry) return;
    this.shelved.delete(model);
    const [loading] = await Promise.allSettled([entry.engine, ...entry.uses]);
    if (loading.status === 'fulfilled') await loading.value.release();
  }

  private async makeRoomAndLoad(recipe: VoiceRecipe): Promise<Engine> {
    const unused = this.models.find((model) => this.shelved.get(model)?.uses.size === 0);
    if (unused && this.shelved.size >= MODELS_PER_PROCESS) await this.unload(unused);
    return this.load(recipe);
  }
}
