/** AsyncStorage in memory. Set `isReadFailing` or `isWriteFailing` to make calls reject. */
export function createMemoryStorage(
    initialEntries: Iterable<readonly [string, string]> = [],
) {
    const entries = new Map(initialEntries)
    const storage = {
        entries,
        isReadFailing: false,
        isWriteFailing: false,
        /** Every entry that was set, in order. */
        writtenEntries: [] as [string, string][],

        async getAllKeys() {
            if (storage.isReadFailing) throw new Error('Storage is unreadable')
            return [...entries.keys()]
        },
        async multiGet(keys: string[]) {
            if (storage.isReadFailing) throw new Error('Storage is unreadable')
            return keys.map((key) => [key, entries.get(key) ?? null] as const)
        },
        async multiSet(newEntries: [string, string][]) {
            if (storage.isWriteFailing) throw new Error('The disk is full')
            for (const [key, value] of newEntries) {
                entries.set(key, value)
                storage.writtenEntries.push([key, value])
            }
        },
        async multiRemove(keys: string[]) {
            if (storage.isWriteFailing) throw new Error('The disk is full')
            for (const key of keys) entries.delete(key)
        },
    }
    return storage
}

export type MemoryStorage = ReturnType<typeof createMemoryStorage>
