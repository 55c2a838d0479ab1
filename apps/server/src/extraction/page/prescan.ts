import { Refusal } from '@earmark/contract';
import { MAX_SURPLUS_ATTRIBUTES, USUAL_ATTRIBUTES } from '../limits';

/** A page's source without the bulk that the parser is slow at, and spends some thirty bytes a character on. */
export interface LightSource {
  html: string;
  /** Gives back the script or style sheet for the token that stands in its place, and any other text as it is. */
  restore: (text: string) => string;
}

const value = String.raw`=\s*(?:"[^"]*"?|'[^']*'?|[^\s>]*)`;
const commentsAndTags = new RegExp(
  String.raw`<!(?=--)[^]*?(?:--!?>|$)|<\/?([a-z][^\s/>]*)(?:[^>=]+|${value}){0,9999}`,
  'gi',
);
const attributes = new RegExp(String.raw`([^\s/=]+)(?:\s*${value})?`, 'g');
const rawTextEnds = new Map(['script', 'style', 'textarea'].map((name) => [name, new RegExp(`</${name}|$`, 'gi')]));
const TOKEN = '\ue000';
// Longer ones are inlined files, drawings and data for scripts.
const MAX_ATTRIBUTE_LENGTH = 8000;

/** Takes one linear pass over the source. The parser compares each attribute of a tag with every other, so they are counted here. */
export function prescan(source: string): LightSource {
  const lifted = new Map<string, string>();
  const markup = new RegExp(commentsAndTags);
  let [html, copied, surplus] = ['', 0, 0];

  function replace(from: number, to: number, text: string): void {
    html += source.slice(copied, from) + text;
    copied = to;
  }

  for (let found = markup.exec(source); found; found = markup.exec(source)) {
    const [tag, name] = found;
    if (name === undefined) continue;
    if (tag.length > USUAL_ATTRIBUTES * 2) surplus += surplusOf(tag);
    if (surplus > MAX_SURPLUS_ATTRIBUTES) throw new Refusal('PAGE_TOO_COMPLEX');
    if (tag.length > MAX_ATTRIBUTE_LENGTH) replace(found.index, markup.lastIndex, withoutLongValues(tag));

    const end = rawTextEnds.get(name.toLowerCase());
    if (!end || tag.startsWith('</') || tag.endsWith('/')) continue;
    const from = (end.lastIndex = markup.lastIndex + 1);
    const to = (markup.lastIndex = end.exec(source)?.index ?? from);
    const token = `${TOKEN}${lifted.size}`;
    lifted.set(token, source.slice(from, to));
    replace(from, to, token);
  }
  return {
    html: html + source.slice(copied),
    restore: (text) => (text.startsWith(TOKEN) ? (lifted.get(text) ?? text) : text),
  };
}

function surplusOf(tag: string): number {
  const each = tag.matchAll(attributes);
  let surplus = -USUAL_ATTRIBUTES - 1;
  while (surplus <= MAX_SURPLUS_ATTRIBUTES && !each.next().done) surplus += 1;
  return Math.max(0, surplus);
}

function withoutLongValues(tag: string): string {
  return tag.replace(attributes, (whole, name: string) => (whole.length > MAX_ATTRIBUTE_LENGTH ? `${name}=""` : whole));
}
