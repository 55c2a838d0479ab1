import type { Language } from '@earmark/contract';
import { signWords } from '../numbers/signWords';
import { rule, type Rule } from './rewrite';

const HOST = String.raw`(?:[A-Za-z\d][A-Za-z\d-]{0,62}\.){1,6}`;
const PATH = String.raw`(?::\d{2,5})?((?:[/?#][!#-;=?-~\p{Lu}\p{Ll}]*[\w/=\p{Lu}\p{Ll}]|/)?)`;
// Without a scheme or "www", only these endings and the language's own tell an address from "Node.js" or a missing space.
const COMMON_ENDING = 'com|org|net|edu|gov|info|io|ai|app|dev|co|tv|fm|ly|uk|au|nz|eu|pt|ch';
const SPEAKABLE_PATH = /^(?:\/[A-Za-z][a-z]{0,19}(?:-[a-z]{1,12}){0,2}){1,2}\/?$/;

/** Web and e-mail addresses, said as on the radio: no scheme, no "www", and a path only if it is a word or two. */
export function addressRules(language: Language): Rule[] {
  const { dot, at } = signWords(language);
  const ownEnding = new Intl.Locale(language).maximize().region?.toLowerCase() ?? language;

  function sayHost(host: string): string {
    return host
      .replace(/^www\./i, '')
      .replace(/(?<=\.)(?!co$|ly$|me$)(?:[a-z]{2}|edu)$/, (ending) => ending.toUpperCase())
      .replaceAll('.', ` ${dot} `);
  }

  function sayAddress([, host = '', path = '']: string[]): string {
    const isSpoken = language === 'en' && SPEAKABLE_PATH.test(path);
    return sayHost(host) + (isSpoken ? path.replace(/\/$/, '').replaceAll('/', ' slash ') : '');
  }

  return [
    rule(
      String.raw`(?<![\w.+-])(\w[\w.+-]{0,63})@(${HOST}[A-Za-z]{2,24})\b`,
      ([, name = '', host = '']) => `${name.replaceAll('.', ` ${dot} `)} ${at} ${sayHost(host)}`,
    ),
    rule(String.raw`\b(?:https?://|(?=www\.))(${HOST}[A-Za-z\d]{1,24})${PATH}`, sayAddress),
    rule(
      String.raw`(?<![\p{Lu}\p{Ll}\w.-])(${HOST}(?:${COMMON_ENDING}|${ownEnding}))(?![\p{Ll}\w])${PATH}`,
      sayAddress,
    ),
  ];
}
