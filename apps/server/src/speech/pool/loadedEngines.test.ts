import { describe, expect, it } from 'vitest';
import { basicRecipe } from '../../../test/support/recordings';
import { LoadedEngines } from './loadedEngines';

function openEngines() {
  const events: string[] = [];
  const engines = new LoadedEngines(async ({ model }) => {
    events.push(`load ${model}`);
    if (model === 'broken') throw new Error('Not a model');
    return {
      sampleRate: 1,
      speak: async () => new Float32Array(),
      release: async () => void events.push(`release ${model}`),
    };
  });
  const use = (model: string, work: Promise<unknown> = Promise.resolve()) =>
    engines.use({ ...basicRecipe, model }, () => work);
  return { engines, events, use };
}

describe('the models of one process', () => {
  it('releases the least recently used before it loads a fourth', async () => {
    const { events, use } = openEngines();
    for (const model of ['a', 'b', 'c', 'a', 'd']) await use(model);
    expect(events).toEqual(['load a', 'load b', 'load c', 'release b', 'load d']);
  });

  it('never releases one that is speaking', async () => {
    const { engines, use } = openEngines();
    void use('a', new Promise(() => undefined));
    for (const model of ['b', 'c', 'd']) await use(model);
    expect(engines.models).toEqual(['a', 'c', 'd']);
  });

  it('tries again to load one that failed', async () => {
    const { events, use } = openEngines();
    await expect(use('broken')).rejects.toThrow('Not a model');
    await expect(use('broken')).rejects.toThrow('Not a model');
    expect(events).toEqual(['load broken', 'load broken']);
  });
});
