import { describe, expect, it, vi } from 'vitest';
import { basicRecipe } from '../../../test/support/recordings';
import type { SpeechRequest } from '../pool/messages';
import { ModelNotLoaded } from '../pool/processHandle';
import { CheckedVoices } from './checkedVoices';

const lasting = (seconds: number) => ({ speechFromSec: 0, speechToSec: seconds, busySec: 1 });
const sentence = { runs: [{ text: 'A sentence.', emphasised: false }] };
const ticket = { dueSec: 0, signal: new AbortController().signal };

function setUp() {
  const library = {
    languageOf: () => 'en' as const,
    recipe: async (speaker: string) => ({ ...basicRecipe, speaker }),
    repair: vi.fn(),
    withdraw: vi.fn(),
  };
  const pool = {
    closed: false,
    unload: vi.fn(),
    speak: vi.fn<(request: SpeechRequest) => Promise<ReturnType<typeof lasting>>>(async () => lasting(2)),
  };
  return { library, pool, voices: new CheckedVoices(library, pool, { warn: vi.fn() }) };
}

describe('the spoken check', () => {
  it('is made once for a voice, however many recordings use it', async () => {
    const { voices, pool } = setUp();
    await Promise.all([voices.open('linda'), voices.open('linda')]);
    expect(pool.speak).toHaveBeenCalledOnce();
  });

  it.each([0, 40])('withdraws a voice that gives %i seconds for a short sentence', async (seconds) => {
    const { voices, pool, library } = setUp();
    pool.speak.mockResolvedValue(lasting(seconds));
    await expect(voices.open('linda')).rejects.toMatchObject({ code: 'VOICE_UNAVAILABLE' });
    expect(library.withdraw).toHaveBeenCalledExactlyOnceWith('linda', 'speaker');
  });

  it('loads and hears a model again after its file was fetched anew', async () => {
    const { voices, pool, library } = setUp();
    pool.speak.mockRejectedValueOnce(new Error('Protobuf parsing failed'));
    await voices.open('linda');
    expect(pool.unload).toHaveBeenCalledWith(basicRecipe.model);
    expect(pool.speak).toHaveBeenCalledTimes(2);
    expect(library.withdraw).not.toHaveBeenCalled();
  });

  it('blames no voice for files that are away, and hears it again once they are back', async () => {
    const { voices, pool, library } = setUp();
    pool.speak.mockRejectedValueOnce(new ModelNotLoaded('No such file'));
    library.repair.mockRejectedValueOnce(new Error('The model is away'));
    await expect(voices.open('linda')).rejects.toThrow('is away');
    await expect(voices.open('linda')).resolves.toMatchObject({ id: 'linda' });
    expect(library.withdraw).not.toHaveBeenCalled();
  });

  it('is repeated when a sentence fails, and keeps a voice that still passes', async () => {
    const { voices, pool, library } = setUp();
    const voice = await voices.open('linda');
    pool.speak.mockImplementation(async ({ runs }) =>
      runs === sentence.runs ? Promise.reject(new Error('Odd text')) : lasting(2),
    );
    await expect(voices.speak(voice, sentence, ticket)).rejects.toMatchObject({
      code: 'SPEECH_FAILED',
      cause: { message: 'Odd text' },
    });
    expect(library.repair).not.toHaveBeenCalled();
  });

  it('withdraws only the voice at fault when its model loads', async () => {
    const { voices, pool, library } = setUp();
    pool.speak.mockImplementation(async ({ recipe }) =>
      recipe.speaker === 'sister' ? Promise.reject(new Error('No style')) : lasting(2),
    );
    const [sister, linda] = await Promise.allSettled([voices.open('sister'), voices.open('linda')]);
    expect([sister.status, linda.status]).toEqual(['rejected', 'fulfilled']);
    expect(library.withdraw).toHaveBeenCalledExactlyOnceWith('sister', 'speaker');
  });

  it('withdraws every voice of a model that does not load', async () => {
    const { voices, pool, library } = setUp();
    pool.speak.mockRejectedValue(new ModelNotLoaded('Protobuf parsing failed'));
    await expect(voices.open('linda')).rejects.toMatchObject({ code: 'VOICE_UNAVAILABLE' });
    expect(library.withdraw).toHaveBeenCalledExactlyOnceWith('linda', 'model');
  });
});
