const LONGEST = 40;

/** A title in quotation marks, cut short enough for a toast. */
export function quoted(title: string): string {
  const letters = Array.from(title);
  return `“${letters.length > LONGEST ? `${letters.slice(0, LONGEST).join('').trimEnd()}…` : title}”`;
}
