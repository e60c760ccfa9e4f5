import { shallow } from 'zustand/shallow'

import type { ChangeSet } from '../api/apiClient'
import type { ApiFailure } from '../api/sendRequest'
import { saveLowPriorityChange } from '../store/actions/actionContext'
import type { Store } from '../store/createStore'
import { RECORD_KINDS } from '../store/recordKinds'
import {
    selectOwnTeen,
    selectSelectedTeen,
    selectTeenToLink,
} from '../store/selectors'
import type { AppState, Outbox, Session } from '../store/state'
import { mergeChanges } from './mergeChanges'
import {
    createApi,
    getCurrentSession,
    measureClockOffsetMs,
    updateSession,
    type SyncContext,
} from './syncContext'

const LONG_POLL_MARGIN_MS = 5000
// A poll that does not wait follows a start or a failure, and can carry the whole log.
const CATCH_UP_TIMEOUT_MS = 45_000

export type PullOutcome = 'changed' | 'unchanged' | 'failed' | 'access_ended'

interface PullOptions {
    /** How long the server may wait for a change. */
    timeoutSeconds?: number
    signal?: AbortSignal
}

/**
 * Keeps the teen on screen when another phone adds or renames one, or the next drive
 * would go to the wrong log. Only a new link to the member's own log changes it.
 */
function pinSelectedTeen(store: Store, previous: AppState) {
    const state = store.getState()
    const newOwnTeen = selectOwnTeen(previous)
        ? undefined
        : selectOwnTeen(state)
    const teen =
        newOwnTeen ?? selectSelectedTeen(previous) ?? selectSelectedTeen(state)
    if (teen && teen.id !== state.settings.selectedTeenId) {
        store.commitChange({ settings: { selectedTeenId: teen.id } })
    }
}

function applyChangeSet(
    context: SyncContext,
    session: Session,
    changeSet: ChangeSet,
    outboxAtRequest: Outbox,
): PullOutcome {
    const { store } = context
    const state = store.getState()
    const nowMs = context.getNowMs()
    store.connection.setState({ isOffline: false, lastSyncedAtMs: nowMs })

    const records = mergeChanges(state, changeSet, outboxAtRequest)
    const nextSession = {
        ...session,
        code: changeSet.family.code,
        isFirstSyncPending: false,
        hasAccessEnded: false,
        clockOffsetMs: measureClockOffsetMs(
            session,
            changeSet.serverTime,
            nowMs,
        ),
    }
    const isIdle =
        changeSet.cursor === state.cursor &&
        shallow(nextSession, session) &&
        RECORD_KINDS.every((kind) => !records[kind]?.length)
    if (isIdle) return 'unchanged'

    store.commitChange({
        session: { ...nextSession, lastSyncedAtMs: nowMs },
        cursor: changeSet.cursor,
        records,
    })
    const teenToLink =
        session.isFirstSyncPending && selectTeenToLink(store.getState())
    if (teenToLink)
        saveLowPriorityChange(context, 'teens', {
            ...teenToLink,
            memberId: session.memberId,
        })
    pinSelectedTeen(store, state)
    return 'changed'
}

function handleFailure(
    { store }: SyncContext,
    session: Session,
    failure: ApiFailure,
): PullOutcome {
    const hasAccessEnded = failure.type === 'access_ended'
    store.connection.setState({ isOffline: !hasAccessEnded })
    if (!hasAccessEnded) return 'failed'
    if (!session.hasAccessEnded)
        updateSession(store, session, { hasAccessEnded })
    return 'access_ended'
}

/** Asks once for the changes after the cursor and merges them. */
export async function pullChanges(
    context: SyncContext,
    { timeoutSeconds = 0, signal }: PullOptions = {},
): Promise<PullOutcome> {
    const { store } = context
    const { session: requestSession, cursor, outbox } = store.getState()
    if (!requestSession?.code) return 'unchanged'

    const timeoutMs =
        timeoutSeconds > 0
            ? timeoutSeconds * 1000 + LONG_POLL_MARGIN_MS
            : CATCH_UP_TIMEOUT_MS
    const result = await createApi(context).getChanges(
        { since: cursor ?? undefined, timeoutSeconds },
        { timeoutMs, signal },
    )
    if (signal?.aborted) return 'failed'
    const session = getCurrentSession(store, requestSession)
    // Another poll was faster, or the copy is gone: this reply could undo newer records.
    if (!session || store.getState().cursor !== cursor) return 'changed'

    return result.isOk
        ? applyChangeSet(context, session, result.data, outbox)
        : handleFailure(context, session, result)
}
