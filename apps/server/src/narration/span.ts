/** A stretch of a text, in UTF-16 offsets. */
export interface Span {
  from: number;
  to: number;
}

export function trimSpan(text: string, { from, to }: Span): Span {
  const part = text.slice(from, to);
  const start = to - part.trimStart().length;
  return { from: start, to: start + part.trim().length };
}

export function hasWords(text: string): boolean {
  return /[\p{L}\p{N}]/u.test(text);
}
