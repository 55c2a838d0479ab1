/** Turns `{ meaning: 'spellings between spaces' }` into a look-up from each spelling to its meaning. */
export function bySpelling(table: Record<string, string>): Map<string, string> {
  return new Map(
    Object.entries(table).flatMap(([meaning, spellings]) =>
      spellings.split(' ').map((spelling) => [spelling, meaning] as const),
    ),
  );
}

/** The source of a pattern that matches the longest of these spellings that fits. */
export function anyOf(spellings: Iterable<string>): string {
  const longestFirst = [...spellings].sort((first, second) => second.length - first.length);
  return `(?:${longestFirst.map((spelling) => spelling.replace(/[$()*+.?[\\\]^{|}]/g, '\\$&')).join('|')})`;
}
