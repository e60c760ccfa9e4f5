import type { ActionContext } from '../store/actions/actionContext'
import { createLocalActions } from '../store/actions/createLocalActions'
import { createStore, type StoreDependencies } from '../store/createStore'
import { createOnlineActions } from './onlineActions'
import { createOutboxPusher } from './outboxPusher'
import { pullChanges } from './pullChanges'
import type { SyncContext } from './syncContext'
import { createSyncScheduler } from './syncScheduler'

export type ClientDependencies = StoreDependencies &
    Omit<ActionContext & SyncContext, 'store'>

/** One phone's data layer. It holds no module state, so several can share a process. */
export function createClient(dependencies: ClientDependencies) {
    const store = createStore(dependencies)
    const context = { ...dependencies, store }
    const pusher = createOutboxPusher(context)
    const scheduler = createSyncScheduler(
        context,
        pusher,
        dependencies.reportError,
    )
    const localActions = createLocalActions(context)
    const { eraseCopy } = localActions

    // The status of one family's sync says nothing about the next.
    store.appState.subscribe((state, previous) => {
        if (state.session?.copyId === previous.session?.copyId) return
        store.connection.setState({
            isOffline: false,
            lastSyncedAtMs: null,
            creationErrorCode: null,
        })
    })

    return {
        store,
        scheduler,
        actions: {
            ...localActions,
            ...createOnlineActions({ ...context, pusher, eraseCopy }),
            /** Skips the backoff, for a Retry button. */
            syncNow: scheduler.syncNow,
        },
        /** One pass over the outbox, for a caller that does not start the scheduler. */
        pushOutbox: pusher.pushOutbox,
        /** One poll, for a caller that does not start the scheduler. */
        pullChanges: () => pullChanges(context),
    }
}

type Client = ReturnType<typeof createClient>
export type Actions = Client['actions']
