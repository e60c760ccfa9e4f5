import {
    RECORD_KINDS,
    type RecordKind,
    type SyncedRecord,
} from '../store/recordKinds'
import type { RecordMaps } from '../store/recordUpdates'

export interface OutboxItem {
    key: string
    kind: RecordKind
    record: SyncedRecord
}

function isUnsent(
    maps: RecordMaps,
    kind: RecordKind,
    id: string | null,
): boolean {
    if (id === null || maps.confirmed[kind].has(id)) return false
    const entry = maps.outbox[kind].get(id)
    return entry !== undefined && entry.status !== 'acknowledged'
}

/** The server would answer `parent_missing`. */
function hasUnsentParent(maps: RecordMaps, record: SyncedRecord): boolean {
    if ('memberId' in record) return isUnsent(maps, 'members', record.memberId)
    if (!('teenId' in record)) return false
    const memberId =
        'supervisorId' in record ? record.supervisorId : record.byMemberId
    return (
        isUnsent(maps, 'teens', record.teenId) ||
        isUnsent(maps, 'members', memberId)
    )
}

/** Yields the pending records that the server could accept now, parents first. */
function* iterateSendableItems(maps: RecordMaps): Generator<OutboxItem> {
    for (const kind of RECORD_KINDS) {
        for (const { record, status } of maps.outbox[kind].values()) {
            if (status !== 'pending' || hasUnsentParent(maps, record)) continue
            yield { key: `${kind}/${record.id}`, kind, record }
        }
    }
}

/** Returns the first item that has failed least often, so that one failing record cannot hold up the others. */
export function findNextItem(
    maps: RecordMaps,
    failureCounts: ReadonlyMap<string, number>,
    skippedKeys: ReadonlySet<string>,
): OutboxItem | undefined {
    let nextItem: OutboxItem | undefined
    let lowestCount = Infinity
    for (const item of iterateSendableItems(maps)) {
        const failureCount = failureCounts.get(item.key) ?? 0
        if (skippedKeys.has(item.key) || failureCount >= lowestCount) continue
        nextItem = item
        lowestCount = failureCount
        if (failureCount === 0) break
    }
    return nextItem
}
