import type { Language } from '@earmark/contract';
import { leadsIntoName, mayEndSentence } from '../../sentences/abbreviations';
import { anyOf, bySpelling } from '../../spellings';
import { INNER_STOP, WORD_END } from '../patterns';
import { rule, type Rule } from '../rewrite';

/** The commonest abbreviations whose full form is the same in every case and gender. */
const fullForms: Partial<Record<Language, Record<string, string>>> = {
  cs: { například: 'např', 'to jest': 'tj', 'a tak dále': 'atd', 'a podobně': 'apod', 'mimo jiné': 'mj' },
  da: { 'for eksempel': 'f.eks', 'blandt andet': 'bl.a', 'det vil sige': 'dvs', cirka: 'ca', klokken: 'kl' },
  de: {
    'zum Beispiel': 'z.B',
    'das heißt': 'd.h',
    'unter anderem': 'u.a',
    'und so weiter': 'usw',
    beziehungsweise: 'bzw',
    circa: 'ca',
    Doktor: 'Dr',
    Professor: 'Prof',
    Nummer: 'Nr',
  },
  el: { 'παραδείγματος χάρη': 'π.χ', δηλαδή: 'δηλ' },
  es: { señor: 'Sr', señora: 'Sra', doctor: 'Dr', doctora: 'Dra', 'por ejemplo': 'p.ej', 'Estados Unidos': 'EE.UU' },
  fi: { esimerkiksi: 'esim', 'ja niin edelleen': 'jne' },
  fr: { Monsieur: 'M', Messieurs: 'MM', 'par exemple': 'p.ex' },
  hu: { például: 'pl', körülbelül: 'kb', illetve: 'ill', satöbbi: 'stb' },
  is: { 'til dæmis': 't.d', 'meðal annars': 'm.a', klukkan: 'kl' },
  it: { eccetera: 'ecc' },
  nl: { bijvoorbeeld: 'bijv', 'onder andere': 'o.a', enzovoort: 'enz', circa: 'ca' },
  no: { 'for eksempel': 'f.eks', 'blant annet': 'bl.a', 'det vil si': 'dvs', cirka: 'ca', klokken: 'kl' },
  pl: {
    'na przykład': 'np',
    'między innymi': 'm.in',
    'i tak dalej': 'itd',
    'to znaczy': 'tzn',
    około: 'ok',
    'do spraw': 'ds',
  },
  pt: { senhor: 'Sr', senhora: 'Sra', doutor: 'Dr', doutora: 'Dra' },
  ru: { 'то есть': 'т.е', 'так далее': 'т.д', 'так как': 'т.к', например: 'напр' },
  sk: { napríklad: 'napr', 'a tak ďalej': 'atď' },
  sv: { 'till exempel': 't.ex', 'bland annat': 'bl.a', 'det vill säga': 'dvs', klockan: 'kl' },
  uk: { 'так далі': 'т.д', наприклад: 'напр' },
};

export function shortFormRules(language: Language): Rule[] {
  // A full stop left inside a sentence would make a voice close it there. Those of "r." and "г." still mark a year.
  const innerStops = rule(
    /(?<![\p{L}\p{M}.]|\d{4} ?(?=[rгр]\.))([\p{L}\p{M}.]{0,7}[\p{L}\p{M}])\.(?: |(?=\d))/u,
    ([, word = ''], { after }) =>
      leadsIntoName(word, language) || mayEndSentence(word, language) || /^\d/.test(after) ? `${word} ` : undefined,
  );
  const known = bySpelling(fullForms[language] ?? {});
  if (known.size === 0) return [innerStops];

  const SHORT = anyOf(known.keys()).replaceAll('.', '. ?');
  const inFull = rule(String.raw`(?<![\p{L}.])(${SHORT})(?=\.${WORD_END})(?:${INNER_STOP})?`, ([, short = '']) =>
    known.get(short.replaceAll(' ', '')),
  );
  return [inFull, innerStops];
}
