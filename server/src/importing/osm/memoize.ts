const MAX_ENTRY_COUNT = 50_000;

/** Caches a pure function of one string. Names recur on every segment and address of a street. */
export function memoize<Result extends object | string>(
  compute: (text: string) => Result,
): (text: string) => Result {
  const results = new Map<string, Result>();
  return text => {
    let result = results.get(text);
    if (result === undefined) {
      if (results.size === MAX_ENTRY_COUNT) {
        results.clear();
      }
      result = compute(text);
      results.set(text, result);
    }
    return result;
  };
}
