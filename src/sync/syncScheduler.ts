import type { AppState } from '../store/state'
import type { OutboxPusher } from './outboxPusher'
import { pullChanges } from './pullChanges'
import { createRetryingTask, type NextStep } from './retryingTask'
import { updateSession, type SyncContext } from './syncContext'

const POLL_TIMEOUT_SECONDS = 5
// An empty reply this early means that something is not holding the poll open.
const MIN_IDLE_POLL_MS = 1000

function hasAccessChanged(
    { session }: AppState,
    { session: previous }: AppState,
) {
    return (
        session?.copyId !== previous?.copyId ||
        session?.hasAccessEnded !== previous?.hasAccessEnded ||
        !session?.code !== !previous?.code
    )
}

/** Decides when to push and poll. Does nothing until `start`. */
export function createSyncScheduler(
    context: SyncContext,
    pusher: OutboxPusher,
    reportError: (error: unknown) => void,
) {
    const { store, getNowMs } = context
    let unsubscribe: (() => void) | null = null
    let isForeground = true
    // The first poll does not wait, so that the connection status is known at once.
    let isCaughtUp = false

    const pushTask = createRetryingTask(async () => {
        const outcome = await pusher.pushOutbox()
        return outcome === 'settled' || outcome === 'access_ended'
            ? 'finish'
            : 'retry'
    }, reportError)

    async function pollOnce(signal: AbortSignal): Promise<NextStep> {
        const timeoutSeconds = isCaughtUp ? POLL_TIMEOUT_SECONDS : 0
        const wasOffline = store.connection.getState().isOffline
        const startMs = getNowMs()
        const outcome = await pullChanges(context, { timeoutSeconds, signal })
        if (signal.aborted || outcome === 'access_ended') return 'finish'

        isCaughtUp = outcome !== 'failed'
        if (!isCaughtUp) return 'retry'
        if (wasOffline) pushTask.restart()
        else pushTask.start()
        const isEarly =
            timeoutSeconds > 0 && getNowMs() - startMs < MIN_IDLE_POLL_MS
        return outcome === 'unchanged' && isEarly ? 'retry' : 'repeat'
    }

    const pollTask = createRetryingTask(pollOnce, reportError)

    /** Also polls once after access has ended: a repaired server may accept the phone again. */
    function syncNow() {
        if (!unsubscribe) return
        isCaughtUp = false
        if (isForeground && store.getState().session?.code) pollTask.restart()
        else pollTask.stop()
        pushTask.restart()
    }

    function handleStateChange(state: AppState, previous: AppState) {
        if (hasAccessChanged(state, previous)) syncNow()
        else if (state.outbox !== previous.outbox && !pusher.isPushing())
            pushTask.restart()
    }

    /** Idle polls write nothing, so their time is stored when the app leaves the screen. */
    function saveLastSyncedTime() {
        const { session } = store.getState()
        const { lastSyncedAtMs } = store.connection.getState()
        if (session && lastSyncedAtMs !== null)
            updateSession(store, session, { lastSyncedAtMs })
    }

    return {
        start: () => {
            unsubscribe ??= store.appState.subscribe(handleStateChange)
            syncNow()
        },
        stop: () => {
            unsubscribe?.()
            unsubscribe = null
            pollTask.stop()
            pushTask.stop()
        },
        setIsForeground: (isNowForeground: boolean) => {
            if (isNowForeground === isForeground) return
            isForeground = isNowForeground
            if (!isForeground) saveLastSyncedTime()
            syncNow()
        },
        /** A phone that reports no network still tries: only a reply proves a connection. */
        setIsOnline: (isOnline: boolean) => {
            if (!isOnline) store.connection.setState({ isOffline: true })
            syncNow()
        },
        syncNow,
    }
}
