import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { basicRecipe, narrate, paragraph } from '../../../test/support/recordings';
import { homographs } from '../../narration/readings/homographs';
import { kokoroSounds } from '../engines/kokoro/kokoroSounds';
import { loadEngine } from '../engines/loadEngine';
import { supertonicIds } from '../engines/supertonic/supertonicIds';
import { annotate } from './annotations';
import { toIpa } from './ipa';

const given = (text: string, language = 'en') =>
  narrate([paragraph(text)], language)
    .flat()
    .flatMap(({ runs }) => runs.map(annotate))
    .join('');

describe('a fixed reading', () => {
  const text = given('The FAA read the "record".');

  it.each([
    ['en', 'ðɪ ˌɛfˌeɪˈeɪ ɹˈɛd ðə ɹˈɛkɔːd.'],
    ['en-us', 'ðɪ ˌɛfˌeɪˈeɪ ɹˈɛd ðə ɹˈɛkɚd.'],
  ])('reaches Piper in the accent %s', async (voice, sounds) => expect(await toIpa(text, voice)).toBe(sounds));

  it('reaches Kokoro in its alphabet', async () => {
    expect(await kokoroSounds(text, 'en-us')).toBe('ðɪ ˌɛfˌAˈA ɹˈɛd ðə ɹˈɛkəɹd.');
  });

  it('reaches Supertonic as a spelling', () => {
    const index = Array.from({ length: 128 }, (_, code) => code);
    expect(String.fromCharCode(...supertonicIds(text, 'en', index))).toBe('<en>The F.A.A red the "record".</en>');
  });

  it('is what a basic voice says', async () => {
    const engine = await loadEngine(basicRecipe);
    const lengthOf = async (text: string) => (await engine.speak(text, basicRecipe)).length;
    const spelled = annotate({ text: 'who', emphasised: false, phonemes: 'dˌʌbəljuːˌeɪtʃˈoʊ' });
    const [length, letters, word] = [await lengthOf(spelled), await lengthOf('W.H.O'), await lengthOf('who')];
    expect(Math.abs(length - letters)).toBeLessThan((letters - word) / 4);
  });

  it('keeps its stress and differs from the other readings of its word, in both accents', async () => {
    for (const [text, readings] of homographs) {
      for (const voice of ['en', 'en-us']) {
        const heard = await Promise.all(
          readings.map(({ phonemes }) => toIpa(annotate({ text, emphasised: false, phonemes }), voice)),
        );
        expect(new Set(heard.filter((sounds) => /^[^ ]*ˈ[^ ]+$/.test(sounds))).size, text).toBe(readings.length);
      }
    }
  });

  it("cannot be forged by an article's text", async () => {
    expect(await toIpa(given("Say [[h'aI]] or \ufff9so\ufffahˈaɪ\ufffb"), 'en')).not.toContain('hˈaɪ');
  });
});

it.each([
  ['en', /l[ˈˌ]ɛtə/],
  ['de', /uːxʃtɑːbə/],
  ['es', /imbolo/],
  ['ru', /ɭˈetə/],
])('no %s voice names a character by its script or its code', async (language, letter) => {
  expect(await toIpa('phở', language)).toMatch(letter);
  const character = fc
    .integer({ min: 0xa0, max: 0xffff })
    .map((code) => String.fromCharCode(code % 3 ? code % 0x3100 : code));
  await fc.assert(
    fc.asyncProperty(fc.array(character, { minLength: 20 }), async (characters) => {
      expect(await toIpa(given(`ba ${characters.join(' ba ')}`, language), language)).not.toMatch(letter);
    }),
    { seed: 16, numRuns: 50 },
  );
});
