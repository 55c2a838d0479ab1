import { languages, voiceChoiceSchema, voiceDetailsSchema } from '@earmark/contract';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { espeakVoices } from '../engines/espeak/espeakVoices';
import { catalogue } from './catalogue';
import { offerVoices } from './offer';

const neural = catalogue.filter(({ kind }) => kind !== 'espeak');
const everyPlace = languages.flatMap((language) => [`${language} female`, `${language} male`]).sort();

function standardPair(language: string, missing: RegExp) {
  return offerVoices(catalogue.filter(({ details }) => !missing.test(details.id)))
    .filter((voice) => voice.language === language && !voice.premium)
    .map(({ id }) => id);
}

describe('the catalogue', () => {
  it('lists more than 240 neural voices, which leave no language to eSpeak if every model can be had', () => {
    const offered = offerVoices(catalogue);
    expect(offered.length).toBeGreaterThan(240);
    expect(offered.filter(({ engine }) => engine === 'espeak')).toEqual([]);
  });

  it('gives each voice its own id, a name of its own in its language, a credit and a commercial licence', () => {
    const voices = catalogue.map(({ details }) => voiceDetailsSchema.parse({ ...details, premium: false }));
    expect(new Set(voices.map(({ id }) => voiceChoiceSchema.parse({ voiceId: id }).voiceId)).size).toBe(voices.length);
    expect(new Set(voices.map(({ language, name }) => language + name)).size).toBe(voices.length);
    expect(voices.filter(({ licence, credit }) => !credit || !licence || /\bNC\b/.test(licence))).toEqual([]);
  });
});

describe('the standard voices', () => {
  it('are one female and one male per language, whatever can be had', () => {
    fc.assert(
      fc.property(fc.subarray(neural), (obtainable) => {
        const offered = offerVoices([...obtainable, ...espeakVoices]);
        const standard = offered.filter(({ premium }) => !premium);
        expect(standard.map(({ language, gender }) => `${language} ${gender}`).sort()).toEqual(everyPlace);
        expect(standard.every(({ quality }) => quality === 'standard')).toBe(true);
        for (const basic of offered.filter(({ engine }) => engine === 'espeak')) {
          expect(
            offered.filter(({ language, gender }) => language === basic.language && gender === basic.gender),
          ).toEqual([basic]);
        }
      }),
      { seed: 1, numRuns: 30 },
    );
  });

  it.each([
    ['en', /^$/, ['en_US-ljspeech-medium', 'en_US-john-medium']],
    ['ja', /^$/, ['supertonic-ja-F1', 'supertonic-ja-M1']],
    ['ja', /supertonic/, ['kokoro-jf_alpha', 'kokoro-jm_kumo']],
    ['pl', /supertonic/, ['pl_PL-darkman-medium', 'espeak-pl-female']],
  ])('of %s, without %s, are %j', (language, missing, pair) => {
    expect(standardPair(language, missing)).toEqual(pair);
  });
});
