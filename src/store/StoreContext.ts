import { createContext, use } from 'react'
import { useStore } from 'zustand'

import type { Store } from './createStore'
import type { AppState, ConnectionState } from './state'

export const StoreContext = createContext<Store | null>(null)

function useStoreInstance(): Store {
    const store = use(StoreContext)
    if (!store) throw new Error('Store hooks require a StoreProvider')
    return store
}

/** Renders when the result of `select` changes. Wrap one that builds a value in `useShallow`. */
export function useAppState<Value>(select: (state: AppState) => Value): Value {
    return useStore(useStoreInstance().appState, select)
}

export function useConnectionState<Value>(
    select: (state: ConnectionState) => Value,
): Value {
    return useStore(useStoreInstance().connection, select)
}
