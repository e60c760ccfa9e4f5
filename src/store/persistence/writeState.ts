import type { KeyValueStorage } from '../keyValueStorage'
import { RECORD_KINDS } from '../recordKinds'
import { getRecordState } from '../recordUpdates'
import { EMPTY_COPY, type AppState } from '../state'
import {
    FORMAT_VERSION,
    getCursorKey,
    getRecordPrefix,
    isObsoleteKey,
    ROOT_KEY,
    SETTINGS_KEY,
} from './storedFormat'

type Entry = [key: string, text: string]

function createEntry(key: string, value: unknown): Entry {
    return [key, JSON.stringify(value)]
}

function createRootEntry({ deviceId, session }: AppState): Entry {
    return createEntry(ROOT_KEY, {
        formatVersion: FORMAT_VERSION,
        deviceId,
        session,
    })
}

function findChangedIds(
    stored: ReadonlyMap<string, unknown>,
    next: ReadonlyMap<string, unknown>,
): string[] {
    const ids: string[] = []
    if (stored === next) return ids
    next.forEach((value, id) => {
        if (stored.get(id) !== value) ids.push(id)
    })
    stored.forEach((_value, id) => {
        if (!next.has(id)) ids.push(id)
    })
    return ids
}

function createRecordEntries(stored: AppState, next: AppState, copyId: string) {
    const storedCopy = stored.session?.copyId === copyId ? stored : EMPTY_COPY
    return RECORD_KINDS.flatMap((kind) => {
        const ids = new Set([
            ...findChangedIds(storedCopy.confirmed[kind], next.confirmed[kind]),
            ...findChangedIds(storedCopy.outbox[kind], next.outbox[kind]),
        ])
        return [...ids].map((id) => {
            const { confirmed, outboxEntry } = getRecordState(next, kind, id)
            const key = getRecordPrefix(copyId, kind) + id
            return createEntry(key, { confirmed, outboxEntry })
        })
    })
}

/**
 * Returns the writes that turn `stored` into `next`, as batches in order. A kill
 * after any entry leaves data that opens and syncs.
 */
export function planWrites(stored: AppState, next: AppState): Entry[][] {
    const isFirstLaunch = stored.deviceId !== next.deviceId
    const firstBatch: Entry[] = []
    const lastBatch: Entry[] = []
    // No other entry may exist without the root: that reads as corruption.
    if (isFirstLaunch)
        firstBatch.push(createRootEntry({ ...next, session: null }))

    if (next.session) {
        const { copyId } = next.session
        if (next.cursor !== stored.cursor) {
            // Records ahead of their cursor would hide a restore of the server to
            // that cursor, so there is no cursor while they are written.
            firstBatch.push(createEntry(getCursorKey(copyId), null))
            lastBatch.push(createEntry(getCursorKey(copyId), next.cursor))
        }
        for (const entry of createRecordEntries(stored, next, copyId)) {
            firstBatch.push(entry)
        }
    }
    if (next.settings !== stored.settings) {
        firstBatch.push(createEntry(SETTINGS_KEY, next.settings))
    }
    if (next.session !== stored.session)
        lastBatch.unshift(createRootEntry(next))

    return [firstBatch, lastBatch].filter((batch) => batch.length > 0)
}

export async function removeObsoleteKeys(
    storage: KeyValueStorage,
    state: AppState,
) {
    const keys = await storage.getAllKeys()
    const obsoleteKeys = keys.filter((key) => isObsoleteKey(key, state.session))
    if (obsoleteKeys.length > 0) await storage.multiRemove(obsoleteKeys)
}
