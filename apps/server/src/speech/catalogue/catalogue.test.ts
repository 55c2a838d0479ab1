import { fluencyOf, languages, voiceChoiceSchema, voiceDetailsSchema } from '@earmark/contract';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { espeakVoices } from '../engines/espeak/espeakVoices';
import { catalogue } from './catalogue';
import { offerVoices } from './offer';
import { cataloguePins } from './pins';

const neural = catalogue.filter(({ kind }) => kind !== 'espeak');
const everyPlace = languages.flatMap((language) => [`${language} female`, `${language} male`]).sort();

function standardPair(language: string, missing: RegExp) {
  return offerVoices(catalogue.filter(({ details }) => !missing.test(details.id)))
    .filter((voice) => voice.language === language && !voice.premium)
    .map(({ id }) => id);
}

describe('the catalogue', () => {
  it('lists more than 240 native voices without Supertonic', () => {
    const offered = offerVoices(catalogue.filter(({ kind }) => kind !== 'supertonic'));
    expect(offered.filter(({ id }) => fluencyOf(id) === 'native').length).toBeGreaterThan(240);
  });

  it('needs no accented or basic voice if every model can be had', () => {
    expect(offerVoices(catalogue).filter(({ id }) => fluencyOf(id) !== 'native')).toEqual([]);
  });

  it('pins every file that a voice needs, and no other', () => {
    const needed = catalogue.flatMap(
      ({ source }) => source?.files.map((path) => `${source.repository.name}/${path}`) ?? [],
    );
    const pinned = Object.entries(cataloguePins).flatMap(([name, pins]) =>
      Object.keys(pins).map((path) => `${name}/${path}`),
    );
    expect(new Set(pinned)).toEqual(new Set(needed));
    for (const pin of Object.values(cataloguePins).flatMap(Object.values))
      expect(pin).toMatch(/^\d+ (md5:[\da-f]{32}|sha256:[\da-f]{64})$/);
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
        for (const standIn of offered.filter(({ id }) => fluencyOf(id) !== 'native')) {
          expect(
            offered.filter(({ language, gender }) => language === standIn.language && gender === standIn.gender),
          ).toEqual([standIn]);
        }
      }),
      { seed: 1, numRuns: 30 },
    );
  });

  it.each([
    ['en', /^$/, ['en_US-ljspeech-medium', 'en_US-john-medium']],
    ['ja', /^$/, ['supertonic-ja-F1', 'supertonic-ja-M1']],
    ['ja', /supertonic/, ['kokoro-jf_alpha', 'kokoro-jm_kumo']],
    ['ar', /^$/, ['supertonic-ar-F1', 'supertonic-ar-M1']],
    ['fr', /supertonic|medium/, ['kokoro-ff_siwis', 'kokoro-fm_luc']],
    ['cs', /supertonic/, ['cs_CZ-jirka-medium', 'accented-cs-female']],
    ['cs', /supertonic|accented/, ['cs_CZ-jirka-medium', 'espeak-cs-female']],
  ])('of %s, without %s, are %j', (language, missing, pair) => {
    expect(standardPair(language, missing)).toEqual(pair);
  });
});
