interface Cache<Key, Value> {
    get(key: Key): Value | undefined
    set(key: Key, value: Value): unknown
}

/** Reads `key` from a Map or WeakMap, storing the result of `createValue` on a miss. */
export function getOrCreate<Key, Value>(
    cache: Cache<Key, Value>,
    key: Key,
    createValue: (key: Key) => Value,
): Value {
    let value = cache.get(key)
    if (value === undefined) {
        value = createValue(key)
        cache.set(key, value)
    }
    return value
}
