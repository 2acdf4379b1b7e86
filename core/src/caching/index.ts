const TEXTS_REMEMBERED = 20_000;

/** Builds a value on first use, so that importing a module costs nothing. */
export function lazy<Value>(build: () => Value): () => Value {
  let value: Value | undefined;
  return () => (value ??= build());
}

/** A map's value for a key, which is made and stored if there is none yet. */
export function obtain<Key, Value>(
  map: { get(key: Key): Value | undefined; set(key: Key, value: Value): unknown },
  key: Key,
  make: () => NoInfer<Value>,
): Value {
  const value = map.get(key) ?? make();
  map.set(key, value);
  return value;
}

/** Remembers a result for each object, for as long as it lives. The object must never change. */
export function onceFor<Key extends object, Value>(
  compute: (key: Key) => Value,
): (key: Key) => Value {
  const results = new WeakMap<Key, Value>();
  return (key) => {
    const known = results.get(key);
    if (known !== undefined) return known;
    const result = compute(key);
    results.set(key, result);
    return result;
  };
}

/** Remembers results by text, and starts afresh when full. */
export function memoised<Value>(
  compute: (text: string) => Value,
  capacity = TEXTS_REMEMBERED,
): (text: string) => Value {
  const results = new Map<string, Value>();
  return (text) => {
    const known = results.get(text);
    if (known !== undefined) return known;
    if (results.size >= capacity) results.clear();
    const result = compute(text);
    results.set(text, result);
    return result;
  };
}
