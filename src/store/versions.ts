import type { SyncedRecord } from './recordKinds'

export function getTimestamp(record: SyncedRecord): string {
    return 'at' in record ? record.at : record.updatedAt
}

export function withTimestamp<Versioned extends SyncedRecord>(
    record: Versioned,
    timestamp: string,
): Versioned {
    return 'at' in record
        ? { ...record, at: timestamp }
        : { ...record, updatedAt: timestamp }
}

/** A stale phone can neither restart a drive nor discard one that has ended. */
function getRank(record: SyncedRecord): number {
    if (!('status' in record)) return 0
    if (record.status === 'done') return 2
    return record.deleted ? 1 : 0
}

/** The version order that the server also applies. A tie is not newer. */
export function isNewer(candidate: SyncedRecord, stored: SyncedRecord) {
    const rankDifference = getRank(candidate) - getRank(stored)
    if (rankDifference !== 0) return rankDifference > 0
    return getTimestamp(candidate) > getTimestamp(stored)
}

/** Returns `nowMs`, or 1 ms after `previous` if that is later. */
export function createTimestamp(
    nowMs: number,
    previous: SyncedRecord | undefined,
): string {
    const earliestMs = previous ? Date.parse(getTimestamp(previous)) + 1 : 0
    return new Date(Math.max(nowMs, earliestMs)).toISOString()
}
