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

export type Change = [RegExp, string];

/** Each change works on the result of the one before. */
export function inTurn(changes: Change[]): Respelling {
  return (sounds) => changes.reduce((changed, change) => changed.replace(...change), sounds);
}
