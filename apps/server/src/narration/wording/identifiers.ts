import type { Language } from '@earmark/contract';
import { likeliestTag, tagsOf } from '../lexicon';
import { signWords } from '../numbers/signWords';
import { spellDigits, spellWhole, wordGap } from '../numbers/spellNumber';
import { rule, type Rule } from './rewrite';

const digitGroups =
  /(?=[+(\d])(?<![A-Za-z\d\p{Sc}]|\d[.,:])(?:\+|\(\+?(?=\d{1,5}\)))?\d+(?:(?:[ ./-]|\)[ -]?| ?\((?=\d{1,5}\))| [/-] )\d+){0,8}(?![,:]?\d)/u;

const announcesIdentifier =
  /(?:\b(?:t[eé]l|tlf|puh|fax|ring|bel|call|dial|text|IS[BS]N|IBAN)\b|t[eé]l[eé](?:f|ph)on|phone|hotline|helpline|whatsapp|llam[ae]|ligue|appel|chiam|dzwo|volej|τηλ|тел\b|тел[. ]|телефон|звон|дзвон|电话|電話|热线|拨打|전화|هاتف|اتصل|फ़?ोन|điện thoại)[^\d.,]{0,20}\.? ?$/iu;

/** Dates, round amounts, decimals and runs of years. */
const otherNumbers =
  /\b\d\d?([./-])\d\d?\1(?:1[89]|20)\d\d\b|^(?:[1-9]\d? )?(?:19|20)\d\d\b|^\d\d([./-])\d\d\2\d\d(?!\2)|^\+?[1-9]\d{0,2}(?:[ .]\d{3})*[ .]000\b|^\+?\d+\.\d+(?:$|[ /-])|(?:1[89]|20)\d\d \(/;

/** A country or an area code, three or more groups joined by hyphens, or groups that are not thousands. */
const identifierShape =
  /^\+|^\(?0[\d ]|\d\d\).{7}|^\d+(?:-\d+){2,}$|^(?:\d{1,4}[ .-]){2,}\d{4}$|^(?:\d{1,3} ){1,2}\d{3}[ -]\d\d[ -]\d\d$|^\d{3}(?: \d\d){3}$|^\d{4}(?: \d{3}){2}$/;

/** Telephone, book and account numbers, which are said digit by digit with a pause after each group. */
export function digitGroupRule(language: Language): Rule {
  // "Eight hundred" in English, and pairs of digits as numbers in the languages of Europe.
  const isSaidWhole = language === 'en' ? /^[89]00$/ : /^(?:zh|ja|ko|hi|id|vi|ar)$/.test(language) ? /^$/ : /^\d\d$/;

  return rule(digitGroups, ([written], { before }) => {
    const groups = written.match(/\d+/g) ?? [];
    const { length } = groups.join('');
    if (length < (/^\d+ \d+$/.test(written) ? 6 : 7) || otherNumbers.test(written)) return undefined;
    const hasShape = length < 9 ? /^\d{3}-\d\d-\d\d$|^0\d{3} \d{4}$/.test(written) : identifierShape.test(written);
    if (!hasShape && !announcesIdentifier.test(before)) return undefined;
    const said = groups.map((group) => (isSaidWhole.test(group) ? spellWhole : spellDigits)(group, language));
    return (written.includes('+') ? signWords(language).plus + wordGap(language) : '') + said.join(', ');
  });
}

/** Versions and sections, whose parts are whole numbers: "3.4.1", and "3.10" after a name. */
export function versionRules(language: Language): Rule[] {
  const { decimal, dot } = signWords(language);
  const gap = wordGap(language);
  const point = gap + (['en', 'ja', 'ko'].includes(language) ? decimal : dot) + gap;
  const sayParts = (version: string): string =>
    version
      .split('.')
      .map((part) => spellWhole(part, language))
      .join(point);

  return [
    rule(/(?<![\d.])(?!\d{1,3}(?:\.\d{3}){2}(?:\.000)*(?!\.?\d))\d{1,4}(?:\.\d{1,5}){2,5}(?!\d)/u, ([version]) =>
      sayParts(version),
    ),
    rule(/(?<![\d.,])\d{1,3}\.\d\d?(?![.,]?\d| ?%)/u, ([version], { before, after }) => {
      const [, lead, name = ''] = /(\S+ )?(\p{L}[\p{L}.]*) ?$/u.exec(before) ?? [];
      const isName = /[A-Z][\w.]*$/.test(name) && (lead ? /^(?:NN|JJ|VB)/.test(likeliestTag(name)) : !tagsOf(name));
      const isVersion = /[vw]er[sz]|release|update|kernel|section|верс|版本|バージョン|버전/i.test(name);
      return (isName || isVersion) && !/^ (?:per|[mb]illion|trillion|point)/.test(after)
        ? (/\w$/.test(before) ? ' ' : '') + sayParts(version)
        : undefined;
    }),
  ];
}
