import type { Element } from './dom';

const namingAttributes = new Set([
  ...['class', 'id', 'itemprop', 'role', 'rel'],
  ...['testid', 'test-id', 'component', 'component-name', 'module', 'block', 'type', 'qa'].map(
    (name) => `data-${name}`,
  ),
]);
const namedByPresence = new Map([
  ['data-nosnippet', 'nosnippet'],
  ...['ad', 'ad-unit', 'adunit', 'ad-slot', 'adslot', 'ad-client'].map((name) => [`data-${name}`, 'ad'] as const),
]);
// Such classes describe a state, a topic or a styling variant, not what the element is.
const incidentalClass = /(?<!\S)(?:(?:has|with|without|no|not|tag|category|format|topic)[-_]\S*|[^\s:[]*[:[]\S*)/g;
// The id of a heading or section is usually made from its words, such as "social-life".
const anchorTag = /^(h\d|section|a|span)$/;

function rawNamesOf({ tagName, attrs }: Element): string {
  let names = tagName.includes('-') ? tagName : '';
  for (const { name, value } of attrs) {
    if (name === 'id' && anchorTag.test(tagName) && value !== 'comments') continue;
    const words = namingAttributes.has(name) ? value.slice(0, 300) : namedByPresence.get(name);
    if (words) names += ` ${words}`;
  }
  return names;
}

function toWords(names: string): string {
  return ` ${names} `
    .replace(incidentalClass, '')
    .replace(/[^A-Za-z]+|(?<=[a-z])(?=[A-Z])/g, ' ')
    .toLowerCase();
}

/** Makes a function that works out its answer once for each key. Pages repeat the same few names many times. */
export function remembering<Value>(compute: (key: string) => Value): (key: string) => Value {
  const known = new Map<string, Value>();
  return (key) => {
    let value = known.get(key);
    if (value === undefined) known.set(key, (value = compute(key)));
    return value;
  };
}

/** Makes the reader of what a site calls an element, as lower-case words between spaces: `postMeta_top` gives " post meta top ". */
export function nameReader(): (element: Element) => string {
  const wordsOf = remembering((names) => names && toWords(names));
  return (element) => wordsOf(rawNamesOf(element));
}

/** A pattern that finds any of the space-separated words in an element's names. A hyphen stands for an optional space. */
export function namedAny(words: string): RegExp {
  return new RegExp(` (?:${words.trim().split(/\s+/).join('|').replaceAll('-', ' ?')}) `);
}
