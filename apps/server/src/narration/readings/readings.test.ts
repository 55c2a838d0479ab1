import { describe, expect, it } from 'vitest';
import { readSsml } from '../readSsml';
import { writeSsml } from '../writeSsml';

const ssmlOf = (text, bold = []) =>
  writeSsml({ title: '', language: 'en', blocks: [{ kind: 'paragraph', text, bold }] });
const runsOf = (text) => readSsml(ssmlOf(text)).flatMap(({ runs }) => runs);
const phonemesIn = (text) => runsOf(text).flatMap(({ phonemes }) => phonemes ?? []);

describe.each(
  Object.entries({
    lˈɪv: ['Most people live here.', 'Where do you live?', 'Why Cats Live Longer'],
    lˈaɪv: ['The site goes live tomorrow.', 'Follow our live coverage.'],
    lˈaɪvz: ['Vaccines save lives.'],
    ɹˈɛd: ['She read it yesterday.', 'Have you read it?', 'The judge read the verdict.'],
    ɹˈiːd: ['Read the full story.', 'I read the news every morning.', 'Did she read it?'],
    jˈuːz: ['Farmers use less', 'Use a sharp knife.', 'Most of us use phones.'],
    jˈuːs: ['Drug use fell last year.', 'It is no use.'],
    klˈoʊz: ['Polls close at ten.', 'Close the door.'],
    klˈoʊs: ['Sources close to the talks agreed.', 'It was a close race.'],
    əbdʒˈɛkt: ['Residents object to the plan.'],
    ɹˈɛkɚdz: ['Court records show it.', "The record's end came."],
    ɹɪkˈɔːɹdz: ['She records every call.'],
    lˈɛd: ['The water contained lead.'],
    lˈiːd: ['Democrats lead in the polls.'],
    ɹˈaʊ: ['The row over pay grew.'],
    ɹˈoʊ: ['They won five in a row over Leeds.'],
    pˈoʊlɪʃ: ['The Polish president spoke.'],
    pˈɒlɪʃ: ['She wore nail polish.'],
    ˌɛfˌeɪˈeɪ: ['The regulator (FAA) said no.'],
    dˌʌbəljuːˌeɪtʃˈoʊ: ['The WHO has warned us.', 'THE WHO WARNS OF MEASLES'],
    sˌiːˌiːˈoʊz: ['Two CEOs left.'],
    ˌaɪvˈiː: ['She set up an IV drip.'],
    jˌuːsˌiːˌɛlˈeɪ: ['He left UCLA for NASA.'],
    ˈeɪ: ['Plan A stands.', 'She got an A in maths.'],
  }),
)('/%s/', (phonemes, sentences) => {
  it.each(sentences)('is the one fixed reading in "%s"', (text) => expect(phonemesIn(text)).toEqual([phonemes]));
});

it.each(['A cat sat.', 'How To Bake A Cake', 'THE OLD MAN sat down.', 'This is NOT a BIG deal.'])(
  'spells out nothing in "%s"',
  (text) => expect(phonemesIn(text)).toEqual([]),
);

it('a reading travels in the SSML, inside emphasis too, and the word keeps its spelling', () => {
  const ssml = ssmlOf('We live here.', [{ from: 3, to: 7 }]);
  expect(ssml).toContain('We <emphasis><phoneme alphabet="ipa" ph="lˈɪv">live</phoneme></emphasis> here.');
  expect(readSsml(ssml)[0].runs[1]).toEqual({ text: 'live', emphasised: true, phonemes: 'lˈɪv' });
});
