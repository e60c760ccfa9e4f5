import type { RecordKind, RecordTypes } from './recordKinds'
import type { AppState, OutboxEntry } from './state'

/** Everything that the phone holds of one record. At least one version is not null. */
export interface RecordState<Value> {
    id: string
    confirmed: Value | null
    outboxEntry: OutboxEntry<Value> | null
}

export type RecordUpdates = {
    [Kind in RecordKind]?: RecordState<RecordTypes[Kind]>[]
}

export type RecordMaps = Pick<AppState, 'confirmed' | 'outbox'>

/** Returns the version that screens see. */
export function getRecord<Kind extends RecordKind>(
    maps: RecordMaps,
    kind: Kind,
    id: string,
): RecordTypes[Kind] | undefined {
    return maps.outbox[kind].get(id)?.record ?? maps.confirmed[kind].get(id)
}

/** Returns every visible record of `kind`, deleted ones included, in no particular order. */
export function listRecords<Kind extends RecordKind>(
    maps: RecordMaps,
    kind: Kind,
): RecordTypes[Kind][] {
    const outbox = maps.outbox[kind]
    return [...maps.confirmed[kind].values()]
        .filter((record) => !outbox.has(record.id))
        .concat([...outbox.values()].map((entry) => entry.record))
}

export function getRecordState<Kind extends RecordKind>(
    maps: RecordMaps,
    kind: Kind,
    id: string,
): RecordState<RecordTypes[Kind]> {
    return {
        id,
        confirmed: maps.confirmed[kind].get(id) ?? null,
        outboxEntry: maps.outbox[kind].get(id) ?? null,
    }
}

export function createOutboxEntry<Value>(
    record: Value,
    status: OutboxEntry<Value>['status'] = 'pending',
    refusalCode: string | null = null,
): OutboxEntry<Value> {
    return { record, status, refusalCode }
}

/** The state of a record that no poll has returned yet. */
export function createUnconfirmedState<Value extends { id: string }>(
    record: Value,
    status?: OutboxEntry<Value>['status'],
): RecordState<Value> {
    const outboxEntry = createOutboxEntry(record, status)
    return { id: record.id, confirmed: null, outboxEntry }
}

/** Copies `map` only if a value differs. */
function updateMap<Value, Update extends { id: string }>(
    map: ReadonlyMap<string, Value>,
    updates: readonly Update[] | undefined,
    getValue: (update: Update) => Value | null,
): ReadonlyMap<string, Value> {
    let copy: Map<string, Value> | undefined
    for (const update of updates ?? []) {
        const value = getValue(update)
        if (value === (map.get(update.id) ?? null)) continue
        copy ??= new Map(map)
        if (value === null) copy.delete(update.id)
        else copy.set(update.id, value)
    }
    return copy ?? map
}

export function applyRecordUpdates(
    maps: RecordMaps,
    updates: RecordUpdates,
): RecordMaps {
    const updateConfirmed = <Kind extends RecordKind>(kind: Kind) =>
        updateMap<RecordTypes[Kind], RecordState<RecordTypes[Kind]>>(
            maps.confirmed[kind],
            updates[kind],
            (update) => update.confirmed,
        )
    const updateOutbox = <Kind extends RecordKind>(kind: Kind) =>
        updateMap<
            OutboxEntry<RecordTypes[Kind]>,
            RecordState<RecordTypes[Kind]>
        >(maps.outbox[kind], updates[kind], (update) => update.outboxEntry)

    return {
        confirmed: {
            members: updateConfirmed('members'),
            teens: updateConfirmed('teens'),
            drives: updateConfirmed('drives'),
            skillTicks: updateConfirmed('skillTicks'),
        },
        outbox: {
            members: updateOutbox('members'),
            teens: updateOutbox('teens'),
            drives: updateOutbox('drives'),
            skillTicks: updateOutbox('skillTicks'),
        },
    }
}
