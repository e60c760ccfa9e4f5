import { updateRecordLists } from './recordLists'
import { applyRecordUpdates, type RecordUpdates } from './recordUpdates'
import { EMPTY_COPY, type AppState, type Session, type Settings } from './state'

export interface StateChange {
    /** A session with another `copyId`, or null, discards the cursor and all records. */
    session?: Session | null
    settings?: Partial<Settings>
    cursor?: string | null
    records?: RecordUpdates
}

export function applyStateChange(
    state: AppState,
    { session = state.session, settings, cursor, records }: StateChange,
): AppState {
    const isSameCopy = session?.copyId === state.session?.copyId
    const next: AppState = {
        ...state,
        ...(isSameCopy ? null : EMPTY_COPY),
        session,
    }
    if (settings) next.settings = { ...state.settings, ...settings }
    if (cursor !== undefined) next.cursor = cursor
    if (!records) return next

    const maps = applyRecordUpdates(next, records)
    return { ...next, ...maps, lists: updateRecordLists(next, maps, records) }
}
