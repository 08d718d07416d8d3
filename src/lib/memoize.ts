/** Caches `compute` by its arguments, without eviction. Use it only for a small set of keys. */
export function memoize<Arguments extends (string | number)[], Result>(
  compute: (...args: Arguments) => Result,
): (...args: Arguments) => Result {
  const cache = new Map<string, Result>();
  return (...args) => {
    const key = args.join('|');
    let result = cache.get(key);
    if (result === undefined) {
      result = compute(...args);
      cache.set(key, result);
    }
    return result;
  };
}
