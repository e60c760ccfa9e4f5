import type { Drive, Member, Teen } from '../domain/records'
import type { RecordKind, RecordTypes } from './recordKinds'
import { getRecord, type RecordMaps, type RecordUpdates } from './recordUpdates'
import type { AppState, RecordLists } from './state'

/** The visible versions that an update replaced, and their replacements. */
interface Difference<Value> {
    removed: Value[]
    added: Value[]
}

type Comparator<Value> = (left: Value, right: Value) => number

function compareText(left: string, right: string): number {
    return Number(left > right) - Number(left < right)
}

// Each order ends with the ID, so that every phone shows the same one.
const compareById: Comparator<{ id: string }> = (left, right) =>
    compareText(left.id, right.id)
const compareByJoin: Comparator<Member> = (left, right) =>
    compareText(left.joinedAt, right.joinedAt) || compareById(left, right)
const compareByName: Comparator<Teen> = (left, right) =>
    left.name.localeCompare(right.name) || compareById(left, right)
const compareByLatestStart: Comparator<Drive> = (left, right) =>
    compareText(right.start, left.start) || compareById(left, right)
const compareByLatestUpdate: Comparator<Drive> = (left, right) =>
    compareText(right.updatedAt, left.updatedAt) || compareById(left, right)

/** Merges in linear time: Hermes would sort an ordered list in n log n. */
function updateList<Value>(
    list: readonly Value[],
    difference: Difference<Value>,
    compare: Comparator<Value>,
    isListed: (value: Value) => boolean = () => true,
): readonly Value[] {
    const removed = new Set(difference.removed.filter(isListed))
    // Reversed, so that the next value to insert is the last.
    const added = difference.added.filter(isListed).sort(compare).reverse()
    if (removed.size === 0 && added.length === 0) return list

    const merged: Value[] = []
    let next = added.pop()
    for (const value of list) {
        while (next !== undefined && compare(next, value) < 0) {
            merged.push(next)
            next = added.pop()
        }
        if (!removed.has(value)) merged.push(value)
    }
    return next === undefined ? merged : [...merged, next, ...added.reverse()]
}

function updateDrivesByTeenId(
    lists: RecordLists['drivesByTeenId'],
    drives: Difference<Drive>,
): RecordLists['drivesByTeenId'] {
    const teenIds = new Set(
        [...drives.removed, ...drives.added].map((drive) => drive.teenId),
    )
    const updatedLists = new Map(lists)
    for (const teenId of teenIds) {
        const list = updateList(
            lists.get(teenId) ?? [],
            drives,
            compareByLatestStart,
            (drive) =>
                drive.teenId === teenId &&
                drive.status === 'done' &&
                !drive.deleted,
        )
        if (list.length > 0) updatedLists.set(teenId, list)
        else updatedLists.delete(teenId)
    }
    return updatedLists
}

export function updateRecordLists(
    previous: AppState,
    next: RecordMaps,
    updates: RecordUpdates,
): RecordLists {
    function findDifference<Kind extends RecordKind>(kind: Kind) {
        const difference: Difference<RecordTypes[Kind]> = {
            removed: [],
            added: [],
        }
        for (const { id } of updates[kind] ?? []) {
            const previousRecord = getRecord(previous, kind, id)
            const nextRecord = getRecord(next, kind, id)
            if (previousRecord === nextRecord) continue
            if (previousRecord) difference.removed.push(previousRecord)
            if (nextRecord) difference.added.push(nextRecord)
        }
        return difference
    }

    const { lists } = previous
    const drives = findDifference('drives')
    return {
        members: updateList(
            lists.members,
            findDifference('members'),
            compareByJoin,
        ),
        teens: updateList(lists.teens, findDifference('teens'), compareByName),
        drivesByTeenId: updateDrivesByTeenId(lists.drivesByTeenId, drives),
        runningDrives: updateList(
            lists.runningDrives,
            drives,
            compareByLatestStart,
            (drive) => drive.status === 'running' && !drive.deleted,
        ),
        deletedDrives: updateList(
            lists.deletedDrives,
            drives,
            compareByLatestUpdate,
            (drive) => drive.status === 'done' && drive.deleted,
        ),
        skillTicks: updateList(
            lists.skillTicks,
            findDifference('skillTicks'),
            compareById,
        ),
    }
}
