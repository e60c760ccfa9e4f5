import { createStore as createZustandStore } from 'zustand/vanilla'

import type { KeyValueStorage } from './keyValueStorage'
import { readState } from './persistence/readState'
import { createStorageWriter } from './persistence/storageWriter'
import { INITIAL_STATE, type AppState, type ConnectionState } from './state'
import { applyStateChange, type StateChange } from './stateChange'

export interface StoreDependencies {
    storage: KeyValueStorage
    createDeviceId: () => string
    reportError: (error: unknown) => void
}

/** Holds one phone's state and keeps storage up to date with it. */
export function createStore({
    storage,
    createDeviceId,
    reportError,
}: StoreDependencies) {
    const appState = createZustandStore<AppState>(() => INITIAL_STATE)
    const connection = createZustandStore<ConnectionState>(() => ({
        isOffline: false,
        lastSyncedAtMs: null,
        creationErrorCode: null,
        isLeaving: false,
    }))
    const { getState, setState } = appState
    let flushWrites: (() => Promise<void>) | null = null
    let activeLoad: Promise<void> | null = null

    function handleWriteSuccess() {
        if (getState().hasWriteFailed) setState({ hasWriteFailed: false })
    }

    function handleWriteError(error: unknown) {
        if (getState().hasWriteFailed) return
        reportError(error)
        setState({ hasWriteFailed: true })
    }

    async function readStorage() {
        setState({ loadStatus: 'loading' })
        const storedState = (await readState(storage)) ?? INITIAL_STATE
        flushWrites = createStorageWriter({
            storage,
            storedState,
            getState,
            onSuccess: handleWriteSuccess,
            onError: handleWriteError,
        })
        const deviceId = storedState.deviceId || createDeviceId()
        setState({ ...storedState, deviceId, loadStatus: 'loaded' })
        void flushWrites()
    }

    return {
        appState,
        connection,
        getState,

        /** Reads storage once. After a failure, the next call tries again. */
        loadState: (): Promise<void> => {
            activeLoad ??= readStorage().catch((error: unknown) => {
                activeLoad = null
                reportError(error)
                setState({ loadStatus: 'failed' })
            })
            return activeLoad
        },

        /** Applies `change` at once and stores it in the background. */
        commitChange: (change: StateChange): void => {
            if (!flushWrites) {
                throw new Error('commitChange requires loadStatus "loaded"')
            }
            setState(applyStateChange(getState(), change))
            void flushWrites()
        },

        /** Resolves once storage holds the current state or `hasWriteFailed` is set. */
        flushWrites: async (): Promise<void> => {
            await flushWrites?.()
        },
    }
}

export type Store = ReturnType<typeof createStore>
