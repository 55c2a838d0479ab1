import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { toIpa } from '../../phonemes/ipa';
import type { PiperConfig } from './piperConfig';
import { piperIds } from './piperIds';

/** A model whose ids are code points, so that its input can be read back as text. */
const phoneme_id_map = Object.fromEntries(Array.from({ length: 0x3100 }, (_, id) => [String.fromCharCode(id), [id]]));

async function input(text: string, config: Partial<PiperConfig> = {}) {
  const model = { phoneme_type: 'espeak', espeak: { voice: 'en' }, phoneme_id_map, ...config } as PiperConfig;
  return String.fromCharCode(...(await piperIds(text, model)));
}

describe("a Piper model's input", () => {
  it('has a start, an end, and a pad after every symbol', async () => {
    expect(await input('Hi, you!')).toBe('^_h_ˈ_a_ɪ_,_ _j_u_ː_!_$');
  });

  it('is lower-case letters for a model that reads letters', async () => {
    expect(await input('Мій $', { phoneme_type: 'text' })).toBe('^_м_і_и_\u0306_ _$');
  });

  it('is padded by syllable for a model that reads pinyin', async () => {
    expect(await input('我爱绿。', { phoneme_type: 'pinyin', phoneme_id_map: { ...phoneme_id_map, ai: [65] } })).toBe(
      '^wo3_ØA4_lv4_。_$',
    );
  });

  it('keeps together the vowels that the model learnt as one', async () => {
    expect(await input('Hi', { vowel_clusters: [['a', 'ɪ']], phoneme_id_map: { ...phoneme_id_map, aɪ: [73] } })).toBe(
      '^_h_ˈ_I_$',
    );
  });

  it.each(['', ' ', '…', '— “”', '?!'])('is empty for "%s"', async (text) => {
    expect(await input(text)).toBe('');
  });

  // Expected values are the output of piper-tts 1.9.
  it.each([
    ['en-us', 'The early edition, oddly, sold out.', 'ðɪʲ ˈɜːliʲ ᵻdˈɪʃən, ˈɑːdli, sˈoʊld ˈaʊt.'],
    ['de', 'Sprechen wir über die Medien?', 'ʃprˈɛçən viːɾ ˌyːbɜ diː mˈeːdɪʲən?'],
    ['fr', 'Voilà celui qui arrive.', 'vwalˌa səlyˈi kiʲ aʁˈiv.'],
    ['ro', 'Trenul pleacă prea devreme.', 'tɾˈenul plˈeakə pɾˈea devɾˈeme.'],
    ['pt-br', 'A tarde quente passa.', 'a tˈaɾdʒɪ kˈẽntʃɪ pˈasɐ.'],
  ])('is what a recent %s model was trained on', async (voice, text, sounds) => {
    const symbols = await input(text, { espeak: { voice }, piper_version: '1.5.0' });
    expect(symbols.replace(/[_^$]/g, '')).toBe(sounds.normalize('NFD'));
  });
});

describe('punctuation', () => {
  const marksOf = async (text: string, voice = 'en') => (await toIpa(text, voice)).replace(/[^.,;:!?]/g, '');

  it.each([
    ['One, two; three: four?', ',;:?'],
    ['“Stop!” she said. “Why?!”', '!.?'],
    ['The cat (a tabby) left—for good (we think).', ',,;,.'],
    ['Well... perhaps', ','],
    ['J. K. Rowling paid 1,250.75 at example.com.', '.'],
  ])('of %s reaches the model as %s', async (text, marks) => {
    expect(await marksOf(text)).toBe(marks);
  });

  it('of other scripts becomes the nearest mark', async () => {
    expect(await marksOf('हाँ, ठीक है।', 'hi')).toBe(',.');
  });
});

it('is not changed for later texts by anything in an earlier one', async () => {
  const sentence = 'A (plain) "sentence", really.';
  const before = await toIpa(sentence, 'en');
  await fc.assert(
    fc.asyncProperty(fc.string({ unit: 'binary', maxLength: 300 }), async (text) => {
      await toIpa(text, 'en');
      expect(await toIpa(sentence, 'en')).toBe(before);
    }),
    { seed: 1, examples: [['\u00011B commands'], ['[[unclosed'], ['a'.repeat(300)], ['9'.repeat(300)]] },
  );
});
