import { anyOf, bySpelling } from '../../spellings';
import { INNER_STOP } from '../patterns';
import { type Context, rule, type Rule } from '../rewrite';

/** Abbreviations that stand before a name. */
export const titles = bySpelling({
  Mister: 'Mr',
  Missus: 'Mrs',
  Miz: 'Ms',
  Doctor: 'Dr',
  Professor: 'Prof',
  Saint: 'St',
  Mount: 'Mt',
  Fort: 'Ft',
  President: 'Pres',
  Senator: 'Sen',
  Senators: 'Sens',
  Representative: 'Rep',
  Representatives: 'Reps',
  Governor: 'Gov',
  Attorney: 'Atty',
  General: 'Gen',
  Colonel: 'Col',
  Major: 'Maj',
  Captain: 'Capt',
  Lieutenant: 'Lt',
  Sergeant: 'Sgt',
  Corporal: 'Cpl',
  Private: 'Pvt',
  Admiral: 'Adm',
  Brigadier: 'Brig',
  Commander: 'Cmdr Cdr',
  Detective: 'Det',
  Inspector: 'Insp',
  Superintendent: 'Supt',
  Reverend: 'Rev',
  Father: 'Fr',
  Honorable: 'Hon',
});

/** Abbreviations that stand before a number. */
const numberLabels = bySpelling({
  number: 'No no',
  numbers: 'Nos nos',
  page: 'p pg',
  pages: 'pp',
  volume: 'Vol vol',
  chapter: 'Ch ch',
  figure: 'Fig fig',
  episode: 'Ep ep',
  article: 'Art',
  section: 'Sec',
  circa: 'c ca',
  extension: 'ext',
});

/** Abbreviations that can end a sentence. */
export const endings = bySpelling({
  Junior: 'Jr',
  Senior: 'Sr',
  Incorporated: 'Inc',
  Corporation: 'Corp',
  Limited: 'Ltd',
  Brothers: 'Bros',
  Avenue: 'Ave',
  Boulevard: 'Blvd',
  Road: 'Rd',
  Highway: 'Hwy',
  department: 'Dept dept',
  government: 'Govt govt',
  approximately: 'approx Approx',
  'et cetera': 'etc',
});

/** "St." and "Dr." after a name, and not before one, are a street and a drive. */
function namesStreet({ before, after }: Context): boolean {
  return (
    /(?:\b(?!The|My|Our|His|Her)[A-Z][a-z]+|\d(?:st|nd|rd|th)) $/.test(before) &&
    !/^\.? (?![NSEW]{1,2}\b)[A-Z]/.test(after)
  );
}

export const abbreviationRules: Rule[] = [
  rule(String.raw`\b(St|Dr)\b(?:${INNER_STOP})?`, ([, short], context) => {
    if (!namesStreet(context) && !context.before.endsWith('Wall ')) return undefined;
    return short === 'St' ? 'Street' : 'Drive';
  }),
  // Without their full stop, most titles are other words too: "Gen Z", "Sen", "Col".
  rule(
    String.raw`\b(${anyOf(titles.keys())})(?:\. ?|(?<=Mrs?|Ms|Dr|Prof|St|Mt|Sgt|Lt|Capt) )(?=[A-ZÀ-Þ]|and |& |(?:de|van|von|al)\b)`,
    ([, short = '']) => `${titles.get(short)} `,
  ),
  rule(
    String.raw`(?<![\w.])(${anyOf(numberLabels.keys())})\. ?(?=\d)`,
    ([, short = '']) => `${numberLabels.get(short)} `,
  ),
  rule(String.raw`\b(${anyOf(endings.keys())})\b(?! Maria)(?:${INNER_STOP})?`, ([, short = '']) => endings.get(short)),
  rule(/\b[Ee]\.g\b\.?/u, 'for example'),
  rule(/\b[Ii]\.e\b\.?/u, 'that is'),
  rule(/\ba\.k\.a\b\.?|\baka\b/u, 'also known as'),
  rule(/\b[Vv]s\b\.?(?= )|(?<=[A-Za-z.] )v\.?(?= [A-Z])/u, 'versus'),
  rule(/\bw\/(o\b)?(?= )/u, ([, out]) => (out ? 'without' : 'with')),
  rule(String.raw`\bPh\.D(?:${INNER_STOP})?`, 'PhD'),
  // Without its full stop, the initial "A" would be read as the article.
  rule(/(?<![\w.])A\. (?=[A-Z])/u, 'A-'),
  rule(String.raw`${INNER_STOP}(?<=(?:(?<![\w'’])[A-Z]|\bCo|\bet al)\.)(?![A-Za-z\d])`, ''),
];
