import { describe, expect, it } from 'vitest';
import { basicRecipe } from '../../../test/support/recordings';
import { EngineShelf } from './engineShelf';

function openShelf() {
  const events: string[] = [];
  const shelf = new EngineShelf(async ({ model }) => {
    events.push(`load ${model}`);
    if (model === 'broken') throw new Error('Not a model');
    return {
      sampleRate: 1,
      speak: async () => new Float32Array(),
      release: async () => void events.push(`release ${model}`),
    };
  });
  const use = (model: string, work: Promise<unknown> = Promise.resolve()) =>
    shelf.use({ ...basicRecipe, model }, () => work);
  return { shelf, events, use };
}

describe('the models of one process', () => {
  it('releases the least recently used before it loads a fourth', async () => {
    const { events, use } = openShelf();
    for (const model of ['a', 'b', 'c', 'a', 'd']) await use(model);
    expect(events).toEqual(['load a', 'load b', 'load c', 'release b', 'load d']);
  });

  it('never releases one that is speaking', async () => {
    const { shelf, use } = openShelf();
    void use('a', new Promise(() => undefined));
    for (const model of ['b', 'c', 'd']) await use(model);
    expect(shelf.models).toEqual(['a', 'c', 'd']);
  });

  it('tries again to load one that failed', async () => {
    const { events, use } = openShelf();
    await expect(use('broken')).rejects.toThrow('Not a model');
    await expect(use('broken')).rejects.toThrow('Not a model');
    expect(events).toEqual(['load broken', 'load broken']);
  });
});
