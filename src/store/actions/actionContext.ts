import * as v from 'valibot'
import { shallow } from 'zustand/shallow'

import type { Position } from '../../domain/position'
import type { Store } from '../createStore'
import {
    RECORD_SCHEMAS,
    type RecordKind,
    type RecordTypes,
} from '../recordKinds'
import { createOutboxEntry, getRecord, getRecordState } from '../recordUpdates'
import { requireSession } from '../selectors'
import type { AppState } from '../state'
import { createTimestamp, withTimestamp } from '../versions'

export interface ActionContext {
    store: Store
    createRecordId: () => string
    getNowMs: () => number
    getTimeZone: () => string
    requestPosition: () => Promise<Position | null>
    reportError: (error: unknown) => void
}

export function requireRecord<Kind extends RecordKind>(
    state: AppState,
    kind: Kind,
    id: string,
): RecordTypes[Kind] {
    const record = getRecord(state, kind, id)
    if (!record) throw new Error(`No record in ${kind} has the ID ${id}`)
    return record
}

/** Puts `record` in the outbox with the timestamp that it has. */
export function queueRecord<Kind extends RecordKind>(
    store: Store,
    kind: Kind,
    record: RecordTypes[Kind],
): void {
    // One unreadable record, such as one with NaN, would fail every later load.
    if (!v.is(RECORD_SCHEMAS[kind], record)) {
        throw new Error(`A record for ${kind} does not match its schema`)
    }
    const update = {
        ...getRecordState(store.getState(), kind, record.id),
        outboxEntry: createOutboxEntry(record),
    }
    store.commitChange({ records: { [kind]: [update] } })
}

/** Queues `record` as the version after the visible one, unless the two are equal. */
function queueNextVersion<Kind extends RecordKind>(
    store: Store,
    kind: Kind,
    record: RecordTypes[Kind],
    editedAtMs: number,
): void {
    const state = store.getState()
    const previous = getRecord(state, kind, record.id)
    if (shallow(record, previous)) return
    const timestamp = createTimestamp(editedAtMs, previous)
    const { memberId } = requireSession(state)
    const author = kind === 'drives' ? { updatedBy: memberId } : null
    queueRecord(store, kind, { ...withTimestamp(record, timestamp), ...author })
}

/** Saves a user's edit, stamped with this phone's estimate of the server's time. */
export function saveRecord<Kind extends RecordKind>(
    { store, getNowMs }: Pick<ActionContext, 'store' | 'getNowMs'>,
    kind: Kind,
    record: RecordTypes[Kind],
): void {
    const { clockOffsetMs } = requireSession(store.getState())
    queueNextVersion(store, kind, record, getNowMs() + clockOffsetMs)
}

/**
 * Saves a change to an existing record that must lose to any edit this phone has not seen.
 * It is stamped only 1 ms after the version that it replaces.
 */
export function saveLowPriorityChange<Kind extends RecordKind>(
    { store }: Pick<ActionContext, 'store'>,
    kind: Kind,
    record: RecordTypes[Kind],
): void {
    queueNextVersion(store, kind, record, 0)
}
