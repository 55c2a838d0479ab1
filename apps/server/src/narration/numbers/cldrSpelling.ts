import { createRequire } from 'node:module';
import type { Language } from '@earmark/contract';
import { remember } from '../remember';

// Intl does not expose the number words of Unicode CLDR, so its rules are followed here.
// Their notation is in https://www.unicode.org/reports/tr35/tr35-numbers.html#Rule-Based_Number_Formatting

interface RuleFile {
  rbnf: { rbnf: { SpelloutRules: Record<string, [label: string, body: string][]> } };
}

interface SpellingRule {
  base: number;
  divisor: number;
  body: string;
}

const require = createRequire(import.meta.url);

const pluralRulesOf = remember((language: Language) => new Intl.PluralRules(language));

const wholeNumberRules = remember((language: Language, ruleSet: string): SpellingRule[] => {
  const file = require(`cldr-rbnf/rbnf/${language}.json`) as RuleFile;
  return (file.rbnf.rbnf.SpelloutRules[ruleSet] ?? [])
    .filter(([label]) => /^\d/.test(label))
    .map(([label, body]) => {
      const [base = 0, radix = 10] = label.split('/').map(Number);
      let divisor = 1;
      while (divisor * radix <= base) divisor *= radix;
      return { base, divisor, body: body.replace(/^'|;$|\u00ad/g, '') };
    });
});

function findRule(value: number, language: Language, ruleSet: string): SpellingRule {
  // A rule such as "101: hundred →→" leaves the exact hundreds to the rule before it.
  const fits = ({ base, divisor, body }: SpellingRule): boolean =>
    base <= value && (value % divisor > 0 || base % divisor === 0 || !body.includes('→'));
  const rule = wholeNumberRules(language, ruleSet).findLast(fits);
  if (!rule) throw new Error(`CLDR has no rule ${ruleSet} for ${value} in "${language}"`);
  return rule;
}

export function pluralCategory(count: number, language: Language): Intl.LDMLPluralRule {
  return pluralRulesOf(language).select(count);
}

/** Picks from forms written as `one{metre}other{metres}`. */
export function pluralForm(forms: string, count: number, language: Language): string {
  const byCategory = new Map([...forms.matchAll(/(\w+)\{(.*?)\}/g)].map(([, category, form]) => [category, form]));
  return byCategory.get(pluralCategory(count, language)) ?? byCategory.get('other') ?? '';
}

/** Spells a whole number that is not negative by a rule set such as `%spellout-ordinal`. */
export function spellByRules(value: number, language: Language, ruleSet: string): string {
  const { divisor, body } = findRule(value, language, ruleSet);
  const parts = { '←': Math.floor(value / divisor), '→': value % divisor, '=': value };
  return body
    .replace(/\[([^|\]]*)\|?(.*?)\]/, (_, uneven: string, even: string) => (parts['→'] > 0 ? uneven : even))
    .replace(/\$\(cardinal,(.*?)\)\$/, (_, forms: string) => pluralForm(forms, parts['←'], language))
    .replace(/([←→=])(.*?)\1/g, (_, sign: keyof typeof parts, name: string) =>
      /^[#0]/.test(name) ? String(parts[sign]) : spellByRules(parts[sign], language, name || ruleSet),
    );
}
