import type { KeyValueStorage } from '../keyValueStorage'
import type { AppState } from '../state'
import { planWrites, removeObsoleteKeys } from './writeState'

interface StorageWriterOptions {
    storage: KeyValueStorage
    /** What storage holds now. */
    storedState: AppState
    getState: () => AppState
    onSuccess: () => void
    onError: (error: unknown) => void
}

/**
 * Returns a function that brings storage up to date with the state. Calls run
 * in order and never reject; the call after a failed one writes its changes too.
 */
export function createStorageWriter(options: StorageWriterOptions) {
    const { storage } = options
    let storedState = options.storedState
    // A kill can leave part of a copy behind, so the first call also checks.
    let shouldRemoveObsoleteKeys = true
    let queue = Promise.resolve()

    async function writeChanges() {
        const state = options.getState()
        for (const batch of planWrites(storedState, state)) {
            await storage.multiSet(batch)
        }
        shouldRemoveObsoleteKeys ||=
            state.session?.copyId !== storedState.session?.copyId
        storedState = state
        if (shouldRemoveObsoleteKeys) await removeObsoleteKeys(storage, state)
        shouldRemoveObsoleteKeys = false
    }

    return function flushWrites(): Promise<void> {
        queue = queue
            .then(writeChanges)
            .then(options.onSuccess, options.onError)
        return queue
    }
}
