/** The part of AsyncStorage's interface that the store uses. */
export interface KeyValueStorage {
    getAllKeys: () => Promise<readonly string[]>
    multiGet: (
        keys: string[],
    ) => Promise<readonly (readonly [string, string | null])[]>
    multiSet: (entries: [string, string][]) => Promise<void>
    multiRemove: (keys: string[]) => Promise<void>
}
