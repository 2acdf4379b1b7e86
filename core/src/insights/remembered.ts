/** Keeps a result for as long as its argument lives. Records and their lists are never mutated. */
export function remembered<Given extends object, Result>(work: (given: Given) => Result) {
  const results = new WeakMap<Given, Result>();
  return (given: Given): Result => {
    const result = results.get(given) ?? work(given);
    results.set(given, result);
    return result;
  };
}
