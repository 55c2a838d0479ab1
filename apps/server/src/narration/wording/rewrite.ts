import type { Span } from '../span';

export const BOLD = '*';
const PLAIN = ' ';
const CONTEXT_LENGTH = 48;

/** Text on its way to being spoken. `weights` is as long as `text`, with BOLD under each emphasised character. */
export interface Script {
  text: string;
  weights: string;
}

export interface Context {
  before: string;
  after: string;
}

export interface Rule {
  /** Never matches an empty stretch. */
  pattern: RegExp;
  /** Returns undefined to leave the match as written. */
  say(match: RegExpExecArray, context: Context): string | undefined;
}

export function rule(pattern: RegExp | string, say: string | Rule['say']): Rule {
  return { pattern: new RegExp(pattern, 'gu'), say: typeof say === 'string' ? () => say : say };
}

export function toScript(text: string, bold: Span[]): Script {
  const weights = bold.reduce((marked, { from, to }) => marked.padEnd(from, PLAIN).padEnd(to, BOLD), '');
  return { text, weights: weights.padEnd(text.length, PLAIN) };
}

export function sliceScript({ text, weights }: Script, { from, to }: Span): Script {
  return { text: text.slice(from, to), weights: weights.slice(from, to) };
}

/** Replaces what the rule matches. New words are emphasised if any of what they replace was. */
export function rewrite(script: Script, rule: Rule): Script {
  const { text, weights } = script;
  const result = { text: '', weights: '' };
  let copied = 0;
  // Unlike matchAll, exec does not copy the pattern for every sentence.
  rule.pattern.lastIndex = 0;
  for (let match = rule.pattern.exec(text); match; match = rule.pattern.exec(text)) {
    const from = match.index;
    const to = from + match[0].length;
    const before = text.slice(Math.max(0, from - CONTEXT_LENGTH), from);
    const words = rule.say(match, { before, after: text.slice(to, to + CONTEXT_LENGTH) });
    if (words === undefined) continue;
    const weight = weights.slice(from, to).includes(BOLD) ? BOLD : PLAIN;
    result.text += text.slice(copied, from) + words;
    result.weights += weights.slice(copied, from) + weight.repeat(words.length);
    copied = to;
  }
  if (copied === 0) return script;
  return { text: result.text + text.slice(copied), weights: result.weights + weights.slice(copied) };
}
