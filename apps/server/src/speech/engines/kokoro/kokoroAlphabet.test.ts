import { describe, expect, it } from 'vitest';
import { declaration } from '../../../../test/support/declaration';
import { catalogue } from '../../catalogue/catalogue';
import { toKokoroAlphabet } from './kokoroAlphabet';
import { kokoroSounds } from './kokoroSounds';

/** The vocabulary of the pinned tokenizer.json. */
const sounds =
  ' \u0303ʣʥʦʨᵝꭧAIOQSTWYᵊabcdefhijklmnopqrstuvwxyzɑɐɒæβɔɕçɖðʤəɚɛɜɟɡɥɨɪʝɯɰŋɳɲɴøɸθœɹɾɻʁɽʂʃʈʧʊʋʌɣɤχʎʒʔˈˌːʰʲ↓→↗↘ᵻ';
/** All but the glottal stop, which Arabic and Danish do better without. */
const ipaLetters =
  'pbtdʈɖcɟkɡqɢmɱnɳɲŋɴʙrʀⱱɾɽɸβfvθðszʃʒʂʐçʝxɣχʁħʕhɦɬɮʋɹɻjɰlɭʎʟʘǀǃǂǁɓɗʄɠʛʍwɥʜʢʡɕʑɺɧiyɨʉɯuɪʏʊeøɘɵɤoəɛœɜɞʌɔæɐaɶɑɒ';

/** A mark counts as known only at the end of a clause: within a word, it is a sound that was taken for one. */
const unknownIn = (text: string) =>
  [...new Set(text.replace(/[,.;:!?](?= |$)/g, ''))].filter((symbol) => !sounds.includes(symbol));

const dialects = new Map(
  catalogue
    .filter(({ details }) => details.engine === 'kokoro')
    .map(({ dialect, details }) => [dialect, details.language]),
);

describe.each([...dialects])('Kokoro in %s has a symbol', (dialect, language) => {
  it('for every sound of a long text, and of foreign names', async () => {
    const paragraphs = [
      ...declaration(language),
      'Washington, Schwyz, Llanelli, Dvořák, Wałęsa, Göteborg, João, Xi Jinping, Qatar',
    ];
    const spoken = await Promise.all(paragraphs.map((text) => kokoroSounds(text, dialect)));
    expect(spoken.join(' ').length).toBeGreaterThan(5000);
    expect(unknownIn(spoken.join(' '))).toEqual([]);
  });

  it('for every letter of the IPA', () => {
    const spelt = Array.from(ipaLetters, (letter) => toKokoroAlphabet(letter, dialect));
    expect(spelt).not.toContain('');
    expect(unknownIn(spelt.join(''))).toEqual([]);
  });
});

it.each([
  ['ru', 'лето', 'lʲˈetʌ'],
  ['tr', 'yol', 'jˈɔl'],
  ['sv', 'hus', 'hˈyːs'],
  ['cs', 'vlna', 'vˈəlna'],
  ['de', 'fünf', 'fˈynf'],
])('in %s, %s keeps all its sounds: %s', async (dialect, word, expected) => {
  expect(await kokoroSounds(word, dialect)).toBe(expected);
});
