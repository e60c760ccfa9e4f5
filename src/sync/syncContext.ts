import { createApiClient, type ApiClient } from '../api/apiClient'
import type { Store } from '../store/createStore'
import type { Session } from '../store/state'

export interface SyncContext {
    store: Store
    apiBaseUrl: string
    fetch: (request: Request) => Promise<Response>
    getNowMs: () => number
}

// Network latency varies by less than this, so an idle poll writes nothing.
const CLOCK_OFFSET_TOLERANCE_MS = 2000

export function createApi({
    store,
    apiBaseUrl,
    fetch,
}: SyncContext): ApiClient {
    const { deviceId, session } = store.getState()
    return createApiClient({
        apiBaseUrl,
        fetch,
        deviceId,
        familyId: session?.familyId ?? '',
    })
}

/** The current session, or null if the copy that sent a request was erased or replaced since. */
export function getCurrentSession(
    store: Store,
    requestSession: Session,
): Session | null {
    const { session } = store.getState()
    return session?.copyId === requestSession.copyId ? session : null
}

export function updateSession(
    store: Store,
    requestSession: Session,
    changes: Partial<Session>,
) {
    const session = getCurrentSession(store, requestSession)
    if (session) store.commitChange({ session: { ...session, ...changes } })
}

export function measureClockOffsetMs(
    session: Session,
    serverTime: string,
    nowMs: number,
): number {
    const offsetMs = Math.round(Date.parse(serverTime) - nowMs)
    return Math.abs(offsetMs - session.clockOffsetMs) >
        CLOCK_OFFSET_TOLERANCE_MS
        ? offsetMs
        : session.clockOffsetMs
}
