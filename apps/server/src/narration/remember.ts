/** Keeps what `make` returns for each list of arguments. For values that are costly to build and few in number. */
export function remember<Keys extends string[], Value>(make: (...keys: Keys) => Value): (...keys: Keys) => Value {
  const made = new Map<string, Value>();
  return (...keys) => {
    const key = keys.join();
    const value = made.get(key) ?? make(...keys);
    made.set(key, value);
    return value;
  };
}
