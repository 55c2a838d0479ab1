const IDENTIFIER = /^[A-Z]\w{0,63}$/;
const STACK_FRAME = /^\s+at .+(:\d+:\d+\)?|\(native\))$/;

/**
 * A copy of an error that is safe to send: its kind, its code and where it was thrown.
 * The message is left out whole, because no pattern can tell an article's words from a library's.
 */
export function anonymize(thrown: unknown): Error {
  if (!(thrown instanceof Error)) return new Error(`Thrown ${typeof thrown}`);

  const labels = [thrown.name, 'code' in thrown ? thrown.code : undefined];
  const safe = new Error(labels.filter(isIdentifier).join(' '));
  const lines = (thrown.stack ?? '').replace(thrown.message, '').split('\n');
  safe.stack = [String(safe), ...lines.filter((line) => STACK_FRAME.test(line))].join('\n');
  return safe;
}

function isIdentifier(label: unknown): label is string {
  return typeof label === 'string' && IDENTIFIER.test(label);
}
