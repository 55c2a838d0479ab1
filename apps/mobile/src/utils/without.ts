export function without<Value>(record: Record<string, Value>, ...keys: string[]): Record<string, Value> {
  const unwanted = new Set(keys);
  return Object.fromEntries(Object.entries(record).filter(([key]) => !unwanted.has(key)));
}
