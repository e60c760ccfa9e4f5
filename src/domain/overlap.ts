import { getDriveTimes } from './driveTimes'
import type { Interval } from './nightMinutes'
import type { Drive } from './records'
import { floorToMinute } from './zonedTime'

export const OVERLAP_MESSAGE = 'Overlaps another drive'

/** A running drive occupies the time from its start, floored as End will floor it, to `now`. */
function getOccupiedInterval(drive: Drive, now: Date): Interval {
    const times = getDriveTimes(drive)
    if (drive.status === 'done') return times
    const startMs = floorToMinute(times.startMs)
    return { startMs, endMs: Math.max(startMs, now.getTime()) }
}

/**
 * Another drive of the same teen that shares time with `drive`, for saving, moving or
 * restoring it. Drives that only touch do not overlap, and deleted drives are ignored.
 */
export function findOverlappingDrive(
    drive: Drive,
    drives: readonly Drive[],
    now: Date,
): Drive | undefined {
    const { startMs, endMs } = getOccupiedInterval(drive, now)
    return drives.find((other) => {
        if (
            other.id === drive.id ||
            other.teenId !== drive.teenId ||
            other.deleted
        )
            return false
        const interval = getOccupiedInterval(other, now)
        return interval.startMs < endMs && startMs < interval.endMs
    })
}

/** The members of `intervals`, which is ordered by start, that overlap another member. */
export function findOverlappingIntervals<Item extends Interval>(
    intervals: readonly Item[],
): Set<Item> {
    const overlapping = new Set<Item>()
    let lastToEnd: Item | undefined
    for (const interval of intervals) {
        if (lastToEnd && interval.startMs < lastToEnd.endMs) {
            overlapping.add(lastToEnd).add(interval)
        }
        if (!lastToEnd || interval.endMs > lastToEnd.endMs) lastToEnd = interval
    }
    return overlapping
}
