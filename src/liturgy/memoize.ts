/** Enough for the vocabulary of a long service, without growing for as long as the app runs. */
const CAPACITY = 50_000;

export function memoize<T>(compute: (text: string) => T): (text: string) => T {
  const known = new Map<string, T>();
  return (text) => {
    let value = known.get(text);
    if (value === undefined) {
      if (known.size >= CAPACITY) known.clear();
      value = compute(text);
      known.set(text, value);
    }
    return value;
  };
}
