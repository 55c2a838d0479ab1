export type Respelling = (sounds: string) => string;

/** Replaces each key of the table by its value in one pass, longer keys first. */
export function respelling(table: Record<string, string>): Respelling {
  const pattern = new RegExp(
    Object.keys(table)
      .sort((a, b) => b.length - a.length)
      .join('|'),
    'gu',
  );
  return (sounds) => sounds.replace(pattern, (found) => table[found] ?? found);
}
