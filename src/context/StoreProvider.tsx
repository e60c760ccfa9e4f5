import { createContext, use, useEffect, useState, type ReactNode } from 'react'
import { AppState } from 'react-native'

import type { Services } from '../services/types'
import { StoreContext } from '../store/StoreContext'
import { createClient, type Actions } from '../sync/createClient'
import { getPhoneTimeZone } from './PhoneTimeZoneProvider'
import { useServices } from './ServicesProvider'

const ActionsContext = createContext<Actions | null>(null)

function createClientFromServices(services: Services) {
    return createClient({
        apiBaseUrl: services.apiBaseUrl,
        fetch: services.fetch,
        storage: services.storage,
        ...services.idGenerator,
        requestPosition: services.locator.requestPosition,
        reportError: services.crashReporter.reportError,
        getNowMs: () => Date.now(),
        getTimeZone: getPhoneTimeZone,
    })
}

interface StoreProviderProps {
    children: ReactNode
}

/** Loads the phone's data and keeps it in sync. Renders `children` whatever the load status. */
export function StoreProvider({ children }: StoreProviderProps) {
    const services = useServices()
    const [client] = useState(() => createClientFromServices(services))
    const { connectivity } = services

    useEffect(() => {
        const { scheduler, store } = client
        // iOS reports `inactive` under a system dialog, while the app is still on screen.
        scheduler.setIsForeground(AppState.currentState !== 'background')
        const appStateSubscription = AppState.addEventListener(
            'change',
            (status) => {
                scheduler.setIsForeground(status !== 'background')
            },
        )
        const unsubscribeConnectivity = connectivity.subscribe(
            scheduler.setIsOnline,
        )
        scheduler.start()
        void store.loadState()
        return () => {
            appStateSubscription.remove()
            unsubscribeConnectivity()
            scheduler.stop()
        }
    }, [client, connectivity])

    return (
        <StoreContext value={client.store}>
            <ActionsContext value={client.actions}>{children}</ActionsContext>
        </StoreContext>
    )
}

/** Returns the same object on every render. Actions are documented in store/actions and sync/onlineActions. */
export function useActions(): Actions {
    const actions = use(ActionsContext)
    if (!actions) throw new Error('useActions requires a StoreProvider')
    return actions
}
