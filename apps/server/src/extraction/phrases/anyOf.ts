/** Turns a comma-separated list of patterns into one group of alternatives. */
export function anyOf(list: TemplateStringsArray): string {
  return `(?:${list.raw.join('').trim().split(/,\s+/).join('|')})`;
}
