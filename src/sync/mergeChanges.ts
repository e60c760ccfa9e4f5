import { shallow } from 'zustand/shallow'

import type { ChangeSet } from '../api/apiClient'
import type { Member } from '../domain/records'
import type {
    RecordKind,
    RecordsByKind,
    RecordTypes,
    SyncedRecord,
} from '../store/recordKinds'
import {
    createOutboxEntry,
    getRecordState,
    type RecordMaps,
    type RecordState,
    type RecordUpdates,
} from '../store/recordUpdates'
import type { Outbox } from '../store/state'
import { isNewer } from '../store/versions'

/**
 * Confirms the server's version, where null means that it has none. The phone's newest
 * version stays in the outbox, or returns to it, unless the server's is as new.
 */
function mergeRecord<Value extends SyncedRecord>(
    { id, confirmed, outboxEntry }: RecordState<Value>,
    received: Value | null,
): RecordState<Value> {
    const entry = outboxEntry ?? (confirmed && createOutboxEntry(confirmed))
    const isServerBehind =
        entry && (!received || isNewer(entry.record, received))
    return {
        id,
        confirmed: shallow(confirmed, received) ? confirmed : received,
        outboxEntry: isServerBehind ? entry : null,
    }
}

/** Only the server decides access, so an unsent rename must not hide a removal or a join. */
function applyConfirmedAccess(state: RecordState<Member>): RecordState<Member> {
    if (!state.confirmed || !state.outboxEntry) return state
    const { active, hasDevice, joinedAt } = state.confirmed
    const record = { ...state.outboxEntry.record, active, hasDevice, joinedAt }
    return { ...state, outboxEntry: { ...state.outboxEntry, record } }
}

/** `outboxAtRequest` is the outbox as it was when the poll was sent. */
export function mergeChanges(
    maps: RecordMaps,
    changeSet: ChangeSet,
    outboxAtRequest: Outbox,
): RecordUpdates {
    const receivedByKind: RecordsByKind = changeSet

    function mergeKind<Kind extends RecordKind>(kind: Kind) {
        const updates = new Map<string, RecordState<RecordTypes[Kind]>>()
        const getState = (id: string) =>
            updates.get(id) ?? getRecordState(maps, kind, id)

        for (const record of receivedByKind[kind]) {
            updates.set(record.id, mergeRecord(getState(record.id), record))
        }
        if (changeSet.isFullSnapshot) {
            for (const id of maps.confirmed[kind].keys()) {
                if (!updates.has(id))
                    updates.set(id, mergeRecord(getState(id), null))
            }
        }
        // A poll returns every write acknowledged before it was sent. One that is missing
        // was lost in a restore of the server to a backup that still has this cursor.
        for (const [id, entry] of outboxAtRequest[kind]) {
            if (entry.status !== 'acknowledged') continue
            const state = getState(id)
            if (state.outboxEntry !== entry) continue
            updates.set(id, {
                ...state,
                outboxEntry: createOutboxEntry(entry.record),
            })
        }
        return [...updates.values()]
    }

    return {
        members: mergeKind('members').map(applyConfirmedAccess),
        teens: mergeKind('teens'),
        drives: mergeKind('drives'),
        skillTicks: mergeKind('skillTicks'),
    }
}
